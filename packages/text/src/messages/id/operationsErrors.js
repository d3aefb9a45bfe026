export const operationsFields = {
  no_email_codes: 'Kode belum bisa dikirim lewat email. Gunakan nomor HP Anda.',
  no_phone_codes: 'Kode belum bisa dikirim lewat SMS. Gunakan alamat email Anda.',
  no_sms_to_country: 'Kami tidak mengirim SMS ke negara itu. Gunakan alamat email Anda.',
  undeliverable: 'Kode tidak bisa dikirim ke sana. Periksa lagi, atau gunakan yang lain.',
  too_many_lines: 'Satu berkas maksimal 100.000 baris. Pilih periode yang lebih pendek.',
};

export const operationsRefusals = {
  no_checkout: 'Pembayaran online belum tersedia. Anda bisa mengisi saldo secara tunai di loket.',
  code_not_sent: 'Kode gagal dikirim. Coba lagi sebentar lagi.',
  phone_codes_paused:
    'Terlalu banyak kode dikirim lewat SMS. Coba lagi nanti, atau masuk dengan email atau kata sandi.',
  email_codes_paused:
    'Terlalu banyak kode dikirim lewat email. Coba lagi nanti, atau masuk dengan nomor HP atau kata sandi.',
  second_factor_needed: 'Admin masuk lewat konsol, dengan kode dari aplikasi autentikator.',
  invitation_needed:
    'Masuklah lewat tautan undangan Anda. Jika sudah kedaluwarsa, minta yang baru kepada admin lain.',
  second_factor_setup_needed: 'Admin harus menyiapkan aplikasi autentikator dulu, dengan masuk lewat konsol.',
  wrong_second_factor: 'Kode salah atau sudah dipakai. Masukkan kode berikutnya.',
};
