export default {
  intro:
    'Refund yang tidak bisa dilakukan penyedia pembayaran menjadi terutang. Penumpang memilih saldo, loket, atau transfer, dan Anda yang mentransfer.',
  stages: {
    owed: 'Semua terutang',
    to_transfer: 'Perlu ditransfer',
    at_bank: 'Di bank',
    at_counter: 'Diambil di loket',
    to_choose: 'Menunggu pilihan',
    sending: 'Di penyedia',
    paid_out: 'Sudah dibayar',
    returned: 'Sudah kembali',
  },
  ways: { pass: 'Ke saldo', counter: 'Tunai', account: 'Lewat transfer' },
  stopping: 'Sedang dihentikan',
  account: 'Rekening',
  withdrawn: 'Penarikan saldo',
  empty: 'Tidak ada refund di sini.',
  start: 'Buat kumpulan',
  startConfirm:
    'Masukkan transfer yang menunggu ({{waiting}}) ke satu kumpulan untuk bank, paling banyak 500? Setelah itu penumpang tidak bisa memilih cara lain.',
  batches: 'Kumpulan untuk bank',
  batchesHint:
    'Serahkan tiap kumpulan ke bank satu kali saja. Berkasnya memuat transfer yang belum ditandai.',
  batch: 'Kumpulan',
  transfers: 'Transfer',
  markPaid: 'Tandai dibayar',
  reference: 'Referensi bank',
  paidConfirm: 'Catat bahwa bank sudah mengirim {{amount}} ke {{account}}?',
  markFailed: 'Tandai gagal',
  failedConfirm:
    'Yakin bank tidak dan tidak akan mengirim {{amount}} ke {{account}}? Penumpang lalu bisa menerimanya dengan cara lain.',
  stop: 'Hentikan pengiriman',
  stopConfirm:
    'Pastikan dulu di dasbor penyedia bahwa {{amount}} belum dikembalikan. Dalam dua menit refund menjadi terutang, dan penumpang bisa menerimanya dengan cara lain.',
  doNotPay: 'Jangan bayar refund {{amount}} ini. {{state}}',
  owedFigure: 'Refund terutang',
  owedNote: 'Dibayar manual, per saat ini',
  notMade: 'Refund gagal',
  transfersHint: 'Refund yang dibayar manual. Cocokkan totalnya dengan rekening koran.',
  takenToBalances: 'Refund terutang masuk saldo',
  withdrawals: 'Ditarik di luar checkout',
};
