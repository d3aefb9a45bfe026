import { readValidatorQr } from '@bus-ticket-running/contract/client';
import { decideBoarding, MINUTE_MS, rideEndsAt } from '@bus-ticket-running/rules';

// A pending proof carries the validator's text, and has to fit in a QR itself.
const LONGEST_ENCODED_QR = 1200;

export const isValidatorQr = (text) =>
  readValidatorQr(text) !== null && encodeURIComponent(text).length <= LONGEST_ENCODED_QR;

export const networkOf = (snapshot, { networkCode }) =>
  snapshot.networks.find(({ code }) => code === networkCode);

/**
 * What the phone's copy of the pass makes of a scan that gets no answer: the `ride` to queue, shaped
 * like a trip, an `outcome` that the server would give too, or `whyNot`.
 */
export function judgeOffline(snapshot, { idempotencyKey, body }) {
  const validator = readValidatorQr(body.qr);
  if (!validator) return { whyNot: 'typed_code' };
  if (!snapshot) return { whyNot: 'no_copy' };

  const { networkCode, routeCode, validatorId, label } = validator;
  const network = networkOf(snapshot, validator);
  const at = Date.parse(body.scannedAt);
  const { status, ride, trip } = decideBoarding(snapshot, network, { ...body, validatorId, routeCode, at });
  if (status === 'duplicate') return { outcome: { status, trip } };
  if (snapshot.owedIdr > 0) return { whyNot: 'owed' };
  if (status === 'price_changed')
    return { outcome: { status: 'refused', code: status, details: { priceIdr: ride.fareIdr, networkCode } } };
  if (status !== 'ok') return { whyNot: status };
  return {
    ride: {
      ...ride,
      id: idempotencyKey,
      status: 'pending',
      networkCode,
      routeCode,
      validatorId,
      validatorLabel: label,
      deviceId: snapshot.deviceId,
      boardedAt: body.scannedAt,
    },
  };
}

/** The copy of the pass after the server's answer, so that the next offline scan is judged on true figures. */
export function withAnswer(snapshot, { trip, ticket, shortfall, balanceIdr }) {
  const { networkCode } = trip ?? shortfall;
  const others = snapshot.trips.filter(({ id }) => id !== trip?.id);
  const isNewDebt = trip?.status === 'owed' && others.length === snapshot.trips.length;
  const newDebtIdr = isNewDebt ? trip.fareIdr : 0;
  return {
    ...snapshot,
    accounts: snapshot.accounts.map((account) =>
      account.networkCode === networkCode
        ? { ...account, balanceIdr, owedIdr: (account.owedIdr ?? 0) + newDebtIdr }
        : account,
    ),
    owedIdr: snapshot.owedIdr + newDebtIdr,
    tickets: snapshot.tickets.map((held) =>
      ticket && held.id === trip.ticketId ? { ...held, ridesLeft: ticket.ridesLeft } : held,
    ),
    trips: (trip ? [trip, ...others] : others).sort(
      (a, b) => Date.parse(b.boardedAt) - Date.parse(a.boardedAt),
    ),
  };
}

/** The server may date a scan later than our clock did, but only a little earlier. */
export const mayComeFrom = (trip, scan) =>
  Date.parse(trip.boardedAt) >= Date.parse(scan.body.scannedAt) - MINUTE_MS;

/** The trip, in a fresh copy of the pass, that this phone paid for without hearing the answer. */
export function findUnheardTrip(fresh, { snapshot, latest }, unanswered) {
  if (!snapshot && !unanswered) return undefined;
  const heardOf = [...(snapshot?.trips ?? []), latest?.trip].map((trip) => trip?.id);
  return fresh.trips.find(
    (trip) =>
      trip.deviceId === fresh.deviceId &&
      trip.status === 'paid' &&
      !heardOf.includes(trip.id) &&
      (snapshot || mayComeFrom(trip, unanswered)),
  );
}

/** Why this phone has no proof to show for a trip, or null if it has. */
export function whyNoProof(trip, deviceId, now) {
  if (trip.status === 'refunded' || trip.status === 'owed') return trip.status;
  if (now >= rideEndsAt(trip)) return 'over';
  return (trip.deviceId ?? deviceId) === deviceId ? null : 'other_phone';
}
