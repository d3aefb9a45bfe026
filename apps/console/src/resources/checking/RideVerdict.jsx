import { TextInput } from 'react-admin';
import { Command, dateTime, NETWORK_NAMES } from '../../kit/index.js';
import { CONCESSION_CARDS, headCount, otherRoute, RIDE_REASONS, RIDE_VERDICTS } from './rideWording.js';
import { useThisBus } from './served.js';
import { Both, Verdict, VERDICT_BUTTON } from './Verdict.jsx';

const tripFacts = (trip, ticket) => ({
  'Rute · Route': `${NETWORK_NAMES[trip.networkCode]} ${trip.routeCode}`,
  Bus: trip.validatorLabel,
  'Naik · Boarded': dateTime(trip.boardedAt, trip.networkCode),
  'Sisa · Rides left': ticket?.ridesLeft,
});

function ticketFacts({ name, networkCode, ridesLeft, phase, validFrom, validUntil }) {
  return {
    'Tiket · Ticket': `${name}, ${NETWORK_NAMES[networkCode]}`,
    'Sisa · Rides left': ridesLeft,
    'Mulai · From': phase === 'upcoming' && dateTime(validFrom, networkCode),
    'Sampai · Until': dateTime(validUntil, networkCode),
  };
}

function TakeRide({ ticket, seenTrip, onResult }) {
  const [bus, setBus] = useThisBus();
  function finish(result, { validator }) {
    setBus({
      code: validator,
      name: `${result.trip.routeCode} · ${result.trip.validatorLabel}`,
      routeCode: result.trip.routeCode,
    });
    onResult(result);
  }
  return (
    <Command
      endpoint="takeRideFromTicket"
      input={{ ticketId: ticket.id, seenTripId: seenTrip?.id }}
      defaults={{ validator: bus?.code }}
      label={seenTrip ? 'Pakai lagi · Take another' : 'Pakai tiket · Take the ride'}
      action="Pakai · Take"
      button={VERDICT_BUTTON}
      confirm={({ validator }) => {
        const where = validator === bus?.code ? bus.name : validator;
        return (
          <Both
            id={`Pakai ${ticket.name} untuk naik di ${where}?`}
            en={`Take a ride from ${ticket.name} on ${where}?`}
          />
        );
      }}
      onDone={finish}
    >
      {!bus && (
        <TextInput
          source="validator"
          label="Kode bus ini · This bus's code"
          placeholder="ABCD-1234"
          helperText="Tercetak di bawah QR bus. Printed under the bus's QR."
          autoComplete="off"
          autoFocus
        />
      )}
    </Command>
  );
}

/** A proof of boarding, a ticket, or a code that is not ours. */
export function RideVerdict({ result, onResult, onNext }) {
  const { verdict, reason, riders, trip, ticket, concession, canTakeRide } = result;
  const [bus] = useThisBus();
  // A proof lasts two hours, so one fare could otherwise be shown on bus after bus.
  const isOtherRoute = verdict === 'boarded' && bus?.routeCode && bus.routeCode !== trip.routeCode;
  const answer = isOtherRoute
    ? otherRoute(trip.routeCode, bus.routeCode)
    : { ...RIDE_VERDICTS[verdict], reason: RIDE_REASONS[reason] ?? CONCESSION_CARDS[concession] };
  return (
    <Verdict
      {...answer}
      figure={verdict === 'boarded' && !isOtherRoute && headCount(riders)}
      facts={trip ? tripFacts(trip, ticket) : ticket && ticketFacts(ticket)}
      isDense={verdict === 'under_way'}
      onNext={onNext}
    >
      {canTakeRide && <TakeRide ticket={ticket} seenTrip={trip} onResult={onResult} />}
    </Verdict>
  );
}
