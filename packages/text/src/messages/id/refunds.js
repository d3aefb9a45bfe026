export default {
  title: 'Pengembalian dana',
  one: 'Pengembalian dana',
  of: 'Pengembalian {{amount}}',
  empty: 'Belum ada pengembalian dana',
  emptyHelp: 'Jika pembayaran dikembalikan atau Anda menarik saldo, pantau dananya di sini.',
  withdrawn: 'Penarikan saldo',
  choose: 'Pilih cara menerima',
  change: 'Ganti cara menerima',
  stages: {
    sending: {
      name: 'Sedang dikirim',
      help: 'Dana sedang dikirim ke metode pembayaran semula dan bisa memakan beberapa hari. Jika gagal, Anda bisa memilih cara lain.',
    },
    returned: {
      name: 'Sudah kembali',
      help: 'Penyedia pembayaran sudah mengirimnya ke metode pembayaran semula.',
    },
    to_choose: {
      name: 'Menunggu pilihan Anda',
      help: 'Dana belum dibayarkan. Terima sebagai saldo, di loket, atau ke rekening bank atau dompet digital.',
    },
    at_counter: { name: 'Ambil di loket' },
    to_transfer: {
      name: 'Transfer diminta',
      help: 'Transfer dilakukan manual oleh petugas. Anda kami kabari setelah selesai.',
    },
    at_bank: {
      name: 'Transfer diproses',
      help: 'Petugas sudah memproses transfer, jadi rekening tidak bisa diganti.',
    },
    paid_pass: { name: 'Masuk ke saldo', help: 'Dana tercatat di mutasi saldo Anda.' },
    paid_counter: { name: 'Dibayar tunai', help: 'Petugas sudah membayarnya di loket.' },
    paid_account: {
      name: 'Sudah ditransfer',
      help: 'Jika belum masuk, sampaikan nomor referensi di bawah ke bank Anda.',
    },
  },
  facts: {
    for: 'Untuk',
    startedAt: 'Dimulai',
    settledAt: 'Dibayar',
    provider: 'Nama bank atau dompet digital',
    number: 'Nomor rekening',
    holder: 'Nama pemilik',
    reference: 'No. referensi',
  },
  ways: {
    pass: {
      name: 'Saldo',
      help: 'Dana langsung masuk ke saldo jaringan yang Anda pilih.',
      action: 'Masukkan ke saldo',
    },
    counter: {
      name: 'Tunai',
      help: 'Anda mendapat kode untuk ditunjukkan di loket layanan. Dana yang besar atau baru masuk mungkin perlu menunggu persetujuan.',
      action: 'Minta kode klaim',
    },
    account: {
      name: 'Transfer',
      help: 'Petugas mentransfernya secara manual, jadi tidak langsung masuk.',
      action: 'Minta transfer',
    },
  },
  providerHint: 'Misalnya BCA, Mandiri, atau GoPay.',
  numberHint: 'Untuk dompet digital, isi nomor HP-nya. IBAN juga bisa.',
  checkAccount: 'Kirim {{amount}} ke rekening ini?',
  accountIsRight: 'Ya, kirim ke sana',
  underWay: 'Dana dalam proses',
  keepCode:
    'Pengembalian {{amount}} belum sampai kepada Anda. Jika ada yang gagal dikirim, ambil dengan kode ini.',
  beforeDeleting:
    'Pengembalian {{amount}} belum sampai kepada Anda. Transfer yang sudah diminta tetap dikirim. Setelah akun dihapus, dana terutang lainnya hanya bisa diambil di loket.',
  withdraw: {
    title: 'Tarik saldo',
    summary: 'Tarik {{amount}}',
    total: 'Dana kembali',
    how: 'Dana kembali ke metode pembayaran isi saldo terakhir Anda. Jika tidak bisa, Anda memilih loket, bank, atau dompet digital.',
    kept: 'Akun, tiket, dan poin Anda tetap ada.',
    warning: 'Kedua saldo langsung menjadi nol.',
    confirm: 'Tarik',
    empty: 'Tidak ada saldo untuk ditarik',
    beforeDeleting:
      'Jauh dari loket? Tarik saldo dulu ke metode pembayaran semula, rekening bank, atau dompet digital.',
  },
  inbox: {
    owed: {
      title: 'Dana {{amount}} menunggu Anda',
      body: 'Dana tidak bisa kembali ke metode pembayaran semula. Pilih cara lain.',
    },
    returned: { title: 'Dana sudah kembali', body: '{{amount}} sudah kembali ke metode pembayaran semula.' },
    paidOut: { title: 'Dana sudah dibayarkan', body: 'Petugas sudah membayarkan {{amount}} kepada Anda.' },
    transferFailed: {
      title: 'Transfer Anda gagal',
      body: '{{amount}} belum terkirim. Isi ulang rekening Anda, atau pilih cara lain.',
    },
  },
};
