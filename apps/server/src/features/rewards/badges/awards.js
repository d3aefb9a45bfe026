import { SECOND_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { v7 as idAt } from 'uuid';
import { isFaultOfRows, rowSweep } from '../../../platform/background/index.js';
import { insertMany } from '../../../platform/database/index.js';
import { distinct } from '../../../platform/lists.js';
import { addToTallies } from '../../../platform/counting/tallies.js';
import { notify } from '../../inbox/index.js';
import { MEASURES } from './measures.js';

// Each sweep finds the riders whose figures may have risen, and measures only them. A badge is never
// taken back, and nothing here locks a rider, so no scan waits for it.

const RIDERS_AT_ONCE = 200;
const TRIPS_PER_SWEEP = 1000;
// Trips commit a little out of the order of their ids, so the newest are left for the next sweep.
const TRIP_SETTLING_MS = 10 * SECOND_MS;

async function awardOn(work, measure, userIds) {
  const { rows } = await sql`
    with offered as (select id, name, threshold from badges where published and measure = ${measure}),
    measured as materialized (
      select person.id, ${MEASURES[measure]} as value from users person
      where person.id = any(${userIds}) and deleted_at is null and exists (
        select from offered
        where not exists (select from user_badges where user_id = person.id and badge_id = offered.id))
    ),
    awarded as (
      insert into user_badges (user_id, badge_id, earned_at)
      select measured.id, offered.id, ${toIso(work.now)} from measured join offered on value >= threshold
      order by 1, 2 on conflict do nothing returning user_id, badge_id
    )
    select user_id, badge_id, name from awarded join offered on offered.id = badge_id
    order by threshold`.execute(work.db);
  await addToTallies(
    work.db,
    rows.map((row) => row.badgeId),
    1,
  );
  for (const { userId } of rows) ['me', 'badges'].forEach((resource) => work.markStale(userId, resource));
  await notify(
    work,
    rows.map(({ userId, ...data }) => ({ userId, kind: 'badge_earned', data })),
  );
}

/** Gives these riders every published badge of these measures that they qualify for and lack. */
export async function awardBadges(work, userIds, measures) {
  if (userIds.length === 0) return;
  for (const measure of measures) await awardOn(work, measure, distinct(userIds));
}

/** Follows the trips by id. It takes one helping a sweep, so that a rush at the doors is not joined by one here. */
async function awardForRides(work, award) {
  const { db, now } = work;
  const cursor = await db
    .selectFrom('badgeTripCursor')
    .selectAll()
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!cursor) return;
  const trips = await db
    .selectFrom('trips')
    .select(['id', 'userId'])
    .where('id', '>', cursor.doneThroughId)
    .where('id', '<', idAt({ msecs: now - TRIP_SETTLING_MS }))
    .orderBy('id')
    .limit(TRIPS_PER_SWEEP)
    .execute();
  if (trips.length === 0) return;
  const userIds = trips.map((trip) => trip.userId);
  await award(work, userIds, ['rides', 'networks']);
  await db
    .updateTable('badgeTripCursor')
    .set({ doneThroughId: trips.at(-1).id })
    .execute();
}

/** Works off the riders whom a trigger noted when a run, a finish or a booking was saved. */
async function awardForNoted(work, noteIds) {
  const { rows } = await sql`
    with taken as materialized (select id from badge_checks where id = any(${noteIds}) order by id for update)
    delete from badge_checks where id in (select id from taken) returning user_id, measure`.execute(work.db);
  for (const measure of Object.keys(MEASURES)) {
    const userIds = rows.filter((row) => row.measure === measure).map((row) => row.userId);
    await awardBadges(work, userIds, [measure]);
  }
}

/** Takes a badge that is new or easier past every rider, once, a few at a time. */
async function catchUp(work, award) {
  const { db } = work;
  const badge = await db
    .selectFrom('badges')
    .select(['id', 'measure', 'catchUpAfterId'])
    .where('catchUpAfterId', 'is not', null)
    .orderBy('id')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!badge) return false;
  const users = db.selectFrom('users').select('id').where('id', '>', badge.catchUpAfterId);
  const userIds = (await users.orderBy('id').limit(RIDERS_AT_ONCE).execute()).map((user) => user.id);
  await award(work, userIds, [badge.measure]);
  const catchUpAfterId = userIds.length < RIDERS_AT_ONCE ? null : userIds.at(-1);
  await db.updateTable('badges').set({ catchUpAfterId }).where('id', '=', badge.id).execute();
  return true;
}

const noteRiders = ({ db }, userIds, measures) =>
  insertMany(
    db,
    'badgeChecks',
    distinct(userIds).flatMap((userId) => measures.map((measure) => ({ userId, measure }))),
  );

/** If a step of a cursor fails, its riders are only noted. The sweep of those sets aside the one at fault. */
const awardingOrNoting = (step) => (call) =>
  call
    .transact((work) => step(work, awardBadges))
    .catch((error) => {
      if (!isFaultOfRows(error)) throw error;
      return call.transact((work) => step(work, noteRiders));
    });

export const badgeSweeps = [
  { name: 'badges for rides', everyMs: 10 * SECOND_MS, run: awardingOrNoting(awardForRides) },
  { name: 'new and easier badges', everyMs: 2 * SECOND_MS, run: awardingOrNoting(catchUp) },
  rowSweep({
    name: 'badges to check',
    everyMs: 10 * SECOND_MS,
    size: RIDERS_AT_ONCE,
    key: { userId: 'userId', measure: 'measure' },
    due: ({ db }) => db.selectFrom('badgeChecks').select('id').orderBy('id'),
    handle: (call, due) =>
      call.transact((work) =>
        awardForNoted(
          work,
          due.map((note) => note.id),
        ),
      ),
  }),
];
