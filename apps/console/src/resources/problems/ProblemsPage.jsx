import { BooleanInput, TextInput } from 'react-admin';
import {
  Chips,
  Command,
  dateTime,
  idr,
  nameOfCode,
  Noted,
  Page,
  PagedTable,
  t,
  useFilters,
} from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';
import { describeBasis, describeRefund, describeRoute, TripStatus } from '../riders/trips.jsx';

const STATUSES = { open: t('common.open'), answered: t('problems.answered'), refunded: t('common.refunded') };

const columns = [
  {
    label: t('common.problem'),
    render: (problem) => <Noted note={problem.text}>{nameOfCode(problem.kind)}</Noted>,
  },
  {
    label: t('common.rider'),
    render: ({ trip, createdAt }) => (
      <Noted note={t('problems.reportedCreatedat', { createdAt: dateTime(createdAt, trip.networkCode) })}>
        <RiderLink userId={trip.userId} name={trip.riderName} />
      </Noted>
    ),
  },
  {
    label: t('problems.ride'),
    render: ({ trip }) => (
      <Noted note={dateTime(trip.boardedAt, trip.networkCode)}>{describeRoute(trip)}</Noted>
    ),
  },
  {
    label: t('common.fare'),
    numeric: true,
    render: ({ trip }) => <Noted note={describeBasis(trip)}>{idr(trip.fareIdr)}</Noted>,
  },
  { label: t('problems.trip'), render: ({ trip }) => <TripStatus trip={trip} /> },
];
const answerColumn = { label: t('problems.answer'), render: (problem) => problem.reply };

const describeNoRefund = ({ status }) =>
  status === 'refunded' ? t('problems.alreadyUndone') : t('common.nothingIsRefunded');

const answerButton = ({ id, kind, trip }) => (
  <Command
    endpoint="answerProblem"
    input={{ id }}
    label={t('problems.answer')}
    title={t('problems.kindOnTrip', { kind: nameOfCode(kind), trip: describeRoute(trip) })}
    action={t('problems.sendAnswer')}
    confirm={({ reply, refund }) =>
      t('problems.answerConfirm', { refund: refund ? describeRefund(trip) : describeNoRefund(trip), reply })
    }
    done={t('problems.answerSent')}
  >
    <TextInput
      source="reply"
      label={t('problems.reply')}
      multiline
      minRows={3}
      helperText={t('problems.replyHelp')}
      autoFocus
    />
    {trip.status !== 'refunded' && (
      <BooleanInput source="refund" label={t('problems.refundTheRide')} helperText={false} />
    )}
  </Command>
);

export default function ProblemsPage() {
  const [{ status }, setFilters] = useFilters({ status: 'open' });
  const isOpen = status === 'open';
  return (
    <Page title={t('problems.reportedProblems')} intro={t('problems.intro')}>
      <Chips
        label={t('common.status')}
        choices={STATUSES}
        value={status}
        onChange={(chosen) => setFilters({ status: chosen })}
      />
      <PagedTable
        label={t('problems.reportedProblems')}
        endpoint="listProblems"
        input={{ status }}
        columns={isOpen ? columns : [...columns, answerColumn]}
        actions={isOpen && answerButton}
        empty={
          isOpen
            ? t('problems.noneOpen')
            : t('problems.noneClosed', { status: nameOfCode(status).toLowerCase() })
        }
      />
    </Page>
  );
}
