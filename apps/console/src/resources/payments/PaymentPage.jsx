import { Alert } from '@mui/material';
import { useParams } from 'react-router-dom';
import { useRead } from '../../api/reads.js';
import {
  asLabel,
  Columns,
  Command,
  dateTime,
  Facts,
  Figure,
  idr,
  Loaded,
  MAIN_BUTTON,
  NETWORK_NAMES,
  Page,
  Panel,
  ReasonInput,
  RupiahInput,
  Section,
  StatusPill,
  Table,
} from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';
import { METHOD_NAMES, PURPOSE_NAMES } from './PaymentTable.jsx';

const WHERE_TO_REFUND = {
  ticket: "A ticket is refunded from the rider's Tickets tab.",
  attraction: 'A booking is refunded by cancelling it, under Bookings.',
  event: 'An entry is refunded by cancelling it.',
};

// Any other reason is an operator's own words.
const REFUND_REASONS = new Map([
  ['paid_too_late', 'The money arrived after the payment had failed'],
  ['ticket_returned', 'The rider returned the ticket'],
  ['entry_cancelled', 'The entry was cancelled'],
  ['event_cancelled', 'The event was cancelled'],
  ['booking_cancelled', 'The booking was cancelled'],
  ['erased', 'Erased with the account'],
]);

function Refunds({ payment: { refunds, networkCode, method } }) {
  const wordSent = ({ sentAt }) =>
    sentAt ? `Accepted ${dateTime(sentAt, networkCode)}` : 'Not yet accepted';
  const columns = [
    { label: 'When', render: (refund) => dateTime(refund.createdAt, networkCode) },
    { label: 'Why', render: ({ reason }) => REFUND_REASONS.get(reason) ?? reason },
    ...(method === 'checkout' ? [{ label: 'Provider', render: wordSent }] : []),
    { label: 'Amount', numeric: true, render: (refund) => idr(refund.amountIdr) },
  ];
  return (
    <Section title="Refunds">
      <Table label="Refunds of this payment" rows={refunds} columns={columns} />
    </Section>
  );
}

function RefundTopUp({ payment }) {
  const wayBack =
    payment.method === 'counter' ? 'Hand it to them in cash.' : 'It goes back the way it was paid.';
  return (
    <Command
      endpoint="refundTopUp"
      input={{ id: payment.id }}
      label="Refund"
      title="Refund this top-up"
      defaults={{ amountIdr: String(payment.refundableIdr) }}
      button={{ ...MAIN_BUTTON, disabled: payment.refundableIdr === 0 }}
      confirm={({ amountIdr }) =>
        `Take ${idr(amountIdr)} off the ${NETWORK_NAMES[payment.networkCode]} balance of ${payment.payerName ?? 'this rider'}? ${wayBack}`
      }
      done="Refund recorded"
    >
      <RupiahInput source="amountIdr" label="Amount" helperText={`Up to ${idr(payment.refundableIdr)}.`} />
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
          The payment provider has not yet accepted {idr(payment.unsentRefundIdr)} of the refund. It is sent
          again until they do.
        </Alert>
      )}
      <Columns minWidth={200}>
        <Figure gold label="Amount" value={idr(payment.amountIdr)} />
        <Figure label="Refunded" value={idr(payment.refundedIdr)} note={WHERE_TO_REFUND[payment.purpose]} />
        {payment.purpose === 'topup' && (
          <Figure
            label="Refundable"
            value={idr(payment.refundableIdr)}
            note="As far as the rider's balance covers it"
          />
        )}
      </Columns>
      <Panel sx={{ py: 1 }}>
        <Facts
          of={{
            Status: <StatusPill status={payment.status} />,
            'Failed because': payment.failure && asLabel(payment.failure),
            Rider: <RiderLink userId={payment.userId} name={payment.payerName} />,
            Network: NETWORK_NAMES[payment.networkCode],
            Method: METHOD_NAMES[payment.method],
            'Cash taken by': payment.recordedByName,
            Started: time(payment.createdAt),
            Paid: time(payment.paidAt),
            'Fails if unpaid at': payment.status === 'pending' && time(payment.expiresAt),
            Reference: payment.providerRef,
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
      title={payment ? `${PURPOSE_NAMES[payment.purpose]}: ${payment.description}` : 'Payment'}
      back={{ to: '/payments', label: 'Payments' }}
      actions={payment?.purpose === 'topup' && <RefundTopUp payment={payment} />}
    >
      <Loaded query={query}>{() => <PaymentDetail payment={payment} />}</Loaded>
    </Page>
  );
}
