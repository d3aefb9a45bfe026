export default {
  reportFor: 'Laporan {{date}}',
  boardings: 'Penumpang naik',
  seeLabel: 'Lihat {{label}}',
  see: 'Lihat',
  intro: 'Hari berjalan tiap jaringan, menurut waktu setempat.',
  problemsToAnswer: 'Masalah untuk dijawab',
  ridesStillOwed: 'Perjalanan belum lunas',
};
