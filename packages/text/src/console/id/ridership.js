export default {
  peopleBoarding: 'Orang yang naik',
  fromScansWithCompanions: 'Dari {{scans}}, termasuk pendamping',
  busiestRoute: 'Rute teramai',
  busiestHour: 'Jam teramai',
  byHour: 'Per jam',
  hourChart: 'Orang yang naik per jam, seperti pada tabel di bawah',
  byRouteAndHour: 'Per rute dan jam',
  grid: 'Orang yang naik per rute dan jam',
  ridership: 'Jumlah penumpang',
  intro: 'Orang yang naik per rute dan jam ({{zoneName}}). Tidak memuat identitas.',
  empty: 'Tidak ada yang naik pada periode ini. Coba periode yang lebih panjang.',
};
