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
  say,
} from '../../kit/index.js';

export const causeName = (cause) =>
  cause === 'deleted'
    ? say('Deleted account', 'Akun terhapus')
    : say('Suspended account', 'Akun ditangguhkan');

const resolver = zodResolver(endpoints.findClaim.body);

function Claim({ found, claimCode, onFailed }) {
  const [paidHere, setPaidHere] = useState(null);
  const { amountIdr, cause, paidAt, paidByName } = found;
  if (paidHere)
    return (
      <Alert severity="success">
        {say(
          `Recorded. Hand over ${idr(paidHere.amountIdr)} now.`,
          `Tercatat. Serahkan ${idr(paidHere.amountIdr)} sekarang.`,
        )}
      </Alert>
    );
  if (paidAt) {
    return (
      <Alert severity="error">
        {say(
          `Do not pay. ${paidByName} paid out ${idr(amountIdr)} on ${dateTime(paidAt)}.`,
          `Jangan dibayar. ${paidByName} sudah membayarkan ${idr(amountIdr)} pada ${dateTime(paidAt)}.`,
        )}
      </Alert>
    );
  }
  if (amountIdr === 0)
    return (
      <Alert severity="info">
        {say('Nothing is left to pay on this claim.', 'Tidak ada sisa dana pada klaim ini.')}
      </Alert>
    );
  return (
    <Stack gap={1.5}>
      <Figure
        gold
        label={say('To pay out', 'Harus dibayarkan')}
        value={idr(amountIdr)}
        note={`${causeName(cause)} · ${claimCode}`}
      />
      <Command
        endpoint="payClaim"
        input={{ claimCode, amountIdr }}
        label={say('Pay out', 'Bayarkan')}
        action={say('Record payout', 'Catat pembayaran')}
        button={MAIN_BUTTON}
        confirm={() =>
          say(
            `Record ${idr(amountIdr)} as paid in cash, under your name? Hand it over only once it is recorded.`,
            `Catat pembayaran tunai ${idr(amountIdr)} atas nama Anda? Serahkan uangnya hanya setelah tercatat.`,
          )
        }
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
            label={say('Claim code', 'Kode klaim')}
            helperText={say(
              "12 letters and digits, from the rider's phone.",
              '12 huruf dan angka, dari HP penumpang.',
            )}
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
            {say('Find claim', 'Cari klaim')}
          </Button>
        </Form>
      </Panel>
      <div>
        {error && (
          <Alert severity="error">
            {error.code === 'not_found'
              ? say(
                  'No claim has that code. Check it with them.',
                  'Kode klaim tidak ditemukan. Periksa lagi bersama pemiliknya.',
                )
              : describeError(error)}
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
