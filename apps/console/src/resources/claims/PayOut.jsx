import { endpoints } from '@bus-ticket-running/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Form, TextInput } from 'react-admin';
import { api } from '../../api/client.js';
import {
  Columns,
  Command,
  dateTime,
  describeError,
  Figure,
  idr,
  MAIN_BUTTON,
  Panel,
  t,
} from '../../kit/index.js';
import { CounterRefund } from '../refunds/CounterRefund.jsx';

export const causeName = (cause) =>
  cause === 'deleted' ? t('common.deletedAccount') : t('claims.suspendedAccount');

const resolver = zodResolver(endpoints.findClaim.body);

function Claim({ found, claimCode, onFailed }) {
  const [paidHere, setPaidHere] = useState(null);
  const { amountIdr, cause, paidAt, paidByName } = found;
  if (paidHere)
    return <Alert severity="success">{t('claims.handOver', { amount: idr(paidHere.amountIdr) })}</Alert>;
  if (paidAt) {
    return (
      <Alert severity="error">
        {t('claims.alreadyPaid', { paidByName, amount: idr(amountIdr), paidAt: dateTime(paidAt) })}
      </Alert>
    );
  }
  if (amountIdr === 0) return <Alert severity="info">{t('claims.nothingLeft')}</Alert>;
  return (
    <Stack gap={1.5}>
      <Figure
        gold
        label={t('claims.toPayOut')}
        value={idr(amountIdr)}
        note={`${causeName(cause)} · ${claimCode}`}
      />
      <Command
        endpoint="payClaim"
        input={{ claimCode, amountIdr }}
        label={t('claims.payOut')}
        action={t('claims.recordPayout')}
        button={MAIN_BUTTON}
        confirm={() => t('claims.payConfirm', { amount: idr(amountIdr) })}
        onDone={setPaidHere}
        onFailed={onFailed}
      />
    </Stack>
  );
}

/** A code stands for a claim, for refunds, or for both. */
async function findByCode(values) {
  const { items: refunds } = await api.findCounterRefunds(values);
  const claim = await api.findClaim(values).catch((error) => {
    if (error.code !== 'not_found' || refunds.length === 0) throw error;
  });
  return { refunds, claim: refunds.length > 0 && !claim?.amountIdr ? null : claim };
}

export function PayOut() {
  const search = useMutation({ mutationFn: findByCode });
  const { data: found, error, variables } = search;
  return (
    <Columns minWidth={280} sx={{ alignItems: 'start' }}>
      <Panel>
        <Form
          resolver={resolver}
          onSubmit={(values) => search.mutate(values)}
          noValidate
          disableInvalidFormNotification
        >
          <TextInput
            source="claimCode"
            label={t('claims.claimCode')}
            helperText={t('claims.codeHelp')}
            autoComplete="off"
            autoFocus
            slotProps={{ htmlInput: { autoCapitalize: 'characters', spellCheck: false } }}
          />
          <Button
            type="submit"
            variant={found ? 'outlined' : 'contained'}
            fullWidth
            loading={search.isPending}
            sx={{ mt: 1.5 }}
          >
            {t('claims.findClaim')}
          </Button>
        </Form>
      </Panel>
      <Stack gap={2}>
        {error && (
          <Alert severity="error">
            {error.code === 'not_found' ? t('claims.noMatch') : describeError(error)}
          </Alert>
        )}
        {found?.claim && (
          <Claim
            key={search.submittedAt}
            found={found.claim}
            claimCode={variables.claimCode}
            onFailed={() => search.mutate(variables)}
          />
        )}
        {found?.refunds.map((refund) => (
          <CounterRefund
            key={`${search.submittedAt} ${refund.id}`}
            refund={refund}
            claimCode={variables.claimCode}
            onFailed={() => search.mutate(variables)}
          />
        ))}
      </Stack>
    </Columns>
  );
}
