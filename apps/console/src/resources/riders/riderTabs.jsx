import { localMonth, WIB } from '@bus-ticket-running/rules';
import { formatMonth } from '@bus-ticket-running/text';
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
  SelectFilter,
  signedIdr,
  StatusPill,
  t,
  useFilters,
  useToday,
  wording,
  zoneOf,
} from '../../kit/index.js';
import { PaymentTable } from '../payments/PaymentTable.jsx';
import { RefundTrip, tripColumns, TripStatus } from './trips.jsx';

const LINE_NAMES = {
  top_up: t('common.topUp'),
  counter_top_up: t('riders.cashTopUp'),
  top_up_refund: t('riders.topUpRefunded'),
  move_in: t('common.movedIn'),
  move_out: t('common.movedOut'),
  fare: t('common.fare'),
  fare_refund: t('riders.fareRefunded'),
  ticket: t('common.ticket'),
  ticket_refund: t('riders.ticketRefunded'),
  adjustment: t('riders.adjustment'),
  claim: t('riders.movedToClaim'),
  part_fare: t('riders.keptForOwedRide'),
};

const statementColumns = [
  {
    label: t('riders.entry'),
    render: (line) => (
      <Noted
        note={line.kind.startsWith('fare') ? t('common.routeNamed', { routeCode: line.note }) : line.note}
      >
        {LINE_NAMES[line.kind]}
      </Noted>
    ),
  },
  { label: t('common.when'), render: (line) => dateTime(line.occurredAt, line.networkCode) },
  { label: t('common.network'), render: (line) => NETWORK_NAMES[line.networkCode] },
  {
    label: t('common.amount'),
    numeric: true,
    render: ({ deltaIdr }) => (
      <Box sx={{ color: deltaIdr > 0 ? colors.good : null, fontWeight: 600 }}>{signedIdr(deltaIdr)}</Box>
    ),
  },
  { label: t('riders.balanceAfter'), numeric: true, render: (line) => idr(line.balanceAfterIdr) },
];

function monthsSince(instant, today) {
  const first = localMonth(Date.parse(instant), WIB);
  const months = [];
  for (let month = today.slice(0, 7); month >= first; month = lastDateBefore(month).slice(0, 7)) {
    months.push({ id: month, name: formatMonth(month, language) });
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
          all={t('common.both')}
          value={filters.networkCode}
          onChange={(networkCode) => setFilters({ networkCode })}
        />
        <SelectFilter
          label={t('riders.month')}
          all={t('riders.allMonths')}
          choices={monthsSince(joinedAt, today)}
          value={filters.month}
          onChange={(month) => setFilters({ month })}
        />
      </FilterBar>
      <PagedTable
        label={t('riders.statement')}
        endpoint="listRiderStatement"
        input={{ userId, ...filters }}
        columns={statementColumns}
        empty={t('riders.noMoney')}
      />
    </>
  );
}

const ticketColumns = () => [
  {
    label: t('common.ticket'),
    render: (ticket) => <Noted note={NETWORK_NAMES[ticket.networkCode]}>{ticket.name}</Noted>,
  },
  {
    label: t('riders.runs'),
    render: ({ validFrom, validUntil, networkCode }) => (
      <Noted note={`${t('riders.until')} ${dateTime(validUntil, networkCode)}`}>
        {dateTime(validFrom, networkCode)}
      </Noted>
    ),
  },
  {
    label: t('common.rides'),
    render: ({ ridesTaken, ridesLeft }) =>
      [
        t('riders.ridestakenTaken', { ridesTaken }),
        ridesLeft !== null && t('riders.ridesleftLeft', { ridesLeft }),
      ]
        .filter(Boolean)
        .join(', '),
  },
  {
    label: t('common.price'),
    numeric: true,
    render: (ticket) => (ticket.paidWith === 'grant' ? t('common.free') : idr(ticket.priceIdr)),
  },
  {
    label: t('common.status'),
    render: (ticket) => {
      const state = ticket.phase === 'upcoming' ? 'upcoming' : ticket.status;
      return <StatusPill status={state} label={wording.pass.tickets.states[state]} />;
    },
  },
];

// An operator may also refund an unused ticket that has expired, which its rider may not.
const refundButton = (ticket) =>
  (ticket.canRefund || ticket.whyNotRefundable === 'ticket_expired') && (
    <Command
      endpoint="refundRiderTicket"
      input={{ id: ticket.id }}
      label={t('common.refund')}
      title={t('riders.refundName', { name: ticket.name })}
      confirm={() =>
        t('riders.refundTicketConfirm', {
          price: idr(ticket.priceIdr),
          way: ticket.paidWith === 'balance' ? t('riders.toTheBalance') : t('riders.sameWayBack'),
        })
      }
      done={t('riders.ticketRefunded')}
    >
      <ReasonInput autoFocus />
    </Command>
  );

const Tickets = ({ userId }) => (
  <PagedTable
    label={t('common.tickets')}
    endpoint="listRiderTickets"
    input={{ userId }}
    columns={ticketColumns()}
    actions={mayCall('refundRiderTicket') && refundButton}
    empty={t('riders.noTickets')}
  />
);

const riderTripColumns = [
  ...tripColumns,
  { label: t('common.points'), numeric: true, render: (trip) => trip.pointsEarned },
  { label: t('common.status'), render: (trip) => <TripStatus trip={trip} /> },
];

const Trips = ({ userId }) => (
  <PagedTable
    label={t('riders.trips')}
    endpoint="listRiderTrips"
    input={{ userId }}
    columns={riderTripColumns}
    actions={(trip) => <RefundTrip trip={trip} />}
    empty={t('riders.noTrips')}
  />
);

const Payments = ({ userId }) => <PaymentTable filters={{ userId }} empty={t('riders.noPayments')} />;

export const riderTabs = [
  { label: t('riders.statement'), needs: 'listRiderStatement', Content: Statement },
  { label: t('common.tickets'), needs: 'listRiderTickets', Content: Tickets },
  { label: t('riders.trips'), needs: 'listRiderTrips', Content: Trips },
  { label: t('common.payments'), needs: 'listAllPayments', Content: Payments },
];
