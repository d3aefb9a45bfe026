import { Id, readProof, Scan, sealProof } from '@bus-ticket-running/contract';
import { decideBoarding, isProofFresh, rideEndsAt } from '@bus-ticket-running/rules';
import { createIntent } from '../../platform/idempotency.js';
import { isSameSecret } from '../../platform/ids.js';
import { orNotFound, Refusal } from '../../platform/refusal.js';
import { findDevices } from '../account/index.js';
import { withWallet } from '../ledger/index.js';
import { findValidators, loadNetworks } from '../networks/index.js';
import { findConcessions, findTicket, presentTicket } from '../pass/index.js';
import { whyNotBoardable } from './board.js';
import { RideBook } from './rideBook.js';
import { loadPasses } from './snapshot.js';
import { findTrip } from './trips.js';

const onProof = (verdict, reason, more) => ({ subject: 'proof', verdict, reason, ...more });

async function judgeTrip({ db, now }, trip) {
  if (trip.status === 'refunded') return onProof('not_valid', 'refunded', { trip });
  if (now >= rideEndsAt(trip)) return onProof('expired', 'ride_over', { trip });
  // Or an altered app could ride for ever on an empty pass.
  if (trip.status === 'owed') return onProof('not_boarded', 'fare_owed', { trip });
  const concession =
    trip.basis === 'concession' ? (await findConcessions(db, [trip.userId])).get(trip.userId) : null;
  return onProof('boarded', null, { trip, riders: 1 + trip.companions, concession: concession?.kind });
}

/** Sends a queued scan as its phone will, under the same key, so it is charged once whoever is first. */
async function settlePending(board, device, { idempotencyKey: key, body }) {
  const scan = Scan.safeParse(body).data;
  if (!scan?.signature) return null;
  try {
    const intent = createIntent({ userId: device.userId, key, endpointName: 'scan', body: scan });
    const caller = { deviceId: device.id, signInId: device.signInId };
    return (await board({ ...scan, queued: true, intent, caller })).trip.id;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

const isId = (text) => Id.safeParse(text).success;

export async function checkProof(call, qr, board) {
  const proof = readProof(qr);
  const [device] = isId(proof.deviceId) ? await findDevices(call.db, [proof.deviceId]) : [];
  if (!device || !isSameSecret(proof.seal ?? '', sealProof(device.scanKey, proof)))
    return onProof('not_valid', 'forged');
  if (!isProofFresh(proof.step, call.now)) return onProof('expired', 'old_picture');

  const tripId = proof.body ? await settlePending(board, device, proof) : proof.tripId;
  if (tripId === null) return onProof('not_boarded', 'not_settled');
  const trip = isId(tripId) && (await findTrip(call.db, { id: tripId, userId: device.userId }));
  // One fare proves one phone, even on a shared account.
  if (!trip || (trip.deviceId ?? device.id) !== device.id) return onProof('not_valid', 'forged');
  return judgeTrip(call, trip);
}

const TICKET_VERDICTS = {
  active: ['not_boarded', 'ticket_only'],
  used: ['expired', 'no_rides_left'],
  expired: ['expired', 'ticket_expired'],
  refunded: ['not_valid', 'refunded'],
  withdrawn: ['not_valid', 'refunded'],
};

/** A ticket's QR can be copied, so it never proves a boarding. */
export async function checkTicket(call, { fields: [token = ''] }) {
  const stored = await findTicket(call.db, { token });
  if (!stored) return { subject: 'ticket', verdict: 'not_valid', reason: 'forged' };
  const ticket = presentTicket(call, stored);
  const [verdict, reason] =
    ticket.phase === 'upcoming' ? ['not_valid', 'not_started'] : TICKET_VERDICTS[ticket.status];
  return { subject: 'ticket', verdict, reason, ticket, canTakeRide: ticket.phase === 'active' };
}

/** Boards a ticket's holder by the usual rule, but from that ticket alone: their balance is not touched. */
export async function takeRideFromTicket(work, { ticketId, validator: validatorText }) {
  const { db, now } = work;
  const { userId } = orNotFound(await findTicket(db, { id: ticketId }));
  const [validator] = await findValidators(db, [validatorText]);
  const whyNot = whyNotBoardable(validator, { at: now });
  if (whyNot) throw new Refusal(whyNot);

  const trip = await withWallet(work, userId, async (wallet) => {
    const pass = (await loadPasses(db, [userId], now))(userId);
    const ticket = pass.tickets.find(
      ({ id, networkCode }) => id === ticketId && networkCode === validator.networkCode,
    );
    if (!ticket) throw new Refusal('ticket_not_usable');
    const decision = decideBoarding(
      { ...pass, tickets: [ticket], deviceId: ticket.deviceId, accounts: wallet.accounts },
      (await loadNetworks(work)).get(validator.networkCode),
      { validatorId: validator.id, routeCode: validator.routeCode, at: now },
    );
    if (decision.status === 'duplicate') return decision.trip;
    const { ride } = decision;
    if (!ride?.ticketId && ride?.basis !== 'transfer') throw new Refusal('ticket_not_usable');

    const book = new RideBook();
    const recorded = book.record({
      wallet,
      validator,
      ride,
      ticket: ride.ticketId && ticket,
      deviceId: null,
      at: now,
    });
    await book.save(work);
    return recorded.trip;
  });
  return { ...(await judgeTrip(work, trip)), subject: 'ticket' };
}
