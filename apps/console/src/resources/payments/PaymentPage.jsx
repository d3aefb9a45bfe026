import { Alert } from '@mui/material';
import { useParams } from 'react-router-dom';
import { useRead } from '../../api/reads.js';
import {
  Columns,
  Command,
  dateTime,
  Facts,
  Figure,
  idr,
  Loaded,
  MAIN_BUTTON,
  nameOfCode,
  NETWORK_NAMES,
  Page,
  Panel,
  ReasonInput,
  RupiahInput,
  Section,
  StatusPill,
  t,
  Table,
} from '../../kit/index.js';
import { RefundState } from '../refunds/RefundState.jsx';
import { RiderLink } from '../riders/RiderLink.jsx';
import { METHOD_NAMES, PURPOSE_NAMES } from './PaymentTable.jsx';

const WHERE_TO_REFUND = {
  ticket: t('payments.ticketRefundHint'),
  attraction: t('payments.bookingRefundHint'),
  event: t('payments.entryRefundHint'),
};

// Any other reason is an operator's own words.
const REFUND_REASONS = new Map([
  ['paid_too_late', t('payments.paidLate')],
  ['ticket_returned', t('payments.ticketReturned')],
  ['entry_cancelled', t('payments.theEntryWasCancelled')],
  ['event_cancelled', t('payments.theEventWasCancelled')],
  ['booking_cancelled', t('payments.theBookingWasCancelled')],
  ['balance_withdrawn', t('refunds.withdrawn')],
  ['erased', t('payments.erasedWithTheAccount')],
]);

function Refunds({ payment: { refunds, networkCode } }) {
  const columns = [
    { label: t('common.when'), render: (refund) => dateTime(refund.createdAt, networkCode) },
    { label: t('payments.why'), render: ({ reason }) => REFUND_REASONS.get(reason) ?? reason },
    { label: t('common.status'), render: (refund) => <RefundState refund={refund} /> },
    { label: t('common.amount'), numeric: true, render: (refund) => idr(refund.amountIdr) },
  ];
  return (
    <Section title={t('common.refunds')}>
      <Table label={t('payments.refundsOfThisPayment')} rows={refunds} columns={columns} />
    </Section>
  );
}

function RefundTopUp({ payment }) {
  const wayBack = payment.method === 'counter' ? t('payments.inCash') : t('payments.sameWayBack');
  return (
    <Command
      endpoint="refundTopUp"
      input={{ id: payment.id }}
      label={t('common.refund')}
      title={t('payments.refundThisTopUp')}
      defaults={{ amountIdr: String(payment.refundableIdr) }}
      button={{ ...MAIN_BUTTON, disabled: payment.refundableIdr === 0 }}
      confirm={({ amountIdr }) =>
        t('payments.refundConfirm', {
          amount: idr(amountIdr),
          network: NETWORK_NAMES[payment.networkCode],
          payerName: payment.payerName ?? t('payments.thisRider'),
          wayBack,
        })
      }
      done={t('payments.refundRecorded')}
    >
      <RupiahInput
        source="amountIdr"
        label={t('common.amount')}
        helperText={t('payments.upToRefundable', { refundable: idr(payment.refundableIdr) })}
      />
      <ReasonInput />
    </Command>
  );
}

function PaymentDetail({ payment }) {
  const time = (instant) => instant && dateTime(instant, payment.networkCode);
  return (
    <>
      {payment.unsentRefundIdr > 0 && (
        <Alert severity="warning">
          {t('payments.unsentRefund', { amount: idr(payment.unsentRefundIdr) })}
        </Alert>
      )}
      <Columns minWidth={200}>
        <Figure gold label={t('common.amount')} value={idr(payment.amountIdr)} />
        <Figure
          label={t('common.refunded')}
          value={idr(payment.refundedIdr)}
          note={WHERE_TO_REFUND[payment.purpose]}
        />
        {payment.purpose === 'topup' && (
          <Figure
            label={t('payments.refundable')}
            value={idr(payment.refundableIdr)}
            note={t('payments.refundableNote')}
          />
        )}
      </Columns>
      <Panel sx={{ py: 1 }}>
        <Facts
          of={{
            [t('common.status')]: <StatusPill status={payment.status} />,
            [t('payments.failedBecause')]: payment.failure && nameOfCode(payment.failure),
            [t('common.rider')]: <RiderLink userId={payment.userId} name={payment.payerName} />,
            [t('common.network')]: NETWORK_NAMES[payment.networkCode],
            [t('payments.method')]: METHOD_NAMES[payment.method],
            [t('payments.cashTakenBy')]: payment.recordedByName,
            [t('payments.started')]: time(payment.createdAt),
            [t('common.paid')]: time(payment.paidAt),
            [t('payments.failsIfUnpaidAt')]: payment.status === 'pending' && time(payment.expiresAt),
            [t('payments.reference')]: payment.providerRef,
          }}
        />
      </Panel>
      {payment.refunds.length > 0 && <Refunds payment={payment} />}
    </>
  );
}

export default function PaymentPage() {
  const query = useRead('getAnyPayment', { id: useParams().id });
  const { data: payment } = query;
  return (
    <Page
      title={payment ? `${PURPOSE_NAMES[payment.purpose]}: ${payment.description}` : t('common.payment')}
      back={{ to: '/payments', label: t('common.payments') }}
      actions={payment?.purpose === 'topup' && <RefundTopUp payment={payment} />}
    >
      <Loaded query={query}>{() => <PaymentDetail payment={payment} />}</Loaded>
    </Page>
  );
}
