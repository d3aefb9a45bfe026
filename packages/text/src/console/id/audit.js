export default {
  resetPassword: 'Atur ulang kata sandi',
  disableOperator: 'Nonaktifkan operator',
  enableOperator: 'Aktifkan operator',
  action: 'Tindakan',
  auditLog: 'Log audit',
  intro:
    'Semua perubahan oleh operator dan semua pencarian penumpang, dari yang terbaru. Tidak ada yang bisa mengubahnya di sini.',
  operator: 'Operator',
  everyone: 'Semua orang',
  empty: 'Belum ada catatan.',
  noValue: 'kosong',
  yes: 'ya',
  no: 'tidak',
};
