import { sql } from 'kysely';
import { compiledOnce } from '../../platform/database/index.js';
import { groupBy, indexBy } from '../../platform/lists.js';
import { placeIn } from './events.js';

const columnsOf = (pairs) => ['userId', 'eventId'].map((name) => pairs.map((pair) => pair[name]));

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
  const [userIds, eventIds] = columnsOf(pairs);
  const found = await Promise.all([selectEntries(db, userIds, eventIds), selectWaiting(db, userIds)]);
  const lookUps = found.map((rows) => groupBy(rows, (row) => row.userId));
  return function standingOf(userId, event) {
    const [entry, waiting] = lookUps
      .map((rowsOf) => rowsOf(userId).find((row) => row.eventId === event.id))
      .map((row) => row && placeIn(event, row));
    return { entry, waiting };
  };
}

const selectRunners = compiledOnce(
  (db, ids) =>
    sql`select id, display_name, email, mailbox_of(email) as mailbox from users where id = any(${ids})`,
);

// A mailbox is looked up once, however many of its aliases ask. `offset 0` keeps each step on its index.
const selectAccountsIn = compiledOnce(
  (db, userIds, eventIds) => sql`
    select mailbox, event_id, user_id
    from (
      select distinct (select mailbox_of(email) from users where id = user_id) as mailbox, event_id
      from unnest(${userIds}::uuid[], ${eventIds}::uuid[]) as pairs (user_id, event_id)
    ) asked
    cross join lateral (
      select id as user_id from users
      where mailbox_of(email) = asked.mailbox and coalesce(
        (select true from registrations
          where (user_id, event_id) = (users.id, asked.event_id) and status <> 'cancelled' limit 1),
        (select true from waiting_list where (user_id, event_id) = (users.id, asked.event_id)))
      offset 0
    ) accounts`,
);

/**
 * Who the users of these `{userId, eventId}` are, where the aliases of one mailbox are one person. Gives
 * `runnerOf(userId)`, `hasAliasIn(pair)`, and `noteIn(pair)` for one who has entered since.
 */
export async function findPeople(db, pairs) {
  const [userIds, eventIds] = columnsOf(pairs);
  const [runners, accountsIn] = await Promise.all([
    selectRunners(db, userIds),
    selectAccountsIn(db, userIds, eventIds),
  ]);
  const runnersById = indexBy(runners, (runner) => runner.id);
  const runnerOf = (userId) => runnersById.get(userId);
  return {
    runnerOf,
    noteIn: ({ userId, eventId }) => accountsIn.push({ userId, eventId, mailbox: runnerOf(userId).mailbox }),
    hasAliasIn({ userId, eventId }) {
      const { mailbox } = runnerOf(userId);
      const isAlias = (other) =>
        other.mailbox === mailbox && other.eventId === eventId && other.userId !== userId;
      return mailbox !== null && accountsIn.some(isAlias);
    },
  };
}

/** The caller's standing, with `hasAliasIn` and the `runner` they are. */
export async function findStanding({ db, caller }, event) {
  const pair = { userId: caller.id, eventId: event.id };
  const [standingOf, people] = await Promise.all([findStandings(db, [pair]), findPeople(db, [pair])]);
  return {
    ...standingOf(caller.id, event),
    hasAliasIn: people.hasAliasIn(pair),
    runner: people.runnerOf(caller.id),
  };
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
