export default {
  codeMessage: {
    subject: 'Kode masuk Bus Ticket Running Anda',
    mail: 'Kode masuk Anda adalah {{code}}.\n\nKode ini berlaku sekali, selama {{minutes}} menit. Jangan berikan kepada siapa pun: petugas kami tidak akan pernah memintanya.\n\nJika Anda tidak meminta kode, abaikan pesan ini.\n',
    sms: '{{code}} adalah kode Bus Ticket Running Anda. Berlaku {{minutes}} menit. JANGAN berikan kepada siapa pun, termasuk petugas kami.',
  },
  counterOnly: {
    title: 'Isi saldo di loket',
    message:
      'Pembayaran online belum tersedia. Bayar tunai di loket dan sebutkan nomor HP atau email yang Anda pakai untuk masuk. Saldo langsung bertambah.',
    signedInAs: 'Anda masuk dengan',
    ticket: 'Pembayaran online belum tersedia. Isi saldo di loket, lalu bayar dari saldo.',
    fee: 'Pembayaran online belum tersedia, jadi ini tidak bisa dibayar di aplikasi.',
  },
};
