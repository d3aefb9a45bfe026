export default {
  stillShowing: 'Masih tampil',
  noneHidden: 'Tidak ada kiriman tersembunyi yang menunggu tinjauan.',
  noneShowing: 'Tidak ada kiriman lain yang dilaporkan.',
  reportedPosts: 'Kiriman dilaporkan',
  intro:
    'Dari yang terlama. Laporan dari {{reportsToHide}} akun menyembunyikan kiriman sampai Anda memulihkan atau menghapusnya.',
  restore: 'Pulihkan',
  keep: 'Biarkan',
  restoreThisPost: 'Pulihkan kiriman ini?',
  keepThisPost: 'Biarkan kiriman ini?',
  postRestored: 'Kiriman dipulihkan',
  reportsCleared: 'Laporan dibersihkan',
  removeThisPost: 'Hapus kiriman ini?',
  removeConfirm:
    'Kiriman dihapus selamanya, bersama foto dan komentarnya. Penulisnya akan membaca: “{{body}}”',
  postRemoved: 'Kiriman dihapus',
  ground: 'Alasan',
  linkedRun: 'Lari terkait: {{runTitle}}',
  openPhoto: 'Foto {{number}}, di tab baru',
  restoreConfirm:
    'Kiriman tampil lagi, dan penulisnya diberi tahu. Laporannya dibersihkan, dan akun yang sama tidak bisa melaporkannya lagi.',
  keepConfirm: 'Laporannya dibersihkan, dan akun yang sama tidak bisa melaporkannya lagi.',
};
