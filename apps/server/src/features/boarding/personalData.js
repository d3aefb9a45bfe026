import {
  DAY_MS,
  freeRidesThatEarned,
  NETWORK_CODES,
  startOfDay,
  toIso,
  zoneOfNetwork,
} from '@bus-ticket-running/rules';
import { updateMany } from '../../platform/database/index.js';
import { listsOfUser } from '../../platform/database/userRows.js';
import { carryOver } from '../account/index.js';
import { findAccounts } from '../ledger/index.js';
import { findRecentTrips } from '../trips/index.js';

const isOnTripOf = (db, userId) => (where) =>
  where('tripId', 'in', db.selectFrom('trips').select('id').where('userId', '=', userId));

async function carryFreeRidesOver(work, userId) {
  const { db, now } = work;
  const pass = { trips: await findRecentTrips(db, [userId], now), accounts: await findAccounts(db, userId) };
  const toItem = ({ networkCode, boardedAt }) => ({
    networkCode,
    boardedAt,
    endsAt: toIso(startOfDay(Date.parse(boardedAt), zoneOfNetwork(networkCode)) + DAY_MS),
  });
  await carryOver(work, userId, 'freeRides', freeRidesThatEarned(pass).map(toItem));
}

export function setEarlierFreeRides({ db }, userId, rides) {
  const accounts = NETWORK_CODES.map((networkCode) => ({
    userId,
    networkCode,
    earlierFreeRides: rides.filter((ride) => ride.networkCode === networkCode),
  }));
  return updateMany(db, 'passAccounts', accounts, ['userId', 'networkCode']);
}

/** Trips stay, because the books count them. Nothing in one names its rider. */
export async function eraseRider(work, userId) {
  await carryFreeRidesOver(work, userId);
  await setEarlierFreeRides(work, userId, []);
  await work.db.deleteFrom('tripProblems').where(isOnTripOf(work.db, userId)).execute();
}

export const exportTrips = async ({ db }, userId) => ({
  ...(await listsOfUser(db, userId, {
    trips: [
      'trips',
      'id, network_code, route_code, validator_label, status, written_off, source, fare_idr, companions, points_earned, boarded_at',
    ],
  })),
  tripProblems: await db
    .selectFrom('tripProblems')
    .selectAll()
    .where(isOnTripOf(db, userId))
    .orderBy('id')
    .execute(),
});
