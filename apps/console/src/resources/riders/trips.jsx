import { tripOutcome } from '@bus-ticket-running/rules';
import {
  Command,
  counted,
  dateTime,
  idr,
  NETWORK_NAMES,
  Noted,
  ReasonInput,
  StatusPill,
} from '../../kit/index.js';

// How a trip reads wherever the console lists one.

const BASIS_NAMES = {
  day_ticket: 'Unlimited ticket',
  transfer: 'Free transfer',
  ticket: 'Ticket',
  fare: 'Full fare',
  concession: 'Concession',
  cap: 'Daily cap',
};

export const describeRoute = (trip) => `${NETWORK_NAMES[trip.networkCode]} ${trip.routeCode}`;

export const describeBasis = (trip) =>
  [BASIS_NAMES[trip.basis], trip.companions > 0 && counted(trip.companions, 'companion')]
    .filter(Boolean)
    .join(' + ');

const OUTCOME_NAMES = { written_off: 'Written off', returned: 'Back on ticket', cancelled: 'Cancelled' };

export const TripStatus = ({ trip }) => (
  <StatusPill status={trip.status} label={OUTCOME_NAMES[tripOutcome(trip)]} />
);

export const tripColumns = [
  { label: 'Route', render: (trip) => <Noted note={trip.validatorLabel}>{describeRoute(trip)}</Noted> },
  { label: 'Boarded', render: (trip) => dateTime(trip.boardedAt, trip.networkCode) },
  {
    label: 'Fare',
    numeric: true,
    render: (trip) => <Noted note={describeBasis(trip)}>{idr(trip.fareIdr)}</Noted>,
  },
];

export function describeRefund(trip) {
  if (trip.status === 'owed') return `The ${idr(trip.fareIdr)} owed is written off.`;
  return (
    [
      trip.fareIdr > 0 && `${idr(trip.fareIdr)} goes back to the ${NETWORK_NAMES[trip.networkCode]} balance.`,
      trip.basis === 'ticket' && 'The ride goes back onto its ticket.',
      trip.pointsEarned > 0 && `Its ${trip.pointsEarned} points are taken back.`,
    ]
      .filter(Boolean)
      .join(' ') || 'The ride cost and earned nothing, so it is only marked as cancelled.'
  );
}

export function RefundTrip({ trip }) {
  const isOwed = trip.status === 'owed';
  const label = isOwed ? 'Write off' : 'Refund';
  return (
    trip.status !== 'refunded' && (
      <Command
        endpoint="refundTrip"
        input={{ id: trip.id }}
        label={label}
        title={`${label} the ride on ${describeRoute(trip)}`}
        confirm={() => describeRefund(trip)}
        done={isOwed ? 'Ride written off' : 'Ride refunded'}
      >
        <ReasonInput autoFocus />
      </Command>
    )
  );
}
