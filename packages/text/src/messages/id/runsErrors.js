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
    'Tidak ada jejak GPS yang terbaca dari berkas ini. Ekspor lari sebagai GPX atau TCX, lalu coba lagi.',
  run_file_untimed:
    'Berkas ini berisi rute, tetapi waktunya tidak ada atau tidak terbaca. Ekspor aktivitas yang direkam, bukan rencana rute.',
  run_file_not_one_run: 'Berkas ini berisi beberapa aktivitas, atau olahraga lain. Ekspor satu lari saja.',
  run_not_eligible: 'Lari ini tidak bisa dihitung untuk event tersebut.',
  not_linked: 'Hubungkan platform kebugaran di Koneksi terlebih dahulu.',
};
