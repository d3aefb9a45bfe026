import { decideBoarding, rideEndsAt } from '@bus-ticket-running/rules';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { notify } from '../inbox/index.js';
import { withWallet } from '../ledger/index.js';
import { findValidators, loadNetworks } from '../networks/index.js';
import { findTicket, presentTicket } from '../pass/index.js';
import { findRecentTrips, latestFirst, tripMessage } from '../trips/index.js';
import { whyNotBoardable } from './board.js';
import { loadPasses } from './snapshot.js';
import { TripWriter } from './tripWriter.js';

const TICKET_VERDICTS = {
  active: ['not_boarded', 'ticket_only'],
  used: ['expired', 'no_rides_left'],
  expired: ['expired', 'ticket_expired'],
  refunded: ['not_valid', 'refunded'],
  withdrawn: ['not_valid', 'refunded'],
};

const ridesUnderWay = (trips, networkCode, now) =>
  latestFirst(trips).filter(
    (trip) => trip.networkCode === networkCode && trip.status === 'paid' && now < rideEndsAt(trip),
  );

/** Whether the ride was taken from this ticket, or is a transfer from one that was. */
const isPaidBy = (ticket, ride, trips) =>
  ride.ticketId === ticket.id ||
  (ride.basis === 'transfer' &&
    trips.some((trip) => trip.ticketId === ticket.id && trip.transferUntil === ride.transferUntil));

/** A ticket's QR can be copied, so it never proves that whoever shows it has boarded. */
export async function checkTicket(call, { fields: [token = ''] }) {
  const stored = await findTicket(call.db, { token });
  if (!stored) return { subject: 'ticket', verdict: 'not_valid', reason: 'forged' };
  const ticket = presentTicket(call, stored);
  const canTakeRide = ticket.phase === 'active';
  const [verdict, reason] =
    ticket.phase === 'upcoming' ? ['not_valid', 'not_started'] : TICKET_VERDICTS[ticket.status];
  const result = { subject: 'ticket', verdict, reason, ticket, canTakeRide };
  if (verdict === 'not_valid') return result;

  const trips = await findRecentTrips(call.db, [ticket.userId], call.now);
  // Before taking a ride, staff must also see one that its holder paid for in another way.
  const trip = ridesUnderWay(trips, ticket.networkCode, call.now).find(
    (ride) => canTakeRide || isPaidBy(ticket, ride, trips),
  );
  return trip ? { ...result, verdict: 'under_way', reason: 'ticket_in_use', trip } : result;
}

/**
 * The usual rule, but from this ticket alone. On a route where its holder is already riding, the QR may
 * be a copy: nothing is free there, and another ride is taken only by staff who have seen the last.
 */
function decideRide({ pass, ticket, network, validator, at, seenTripId }) {
  const { id: validatorId, routeCode } = validator;
  const decideAfter = (trips) =>
    decideBoarding({ ...pass, trips, tickets: [ticket], deviceId: ticket.deviceId }, network, {
      validatorId,
      routeCode,
      at,
    });
  const usual = decideAfter(pass.trips);
  const underWay = ridesUnderWay(pass.trips, network.code, at);
  const isOnRoute = underWay.some((trip) => trip.routeCode === routeCode);
  const mayTakeAnother = ticket.type !== 'day' && underWay[0]?.id === seenTripId;
  if (usual.status === 'duplicate' || (isOnRoute && !mayTakeAnother)) throw new Refusal('ride_under_way');

  const { ride } = isOnRoute ? decideAfter([]) : usual;
  if (!ride?.ticketId && ride?.basis !== 'transfer') throw new Refusal('ticket_not_usable');
  return ride;
}

/** Boards a ticket's holder and tells them so. Their balance is not touched. */
export async function takeRideFromTicket(work, { ticketId, validator: validatorText, seenTripId }) {
  const { db, now: at } = work;
  const { userId } = orNotFound(await findTicket(db, { id: ticketId }));
  const [validator] = await findValidators(db, [validatorText]);
  const whyNot = whyNotBoardable(validator, { at });
  if (whyNot) throw new Refusal(whyNot);
  const network = (await loadNetworks(work)).get(validator.networkCode);

  const trip = await withWallet(work, userId, async (wallet) => {
    const pass = { accounts: wallet.accounts, ...(await loadPasses(db, [userId], at))(userId) };
    const ticket = pass.tickets.find(
      ({ id, networkCode }) => id === ticketId && networkCode === network.code,
    );
    if (!ticket) throw new Refusal('ticket_not_usable');
    const ride = decideRide({ pass, ticket, network, validator, at, seenTripId });

    const writer = new TripWriter();
    const taken = writer.record({
      wallet,
      validator,
      ride,
      ticket: ride.ticketId && ticket,
      deviceId: null,
      at,
    });
    await writer.save(work);
    await notify(work, [tripMessage(taken.trip, 'ride_taken', { name: ticket.name, basis: ride.basis })]);
    return taken.trip;
  });
  const ticket = presentTicket(work, await findTicket(db, { id: ticketId }));
  return { subject: 'ticket', verdict: 'boarded', reason: null, riders: 1, trip, ticket };
}
