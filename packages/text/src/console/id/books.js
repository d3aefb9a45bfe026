export default {
  check: 'Pemeriksaan',
  holds: 'Sesuai',
  broken: 'Tidak sesuai',
  atFault: 'Catatan yang bermasalah (20 pertama)',
  theBooksBalance: 'Pembukuan seimbang',
  unbalanced: 'Pembukuan tidak seimbang',
  allChecksHold: 'Seluruh {{checks}} sesuai.',
  unbalancedHelp:
    'Penyesuaian saldo tidak akan memperbaikinya. Berikan catatan di bawah kepada pengelola server.',
  checks: 'Pemeriksaan',
  booksCheck: 'Cek pembukuan',
  intro: 'Menjumlahkan ulang semua buku besar, pembayaran, tiket, dan kuota menurut keadaan saat ini.',
  checkAgain: 'Periksa lagi',
};
