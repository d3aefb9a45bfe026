import { isOverdue, zoneOfNetwork } from '@bus-ticket-running/rules';
import { purposeOf } from './purposes';

const TONES = {
  pending: 'accent',
  paid: 'good',
  refunded: 'info',
  declined: 'bad',
  expired: 'soft',
  abandoned: 'soft',
};

/** A payment's status as the rider is told it, with its tone: a failure goes by its cause. */
export function stateOfPayment(payment, now) {
  const state = isOverdue(payment, now)
    ? 'expired'
    : payment.status === 'failed'
      ? (payment.failure ?? 'declined')
      : payment.status;
  return { state, tone: TONES[state] };
}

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
