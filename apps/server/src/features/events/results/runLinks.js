import { sql } from 'kysely';
import { insertMany, isAnyOf, updateMany } from '../../../platform/database/index.js';

// A link says how a run stands to an entry in whose window it lies. The runs feature judges; this file stores.

const COLUMNS = [
  'id',
  'runId',
  'registrationId',
  'isEntered',
  'standing',
  'review',
  'raceDistanceM',
  'raceSec',
];

const idsOf = (rows) => rows.map((row) => row.id);

/** Leaves locked entries with just these links, of which those marked `isChanged` are written. */
export async function saveRunLinks({ db }, entries, links) {
  await db
    .deleteFrom('eventRuns')
    .where(isAnyOf('registrationId', idsOf(entries)))
    .where(sql`not ${isAnyOf('id', idsOf(links))}`)
    .execute();
  await insertMany(
    db,
    'eventRuns',
    links
      .filter((link) => link.isChanged)
      .map((link) => Object.fromEntries(COLUMNS.map((name) => [name, link[name]]))),
    `on conflict (id) do update set (standing, review, race_distance_m, race_sec) =
      (excluded.standing, excluded.review, excluded.race_distance_m, excluded.race_sec)`,
  );
}

export const setRunEntered = ({ db }, id, isEntered) => updateMany(db, 'eventRuns', [{ id, isEntered }]);

export const setRunReview = ({ db }, id, review) => updateMany(db, 'eventRuns', [{ id, review }]);

export const markRunsCounted = ({ db }, entries) =>
  updateMany(
    db,
    'registrations',
    entries.map(({ id }) => ({ id, areRunsStale: false })),
  );
