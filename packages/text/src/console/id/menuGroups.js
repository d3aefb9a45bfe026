export default {
  service: 'Layanan',
  buses: 'Bus',
  races: 'Lomba',
  explore: 'Wisata',
  points: 'Poin',
  finance: 'Keuangan',
  administration: 'Administrasi',
};
