import { startOfDate, WIB } from '@bus-ticket-running/rules';

const toPayment = ({ paymentId }) => ['Payment', { paymentId }];
const aboutRefund = (words, tone) => ({
  icon: 'arrow-undo-outline',
  tone,
  words: `refunds.inbox.${words}`,
  target: ({ refundId }) => ['Refund', { refundId }],
});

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
  payment_returned: aboutRefund('returned', 'good'),
  payment_paid_out: aboutRefund('paidOut', 'good'),
  refund_owed: aboutRefund('owed', 'accent'),
  refund_transfer_failed: aboutRefund('transferFailed', 'bad'),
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
  concession_granted: {
    icon: 'pricetag-outline',
    tone: 'good',
    words: ({ concession }) => `pass.inbox.concessionGranted.${concession}`,
    values: ({ lastDate }, format) => ({ date: format.date(startOfDate(lastDate, WIB), WIB) }),
    target: () => ['PassHelp'],
  },
  concession_ended: {
    icon: 'pricetag-outline',
    tone: 'info',
    words: ({ concession }) => `pass.inbox.concessionEnded.${concession}`,
    target: () => ['PassHelp'],
  },
  ticket_expiring: {
    icon: 'ticket-outline',
    tone: 'accent',
    words: 'pass.inbox.ticketExpiring',
    target: ({ ticketId }) => ['Ticket', { ticketId }],
  },
};
