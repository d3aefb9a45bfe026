import { networkOfCity } from '@bus-ticket-running/rules';
import { DateInput } from 'react-admin';
import {
  ChoiceInput,
  Command,
  idr,
  MAIN_BUTTON,
  NETWORK_NAMES,
  NetworkInput,
  ReasonInput,
  RupiahInput,
  SIDE_BUTTON,
} from '../../kit/index.js';
import { riderName } from './RiderLink.jsx';

export const CONCESSION_NAMES = { student: 'Student', senior: 'Senior' };

const homeNetwork = (user) => networkOfCity(user.city) ?? Object.keys(NETWORK_NAMES)[0];
const balanceName = (user, networkCode) =>
  `the ${NETWORK_NAMES[networkCode]} balance of ${riderName(user.displayName)}`;

export function CashTopUp({ rider: { user, pass } }) {
  return (
    <Command
      endpoint="takeCashTopUp"
      input={{ userId: user.id }}
      label="Cash top-up"
      action="Cash received"
      defaults={{ networkCode: homeNetwork(user) }}
      button={MAIN_BUTTON}
      confirm={({ networkCode, amountIdr }) =>
        `Have you received ${idr(amountIdr)} in cash? It goes onto ${balanceName(user, networkCode)}, recorded under your name.`
      }
      done="Top-up recorded"
    >
      <NetworkInput />
      <RupiahInput
        source="amountIdr"
        label="Amount"
        helperText={`The pass has room for ${idr(pass.topUpRoomIdr)}.`}
        autoFocus
      />
    </Command>
  );
}

export function AdjustBalance({ rider: { user } }) {
  return (
    <Command
      endpoint="adjustBalance"
      input={{ userId: user.id }}
      label="Adjust balance"
      defaults={{ networkCode: homeNetwork(user), direction: 'credit' }}
      button={SIDE_BUTTON}
      confirm={({ networkCode, direction, amountIdr, reason }) =>
        `${direction === 'credit' ? `Add ${idr(amountIdr)} to` : `Take ${idr(amountIdr)} off`} ${balanceName(user, networkCode)}? They will read: “${reason}”`
      }
      done="Balance adjusted"
    >
      <NetworkInput />
      <ChoiceInput source="direction" label="Direction" choices={{ credit: 'Add', debit: 'Take off' }} />
      <RupiahInput source="amountIdr" label="Amount" />
      <ReasonInput helperText="The rider sees this on their statement." />
    </Command>
  );
}

export function ConcessionCommands({ rider: { user, pass } }) {
  return (
    <>
      <Command
        endpoint="grantConcession"
        input={{ userId: user.id }}
        label={pass.concession ? 'Change concession' : 'Grant concession'}
        defaults={{ kind: pass.concession?.kind ?? 'student' }}
        done="Concession granted"
      >
        <ChoiceInput
          source="kind"
          label="Kind"
          choices={CONCESSION_NAMES}
          helperText="See their student or identity card first."
        />
        <DateInput
          source="lastDate"
          label="Last day"
          helperText="It holds to the end of this day, WIB, on both networks."
        />
      </Command>
      {pass.concession && (
        <Command
          endpoint="endConcession"
          input={{ userId: user.id }}
          label="End concession"
          title="End this concession?"
          danger
          confirm={() => `${riderName(user.displayName)} pays the full fare from now on.`}
          done="Concession ended"
        />
      )}
    </>
  );
}
