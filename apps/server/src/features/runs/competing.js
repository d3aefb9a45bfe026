import {
  holdsBib,
  pathOf,
  phoneResultOf,
  raceTimeSec,
  SECOND_MS,
  standingsOfRuns,
} from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { rowSweep } from '../../platform/background/index.js';
import { isAnyOf } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { groupBy } from '../../platform/lists.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import {
  hasGoodBib,
  lockEntries,
  markRunsCounted,
  savePhoneResults,
  saveRunLinks,
  setRunEntered,
} from '../events/index.js';
import { lockOwnRun } from './runs.js';
import { followSaved } from './tracks.js';

// An entry's phone result is always worked out afresh from its owner's runs, whatever it was that changed.

const LINK_FIELDS = ['standing', 'review', 'raceDistanceM', 'raceSec'];

/** Each entry's runs inside its event's window, in order of arrival, with what is stored of the pair. */
async function findCandidates(db, entries) {
  const { rows } = await sql`
    select entry.id as registration_id, runs.id as run_id, source, visibility, started_at, ended_at, distance_m,
      why_fewer_points, runs.created_at, doubtful_km_sec, link.id, standing, coalesce(is_entered, false) as is_entered, review,
      race_distance_m, race_sec
    from registrations entry
    join events on events.id = event_id
    join runs on runs.user_id = entry.user_id and started_at >= starts_at and ended_at <= ends_at
    left join event_runs link on (link.run_id, link.registration_id) = (runs.id, entry.id)
    where ${isAnyOf(
      'entry.id',
      entries.map((entry) => entry.id),
    )}
    order by runs.id`.execute(db);
  return groupBy(rows, (row) => row.registrationId);
}

async function timeRace(db, { event, category }, run, standing) {
  if (event.kind !== 'race' || ['imported', 'too_short'].includes(standing)) {
    return { raceDistanceM: null, raceSec: null };
  }
  const raceDistanceM = category.distanceM;
  if (run.raceDistanceM === raceDistanceM) return { raceDistanceM, raceSec: run.raceSec };
  const path = pathOf(await followSaved(db, run.runId));
  return { raceDistanceM, raceSec: raceTimeSec(path, raceDistanceM) };
}

async function judgeRuns(db, entry, candidates) {
  const standings = standingsOfRuns(candidates, entry);
  const links = [];
  for (const [index, run] of candidates.entries()) {
    const standing = standings[index];
    const review = run.review ?? (standing === 'held' ? 'held' : null);
    const link = { ...run, standing, review, ...(await timeRace(db, entry, run, standing)) };
    const isChanged = LINK_FIELDS.some((name) => link[name] !== run[name]);
    links.push({ ...link, id: run.id ?? newId(), userId: entry.userId, isChanged });
  }
  return links;
}

/** Brings locked entries into line with their owners' runs. `savePhoneResults` explains the options. */
export async function recount(work, entries, options) {
  const candidatesOf = await findCandidates(work.db, entries.filter(holdsBib));
  const [links, results] = [[], []];
  for (const entry of entries) {
    const judged = await judgeRuns(work.db, entry, candidatesOf(entry.id));
    links.push(...judged);
    const counted = judged.filter((link) => link.standing === 'counted');
    if (holdsBib(entry)) results.push({ entry, ...phoneResultOf(entry, counted) });
  }
  await saveRunLinks(work, entries, links);
  for (const link of links) if (link.isChanged) work.markStale(link.userId, 'runs');
  await savePhoneResults(work, results, options);
}

export const entriesOf = (db, userId) =>
  db
    .selectFrom('registrations')
    .select(['registrations.id', 'userId', 'eventId'])
    .where('userId', '=', userId)
    .where(hasGoodBib);

/** After a runner has added, hidden or deleted a run: recounts their entries in whose window it lies. */
export async function recountAround(work, run) {
  const known = await entriesOf(work.db, run.userId)
    .innerJoin('events', 'events.id', 'eventId')
    .where('startsAt', '<=', run.startedAt)
    .where('endsAt', '>=', run.endedAt)
    .execute();
  if (known.length > 0) await recount(work, await lockEntries(work, known), { keepsPoints: true });
}

/** Entries that were confirmed once their event had begun, or whose event's terms have changed. */
export const staleEntrySweep = rowSweep({
  name: 'runs to recount',
  everyMs: SECOND_MS,
  size: 100,
  key: { eventId: 'eventId', registrationId: 'id' },
  due: ({ db }) =>
    db
      .selectFrom('registrations')
      .select(['id', 'userId', 'eventId'])
      .where(sql`are_runs_stale`)
      .orderBy('id'),
  handle: (call, known) =>
    call.transact(async (work) => {
      await recount(work, await lockEntries(work, known), { keepsPoints: false });
      await markRunsCounted(work, known);
    }),
});

export async function findEntriesOfRun(db, run) {
  const { rows } = await sql`
    select link.id, registration_id, events.id as event_id, events.name as event_name, kind as event_kind,
      code as category_code, standing, race_sec, is_entered
    from event_runs link
    join registrations on registrations.id = registration_id and ${hasGoodBib}
    join events on events.id = registrations.event_id
    join event_categories on event_categories.id = category_id
    where run_id = ${run.id} order by link.id`.execute(db);
  return rows.map((link) => ({
    ...link,
    canEnter: link.standing === 'private',
    canWithdraw: link.isEntered && run.visibility === 'private',
  }));
}

async function setEntered(work, { id, registrationId }, isEntered) {
  const run = await lockOwnRun(work, id);
  const ownEntry = entriesOf(work.db, run.userId).where('id', '=', registrationId);
  const entries = await lockEntries(work, [orNotFound(await ownEntry.executeTakeFirst())]);
  // The entry may be so new that its earlier runs have not been looked at.
  await recount(work, entries, { keepsPoints: true });
  const links = await findEntriesOfRun(work.db, run);
  const link = links.find((candidate) => candidate.registrationId === registrationId);
  const isEligible = ['private', 'counted', 'held'].includes(link?.standing);
  if (!link || (isEntered && !isEligible)) throw new Refusal('run_not_eligible');
  await setRunEntered(work, link.id, isEntered);
  await recount(work, entries, { keepsPoints: true });
  work.markStale(run.userId, 'runs');
}

export const enterRun = (work, input) => setEntered(work, input, true);
export const withdrawRun = (work, input) => setEntered(work, input, false);
