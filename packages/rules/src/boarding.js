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

/** The rides that use up the daily number. `earlierFreeRides` are those of the rider's deleted account. */
export const freeRidesThatEarned = ({ trips, accounts }) => [
  ...trips.filter((trip) => isDiscounted(trip) && trip.pointsEarned > 0),
  ...accounts.flatMap((account) => account.earlierFreeRides ?? []),
];

/** The points that a ride earns, given the `trips` and `accounts` of the rider's pass. */
export function pointsForRide(ride, pass, network, at) {
  if (!isDiscounted(ride)) return POINTS_PER_RIDE;
  const earnedToday = tripsOnSameDay(freeRidesThatEarned(pass), network, at);
  return earnedToday.length < network.freeRidesEarningPerDay ? POINTS_PER_RIDE : 0;
}

const owedOn = (accounts, networkCode) =>
  accounts.find((account) => account.networkCode === networkCode).owedIdr ?? 0;

/**
 * Null if the network's balance covers the fare; else what is missing, and whether a move would do.
 * Money that arrives pays owed rides first, so the `owedIdr` that they would take from it is missing too.
 */
export function findShortfall(accounts, networkCode, fareIdr) {
  const unpaidIdr = fareIdr - balanceOn(accounts, networkCode);
  if (unpaidIdr <= 0) return null;
  const other = otherNetwork(networkCode);
  const spareIdr = balanceOn(accounts, other) - owedOn(accounts, other);
  const owedIdr = owedOn(accounts, networkCode) + Math.max(0, -spareIdr);
  const amountIdr = unpaidIdr + owedIdr;
  const moveFromNetworkCode = spareIdr >= amountIdr ? other : null;
  return { networkCode, fareIdr, amountIdr, moveFromNetworkCode, ...(owedIdr > 0 && { owedIdr }) };
}

/** What a ride costs the holder and their companions, on a route with this full fare. */
function priceRide(pass, network, { fullFareIdr, companions }, at) {
  const tickets = runningTickets(pass.tickets, network, at);
  const transferring = tripsStillTransferring(pass.trips, network, at);
  const holder = chooseHolderFare({ pass, network, tickets, transferring, fullFareIdr, at });
  const paidCompanions = Math.max(0, companions - freeSeats(transferring));
  const transferOpenedAt = opensTransfer(holder) ? at : holder.transferOpenedAt;
  return {
    source: holder.ticketId ? 'ticket' : 'balance',
    basis: holder.basis,
    ticketId: holder.ticketId ?? null,
    fullFareIdr,
    holderFareIdr: holder.holderFareIdr,
    companions,
    paidCompanions,
    fareIdr: holder.holderFareIdr + paidCompanions * fullFareIdr,
    pointsEarned: pointsForRide(holder, pass, network, at),
    transferUntil:
      network.transferMinutes && transferOpenedAt !== undefined
        ? toIso(transferEnd(network, transferOpenedAt))
        : null,
  };
}

/**
 * Decides one scan, on the server and on an offline phone alike.
 *
 * @param pass `{deviceId, accounts, concession, tickets, trips}`
 * @param network its settings and dated `fares`
 * @param scan `{validatorId, routeCode, at, companions, payFare, expectedFareIdr}`; `payFare` gives up a
 *   day ticket that is on another phone, and `expectedFareIdr` is the most that the rider agreed to
 * @returns `status` is `ok`, `top_up_needed` or `price_changed` with the `ride`, `duplicate` with the
 *   earlier `trip`, `ticket_on_other_phone` with the `ticket`, or `fare_not_set`
 */
export function decideBoarding(pass, network, scan) {
  const { validatorId, routeCode, at, companions = 0, payFare, expectedFareIdr = Infinity } = scan;
  const earlier = pass.trips.find(
    (trip) =>
      trip.validatorId === validatorId &&
      trip.status !== 'refunded' &&
      Math.abs(at - boardedAt(trip)) < DUPLICATE_WINDOW_MS,
  );
  if (earlier) return { status: 'duplicate', trip: earlier };

  const fullFareIdr = fareAt(network.fares, routeCode, at);
  if (fullFareIdr === null) return { status: 'fare_not_set' };

  const ride = priceRide(pass, network, { fullFareIdr, companions }, at);
  const dayTicketElsewhere = runningTickets(pass.tickets, network, at).find(({ type }) => type === 'day');
  if (dayTicketElsewhere && opensTransfer(ride) && !payFare) {
    return { status: 'ticket_on_other_phone', ticket: dayTicketElsewhere };
  }
  if (ride.fareIdr > expectedFareIdr) return { status: 'price_changed', ride };

  const shortfall = findShortfall(pass.accounts, network.code, ride.fareIdr);
  return shortfall ? { status: 'top_up_needed', ride, shortfall } : { status: 'ok', ride };
}

/** The pass as it will be once this pending ride has been paid. */
const afterPaying = (pass, ride) => ({
  ...pass,
  accounts: pass.accounts.map((account) =>
    account.networkCode === ride.networkCode
      ? { ...account, balanceIdr: account.balanceIdr - ride.fareIdr }
      : account,
  ),
  tickets: pass.tickets.filter(({ id, ridesLeft }) => id !== ride.ticketId || ridesLeft !== 1),
  trips: [{ ...ride, status: 'paid' }, ...pass.trips],
});

/** What the balance lacks for the same people to take `ride` again at `at`, or null. */
export function findShortfallOfNextRide(pass, network, ride, at) {
  const settled = ride.status === 'pending' ? afterPaying(pass, ride) : pass;
  return findShortfall(settled.accounts, network.code, priceRide(settled, network, ride, at).fareIdr);
}

/**
 * Those of a trip's companions who would transfer free at `at`: how many, `until` when, and the `fareIdr`
 * of boarding with them. Null if there are none.
 */
export function findTransferringParty(pass, network, trip, at) {
  const seatsAt = (time) => freeSeats(tripsStillTransferring(pass.trips, network, time));
  const companions = Math.min(trip.companions, seatsAt(at));
  if (companions === 0) return null;
  const ends = tripsStillTransferring(pass.trips, network, at).map((paid) =>
    transferEnd(network, boardedAt(paid)),
  );
  const until = toIso(Math.min(...ends.filter((end) => seatsAt(end) < companions)));
  const { fareIdr } = priceRide(pass, network, { ...trip, companions }, at);
  return { networkCode: network.code, companions, until, fareIdr };
}

/** What adding companions to a ride under way costs: the same as if they had been named at the scan. */
export function priceCompanions(pass, network, trip, count) {
  const others = pass.trips.filter((other) => other.id !== trip.id);
  const seats = freeSeats(tripsStillTransferring(others, network, boardedAt(trip)));
  const seatsLeft = Math.max(0, seats - (trip.companions - trip.paidCompanions));
  const paidCompanions = Math.max(0, count - seatsLeft);
  return { paidCompanions, fareIdr: paidCompanions * trip.fullFareIdr };
}
