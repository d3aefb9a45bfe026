import { arePointsDue, findEarningRun, sumOf } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { insertMany, isAnyOf } from '../../../platform/database/index.js';
import { distinct, groupBy } from '../../../platform/lists.js';
import { carryOver } from '../../account/index.js';

// An earning says that an event has paid a person, and for which recorded run. It outlives the run and the entry.

const each = (rows, name) => distinct(rows.map((row) => row[name]));

async function findCountedRuns(db, entries) {
  const runs = await db
    .selectFrom('eventRuns')
    .innerJoin('runs', 'runs.id', 'runId')
    .select(['registrationId', 'startedAt', 'endedAt', 'distanceM', 'raceSec'])
    .where(isAnyOf('registrationId', each(entries, 'id')))
    .where('standing', '=', 'counted')
    .orderBy('runId')
    .execute();
  return groupBy(runs, (run) => run.registrationId);
}

/** How many more runners an event may pay, by its id. Only one that has given a place twice can run out. */
async function countPrizesLeft(db, events) {
  const left = new Map();
  for (const { id, approvedPlaces, categories } of events) {
    if (sumOf(categories, (category) => category.lastBibNumber) <= (approvedPlaces ?? Infinity)) continue;
    const { rows } =
      await sql`select count(*) from registrations where event_id = ${id} and points_earned > 0`.execute(db);
    left.set(id, approvedPlaces - rows[0].count);
  }
  return left;
}

function judgeFinish(entry, { earned, counted, prizesLeft, now }) {
  if (earned.some(({ eventId }) => eventId === entry.eventId)) return { whyNot: 'already_paid' };
  if (!arePointsDue(entry.event, now)) return { whyNot: 'waiting' };
  if (prizesLeft <= 0) return { whyNot: 'places_paid' };
  if (entry.resultSource !== 'phone') return { whyNot: null };
  const run = findEarningRun(
    entry,
    counted,
    earned.filter(({ startedAt }) => startedAt),
  );
  return { whyNot: run ? null : 'run_used', run };
}

/** Records an earning for each locked, unpaid finisher who is due one. Gives why not, or null, by entry. */
export async function claimEarnings({ db, now }, finishers) {
  const verdicts = new Map();
  if (finishers.length === 0) return verdicts;
  const stored = await db
    .selectFrom('finishEarnings')
    .selectAll()
    .where(isAnyOf('userId', each(finishers, 'userId')))
    .execute();
  const countedFor = await findCountedRuns(db, finishers);
  const leftIn = await countPrizesLeft(db, each(finishers, 'event'));

  const added = [];
  for (const entry of finishers) {
    const { id, userId, eventId } = entry;
    const earned = [...stored, ...added].filter((earning) => earning.userId === userId);
    const prizesLeft = leftIn.get(eventId) ?? Infinity;
    const { whyNot, run } = judgeFinish(entry, { earned, counted: countedFor(id), prizesLeft, now });
    verdicts.set(entry, whyNot);
    if (whyNot) continue;
    added.push({ userId, eventId, startedAt: run?.startedAt ?? null, endedAt: run?.endedAt ?? null });
    leftIn.set(eventId, prizesLeft - 1);
  }
  await insertMany(db, 'finishEarnings', added);
  return verdicts;
}

/** For entries whose points were taken back: the event and the run may earn again. */
export async function releaseEarnings({ db }, entries) {
  for (const { userId, eventId } of entries) {
    await db
      .deleteFrom('finishEarnings')
      .where('userId', '=', userId)
      .where('eventId', '=', eventId)
      .execute();
  }
}

/** An earning limits the next account for as long as its event, or one that its run lies in, can be entered. */
export async function eraseEarnings(work, userId) {
  const { rows } = await sql`
    delete from finish_earnings where user_id = ${userId}
    returning event_id, started_at, ended_at, (
      select max(ends_at) from events where id = event_id or (starts_at <= started_at and ends_at >= ended_at)
    ) as ends_at`.execute(work.db);
  await carryOver(work, userId, 'finishPoints', rows);
}

export const inheritEarnings = ({ db }, userId, earnings) =>
  insertMany(
    db,
    'finishEarnings',
    earnings.map((earning) => ({ userId, ...earning })),
    'on conflict do nothing',
  );
