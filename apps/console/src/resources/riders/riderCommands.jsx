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
  say,
  SIDE_BUTTON,
} from '../../kit/index.js';
import { riderName } from './RiderLink.jsx';

export const concessionNames = () => ({
  student: say('Student', 'Pelajar'),
  senior: say('Senior', 'Lansia'),
});

/** With no home network, staff must choose one: a visitor's cash must not land on the wrong island. */
const homeNetwork = (user) => networkOfCity(user.city) ?? null;
const balanceName = (user, networkCode) =>
  `the ${NETWORK_NAMES[networkCode]} balance of ${riderName(user.displayName)}`;

export function CashTopUp({ rider: { user, pass } }) {
  return (
    <Command
      endpoint="takeCashTopUp"
      input={{ userId: user.id }}
      label={say('Cash top-up', 'Isi saldo tunai')}
      action={say('Cash received', 'Uang diterima')}
      defaults={{ networkCode: homeNetwork(user) }}
      button={MAIN_BUTTON}
      confirm={({ networkCode, amountIdr }) =>
        say(
          `Have you received ${idr(amountIdr)} in cash? It goes onto ${balanceName(user, networkCode)}, recorded under your name.`,
          `Sudah terima uang tunai ${idr(amountIdr)}? Uangnya masuk ke saldo ${NETWORK_NAMES[networkCode]} milik ${riderName(user.displayName)}, dan dicatat atas nama Anda.`,
        )
      }
      done={say('Top-up recorded', 'Isi saldo tercatat')}
    >
      <NetworkInput />
      <RupiahInput
        source="amountIdr"
        label={say('Amount', 'Nominal')}
        helperText={say(
          `The pass has room for ${idr(pass.topUpRoomIdr)}.`,
          `Masih bisa diisi ${idr(pass.topUpRoomIdr)}.`,
        )}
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
        basedOn={{ pass: { concession: pass.concession } }}
        label={
          pass.concession
            ? say('Change concession', 'Ubah tarif khusus')
            : say('Grant concession', 'Beri tarif khusus')
        }
        defaults={{ kind: pass.concession?.kind ?? 'student' }}
        done={say('Concession granted', 'Tarif khusus diberikan')}
      >
        <ChoiceInput
          source="kind"
          label={say('Kind', 'Jenis')}
          choices={concessionNames()}
          helperText={say(
            'See their student or identity card first.',
            'Periksa dulu kartu pelajar atau KTP-nya.',
          )}
        />
        <DateInput
          source="lastDate"
          label={say('Last day', 'Berlaku sampai')}
          helperText={say(
            'It holds to the end of this day, WIB, on both networks.',
            'Berlaku hingga akhir tanggal tersebut (WIB), di Bali dan Jogja.',
          )}
        />
      </Command>
      {pass.concession && (
        <Command
          endpoint="endConcession"
          input={{ userId: user.id }}
          label={say('End concession', 'Akhiri tarif khusus')}
          title={say('End this concession?', 'Akhiri tarif khusus ini?')}
          danger
          confirm={() =>
            say(
              `${riderName(user.displayName)} pays the full fare from now on.`,
              `Mulai sekarang ${riderName(user.displayName)} membayar tarif umum.`,
            )
          }
          done={say('Concession ended', 'Tarif khusus diakhiri')}
        />
      )}
    </>
  );
}
