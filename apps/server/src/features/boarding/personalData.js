import { listsOfUser } from '../../platform/database/userRows.js';

const isOnTripOf = (db, userId) => (where) =>
  where('tripId', 'in', db.selectFrom('trips').select('id').where('userId', '=', userId));

/** Trips stay, because the books count them. Nothing in one names its rider. */
export const eraseTripProblems = ({ db }, userId) =>
  db.deleteFrom('tripProblems').where(isOnTripOf(db, userId)).execute();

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
