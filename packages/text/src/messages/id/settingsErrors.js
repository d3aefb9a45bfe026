export const settingsFields = {
  claim_code: 'Kode klaim terdiri dari 12 huruf dan angka.',
  account_number: 'Isi 6 sampai 20 angka, atau IBAN.',
};

export const settingsRefusals = {
  account_suspended: 'Akun ini ditangguhkan.',
  account_deleted: 'Akun itu sudah dihapus.',
  operator_account: 'Akun operator tidak bisa dihapus atau ditangguhkan. Admin bisa menonaktifkannya.',
  code_needed: 'Akun ini masih menyimpan dana. Konfirmasi dulu dengan kode baru.',
  claim_paid: 'Pengembalian dana ini sudah dibayarkan.',
  claim_changed: 'Jumlah pengembalian dana ini berubah. Cari lagi kodenya.',
};
