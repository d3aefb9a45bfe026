export default {
  resetPassword: 'Reset password',
  disableOperator: 'Disable operator',
  enableOperator: 'Enable operator',
  action: 'Action',
  auditLog: 'Audit log',
  intro: 'Every change by an operator and every search for a rider, newest first. Nobody can edit it here.',
  operator: 'Operator',
  everyone: 'Everyone',
  empty: 'Nothing is recorded here yet.',
  noValue: 'none',
  yes: 'yes',
  no: 'no',
};
