export default {
  owedRides: 'Perjalanan belum lunas',
  intro:
    'Perjalanan tanpa sinyal yang saldonya ternyata tidak cukup. Isi saldo berikutnya akan melunasinya, dan sebelum itu penumpang tidak bisa naik tanpa sinyal.',
  empty: 'Semua perjalanan sudah lunas.',
};
