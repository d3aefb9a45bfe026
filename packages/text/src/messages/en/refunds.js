export default {
  title: 'Refunds',
  one: 'Refund',
  of: 'Refund of {{amount}}',
  empty: 'No refunds yet',
  emptyHelp: 'When a payment is refunded or you withdraw your balance, follow the money here.',
  withdrawn: 'Withdrawn balance',
  choose: 'Choose how to get it',
  change: 'Get it another way',
  stages: {
    sending: {
      name: 'On its way',
      help: 'It is going back the way you paid, which can take some days. If that fails, we ask you to choose another way.',
    },
    returned: { name: 'Returned', help: 'The payment provider has sent it back the way you paid.' },
    to_choose: {
      name: 'Waiting for your choice',
      help: 'It has not been paid yet. Take it to your pass, at a counter, or to a bank or e-wallet.',
    },
    at_counter: { name: 'Collect at a counter' },
    to_transfer: {
      name: 'Transfer requested',
      help: 'Our staff make transfers by hand. We tell you when yours is made.',
    },
    at_bank: {
      name: 'Transfer under way',
      help: 'Our staff have begun the transfer, so the account cannot be changed.',
    },
    paid_pass: { name: 'Added to your pass', help: 'It is on your statement.' },
    paid_counter: { name: 'Paid in cash', help: 'Staff paid it at a counter.' },
    paid_account: { name: 'Transferred', help: 'If it has not arrived, give your bank the reference below.' },
  },
  facts: {
    for: 'For',
    startedAt: 'Started',
    settledAt: 'Paid',
    provider: 'Bank or e-wallet name',
    number: 'Account number',
    holder: 'Account holder',
    reference: 'Reference',
  },
  ways: {
    pass: {
      name: 'My pass',
      help: 'It is added at once, to the network that you choose.',
      action: 'Add to my pass',
    },
    counter: {
      name: 'Cash',
      help: 'You get a code to show at a service counter. A large or recent amount may have to wait for approval.',
      action: 'Get a claim code',
    },
    account: {
      name: 'Bank or e-wallet',
      help: 'Our staff transfer it by hand, so it is not instant.',
      action: 'Request transfer',
    },
  },
  providerHint: 'Such as BCA, Mandiri or GoPay.',
  numberHint: 'For an e-wallet, its phone number. An IBAN also works.',
  checkAccount: 'Send {{amount}} to this account?',
  accountIsRight: 'Yes, send it there',
  underWay: 'Refunds under way',
  keepCode: '{{amount}} of refunds has yet to reach you. If any of it cannot be sent, this code collects it.',
  beforeDeleting:
    '{{amount}} of refunds has yet to reach you. A transfer that you have requested is still made. After deleting, anything else that is owed is paid only at a counter.',
  withdraw: {
    title: 'Withdraw balance',
    summary: 'Withdraw {{amount}}',
    total: 'You get back',
    how: 'The money goes back the way you paid your latest top-ups. For any that cannot, you choose a counter, a bank or an e-wallet.',
    kept: 'You keep your account, tickets and points.',
    warning: 'Both balances go to zero now.',
    confirm: 'Withdraw',
    empty: 'There is nothing to withdraw',
    beforeDeleting:
      'Not near a counter? Withdraw your balance first, to the way you paid or to a bank or e-wallet.',
  },
  inbox: {
    owed: {
      title: 'We owe you {{amount}}',
      body: 'It cannot go back the way it was paid, so choose another way.',
    },
    returned: { title: 'Refund returned', body: '{{amount}} went back the way you paid.' },
    paidOut: { title: 'Refund paid', body: 'Our staff paid you {{amount}}.' },
    transferFailed: {
      title: 'Your transfer failed',
      body: 'We still owe you {{amount}}. Enter the account again, or choose another way.',
    },
  },
};
