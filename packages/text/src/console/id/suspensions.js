export default {
  suspensions: 'Penangguhan',
  intro:
    'Penumpang ini tidak bisa masuk. Saat mencoba, mereka membaca alasannya dan mendapat kode klaim untuk saldonya.',
  suspendedRiders: 'Penumpang yang ditangguhkan',
  empty: 'Tidak ada yang ditangguhkan. Untuk menangguhkan penumpang, buka halamannya di menu Penumpang.',
};
