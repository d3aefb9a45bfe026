export const exploreFields = {
  time_of_day: 'Masukkan jam, misalnya 16:30.',
  offer_price_needed: 'Isi harga dalam rupiah, poin, atau keduanya.',
  not_sold_this_way: 'Tiket ini tidak bisa dibayar dengan cara itu.',
  no_checkout_for_visits: 'Pembayaran online tidak tersedia di sini, jadi kunjungan dipesan dengan poin.',
  too_many_attraction_photos: 'Satu tempat wisata bisa punya paling banyak 8 foto.',
  closure_in_past: 'Pilih hari ini atau tanggal sesudahnya.',
  fixed_by_bookings: 'Ini tidak bisa diubah setelah ada pesanan.',
};

export const exploreRefusals = {
  visit_too_far: 'Kunjungan bisa dipesan paling lama 90 hari sebelumnya.',
  closed_that_day: 'Tutup pada tanggal itu. Pilih tanggal lain.',
  last_entry_passed: 'Jam masuk terakhir hari ini sudah lewat. Pilih tanggal lain.',
  sold_out: 'Sisa tiket untuk tanggal itu tidak cukup.',
  booking_unpaid: 'Pesanan ini belum dibayar.',
  other_attraction: 'Pesanan ini untuk tempat lain.',
  booking_used: 'Pesanan ini sudah dipakai.',
  booking_cancelled: 'Pesanan ini sudah dibatalkan.',
  visit_not_today: 'Pesanan ini untuk tanggal yang akan datang.',
  visit_over: 'Tanggal pesanan ini sudah lewat.',
  attraction_has_bookings: 'Sudah ada pesanan di sini. Sembunyikan saja tempat ini.',
  too_many_attractions: 'Paling banyak 1.000 tempat wisata.',
  too_many_offers: 'Satu tempat wisata bisa punya paling banyak 12 pilihan tiket. Ubah yang tidak dijual.',
};
