import { dateTime, idr, Noted, PagedTable, StatusPill, TextLink } from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';

export const PURPOSE_NAMES = { topup: 'Top-up', ticket: 'Ticket', attraction: 'Attraction', event: 'Event' };
export const METHOD_NAMES = { checkout: 'Checkout', counter: 'Cash at a counter' };

const columns = [
  {
    label: 'Payment',
    render: (payment) => (
      <Noted note={payment.description}>
        <TextLink to={`/payments/${payment.id}`}>{PURPOSE_NAMES[payment.purpose]}</TextLink>
      </Noted>
    ),
  },
  { label: 'When', render: (payment) => dateTime(payment.createdAt, payment.networkCode) },
  { label: 'Rider', render: (payment) => <RiderLink userId={payment.userId} name={payment.payerName} /> },
  {
    label: 'Method',
    render: (payment) => <Noted note={payment.recordedByName}>{METHOD_NAMES[payment.method]}</Noted>,
  },
  {
    label: 'Amount',
    numeric: true,
    render: ({ amountIdr, refundedIdr }) => (
      <Noted note={refundedIdr > 0 && `${idr(refundedIdr)} refunded`}>{idr(amountIdr)}</Noted>
    ),
  },
  { label: 'Status', render: (payment) => <StatusPill status={payment.status} /> },
];

export function PaymentTable({ filters, empty }) {
  return (
    <PagedTable
      label="Payments"
      endpoint="listAllPayments"
      input={filters}
      columns={columns.filter((column) => !(filters.userId && column.label === 'Rider'))}
      empty={empty}
    />
  );
}
