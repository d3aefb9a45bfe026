import { communityFields } from './communityErrors.js';
import { eventFields } from './eventErrors.js';
import { exploreFields } from './exploreErrors.js';
import { operationsFields } from './operationsErrors.js';
import { rewardsFields } from './rewardsErrors.js';
import { runsFields } from './runsErrors.js';
import { settingsFields } from './settingsErrors.js';

export default {
  required: 'Wajib diisi.',
  choose: 'Pilih salah satu.',
  too_short: 'Terlalu pendek.',
  too_long: 'Terlalu panjang.',
  characters: 'Ada karakter yang tidak bisa disimpan.',
  number: 'Masukkan bilangan bulat dalam batas yang diizinkan.',
  date: 'Masukkan tanggal yang benar.',
  date_range: 'Tanggal akhir harus setelah tanggal awal, paling lama setahun.',
  cursor: 'Kursor ini bukan dari daftar ini.',
  color: 'Masukkan warna, misalnya #0072B2.',
  amount: 'Masukkan nominal rupiah, misalnya 50.000.',
  amount_range: 'Nominal terlalu kecil atau terlalu besar.',
  top_up_range: 'Masukkan Rp10.000 sampai Rp1.000.000.',
  same_network: 'Pilih jaringan yang lain.',
  rides: 'Tiket multi-perjalanan minimal 2 perjalanan.',
  above_full_fare: 'Tarif khusus tidak boleh melebihi tarif umum.',
  unknown_route: 'Rute ini tidak ada di jaringan ini.',
  identifier: 'Masukkan nomor HP atau alamat email.',
  email: 'Masukkan alamat email.',
  phone: 'Periksa nomornya. Untuk nomor luar negeri, awali dengan + dan kode negara.',
  code: 'Masukkan 6 digit kode.',
  short_code: 'Ketik 8 huruf dan angka yang tercetak di bawah kode QR.',
  password_short: 'Gunakan minimal 8 karakter.',
  taken: 'Sudah dipakai.',
  ...eventFields,
  ...runsFields,
  ...exploreFields,
  ...rewardsFields,
  ...communityFields,
  ...settingsFields,
  ...operationsFields,
};
