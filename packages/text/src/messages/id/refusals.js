import { communityRefusals } from './communityErrors.js';
import { drawerRefusals } from './drawerErrors.js';
import { eventRefusals } from './eventErrors.js';
import { exploreRefusals } from './exploreErrors.js';
import { operationsRefusals } from './operationsErrors.js';
import { rewardsRefusals } from './rewardsErrors.js';
import { runsRefusals } from './runsErrors.js';
import { settingsRefusals } from './settingsErrors.js';

export default {
  no_connection: 'Tidak ada koneksi. Periksa sinyal, lalu coba lagi.',
  server_error: 'Ada gangguan di sistem kami. Coba lagi.',
  unavailable: 'Layanan sedang tidak tersedia. Coba beberapa saat lagi.',
  called_off: 'Permintaan ini dibatalkan dan tidak dijalankan.',
  answer_forgotten: 'Permintaan ini sudah lama dikirim dan tidak diulang. Hasilnya ada di riwayat Anda.',
  invalid_input: 'Ada isian yang belum benar.',
  idempotency_key_missing:
    'Permintaan ini memerlukan header Idempotency-Key sepanjang 1 sampai 128 karakter.',
  sign_in_needed: 'Masuk untuk melanjutkan.',
  forbidden: 'Akun Anda tidak punya akses untuk ini.',
  not_found: 'Data tidak ditemukan.',
  already_exists: 'Data itu sudah ada.',
  changed_meanwhile: 'Data ini diubah orang lain setelah Anda membukanya, jadi tidak ada yang disimpan.',
  too_large: 'Ukurannya terlalu besar.',
  idempotency_key_reused: 'Idempotency-Key ini sudah dipakai untuk permintaan lain.',
  too_many_attempts: 'Terlalu banyak percobaan. Tunggu beberapa menit, lalu coba lagi.',
  wrong_code: 'Kode salah atau sudah kedaluwarsa.',
  wrong_password: 'Akun atau kata sandi salah.',
  current_password_needed: 'Masukkan kata sandi saat ini, atau masuk lagi dengan kode.',
  own_account:
    'Minta admin lain untuk mengubah peran, mengatur ulang autentikator, atau menonaktifkan akun Anda.',
  bad_signature: 'Tanda tangan tidak ada, salah, atau kedaluwarsa.',
  wrong_amount: 'Nominal tidak sesuai dengan pembayaran.',
  payment_not_pending: 'Pembayaran ini sudah selesai diproses.',
  too_many_pending_payments: 'Selesaikan atau batalkan dulu pembayaran yang masih menunggu.',
  not_refundable: 'Dana ini tidak bisa dikembalikan dari sini.',
  already_refunded: 'Dananya sudah dikembalikan.',
  refund_too_large: 'Nominal melebihi sisa pembayaran ini.',
  over_pass_limit: 'Saldo akan melebihi batas, termasuk isi saldo yang masih menunggu.',
  insufficient_balance: 'Saldo tidak cukup.',
  price_changed: 'Harga sudah berubah. Periksa, lalu konfirmasi lagi.',
  not_on_sale: 'Tiket ini sedang tidak dijual.',
  start_too_far: 'Tiket bisa dimulai paling lambat 30 hari dari sekarang.',
  ticket_used: 'Tiket ini sudah dipakai.',
  ticket_expired: 'Masa berlaku tiket ini sudah habis.',
  ticket_was_free: 'Tiket ini gratis, jadi tidak ada dana yang dikembalikan.',
  ticket_already_here: 'Tiket ini sudah bisa dipakai di HP ini.',
  ticket_moved_today: 'Tiket naik sepuasnya hanya bisa pindah HP sekali dalam 24 jam.',
  date_in_past: 'Tanggal itu sudah lewat.',
  already_started: 'Perubahan ini sudah berlaku dan tidak bisa dihapus. Buat perubahan baru.',
  preview_outdated: 'Jaringan sudah berubah sejak pratinjau ini. Ulangi pratinjaunya.',
  not_last_import: 'Impor itu sudah dibatalkan, atau sudah ada impor yang lebih baru.',
  bad_feed: 'Berkas GTFS ini tidak bisa dibaca.',
  unknown_validator: 'Itu bukan kode bus kami.',
  validator_revoked: 'Kode ini sudah tidak berlaku. Tanyakan kode terbaru kepada petugas.',
  ride_already_owed:
    'Saldo Anda tidak cukup, dan masih ada ongkos yang belum lunas. Isi saldo, lalu pindai lagi.',
  forged_scan: 'Pindaian ini tidak berasal dari HP ini.',
  fare_not_set: 'Rute ini belum punya tarif. Mohon beri tahu petugas.',
  ticket_on_other_phone: 'Tiket Anda ada di HP lain.',
  ride_under_way:
    'Pemilik tiket ini sudah tercatat naik di rute ini, jadi tiket tidak dipakai lagi. Minta bukti yang bergerak di aplikasi.',
  ticket_not_usable: 'Tiket ini tidak berlaku untuk bus ini sekarang.',
  ride_over: 'Perjalanan ini sudah selesai. Pindai lagi untuk naik.',
  too_many_companions: 'Satu perjalanan maksimal 5 pendamping.',
  already_answered: 'Laporan ini sudah dijawab.',
  ...drawerRefusals,
  ...eventRefusals,
  ...runsRefusals,
  ...exploreRefusals,
  ...rewardsRefusals,
  ...communityRefusals,
  ...settingsRefusals,
  ...operationsRefusals,
};
