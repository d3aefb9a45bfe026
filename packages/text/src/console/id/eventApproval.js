export default {
  approve: 'Setujui',
  approveName: 'Setujui {{name}}',
  approved: 'Event disetujui',
  awaits: 'Menunggu persetujuan',
  pointsWait:
    'Pelari yang finis mendapat poin setelah admin menyetujui event ini. Pendaftaran tetap bisa berjalan.',
  bothWait:
    'Event ini belum memberi poin atau naik bus gratis sampai admin menyetujuinya. Pendaftaran tetap bisa berjalan.',
  daysWait: 'Hari bus gratis ini menunggu persetujuan admin: {{days}}.',
  pointsCost: 'Event ini bisa memberi total {{points}} poin kepada {{runners}}.',
  ridesCost: 'Tiket harian gratisnya, {{tickets}} jika kuota penuh, berlaku untuk {{days}}.',
  final: 'Persetujuan tidak bisa ditarik kembali.',
  someAwait: 'Ada event yang poin dan bus gratisnya menunggu persetujuan Anda.',
  onlyAwaiting: 'Hanya event yang menunggu persetujuan yang ditampilkan.',
  show: 'Tampilkan',
  showAll: 'Tampilkan semua',
};
