export default {
  codeMessage: {
    subject: 'Your Bus Ticket Running sign-in code',
    mail: 'Your sign-in code is {{code}}.\n\nIt works once, for {{minutes}} minutes. Tell it to nobody: our staff will never ask for it.\n\nIf you did not ask for a code, you can ignore this message.\n',
    sms: '{{code}} is your Bus Ticket Running code. It works for {{minutes}} minutes. Tell it to nobody, not even our staff.',
  },
  counterOnly: {
    title: 'Top up at a counter',
    message:
      'Online payment is not available here. Pay cash at a ticket counter and give the staff the phone number or e-mail that you sign in with. Your balance changes at once.',
    signedInAs: 'You sign in with',
    ticket: 'Online payment is not available here. Top up at a counter, then pay from your balance.',
    fee: 'Online payment is not available here, so this cannot be paid for in the app.',
  },
};
