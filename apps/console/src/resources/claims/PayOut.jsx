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
} from '../../kit/index.js';

export const CAUSE_NAMES = { deleted: 'Deleted account', suspended: 'Suspended account' };

const resolver = zodResolver(endpoints.findClaim.body);

function Claim({ found, claimCode, onFailed }) {
  const [paidHere, setPaidHere] = useState(null);
  const { amountIdr, cause, paidAt, paidByName } = found;
  if (paidHere) return <Alert severity="success">Recorded. Hand over {idr(paidHere.amountIdr)} now.</Alert>;
  if (paidAt) {
    return (
      <Alert severity="error">
        Do not pay. {paidByName} paid out {idr(amountIdr)} on {dateTime(paidAt)}.
      </Alert>
    );
  }
  if (amountIdr === 0) return <Alert severity="info">Nothing is left to pay on this claim.</Alert>;
  return (
    <Stack gap={1.5}>
      <Figure gold label="To pay out" value={idr(amountIdr)} note={`${CAUSE_NAMES[cause]} · ${claimCode}`} />
      <Command
        endpoint="payClaim"
        input={{ claimCode, amountIdr }}
        label="Pay out"
        action="Record payout"
        button={MAIN_BUTTON}
        confirm={() =>
          `Record ${idr(amountIdr)} as paid in cash, under your name? Hand it over only once it is recorded.`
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
            label="Claim code"
            helperText="12 letters and digits, from the rider's phone."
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
            Find claim
          </Button>
        </Form>
      </Panel>
      <div>
        {error && (
          <Alert severity="error">
            {error.code === 'not_found'
              ? 'No claim has that code. Check it with them.'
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
