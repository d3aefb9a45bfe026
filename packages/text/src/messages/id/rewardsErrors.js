export const rewardsFields = {
  postcode: 'Masukkan 5 angka kode pos.',
  more_than_stock: 'Jumlah ini melebihi sisa stok.',
  more_than_networks: 'Jaringan bus tidak sebanyak itu.',
};

export const rewardsRefusals = {
  insufficient_points: 'Poin Anda belum cukup.',
  out_of_stock: 'Stok hadiah ini habis.',
  reward_withdrawn: 'Hadiah ini sudah tidak tersedia.',
  redemption_cancelled: 'Penukaran ini sudah dibatalkan.',
  redemption_fulfilled: 'Hadiah ini sudah diterbitkan atau dikirim.',
  reward_has_no_codes: 'Suvenir dikirim ke alamat, jadi tidak memakai kode.',
  bad_codes: 'Kode-kode ini tidak bisa dibaca.',
  too_many_badges: 'Lencana paling banyak 100. Ubah salah satu yang disembunyikan.',
};
