import { Box } from '@mui/material';
import { KEEP_CURRENT, useRead } from '../../api/reads.js';
import { currentOperator, mayCall } from '../../api/session.js';
import {
  Chips,
  Columns,
  dateTime,
  Figure,
  idr,
  Loaded,
  MAIN_BUTTON,
  Noted,
  Page,
  PagedTable,
  Pill,
  Section,
  t,
  toneColors,
  useFilters,
} from '../../kit/index.js';
import { CloseShift, describeDifference, SignOffShift } from './shiftCommands.jsx';

const STATUS_NAMES = {
  open: t('drawers.open'),
  closed: t('drawers.closed'),
  signed_off: t('drawers.signedOff'),
};
const STATUS_TONES = { open: 'info', closed: 'warn', signed_off: 'good' };

function countsOf({ countedIdr, receivedIdr }) {
  if (countedIdr === null) return null;
  const isRecounted = receivedIdr !== null && receivedIdr !== countedIdr;
  return (
    <Noted note={isRecounted && t('drawers.financeCounted', { amount: idr(receivedIdr) })}>
      {idr(countedIdr)}
    </Noted>
  );
}

const differenceOf = ({ differenceIdr, note }) =>
  differenceIdr === null ? null : (
    <Noted note={note}>
      <Box component="span" sx={differenceIdr ? { color: toneColors.bad, fontWeight: 600 } : undefined}>
        {describeDifference(differenceIdr)}
      </Box>
    </Noted>
  );

const columns = [
  {
    label: t('drawers.cashier'),
    render: (shift) => <Noted note={dateTime(shift.openedAt)}>{shift.cashierName}</Noted>,
  },
  { label: t('drawers.taken'), numeric: true, render: (shift) => idr(shift.takenIdr) },
  { label: t('drawers.paidOut'), numeric: true, render: (shift) => idr(shift.paidOutIdr) },
  {
    label: t('drawers.expected'),
    numeric: true,
    render: ({ expectedIdr, floatIdr }) => (
      <Noted note={floatIdr > 0 && t('drawers.withFloat', { amount: idr(floatIdr) })}>
        {idr(expectedIdr)}
      </Noted>
    ),
  },
  { label: t('drawers.count'), numeric: true, render: countsOf },
  { label: t('drawers.difference'), numeric: true, render: differenceOf },
  {
    label: t('common.status'),
    render: ({ status, signedOffByName }) => (
      <Noted note={signedOffByName}>
        <Pill tone={STATUS_TONES[status]}>{STATUS_NAMES[status]}</Pill>
      </Noted>
    ),
  },
];

function actionsOf(shift) {
  if (shift.status === 'closed') return <SignOffShift shift={shift} />;
  const isShownAbove = mayCall('getDrawer') && shift.cashierId === currentOperator()?.id;
  return shift.status === 'open' && !isShownAbove && <CloseShift shift={shift} />;
}

function OwnDrawer() {
  return (
    <Loaded query={useRead('getDrawer', {}, KEEP_CURRENT)}>
      {({ shift, roomIdr, limitIdr }) => (
        <Section
          title={t('drawers.yourDrawer')}
          actions={shift && <CloseShift shift={shift} button={MAIN_BUTTON} />}
        >
          <Columns minWidth={136}>
            <Figure
              gold
              label={t('drawers.taken')}
              value={idr(shift?.takenIdr ?? 0)}
              note={
                shift
                  ? t('drawers.openSince', { openedAt: dateTime(shift.openedAt) })
                  : t('drawers.noOpenShift')
              }
            />
            <Figure label={t('drawers.paidOut')} value={idr(shift?.paidOutIdr ?? 0)} />
            <Figure
              label={t('drawers.room')}
              value={idr(roomIdr)}
              note={t('drawers.roomNote', { limit: idr(limitIdr) })}
            />
          </Columns>
        </Section>
      )}
    </Loaded>
  );
}

export default function DrawersPage() {
  const [filters, setFilters] = useFilters({ status: undefined });
  return (
    <Page title={t('drawers.drawers')} intro={t('drawers.intro')}>
      {mayCall('getDrawer') && <OwnDrawer />}
      <Section title={t('drawers.shifts')}>
        <Chips
          label={t('common.status')}
          all={t('common.all')}
          choices={STATUS_NAMES}
          value={filters.status}
          onChange={(status) => setFilters({ status })}
        />
        <PagedTable
          label={t('drawers.drawers')}
          endpoint="listShifts"
          input={filters}
          columns={columns}
          actions={actionsOf}
          empty={t('drawers.noShifts')}
          {...KEEP_CURRENT}
        />
      </Section>
    </Page>
  );
}
