export const runsFields = {
  too_many_fixes: 'Satu lari paling banyak berisi 100.000 titik.',
  points_or_packed: 'Kirim salah satu: points atau packed.',
  packed_damaged: 'Ini bukan data titik yang dipadatkan.',
};

export const runsRefusals = {
  run_too_short: 'Lari harus sedikitnya 100 m dan 60 detik bergerak.',
  run_too_long: 'Satu lari paling lama 48 jam dan paling banyak 100.000 titik GPS.',
  too_many_runs: 'Jumlah lari yang Anda simpan sudah mencapai batas sehari. Coba lagi besok.',
  bad_run_file:
    'Tidak ada lari yang terbaca dari berkas ini: berkasnya rusak, atau tidak memuat rute maupun jarak. Ekspor ulang sebagai FIT, GPX, atau TCX.',
  run_file_untimed:
    'Berkas ini berisi rencana rute, atau waktunya tidak ada atau tidak terbaca. Ekspor aktivitas yang direkam.',
  run_file_not_one_run: 'Berkas ini berisi beberapa aktivitas, atau olahraga lain. Ekspor satu lari saja.',
  run_file_packed: 'Ini arsip ZIP atau GZ. Ekstrak dulu, lalu pilih berkas FIT, GPX, atau TCX di dalamnya.',
  run_file_too_fast:
    'Ada bagian yang lebih cepat dari rekor dunia, seperti naik sepeda atau mobil. Jika ini lari, potong bagian itu lalu ekspor ulang.',
  run_file_in_future:
    'Tanggal berkas ini di masa depan. Perbaiki tanggal atau zona waktunya lalu ekspor ulang.',
  run_has_no_route: 'Lari ini tidak punya rute, jadi tidak bisa diekspor atau disinkronkan.',
  run_not_eligible: 'Lari ini tidak bisa dihitung untuk event tersebut.',
  not_linked: 'Hubungkan platform kebugaran di Koneksi terlebih dahulu.',
};
