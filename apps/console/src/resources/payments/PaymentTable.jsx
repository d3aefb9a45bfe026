import { dateTime, idr, Noted, PagedTable, StatusPill, t, TextLink } from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';

export const PURPOSE_NAMES = {
  topup: t('common.topUp'),
  ticket: t('common.ticket'),
  attraction: t('common.attraction'),
  event: t('common.event'),
};
export const METHOD_NAMES = { checkout: t('common.checkout'), counter: t('payments.cashAtACounter') };

const columns = [
  {
    label: t('common.payment'),
    render: (payment) => (
      <Noted note={payment.description}>
        <TextLink to={`/payments/${payment.id}`}>{PURPOSE_NAMES[payment.purpose]}</TextLink>
      </Noted>
    ),
  },
  { label: t('common.when'), render: (payment) => dateTime(payment.createdAt, payment.networkCode) },
  {
    label: t('common.rider'),
    render: (payment) => <RiderLink userId={payment.userId} name={payment.payerName} />,
  },
  {
    label: t('payments.method'),
    render: (payment) => <Noted note={payment.recordedByName}>{METHOD_NAMES[payment.method]}</Noted>,
  },
  {
    label: t('common.amount'),
    numeric: true,
    render: ({ amountIdr, refundedIdr }) => (
      <Noted note={refundedIdr > 0 && t('common.amountRefunded', { refunded: idr(refundedIdr) })}>
        {idr(amountIdr)}
      </Noted>
    ),
  },
  { label: t('common.status'), render: (payment) => <StatusPill status={payment.status} /> },
];

export function PaymentTable({ filters, empty }) {
  return (
    <PagedTable
      label={t('common.payments')}
      endpoint="listAllPayments"
      input={filters}
      columns={columns.filter((column) => !(filters.userId && column.label === 'Rider'))}
      empty={empty}
    />
  );
}
