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
  Pill,
  ReasonInput,
  SearchFilter,
  SelectFilter,
  t,
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';

const STATUSES = labelledChoices(BookingStatus.options);
const STATUS_TONES = { pending: 'warn', confirmed: 'good', used: 'info', cancelled: 'bad' };
const CANCELLED = {
  visitor: t('bookings.byTheVisitor'),
  unpaid: t('bookings.notPaid'),
  operator: t('bookings.byAnAdmin'),
  closed: t('common.dateClosed'),
};

const describeTotal = ({ paidWith, total }) => (paidWith === 'money' ? idr(total) : counted(total, 'point'));

const columns = [
  {
    label: t('bookings.booking'),
    render: (booking) => (
      <Noted note={`${booking.offerName} · ${counted(booking.qty, 'person')}`}>
        <TextLink to={`/attractions/${booking.attractionId}`}>{booking.attractionName}</TextLink>
      </Noted>
    ),
  },
  {
    label: t('bookings.visitor'),
    render: (booking) => <RiderLink userId={booking.userId} name={booking.visitorName} />,
  },
  { label: t('bookings.visitDate'), render: (booking) => day(booking.visitDate) },
  {
    label: t('common.total'),
    numeric: true,
    render: (booking) => (
      <Noted note={booking.isRefunded && t('common.refunded')}>
        {booking.paymentId ? (
          <TextLink to={`/payments/${booking.paymentId}`}>{describeTotal(booking)}</TextLink>
        ) : (
          describeTotal(booking)
        )}
      </Noted>
    ),
  },
  {
    label: t('common.status'),
    render: ({ status, cancelReason, whyNotAdmit }) => (
      <Noted note={whyNotAdmit === 'visit_over' ? t('bookings.didNotCome') : CANCELLED[cancelReason]}>
        <Pill tone={STATUS_TONES[status]}>{status}</Pill>
      </Noted>
    ),
  },
];

function bookingButtons(booking) {
  const { id, status, qty, attractionName, visitorName } = booking;
  const outcome =
    status === 'confirmed'
      ? t('bookings.goesBack', { total: describeTotal(booking) })
      : t('bookings.checkoutClosed');
  return (
    <>
      {booking.whyNotAdmit === null && (
        <Command
          endpoint="admitBooking"
          input={{ id }}
          label={t('common.admit')}
          title={t('bookings.admitVisitorname', { visitorName: visitorName ?? t('bookings.thisVisitor') })}
          confirm={() => t('bookings.admitConfirm', { people: counted(qty, 'person'), attractionName })}
          done={t('bookings.bookingAdmitted')}
        />
      )}
      {(status === 'pending' || status === 'confirmed') && (
        <Command
          endpoint="cancelAnyBooking"
          input={{ id }}
          label={t('common.cancel')}
          title={t('bookings.cancelThisBooking')}
          action={t('bookings.cancelBooking')}
          danger
          confirm={() =>
            t('bookings.cancelConfirm', {
              visitorName: visitorName ?? t('bookings.thisVisitor'),
              attractionName,
              outcome,
            })
          }
          done={t('bookings.bookingCancelled')}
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
    <Page title={t('common.bookings')} intro={t('bookings.intro')}>
      <FilterBar>
        <SelectFilter
          label={t('common.attraction')}
          all={t('common.any')}
          choices={attractions}
          value={filters.attractionId}
          onChange={(attractionId) => setFilters({ attractionId })}
        />
        <SelectFilter
          label={t('common.status')}
          all={t('common.any')}
          choices={STATUSES}
          value={filters.status}
          onChange={(status) => setFilters({ status })}
        />
        <DateFilter
          label={t('bookings.visitDate')}
          value={filters.visitDate}
          onChange={(visitDate) => setFilters({ visitDate })}
        />
        <SearchFilter
          label={t('bookings.visitor')}
          placeholder={t('common.name')}
          value={filters.search}
          onChange={(search) => setFilters({ search })}
        />
      </FilterBar>
      <PagedTable
        label={t('common.bookings')}
        endpoint="listAllBookings"
        // A year that is still being typed is no filter yet.
        input={{ ...filters, visitDate: DateInput.safeParse(filters.visitDate).data }}
        columns={columns}
        actions={bookingButtons}
        empty={Object.values(filters).some(Boolean) ? t('bookings.noMatch') : t('bookings.empty')}
      />
    </Page>
  );
}
