import { stageOfRefund } from '@bus-ticket-running/rules';
import { dateTime, Noted, Pill, t } from '../../kit/index.js';

const TONES = { sending: 'info', owed: 'warn', returned: 'good', paid_out: 'good' };

export const nameOfBatch = (id) => id.slice(-6).toUpperCase();
export const nameOfStage = (refund) => t(`refunds.stages.${stageOfRefund(refund)}`);

export function detailsOfStage({
  status,
  isStopped,
  sentAt,
  way,
  batchId,
  paidByName,
  settledAt,
  reference,
}) {
  if (status === 'sending' && sentAt) return t('payments.acceptedSentat', { sentAt: dateTime(sentAt) });
  if (status === 'sending') return isStopped ? t('refunds.stopping') : t('payments.notYetAccepted');
  if (status === 'owed') return batchId && `${t('refunds.batch')} ${nameOfBatch(batchId)}`;
  return [way && t(`refunds.ways.${way}`), paidByName, dateTime(settledAt), reference]
    .filter(Boolean)
    .join(', ');
}

export const RefundState = ({ refund }) => (
  <Noted note={detailsOfStage(refund)}>
    <Pill tone={TONES[refund.status]}>{nameOfStage(refund)}</Pill>
  </Noted>
);
