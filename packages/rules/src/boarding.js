import { sumOf } from './amounts.js';
import { fareAt, riderFare } from './fares.js';
import { POINTS_PER_RIDE } from './levels.js';
import { balanceOn, otherNetwork, zoneOfNetwork } from './networks.js';
import { isOnOtherPhone, ticketPhase } from './tickets.js';
import { DAY_MS, MINUTE_MS, startOfDay, toIso } from './time.js';

export const DUPLICATE_WINDOW_MS = 5 * MINUTE_MS;
export const MAX_COMPANIONS = 5;
export const MAX_TRANSFER_MINUTES = 240;
/** No trip further than this from a scan can change its fare or points. */
export const BOARDING_MEMORY_MS = DAY_MS;

const boardedAt = (trip) => Date.parse(trip.boardedAt);

const opensTransfer = (ride) => ride.basis === 'ticket' || ride.holderFareIdr > 0;

/** Free and cheapened rides earn only up to a daily number, so a photographed validator mints nothing. */
const isDiscounted = (ride) => ride.basis !== 'ticket' && !(ride.basis === 'fare' && ride.holderFareIdr > 0);

function tripsOnSameDay(trips, network, at) {
  const dayStart = startOfDay(at, zoneOfNetwork(network.code));
  return trips.filter((trip) => boardedAt(trip) >= dayStart && boardedAt(trip) < dayStart + DAY_MS);
}

const isPaidOn = (network) => (trip) => trip.networkCode === network.code && trip.status === 'paid';

const transferEnd = (network, at) => at + (network.transferMinutes ?? 0) * MINUTE_MS;

const tripsStillTransferring = (trips, network, at) =>
  trips
    .filter(isPaidOn(network))
    .filter((trip) => boardedAt(trip) <= at && at < transferEnd(network, boardedAt(trip)));

/** A transfer is free for as many companions as were paid for within the window. */
const freeSeats = (transferring) => sumOf(transferring, (trip) => trip.paidCompanions);

function runningTickets(tickets, network, at) {
  return tickets
    .filter((ticket) => ticket.networkCode === network.code && ticketPhase(ticket, at) === 'active')
    .sort((a, b) => Date.parse(a.validUntil) - Date.parse(b.validUntil));
}

function fareFromBalance(pass, network, fullFareIdr, at) {
  const fareIdr = riderFare(fullFareIdr, network, pass.concession, at);
  const paidToday = tripsOnSameDay(pass.trips, network, at).filter(isPaidOn(network));
  const leftUnderCapIdr = (network.dailyCapIdr ?? Infinity) - sumOf(paidToday, (trip) => trip.holderFareIdr);
  if (leftUnderCapIdr < fareIdr) return { basis: 'cap', holderFareIdr: Math.max(0, leftUnderCapIdr) };
  return { basis: fareIdr < fullFareIdr ? 'concession' : 'fare', holderFareIdr: fareIdr };
}

function chooseHolderFare({ pass, network, tickets, transferring, fullFareIdr, at }) {
  const dayTicket = tickets.find((ticket) => ticket.type === 'day' && !isOnOtherPhone(ticket, pass.deviceId));
  if (dayTicket) return { basis: 'day_ticket', holderFareIdr: 0, ticketId: dayTicket.id };

  const openers = transferring.filter(opensTransfer);
  if (openers.length > 0) {
    return { basis: 'transfer', holderFareIdr: 0, transferOpenedAt: Math.max(...openers.map(boardedAt)) };
  }

  const rideTicket = tickets.find((ticket) => ticket.type !== 'day');
  if (rideTicket) return { basis: 'ticket', holderFareIdr: 0, ticketId: rideTicket.id };

  return fareFromBalance(pass, network, fullFareIdr, at);
}

/** The points that a ride earns, given the rider's other trips. */
export function pointsForRide(ride, trips, network, at) {
  if (!isDiscounted(ride)) return POINTS_PER_RIDE;
  const earnedToday = tripsOnSameDay(trips, network, at).filter(
    (trip) => isDiscounted(trip) && trip.pointsEarned > 0,
  );
  return earnedToday.length < network.freeRidesEarningPerDay ? POINTS_PER_RIDE : 0;
}

/** Null if the network's balance covers the fare; else what is missing, and whether a move would do. */
export function findShortfall(accounts, networkCode, fareIdr) {
  const amountIdr = fareIdr - balanceOn(accounts, networkCode);
  if (amountIdr <= 0) return null;
  const other = otherNetwork(networkCode);
  const moveFromNetworkCode = balanceOn(accounts, other) >= amountIdr ? other : null;
  return { networkCode, fareIdr, amountIdr, moveFromNetworkCode };
}

/**
 * Decides one scan, on the server and on an offline phone alike.
 *
 * @param pass `{deviceId, accounts, concession, tickets, trips}`
 * @param network its settings and dated `fares`
 * @param scan `{validatorId, routeCode, at, companions, payFare}`; `payFare` gives up a day ticket
 *   that is on another phone
 * @returns `status` is `ok` or `top_up_needed` with the `ride`, `duplicate` with the earlier `trip`,
 *   `ticket_on_other_phone` with the `ticket`, or `fare_not_set`
 */
export function decideBoarding(pass, network, { validatorId, routeCode, at, companions = 0, payFare }) {
  const earlier = pass.trips.find(
    (trip) =>
      trip.validatorId === validatorId &&
      trip.status !== 'refunded' &&
      Math.abs(at - boardedAt(trip)) < DUPLICATE_WINDOW_MS,
  );
  if (earlier) return { status: 'duplicate', trip: earlier };

  const fullFareIdr = fareAt(network.fares, routeCode, at);
  if (fullFareIdr === null) return { status: 'fare_not_set' };

  const tickets = runningTickets(pass.tickets, network, at);
  const transferring = tripsStillTransferring(pass.trips, network, at);
  const holder = chooseHolderFare({ pass, network, tickets, transferring, fullFareIdr, at });

  const dayTicketElsewhere = tickets.find((ticket) => ticket.type === 'day');
  if (dayTicketElsewhere && opensTransfer(holder) && !payFare) {
    return { status: 'ticket_on_other_phone', ticket: dayTicketElsewhere };
  }

  const paidCompanions = Math.max(0, companions - freeSeats(transferring));
  const transferOpenedAt = opensTransfer(holder) ? at : holder.transferOpenedAt;
  const ride = {
    source: holder.ticketId ? 'ticket' : 'balance',
    basis: holder.basis,
    ticketId: holder.ticketId ?? null,
    fullFareIdr,
    holderFareIdr: holder.holderFareIdr,
    companions,
    paidCompanions,
    fareIdr: holder.holderFareIdr + paidCompanions * fullFareIdr,
    pointsEarned: pointsForRide(holder, pass.trips, network, at),
    transferUntil:
      network.transferMinutes && transferOpenedAt !== undefined
        ? toIso(transferEnd(network, transferOpenedAt))
        : null,
  };
  const shortfall = findShortfall(pass.accounts, network.code, ride.fareIdr);
  return shortfall ? { status: 'top_up_needed', ride, shortfall } : { status: 'ok', ride };
}

/**
 * What the balance lacks for the same people to take `ride` again, paying in full, or null.
 * A ride that is still pending has yet to come off the balance and the ticket.
 */
export function findShortfallOfNextRide(pass, network, ride, at) {
  const isPending = ride.status === 'pending';
  const hasRideLeft = ({ id, ridesLeft }) => !(isPending && id === ride.ticketId && ridesLeft === 1);
  const hasTicket = runningTickets(pass.tickets, network, at).some(hasRideLeft);
  const holderFareIdr = hasTicket ? 0 : riderFare(ride.fullFareIdr, network, pass.concession, at);
  const fareIdr = holderFareIdr + ride.companions * ride.fullFareIdr;
  return findShortfall(pass.accounts, network.code, fareIdr + (isPending ? ride.fareIdr : 0));
}

/** What adding companions to a ride under way costs: the same as if they had been named at the scan. */
export function priceCompanions(pass, network, trip, count) {
  const others = pass.trips.filter((other) => other.id !== trip.id);
  const seats = freeSeats(tripsStillTransferring(others, network, boardedAt(trip)));
  const seatsLeft = Math.max(0, seats - (trip.companions - trip.paidCompanions));
  const paidCompanions = Math.max(0, count - seatsLeft);
  return { paidCompanions, fareIdr: paidCompanions * trip.fullFareIdr };
}
