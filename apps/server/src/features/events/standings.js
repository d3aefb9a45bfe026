import { sql } from 'kysely';
import { compiledOnce } from '../../platform/database/index.js';
import { groupBy } from '../../platform/lists.js';
import { placeIn } from './events.js';

const selectEntries = compiledOnce(
  (db, userIds, eventIds) => sql`
    select id, user_id, event_id, category_id, status, bib_number
    from unnest(${userIds}::uuid[], ${eventIds}::uuid[]) as asked (user_id, event_id)
    cross join lateral (
      select id, category_id, status, bib_number from registrations
      where (user_id, event_id) = (asked.user_id, asked.event_id) and status <> 'cancelled' limit 1
    ) live`,
);

const selectWaiting = compiledOnce(
  (db, userIds) => sql`select * from waiting_list where user_id = any(${userIds})`,
);

/**
 * Where users stand in events, for each `{userId, eventId}`. Gives `standingOf(userId, event)`: their
 * live `entry` and their `waiting`-list row, if any.
 */
export async function findStandings(db, pairs) {
  const [userIds, eventIds] = ['userId', 'eventId'].map((name) => pairs.map((pair) => pair[name]));
  const found = await Promise.all([selectEntries(db, userIds, eventIds), selectWaiting(db, userIds)]);
  const lookUps = found.map((rows) => groupBy(rows, (row) => row.userId));
  return function standingOf(userId, event) {
    const [entry, waiting] = lookUps
      .map((rowsOf) => rowsOf(userId).find((row) => row.eventId === event.id))
      .map((row) => row && placeIn(event, row));
    return { entry, waiting };
  };
}

export async function findStanding({ db, caller }, event) {
  const standingOf = await findStandings(db, [{ userId: caller.id, eventId: event.id }]);
  return standingOf(caller.id, event);
}

/** The waiting-list rows that the runners of these entries have in the same events, each with its `entry`. */
export async function findWaitingOf(db, entries) {
  if (entries.length === 0) return [];
  const entriesOf = groupBy(entries, (entry) => entry.userId);
  const rows = await selectWaiting(
    db,
    entries.map((entry) => entry.userId),
  );
  return rows.flatMap((row) => {
    const entry = entriesOf(row.userId).find(({ eventId }) => eventId === row.eventId);
    return entry ? [placeIn(entry.event, { ...row, entry })] : [];
  });
}
