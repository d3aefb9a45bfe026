export default {
  inService: 'Beroperasi',
  colour: 'Warna',
  colourHelp: 'Opsional. Terlihat di peta rute.',
  editRouteCode: 'Ubah rute {{code}}',
  routeSaved: 'Rute disimpan',
  resume: 'Aktifkan lagi',
  suspendTitle: 'Tangguhkan rute {{code}}?',
  resumeTitle: 'Aktifkan lagi rute {{code}}?',
  suspendConfirm:
    'Rute ini hilang dari aplikasi, dan validatornya tidak bisa dipakai naik sampai Anda mengaktifkannya lagi.',
  resumeConfirm: 'Rute ini kembali ke aplikasi, dan validatornya berfungsi lagi.',
  routeSuspended: 'Rute ditangguhkan',
  routeResumed: 'Rute aktif lagi',
  intro:
    'Halte dan peta berasal dari feed GTFS. Rute yang ditambah manual bisa dinaiki, tetapi tanpa daftar halte.',
  addRoute: 'Tambah rute',
  addTitle: 'Tambah rute ke {{network}}',
  added: 'Rute ditambahkan, dengan validator pertamanya',
  codeHelp: 'Seperti tertulis di bus, misalnya 1A. Tidak bisa diubah.',
  empty: 'Belum ada rute. Impor feed GTFS, atau tambah rute secara manual.',
};
