export const communityFields = {
  empty_post: 'Tulis sesuatu, atau tambahkan foto, lari, atau perjalanan.',
  too_many_photos: 'Satu kiriman maksimal 6 foto.',
  unknown_run: 'Lari yang ditautkan bukan milik Anda, atau sudah dihapus.',
  unknown_trip: 'Perjalanan yang ditautkan bukan milik Anda.',
};

export const communityRefusals = {
  bad_image: 'Pilih gambar JPEG, PNG, atau WebP.',
  image_too_large: 'Gambar maksimal 65 megapiksel, atau 17 jika progresif atau WebP.',
  follow_self: 'Anda tidak bisa mengikuti diri sendiri.',
  following_too_many: 'Anda bisa mengikuti maksimal 5.000 orang.',
  own_post: 'Ini kiriman Anda sendiri. Anda bisa menghapusnya.',
  block_self: 'Anda tidak bisa memblokir diri sendiri.',
  unblock_first: 'Anda memblokir orang ini. Buka blokirnya dulu.',
  run_is_private:
    'Lari pribadi tidak bisa dibagikan. Ubah siapa yang bisa melihatnya, atau kirim tanpa lari itu.',
};
