import { isRefundFree } from '@bus-ticket-running/rules';
import { Alert, Stack } from '@mui/material';
import { useState } from 'react';
import { Command, Figure, idr, MAIN_BUTTON, t } from '../../kit/index.js';
import { detailsOfStage, nameOfStage } from './RefundState.jsx';

export function CounterRefund({ refund, claimCode, onFailed }) {
  const [isPaidHere, setPaidHere] = useState(false);
  const amount = idr(refund.amountIdr);
  if (isPaidHere) return <Alert severity="success">{t('claims.handOver', { amount })}</Alert>;
  if (!isRefundFree(refund)) {
    const state = `${nameOfStage(refund)}: ${detailsOfStage(refund)}.`;
    return <Alert severity="error">{t('refunds.doNotPay', { amount, state })}</Alert>;
  }
  return (
    <Stack gap={1.5}>
      <Figure
        gold
        label={t('claims.toPayOut')}
        value={amount}
        note={`${refund.description ?? t('refunds.withdrawn')} · ${claimCode}`}
      />
      <Command
        endpoint="payRefundInCash"
        input={{ id: refund.id, claimCode }}
        label={t('claims.payOut')}
        action={t('claims.recordPayout')}
        button={MAIN_BUTTON}
        confirm={() => t('claims.payConfirm', { amount })}
        onDone={() => setPaidHere(true)}
        onFailed={onFailed}
      />
    </Stack>
  );
}
