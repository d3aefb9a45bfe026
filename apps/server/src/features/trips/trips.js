import { BOARDING_MEMORY_MS, toIso } from '@bus-ticket-running/rules';
import { compiledOnce, isAnyOf } from '../../platform/database/index.js';
import { nameOfUser } from '../../platform/database/userRows.js';

export const trips = (db) =>
  db.selectFrom('trips').selectAll('trips').select('trips.networkCode as networkId');

export const tripsForOperators = (db) => trips(db).select(nameOfUser('trips.userId').as('riderName'));

/** By `{id}`, with or without a `userId`. */
export const findTrip = (db, match) =>
  trips(db)
    .where((where) => where.and(match))
    .executeTakeFirst();

const selectSince = compiledOnce((db, userIds, since) =>
  trips(db).where(isAnyOf('userId', userIds)).where('boardedAt', '>', since),
);

/** Every trip that can bear on a scan made at or after `at`. */
export const findRecentTrips = (db, userIds, at) => selectSince(db, userIds, toIso(at - BOARDING_MEMORY_MS));

export const latestFirst = (rows) =>
  rows.toSorted((a, b) => Date.parse(b.boardedAt) - Date.parse(a.boardedAt));

/** The inbox message that tells a rider something about one trip. */
export const tripMessage = ({ id, userId, networkCode, routeCode, fareIdr }, kind, more) => ({
  userId,
  kind,
  data: { tripId: id, networkCode, routeCode, amountIdr: fareIdr, ...more },
});

export const fareLine = ({ id, networkCode, routeCode, boardedAt }, fareIdr) => ({
  networkCode,
  kind: 'fare',
  deltaIdr: -fareIdr,
  refId: id,
  note: routeCode,
  occurredAt: boardedAt,
});
