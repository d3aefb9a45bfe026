import { BooleanInput, TextInput } from 'react-admin';
import {
  asLabel,
  Chips,
  Command,
  dateTime,
  idr,
  Noted,
  Page,
  PagedTable,
  useFilters,
} from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';
import { describeBasis, describeRefund, describeRoute, TripStatus } from '../riders/trips.jsx';

const STATUSES = { open: 'Open', answered: 'Answered', refunded: 'Refunded' };

const columns = [
  { label: 'Problem', render: (problem) => <Noted note={problem.text}>{asLabel(problem.kind)}</Noted> },
  {
    label: 'Rider',
    render: ({ trip, createdAt }) => (
      <Noted note={`Reported ${dateTime(createdAt, trip.networkCode)}`}>
        <RiderLink userId={trip.userId} name={trip.riderName} />
      </Noted>
    ),
  },
  {
    label: 'Ride',
    render: ({ trip }) => (
      <Noted note={dateTime(trip.boardedAt, trip.networkCode)}>{describeRoute(trip)}</Noted>
    ),
  },
  {
    label: 'Fare',
    numeric: true,
    render: ({ trip }) => <Noted note={describeBasis(trip)}>{idr(trip.fareIdr)}</Noted>,
  },
  { label: 'Trip', render: ({ trip }) => <TripStatus trip={trip} /> },
];
const answerColumn = { label: 'Answer', render: (problem) => problem.reply };

const describeNoRefund = ({ status }) =>
  status === 'refunded'
    ? 'The ride was already undone, so nothing more is refunded.'
    : 'Nothing is refunded.';

const answerButton = ({ id, kind, trip }) => (
  <Command
    endpoint="answerProblem"
    input={{ id }}
    label="Answer"
    title={`${asLabel(kind)} on ${describeRoute(trip)}`}
    action="Send answer"
    confirm={({ reply, refund }) =>
      `${refund ? describeRefund(trip) : describeNoRefund(trip)} The rider will read: “${reply}”`
    }
    done="Answer sent"
  >
    <TextInput
      source="reply"
      label="Reply"
      multiline
      minRows={3}
      helperText="It goes to the rider's inbox. A report is answered once."
      autoFocus
    />
    {trip.status !== 'refunded' && (
      <BooleanInput source="refund" label="Refund the ride" helperText={false} />
    )}
  </Command>
);

export default function ProblemsPage() {
  const [{ status }, setFilters] = useFilters({ status: 'open' });
  const isOpen = status === 'open';
  return (
    <Page title="Reported problems" intro="What riders reported about a trip, newest first.">
      <Chips
        label="Status"
        choices={STATUSES}
        value={status}
        onChange={(chosen) => setFilters({ status: chosen })}
      />
      <PagedTable
        label="Reported problems"
        endpoint="listProblems"
        input={{ status }}
        columns={isOpen ? columns : [...columns, answerColumn]}
        actions={isOpen && answerButton}
        empty={isOpen ? 'No report is waiting for an answer.' : `No report has been ${status} yet.`}
      />
    </Page>
  );
}
