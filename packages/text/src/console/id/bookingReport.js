export default {
  booked: 'Dipesan',
  admitted: 'Sudah masuk',
  pointsSpent: 'Poin dipakai',
  returned: 'Poin kembali',
  empty: 'Tidak ada pesanan, pembatalan, atau kunjungan pada periode ini.',
  afterRefunds: 'Setelah pengembalian {{refunded}}',
  afterReturned: 'Setelah {{returnedPoints}} dikembalikan',
  peopleAdmitted: 'Orang yang masuk',
  bookedInPeriod: '{{peopleBooked}} dipesan pada periode ini',
  byAttraction: 'Per wisata',
  figuresByAttraction: 'Angka per wisata',
  bookingsReport: 'Laporan pesanan',
  intro:
    'Orang, uang, dan poin untuk tiap wisata. Penjualan, pengembalian, dan kunjungan dihitung pada hari terjadinya, menurut waktu setempat.',
};
