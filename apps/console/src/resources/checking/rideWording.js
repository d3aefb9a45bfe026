import { people } from '../../kit/index.js';

export const RIDE_VERDICTS = {
  boarded: { tone: 'good', headline: { id: 'Sudah naik', en: 'Boarded' } },
  under_way: { tone: 'warn', headline: { id: 'Sedang naik', en: 'Ride under way' } },
  not_boarded: { tone: 'warn', headline: { id: 'Belum naik', en: 'Not boarded' } },
  expired: { tone: 'bad', headline: { id: 'Kedaluwarsa', en: 'Expired' } },
  not_valid: { tone: 'bad', headline: { id: 'Tidak sah', en: 'Not valid' } },
  not_checked: { tone: 'info', headline: { id: 'Belum diperiksa', en: 'Not checked' } },
};

export const RIDE_REASONS = {
  not_ours: { id: 'Ini bukan kode kami.', en: 'This is not one of our codes.' },
  forged: {
    id: 'Kode ini tidak dibuat oleh HP penumpang.',
    en: "This code was not made by the rider's phone.",
  },
  old_picture: {
    id: 'Ini gambar lama. Minta bukti yang bergerak di aplikasi.',
    en: 'This is an old picture. Ask for the moving proof in the app.',
  },
  ride_over: {
    id: 'Perjalanan ini sudah selesai. Minta pindai lagi.',
    en: 'This ride is over. Ask them to scan again.',
  },
  refunded: { id: 'Ini sudah dibatalkan atau uangnya dikembalikan.', en: 'This was refunded or cancelled.' },
  fare_owed: {
    id: 'Saldo tidak cukup, jadi ongkosnya belum lunas.',
    en: 'The balance was too low, so the fare is still owed.',
  },
  not_settled: {
    id: 'Pindaian ini tidak diterima. Minta pindai lagi.',
    en: 'This scan was not accepted. Ask them to scan again.',
  },
  ticket_only: {
    id: 'Tiketnya berlaku, tetapi belum dipakai untuk naik.',
    en: 'The ticket is good, but it is not proof of boarding.',
  },
  ticket_in_use: {
    id: 'Pemilik tiket ini sudah tercatat naik. Minta bukti yang bergerak di aplikasi.',
    en: "This ticket's holder has boarded. Ask for the moving proof in the app.",
  },
  caps_lock: {
    id: 'Huruf besar dan kecilnya berubah. Matikan Caps Lock, juga di pemindai, lalu pindai lagi.',
    en: 'Its capitals and small letters were changed. Turn Caps Lock off, on the scanner too, and scan again.',
  },
  bib_number: {
    id: 'Ini seperti nomor BIB. Pindai QR-nya, atau minta panitia mencari nomor ini di daftar peserta.',
    en: 'This looks like a BIB number. Scan its QR, or ask the organiser to find it under Entrants.',
  },
  sign_only: { id: 'Ini bukan bukti naik.', en: 'This is not proof of boarding.' },
  sign_revoked: {
    id: 'Kode bus ini sudah dicabut dan tidak bisa dipakai naik. Lepas, lalu minta yang baru.',
    en: 'This sign was revoked, so nobody can board with it. Take it down and ask for a new one.',
  },
  route_suspended: {
    id: 'Rute ini sedang tidak beroperasi, jadi kodenya tidak bisa dipakai naik.',
    en: 'This route is out of service, so nobody can board with its sign.',
  },
  unknown_sign: { id: 'Kode bus ini tidak dikenal.', en: 'This bus code is not known.' },
  not_started: { id: 'Tiket ini belum mulai berlaku.', en: 'This ticket has not started yet.' },
  no_rides_left: { id: 'Jatah perjalanan tiket ini sudah habis.', en: 'This ticket has no rides left.' },
  ticket_expired: { id: 'Masa berlaku tiket ini sudah habis.', en: 'This ticket has ended.' },
};

export const CONCESSION_CARDS = {
  student: { id: 'Tarif pelajar: minta kartu pelajar.', en: 'Student fare: ask for the student card.' },
  senior: { id: 'Tarif lansia: minta KTP.', en: 'Senior fare: ask for the identity card.' },
};

export const headCount = (number) => ({ id: `${number} orang`, en: people(number) });

export const otherRoute = (boarded, checked) => ({
  tone: 'warn',
  headline: { id: 'Rute lain', en: 'Another route' },
  reason: {
    id: `Bukti ini untuk rute ${boarded}, bukan ${checked}. Minta pindai kode bus ini.`,
    en: `This proof is for route ${boarded}, not ${checked}. Ask them to scan this bus's code.`,
  },
});
