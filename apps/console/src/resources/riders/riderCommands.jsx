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
  t,
} from '../../kit/index.js';
import { riderName } from './RiderLink.jsx';

export const concessionNames = () => ({
  student: t('riders.student'),
  senior: t('riders.senior'),
});

/** With no home network, staff must choose one: a visitor's cash must not land on the wrong island. */
const homeNetwork = (user) => networkOfCity(user.city) ?? null;
const balanceName = (user, networkCode) =>
  t('riders.balanceOf', { network: NETWORK_NAMES[networkCode], name: riderName(user.displayName) });

export function CashTopUp({ rider: { user, pass } }) {
  return (
    <Command
      endpoint="takeCashTopUp"
      checkWith="checkCashTopUp"
      input={{ userId: user.id }}
      label={t('riders.cashTopUp')}
      action={t('riders.cashReceived')}
      defaults={{ networkCode: homeNetwork(user) }}
      button={MAIN_BUTTON}
      confirm={({ networkCode, amountIdr }) =>
        t('riders.cashConfirm', { amount: idr(amountIdr), balance: balanceName(user, networkCode) })
      }
      done={t('riders.topUpRecorded')}
    >
      <NetworkInput />
      <RupiahInput
        source="amountIdr"
        label={t('riders.amount')}
        helperText={t('riders.roomHelp', { topUpRoom: idr(pass.topUpRoomIdr) })}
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
      label={t('riders.adjustBalance')}
      defaults={{ networkCode: homeNetwork(user), direction: 'credit' }}
      button={SIDE_BUTTON}
      confirm={({ networkCode, direction, amountIdr, reason }) =>
        t(direction === 'credit' ? 'riders.creditConfirm' : 'riders.debitConfirm', {
          amount: idr(amountIdr),
          balance: balanceName(user, networkCode),
          reason,
        })
      }
      done={t('riders.balanceAdjusted')}
    >
      <NetworkInput />
      <ChoiceInput
        source="direction"
        label={t('riders.direction')}
        choices={{ credit: t('riders.add'), debit: t('riders.takeOff') }}
      />
      <RupiahInput source="amountIdr" label={t('common.amount')} />
      <ReasonInput helperText={t('riders.adjustReasonHelp')} />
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
        label={pass.concession ? t('riders.changeConcession') : t('riders.grantConcession')}
        defaults={{ kind: pass.concession?.kind ?? 'student' }}
        done={t('riders.concessionGranted')}
      >
        <ChoiceInput
          source="kind"
          label={t('common.kind')}
          choices={concessionNames()}
          helperText={t('riders.concessionHelp')}
        />
        <DateInput
          source="lastDate"
          label={t('riders.lastDay')}
          helperText={t('riders.concessionUntilHelp')}
        />
      </Command>
      {pass.concession && (
        <Command
          endpoint="endConcession"
          input={{ userId: user.id }}
          label={t('riders.endConcession')}
          title={t('riders.endThisConcession')}
          danger
          confirm={() => t('riders.endConcessionConfirm', { name: riderName(user.displayName) })}
          done={t('riders.concessionEnded')}
        />
      )}
    </>
  );
}
