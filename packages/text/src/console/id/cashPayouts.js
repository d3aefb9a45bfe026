export default {
  cashPayouts: 'Pembayaran tunai',
  intro:
    'Pembayaran tunai menunggu bagian keuangan di sini jika jumlahnya besar atau uangnya baru masuk. Setelah disetujui, loket mana pun bisa membayarnya.',
  why: 'Alasan ditahan',
  large: 'Jumlah besar',
  recent: 'Uang baru masuk',
  askedBy: 'Diminta oleh',
  waiting: 'Menunggu',
  approved: 'Disetujui',
  declined: 'Ditolak',
  approve: 'Setujui',
  decline: 'Tolak',
  approveConfirm: 'Loket lalu boleh menyerahkan {{amount}} tunai. Asal uangnya terlihat di mutasi penumpang.',
  declineConfirm:
    'Tidak ada loket yang bisa membayar {{amount}} ini sampai Anda menyetujuinya. Uangnya tetap menjadi hak penumpang.',
  empty: 'Belum ada pembayaran di sini. Pembayaran muncul saat loket mencoba membayarnya.',
};
