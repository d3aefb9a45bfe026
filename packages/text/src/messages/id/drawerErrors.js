export const drawerRefusals = {
  own_pass: 'Anda tidak bisa melakukan ini untuk akun sendiri. Minta bantuan rekan.',
  own_cash: 'Uang ini urusan Anda sendiri, jadi orang lain di bagian keuangan yang harus memutuskan.',
  drawer_full: 'Laci kas Anda akan melewati batas. Tutup sif, lalu minta bagian keuangan mengesahkannya.',
  shift_open: 'Sif ini harus dihitung dan ditutup dulu.',
  shift_closed: 'Sif ini sudah ditutup.',
  shift_signed_off: 'Sif ini sudah disahkan.',
  approval_needed:
    'Jangan bayar dulu. Jumlahnya besar atau uangnya baru masuk, jadi bagian keuangan sudah dimintai persetujuan. Coba lagi setelah disetujui.',
  payout_declined: 'Jangan bayar. Bagian keuangan menolak pembayaran tunai ini.',
  payout_paid: 'Ini sudah dibayarkan.',
};
