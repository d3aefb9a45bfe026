import { localMonth, WIB } from '@bus-ticket-running/rules';
import { formatMonth, messages } from '@bus-ticket-running/text';
import { Box } from '@mui/material';
import { mayCall } from '../../api/session.js';
import {
  colors,
  Command,
  dateTime,
  FilterBar,
  idr,
  language,
  lastDateBefore,
  NETWORK_NAMES,
  NetworkChips,
  Noted,
  PagedTable,
  ReasonInput,
  say,
  SelectFilter,
  signedIdr,
  StatusPill,
  useFilters,
  useToday,
  zoneOf,
} from '../../kit/index.js';
import { PaymentTable } from '../payments/PaymentTable.jsx';
import { RefundTrip, tripColumns, TripStatus } from './trips.jsx';

const ENTRY_NAMES = {
  top_up: 'Top-up',
  counter_top_up: 'Cash top-up',
  top_up_refund: 'Top-up refunded',
  move_in: 'Moved in',
  move_out: 'Moved out',
  fare: 'Fare',
  fare_refund: 'Fare refunded',
  ticket: 'Ticket',
  ticket_refund: 'Ticket refunded',
  adjustment: 'Adjustment',
  claim: 'Moved to a refund claim',
  part_fare: 'Kept for an owed ride',
};

const statementColumns = [
  {
    label: 'Entry',
    render: (entry) => (
      <Noted note={entry.kind.startsWith('fare') ? `Route ${entry.note}` : entry.note}>
        {ENTRY_NAMES[entry.kind]}
      </Noted>
    ),
  },
  { label: 'When', render: (entry) => dateTime(entry.occurredAt, entry.networkCode) },
  { label: 'Network', render: (entry) => NETWORK_NAMES[entry.networkCode] },
  {
    label: 'Amount',
    numeric: true,
    render: ({ deltaIdr }) => (
      <Box sx={{ color: deltaIdr > 0 ? colors.good : null, fontWeight: 600 }}>{signedIdr(deltaIdr)}</Box>
    ),
  },
  { label: 'Balance after', numeric: true, render: (entry) => idr(entry.balanceAfterIdr) },
];

function monthsSince(instant, today) {
  const first = localMonth(Date.parse(instant), WIB);
  const months = [];
  for (let month = today.slice(0, 7); month >= first; month = lastDateBefore(month).slice(0, 7)) {
    months.push({ id: month, name: formatMonth(month, 'en') });
  }
  return months;
}

function Statement({ userId, joinedAt }) {
  const [filters, setFilters] = useFilters({ networkCode: undefined, month: undefined });
  // Of both networks, Bali's month turns first.
  const today = useToday(zoneOf(filters.networkCode ?? 'bali_bus'));
  return (
    <>
      <FilterBar>
        <NetworkChips
          all="Both"
          value={filters.networkCode}
          onChange={(networkCode) => setFilters({ networkCode })}
        />
        <SelectFilter
          label="Month"
          all="All months"
          choices={monthsSince(joinedAt, today)}
          value={filters.month}
          onChange={(month) => setFilters({ month })}
        />
      </FilterBar>
      <PagedTable
        label="Statement"
        endpoint="listRiderStatement"
        input={{ userId, ...filters }}
        columns={statementColumns}
        empty="No money has moved here."
      />
    </>
  );
}

const ticketColumns = () => [
  {
    label: say('Ticket', 'Tiket'),
    render: (ticket) => <Noted note={NETWORK_NAMES[ticket.networkCode]}>{ticket.name}</Noted>,
  },
  {
    label: say('Runs', 'Berlaku'),
    render: ({ validFrom, validUntil, networkCode }) => (
      <Noted note={`${say('until', 'sampai')} ${dateTime(validUntil, networkCode)}`}>
        {dateTime(validFrom, networkCode)}
      </Noted>
    ),
  },
  {
    label: say('Rides', 'Perjalanan'),
    render: ({ ridesTaken, ridesLeft }) =>
      [
        say(`${ridesTaken} taken`, `${ridesTaken} dipakai`),
        ridesLeft !== null && say(`${ridesLeft} left`, `sisa ${ridesLeft}`),
      ]
        .filter(Boolean)
        .join(', '),
  },
  {
    label: say('Price', 'Harga'),
    numeric: true,
    render: (ticket) => (ticket.paidWith === 'grant' ? say('Free', 'Gratis') : idr(ticket.priceIdr)),
  },
  {
    label: 'Status',
    render: (ticket) => {
      const state = ticket.phase === 'upcoming' ? 'upcoming' : ticket.status;
      return <StatusPill status={state} label={messages[language()].pass.tickets.states[state]} />;
    },
  },
];

// An operator may also refund an unused ticket that has expired, which its rider may not.
const refundButton = (ticket) =>
  (ticket.canRefund || ticket.whyNotRefundable === 'ticket_expired') && (
    <Command
      endpoint="refundRiderTicket"
      input={{ id: ticket.id }}
      label="Refund"
      title={`Refund ${ticket.name}`}
      confirm={() =>
        `The ticket stops working, and ${idr(ticket.priceIdr)} goes back ${ticket.paidWith === 'balance' ? 'to the balance' : 'the way it was paid'}.`
      }
      done="Ticket refunded"
    >
      <ReasonInput autoFocus />
    </Command>
  );

const Tickets = ({ userId }) => (
  <PagedTable
    label="Tickets"
    endpoint="listRiderTickets"
    input={{ userId }}
    columns={ticketColumns()}
    actions={mayCall('refundRiderTicket') && refundButton}
    empty={say('This rider has bought no tickets.', 'Penumpang ini belum pernah membeli tiket.')}
  />
);

const riderTripColumns = [
  ...tripColumns,
  { label: 'Points', numeric: true, render: (trip) => trip.pointsEarned },
  { label: 'Status', render: (trip) => <TripStatus trip={trip} /> },
];

const Trips = ({ userId }) => (
  <PagedTable
    label="Trips"
    endpoint="listRiderTrips"
    input={{ userId }}
    columns={riderTripColumns}
    actions={(trip) => <RefundTrip trip={trip} />}
    empty="This rider has not boarded yet."
  />
);

const Payments = ({ userId }) => (
  <PaymentTable filters={{ userId }} empty="This rider has made no payments." />
);

export const riderTabs = [
  { label: 'Statement', needs: 'listRiderStatement', Content: Statement },
  { label: 'Tickets', staffLabel: 'Tiket', needs: 'listRiderTickets', Content: Tickets },
  { label: 'Trips', needs: 'listRiderTrips', Content: Trips },
  { label: 'Payments', needs: 'listAllPayments', Content: Payments },
];
