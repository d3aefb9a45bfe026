import { BookingStatus, DateInput } from '@bus-ticket-running/contract';
import { useWholeList } from '../../api/reads.js';
import {
  Command,
  counted,
  DateFilter,
  day,
  FilterBar,
  idr,
  labelledChoices,
  Noted,
  Page,
  PagedTable,
  people,
  Pill,
  ReasonInput,
  SearchFilter,
  SelectFilter,
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';

const STATUSES = labelledChoices(BookingStatus.options);
const STATUS_TONES = { pending: 'warn', confirmed: 'good', used: 'info', cancelled: 'bad' };
const CANCELLED = {
  visitor: 'By the visitor',
  unpaid: 'Not paid',
  operator: 'By an admin',
  closed: 'Date closed',
};

const describeTotal = ({ paidWith, total }) => (paidWith === 'money' ? idr(total) : counted(total, 'point'));

const columns = [
  {
    label: 'Booking',
    render: (booking) => (
      <Noted note={`${booking.offerName} · ${people(booking.qty)}`}>
        <TextLink to={`/attractions/${booking.attractionId}`}>{booking.attractionName}</TextLink>
      </Noted>
    ),
  },
  { label: 'Visitor', render: (booking) => <RiderLink userId={booking.userId} name={booking.visitorName} /> },
  { label: 'Visit date', render: (booking) => day(booking.visitDate) },
  {
    label: 'Total',
    numeric: true,
    render: (booking) => (
      <Noted note={booking.isRefunded && 'Refunded'}>
        {booking.paymentId ? (
          <TextLink to={`/payments/${booking.paymentId}`}>{describeTotal(booking)}</TextLink>
        ) : (
          describeTotal(booking)
        )}
      </Noted>
    ),
  },
  {
    label: 'Status',
    render: ({ status, cancelReason, whyNotAdmit }) => (
      <Noted note={whyNotAdmit === 'visit_over' ? 'Did not come' : CANCELLED[cancelReason]}>
        <Pill tone={STATUS_TONES[status]}>{status}</Pill>
      </Noted>
    ),
  },
];

function bookingButtons(booking) {
  const { id, status, qty, attractionName, visitorName } = booking;
  const outcome =
    status === 'confirmed'
      ? `${describeTotal(booking)} goes back to them`
      : 'Their unpaid checkout is closed';
  return (
    <>
      {booking.whyNotAdmit === null && (
        <Command
          endpoint="admitBooking"
          input={{ id }}
          label="Admit"
          title={`Admit ${visitorName ?? 'this visitor'}?`}
          confirm={() =>
            `${people(qty)} at ${attractionName}. The booking is used up, and this cannot be undone.`
          }
          done="Booking admitted"
        />
      )}
      {(status === 'pending' || status === 'confirmed') && (
        <Command
          endpoint="cancelAnyBooking"
          input={{ id }}
          label="Cancel"
          title="Cancel this booking"
          action="Cancel booking"
          danger
          confirm={() =>
            `The visit of ${visitorName ?? 'this visitor'} to ${attractionName} is cancelled. ${outcome}, and they are told.`
          }
          done="Booking cancelled"
        >
          <ReasonInput autoFocus />
        </Command>
      )}
    </>
  );
}

export default function BookingsPage() {
  const [filters, setFilters] = useFilters({
    attractionId: undefined,
    visitDate: undefined,
    status: undefined,
    search: undefined,
  });
  const attractions = useWholeList('listAllAttractions').data ?? [];
  return (
    <Page
      title="Bookings"
      intro="Visits booked with money or points, newest first. Dates are each attraction's own."
    >
      <FilterBar>
        <SelectFilter
          label="Attraction"
          all="Any"
          choices={attractions}
          value={filters.attractionId}
          onChange={(attractionId) => setFilters({ attractionId })}
        />
        <SelectFilter
          label="Status"
          all="Any"
          choices={STATUSES}
          value={filters.status}
          onChange={(status) => setFilters({ status })}
        />
        <DateFilter
          label="Visit date"
          value={filters.visitDate}
          onChange={(visitDate) => setFilters({ visitDate })}
        />
        <SearchFilter
          label="Visitor"
          placeholder="Name"
          value={filters.search}
          onChange={(search) => setFilters({ search })}
        />
      </FilterBar>
      <PagedTable
        label="Bookings"
        endpoint="listAllBookings"
        // A year that is still being typed is no filter yet.
        input={{ ...filters, visitDate: DateInput.safeParse(filters.visitDate).data }}
        columns={columns}
        actions={bookingButtons}
        empty={
          Object.values(filters).some(Boolean)
            ? 'No booking matches these filters.'
            : 'Nobody has booked a visit yet.'
        }
      />
    </Page>
  );
}
