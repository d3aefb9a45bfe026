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
  t,
} from '../../kit/index.js';

// How a trip reads wherever the console lists one.

const BASIS_NAMES = {
  day_ticket: t('riders.unlimitedTicket'),
  transfer: t('riders.freeTransfer'),
  ticket: t('common.ticket'),
  fare: t('riders.fullFare'),
  concession: t('riders.concession'),
  cap: t('common.dailyCap'),
};

export const describeRoute = (trip) => `${NETWORK_NAMES[trip.networkCode]} ${trip.routeCode}`;

export const describeBasis = (trip) =>
  [BASIS_NAMES[trip.basis], trip.companions > 0 && counted(trip.companions, 'companion')]
    .filter(Boolean)
    .join(' + ');

const OUTCOME_NAMES = {
  written_off: t('riders.writtenOff'),
  returned: t('riders.backOnTicket'),
  cancelled: t('common.cancelled'),
};

export const TripStatus = ({ trip }) => (
  <StatusPill status={trip.status} label={OUTCOME_NAMES[tripOutcome(trip)]} />
);

export const tripColumns = [
  {
    label: t('common.route'),
    render: (trip) => <Noted note={trip.validatorLabel}>{describeRoute(trip)}</Noted>,
  },
  { label: t('common.boarded'), render: (trip) => dateTime(trip.boardedAt, trip.networkCode) },
  {
    label: t('common.fare'),
    numeric: true,
    render: (trip) => <Noted note={describeBasis(trip)}>{idr(trip.fareIdr)}</Noted>,
  },
];

export function describeRefund(trip) {
  if (trip.status === 'owed') return t('riders.writeOffConfirm', { fare: idr(trip.fareIdr) });
  return (
    [
      trip.fareIdr > 0 &&
        t('riders.refundFareConfirm', { fare: idr(trip.fareIdr), network: NETWORK_NAMES[trip.networkCode] }),
      trip.basis === 'ticket' && t('riders.refundRideConfirm'),
      trip.pointsEarned > 0 && t('riders.pointsTakenBack', { pointsEarned: trip.pointsEarned }),
    ]
      .filter(Boolean)
      .join(' ') || t('riders.freeRideConfirm')
  );
}

export function RefundTrip({ trip }) {
  const isOwed = trip.status === 'owed';
  const label = isOwed ? t('riders.writeOff') : t('common.refund');
  return (
    trip.status !== 'refunded' && (
      <Command
        endpoint="refundTrip"
        input={{ id: trip.id }}
        label={label}
        title={t('riders.undoRideTitle', { action: label, route: describeRoute(trip) })}
        confirm={() => describeRefund(trip)}
        done={isOwed ? t('riders.rideWrittenOff') : t('riders.rideRefunded')}
      >
        <ReasonInput autoFocus />
      </Command>
    )
  );
}
