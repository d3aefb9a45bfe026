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

export function PayOut() {
  const search = useMutation({ mutationFn: (values) => api.findClaim(values) });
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
      <div>
        {error && (
          <Alert severity="error">
            {error.code === 'not_found' ? t('claims.noMatch') : describeError(error)}
          </Alert>
        )}
        {found && (
          <Claim
            key={search.submittedAt}
            found={found}
            claimCode={variables.claimCode}
            onFailed={() => search.mutate(variables)}
          />
        )}
      </div>
    </Columns>
  );
}
