export default {
  confirmed: { title: 'Nomor BIB Anda {{bib}}', body: 'Anda resmi terdaftar di {{eventName}}.' },
  entryCancelled: { title: 'Pendaftaran {{eventName}} dibatalkan', body: '{{message}}' },
  entryCancelledRefunded: {
    title: 'Pendaftaran {{eventName}} dibatalkan',
    body: 'Dana {{refund}} akan dikembalikan. {{message}}',
  },
  eventCancelled: { title: '{{eventName}} dibatalkan', body: '{{message}}' },
  eventCancelledRefunded: {
    title: '{{eventName}} dibatalkan',
    body: 'Dana {{refund}} akan dikembalikan. {{message}}',
  },
  offered: {
    title: 'Ada slot untuk Anda',
    body: '{{eventName}}, {{categoryCode}}. Daftar sebelum {{time}}.',
  },
  lapsed: {
    title: 'Waktu klaim slot habis',
    body: 'Slot {{categoryCode}} di {{eventName}} sudah dilepas.',
  },
  announcement: { title: '{{title}}', body: '{{eventName}}: {{message}}' },
  postponed: { title: '{{eventName}} diundur', body: 'Start menjadi {{time}}. {{message}}' },
  moved: { title: 'Jadwal start {{eventName}} berubah', body: 'Start menjadi {{time}}.' },
  freeRides: {
    title: 'Tiket bus gratis sudah terbit',
    body: 'Naik bus {{network}} gratis untuk {{eventName}}: {{days}}.',
  },
  ridesWithdrawn: {
    title: 'Hari bus gratis Anda berubah',
    body: 'Tiket {{eventName}} berikut ditarik: {{days}}.',
  },
  fullRefund: 'Anda bisa batal dengan refund penuh sampai {{deadline}}.',
  newEnd: { title: 'Waktu selesai {{eventName}} berubah', body: 'Lari dihitung sampai {{time}}.' },
  newVenue: { title: 'Lokasi {{eventName}} berubah', body: 'Lokasinya di {{venueName}}. Cek rute ke sana.' },
  newUnnamedVenue: { title: 'Lokasi {{eventName}} berubah', body: 'Cek halaman event sebelum berangkat.' },
  newPackDays: {
    title: 'Pengambilan race pack {{eventName}} berubah',
    body: 'Ambil mulai {{time}} sampai {{deadline}}. Rinciannya ada di pendaftaran Anda.',
  },
  newPackDetails: {
    title: 'Pengambilan race pack {{eventName}} berubah',
    body: 'Cek pendaftaran Anda sebelum berangkat.',
  },
  newDistance: { title: 'Kategori Anda di {{eventName}} berubah', body: 'Jaraknya {{distance}}.' },
  cutOff: 'Batas waktunya {{cutOff}}.',
  noCutOff: 'Tidak ada batas waktu.',
  lineClosed: {
    title: '{{eventName}} dibatalkan',
    body: 'Daftar tunggu {{categoryCode}} ditutup. {{message}}',
  },
  resultRemoved: { title: 'Hasil Anda di {{eventName}} dihapus', body: 'Jika ini keliru, hubungi panitia.' },
  pointsLost: '{{pointsLost}} poinnya ditarik kembali.',
  finishedWithPoints: {
    title: 'Selamat, Anda finis di {{eventName}}',
    body: 'Waktu resmi Anda {{time}}, dan Anda mendapat {{points}} poin.',
  },
  finishedByPhone: { title: 'Selamat, Anda finis di {{eventName}}', body: 'Waktu HP Anda {{time}}.' },
  finishedByPhoneWithPoints: {
    title: 'Selamat, Anda finis di {{eventName}}',
    body: 'Waktu HP Anda {{time}}, dan Anda mendapat {{points}} poin.',
  },
  goalReached: {
    title: 'Selamat, Anda menuntaskan {{eventName}}',
    body: 'Lari Anda sudah mencapai target.',
  },
  goalReachedWithPoints: {
    title: 'Selamat, Anda menuntaskan {{eventName}}',
    body: 'Lari Anda sudah mencapai target, dan Anda mendapat {{points}} poin.',
  },
  results: {
    finished: { title: 'Selamat, Anda finis di {{eventName}}', body: 'Waktu resmi Anda {{time}}.' },
    dnf: { title: 'Hasil Anda di {{eventName}}', body: 'Anda tercatat tidak finis (DNF).' },
    dns: { title: 'Hasil Anda di {{eventName}}', body: 'Anda tercatat tidak start (DNS).' },
    disqualified: { title: 'Hasil Anda di {{eventName}}', body: 'Anda tercatat didiskualifikasi.' },
  },
};
