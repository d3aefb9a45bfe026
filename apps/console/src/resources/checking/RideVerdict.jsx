import { TextInput } from 'react-admin';
import { Command, dateTime, inBoth, NETWORK_NAMES, sideBySide, t } from '../../kit/index.js';
import { CONCESSION_CARDS, headCount, otherRoute, RIDE_REASONS, RIDE_VERDICTS } from './rideWording.js';
import { useThisBus } from './served.js';
import { Both, Verdict, VERDICT_BUTTON } from './Verdict.jsx';

const tripFacts = (trip, ticket) => ({
  [sideBySide('common.route')]: `${NETWORK_NAMES[trip.networkCode]} ${trip.routeCode}`,
  [t('checking.bus')]: trip.validatorLabel,
  [sideBySide('common.boarded')]: dateTime(trip.boardedAt, trip.networkCode),
  [sideBySide('checking.ridesLeft')]: ticket?.ridesLeft,
});

function ticketFacts({ name, networkCode, ridesLeft, phase, validFrom, validUntil }) {
  return {
    [sideBySide('common.ticket')]: `${name}, ${NETWORK_NAMES[networkCode]}`,
    [sideBySide('checking.ridesLeft')]: ridesLeft,
    [sideBySide('checking.from')]: phase === 'upcoming' && dateTime(validFrom, networkCode),
    [sideBySide('checking.until')]: dateTime(validUntil, networkCode),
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
      label={seenTrip ? sideBySide('checking.takeAnother') : sideBySide('checking.takeTheRide')}
      action={sideBySide('checking.take')}
      button={VERDICT_BUTTON}
      confirm={({ validator }) => {
        const where = validator === bus?.code ? bus.name : validator;
        return <Both {...inBoth('checking.takeConfirm', { ticket: ticket.name, where })} />;
      }}
      onDone={finish}
    >
      {!bus && (
        <TextInput
          source="validator"
          label={sideBySide('checking.thisBussCode')}
          placeholder="ABCD-1234"
          helperText={sideBySide('checking.busCodeHelp')}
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
