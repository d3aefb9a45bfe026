import { zoneOfPlace } from '@bus-ticket-running/rules';
import { formatDateTime } from '@bus-ticket-running/text';
import { Button } from '@mui/material';
import { useState } from 'react';
import { api } from '../../api/client.js';
import { day, inBoth, language, sideBySide } from '../../kit/index.js';
import { useCommand } from '../../kit/useCommand.js';
import { IN_DOUBT, reasonFor, REFUSED } from './bibWording.js';
import { headCount } from './rideWording.js';
import { useThisGate } from './served.js';
import { Verdict, VERDICT_BUTTON } from './Verdict.jsx';

const UNKNOWN = inBoth('checking.unknownBooking');
const ELSEWHERE = reasonFor('other_attraction');

const factsOf = (booking) => ({
  [sideBySide('checking.place')]: booking.attractionName,
  [sideBySide('common.ticket')]: booking.offerName,
  [sideBySide('common.date')]: day(booking.visitDate),
  [sideBySide('common.name')]: booking.visitorName,
  [sideBySide('checking.admitted')]:
    booking.usedAt && formatDateTime(booking.usedAt, zoneOfPlace(booking), language),
});

function lookOf({ whyNotAdmit, qty }, hasJustEntered, refusal) {
  const figure = headCount(qty);
  if (hasJustEntered) return { tone: 'good', headline: inBoth('checking.admittedShort'), figure };
  if (whyNotAdmit === 'booking_used') return { tone: 'bad', headline: inBoth('checking.alreadyUsed') };
  if (whyNotAdmit) return { tone: 'bad', headline: REFUSED, reason: reasonFor(whyNotAdmit) };
  const headline = inBoth('checking.validNotAdmittedYet');
  return { tone: 'warn', headline, figure, reason: refusal && reasonFor(refusal.code) };
}

function Admission({ qr, result, onResult, onAdmitted, onNext }) {
  const { booking } = result;
  const command = useCommand('admitBooking', { id: booking.id });
  const [hasJustEntered, setJustEntered] = useState(false);

  function markEntered(used) {
    setJustEntered(true);
    onAdmitted();
    onResult({ ...result, booking: { ...booking, ...used } });
  }
  // Another gate got there first. If reading again fails too, the refusal stays on the screen.
  const catchUp = (error) => error.isAnswer && api.checkCode({ qr }).then(onResult, () => {});

  const { isInDoubt } = command;
  return (
    <Verdict
      {...(isInDoubt ? IN_DOUBT : lookOf(booking, hasJustEntered, command.error))}
      isDense
      facts={factsOf(booking)}
      onNext={onNext}
    >
      {(!booking.whyNotAdmit || command.unanswered) && (
        <Button
          {...VERDICT_BUTTON}
          loading={command.isPending}
          onClick={() => command.mutate({}, { onSuccess: markEntered, onError: catchUp })}
        >
          {isInDoubt ? sideBySide('common.tryAgain') : sideBySide('common.admit')}
        </Button>
      )}
    </Verdict>
  );
}

/** A scanned booking. A gate that serves one attraction turns away another's, such as a cheaper one's. */
export function BookingVerdict({ qr, result, onResult, onNext }) {
  const [gate, setGate] = useThisGate();
  const { booking } = result;
  if (!booking) {
    const reason = result.reason === 'other_attraction' ? ELSEWHERE : UNKNOWN;
    return <Verdict tone="bad" headline={REFUSED} reason={reason} onNext={onNext} />;
  }

  const serveItsGate = () => setGate({ id: booking.attractionId, name: booking.attractionName });
  if (gate && gate.id !== booking.attractionId) {
    const facts = {
      [sideBySide('checking.place')]: booking.attractionName,
      [sideBySide('checking.thisGate')]: gate.name,
    };
    return (
      <Verdict tone="bad" headline={REFUSED} reason={ELSEWHERE} facts={facts} onNext={onNext}>
        <Button {...VERDICT_BUTTON} onClick={serveItsGate}>
          {sideBySide('checking.switchGate')}
        </Button>
      </Verdict>
    );
  }
  return <Admission key={booking.id} {...{ qr, result, onResult, onNext }} onAdmitted={serveItsGate} />;
}
