import { isOverdue, zoneOfNetwork } from '@bus-ticket-running/rules';
import { purposeOf } from './purposes';

const TONES = {
  pending: 'accent',
  paid: 'good',
  refunded: 'info',
  partlyRefunded: 'info',
  refundSending: 'info',
  refundOwed: 'accent',
  declined: 'bad',
  expired: 'soft',
  abandoned: 'soft',
};

function nameOfState(payment, now) {
  if (isOverdue(payment, now)) return 'expired';
  if (payment.status === 'failed') return payment.failure ?? 'declined';
  const hasRefund = (status) => payment.refunds?.some((refund) => refund.status === status);
  if (hasRefund('owed')) return 'refundOwed';
  if (hasRefund('sending')) return 'refundSending';
  return payment.status === 'paid' && payment.refundedIdr > 0 ? 'partlyRefunded' : payment.status;
}

/** A payment's status as the rider is told it, with its tone: a failure goes by its cause. */
export function stateOfPayment(payment, now) {
  const state = nameOfState(payment, now);
  return { state, tone: TONES[state] };
}

/** What became of a payment that is neither pending nor simply paid. */
export const explainState = (payment, state, t, format) =>
  t(`pass.checkout.${state}.message`, { refunded: format.idr(payment.refundedIdr) });

export const zoneOfPayment = (payment, homeZone) =>
  payment.networkCode ? zoneOfNetwork(payment.networkCode) : homeZone;

/** The same lines on the payment's screen and on its receipt. */
export function factsOfPayment(payment, { t, format, homeZone }) {
  const zone = zoneOfPayment(payment, homeZone);
  const facts = [
    [t(`${purposeOf(payment).words}.name`), payment.description],
    [t('pass.payments.method'), t(`pass.payments.methods.${payment.method}`)],
    payment.paidAt
      ? [t('pass.payments.paidAt'), format.dateTime(payment.paidAt, zone)]
      : [t('pass.payments.startedAt'), format.dateTime(payment.createdAt, zone)],
    payment.refundedIdr > 0 && [t('pass.payments.refunded'), format.idr(payment.refundedIdr)],
    [t('pass.payments.reference'), payment.providerRef],
  ];
  return facts.filter(Boolean).map(([label, value]) => ({ label, value }));
}
