import { expectedCashIdr } from '@bus-ticket-running/rules';
import { TextInput } from 'react-admin';
import { Command, idr, RupiahInput, t } from '../../kit/index.js';

export function describeDifference(differenceIdr) {
  if (differenceIdr === 0) return t('drawers.even');
  return t(differenceIdr < 0 ? 'drawers.short' : 'drawers.over', { amount: idr(Math.abs(differenceIdr)) });
}

const describeCount = (countIdr, expectedIdr) =>
  t('drawers.countConfirm', {
    count: idr(countIdr),
    expected: idr(expectedIdr),
    difference: describeDifference(countIdr - expectedIdr),
  });

export function CloseShift({ shift, button }) {
  return (
    <Command
      endpoint="closeShift"
      input={{ id: shift.id }}
      label={t('drawers.closeShift')}
      title={t('drawers.closeTitle', { name: shift.cashierName })}
      button={button}
      confirm={({ countedIdr, floatIdr }) =>
        describeCount(countedIdr, expectedCashIdr({ ...shift, floatIdr: floatIdr ?? 0 }))
      }
      done={t('drawers.shiftClosed')}
    >
      <RupiahInput
        source="countedIdr"
        label={t('drawers.cashInDrawer')}
        helperText={t('drawers.cashInDrawerHelp')}
        autoFocus
      />
      <RupiahInput source="floatIdr" label={t('drawers.float')} helperText={t('drawers.floatHelp')} />
    </Command>
  );
}

export function SignOffShift({ shift }) {
  return (
    <Command
      endpoint="signOffShift"
      input={{ id: shift.id }}
      label={t('drawers.signOff')}
      title={t('drawers.signOffTitle', { name: shift.cashierName })}
      confirm={({ receivedIdr }) => describeCount(receivedIdr, shift.expectedIdr)}
      done={t('drawers.shiftSignedOff')}
    >
      <RupiahInput
        source="receivedIdr"
        label={t('drawers.received')}
        helperText={t('drawers.receivedHelp', { amount: idr(shift.floatIdr) })}
        autoFocus
      />
      <TextInput source="note" label={t('drawers.note')} helperText={t('drawers.noteHelp')} multiline />
    </Command>
  );
}
