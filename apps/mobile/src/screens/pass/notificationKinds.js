const toPayment = ({ paymentId }) => ['Payment', { paymentId }];

export const passKinds = {
  payment_paid: {
    icon: 'checkmark-circle-outline',
    tone: 'good',
    words: ({ purpose }) => (purpose === 'topup' ? 'pass.inbox.toppedUp' : 'pass.inbox.paid'),
    target: toPayment,
  },
  payment_failed: {
    icon: 'close-circle-outline',
    tone: 'bad',
    words: 'pass.inbox.failed',
    target: toPayment,
  },
  payment_refunded: {
    icon: 'arrow-undo-outline',
    tone: 'info',
    words: 'pass.inbox.refunded',
    target: toPayment,
  },
  low_balance: {
    icon: 'wallet-outline',
    tone: 'accent',
    words: 'pass.inbox.lowBalance',
    target: ({ networkCode }) => ['TopUp', { networkCode }],
  },
  balance_adjusted: {
    icon: 'create-outline',
    tone: 'info',
    words: 'pass.inbox.adjusted',
    target: ({ networkCode }) => ['Statement', { networkCode }],
  },
  ticket_expiring: {
    icon: 'ticket-outline',
    tone: 'accent',
    words: 'pass.inbox.ticketExpiring',
    target: ({ ticketId }) => ['Ticket', { ticketId }],
  },
};
