import { sql } from 'kysely';
import { isAnyOf, paginate } from '../../platform/database/index.js';
import { indexBy } from '../../platform/lists.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { findPerson, isAcceptedFollower, isVisibleTo } from '../community/index.js';

const LATEST_FIRST = { by: ['runs.startedAt', 'runs.id'], direction: 'desc' };
// A cursor gives its sort key away, and others are not told just when a run began.
const LATEST_FIRST_FOR_OTHERS = { by: ['runs.startQuarter', 'runs.id'], direction: 'desc' };
const OWNERS_FIELDS = { syncStatus: null, pointsEarned: null, whyFewerPoints: null };

const syncStatus = sql`coalesce((
  select status from run_syncs where run_id = runs.id
  order by array_position(array['failed', 'pending', 'synced'], status) limit 1), 'none')`;

const countedEventId = sql`(
  select event_id from event_runs join registrations on registrations.id = registration_id
  where run_id = runs.id and standing = 'counted' and status <> 'cancelled' order by event_runs.id limit 1)`;

const runs = (db) =>
  db
    .selectFrom('runs')
    .selectAll('runs')
    .select([syncStatus.as('syncStatus'), countedEventId.as('eventId')]);

export const runsOf = (db, userId) => runs(db).where('runs.userId', '=', userId);

/** The one test of who may see a run. */
function isShownTo(viewerId) {
  const ownerId = sql.ref('runs.userId');
  const isInAudience = sql`(runs.visibility = 'public'
    or (runs.visibility = 'followers' and ${isAcceptedFollower(viewerId, ownerId)}))`;
  return sql`(${ownerId} = ${viewerId} or (${isInAudience} and ${isVisibleTo(viewerId, ownerId)}))`;
}

/** The runs that a viewer may see, with their tracks to select from. */
export const runsShownTo = (db, viewerId) =>
  runs(db)
    .innerJoin('runTracks', 'runTracks.runId', 'runs.id')
    .innerJoin('users', 'users.id', 'runs.userId')
    .where(isShownTo(viewerId));

/** A run as a viewer gets it. Its `cut`, if it has one, takes the place of its own figures. */
export const presentRun = ({ cut, ...run }, viewerId) => ({
  ...run,
  ...cut,
  ...(run.userId !== viewerId && OWNERS_FIELDS),
});

const summaries = (db, viewerId) =>
  runsShownTo(db, viewerId).select(
    sql`case when hide_run_ends and runs.user_id <> ${viewerId}
    then coalesce(cut_summary, '{"outline": []}') end`.as('cut'),
  );

function pageOfRuns({ db, caller }, { id, shareable, ...page }) {
  const query = summaries(db, caller.id)
    .select('outline')
    .where('runs.userId', '=', id)
    .$if(shareable, (all) => all.where('visibility', '<>', 'private'));
  const order = id === caller.id ? LATEST_FIRST : LATEST_FIRST_FOR_OTHERS;
  return paginate(query, page, { order, present: (run) => presentRun(run, caller.id) });
}

export const listRuns = (call, input) => pageOfRuns(call, { ...input, id: call.caller.id });

export async function listUserRuns(call, input) {
  await findPerson(call, input.id);
  return pageOfRuns(call, input);
}

/** Summaries by id, for posts. Their owner too sees the route as it is shared, with the ends cut. */
export async function linkedRuns({ db }, viewerId, runIds) {
  if (runIds.length === 0) return new Map();
  const rows = await summaries(db, viewerId)
    .select(
      sql`case when hide_run_ends then coalesce(cut_summary -> 'outline', '[]') else outline end`.as(
        'outline',
      ),
    )
    .where(isAnyOf('runs.id', runIds))
    .execute();
  return indexBy(
    rows.map((run) => presentRun(run, viewerId)),
    (run) => run.id,
  );
}

export const findOwnRun = async ({ db, caller }, id) =>
  orNotFound(await runsOf(db, caller.id).where('runs.id', '=', id).executeTakeFirst());

/** GPX cannot hold a run with no positions. */
export function withRoute(run) {
  if (!run.hasRoute) throw new Refusal('run_has_no_route');
  return run;
}

export async function lockOwnRun(work, id) {
  await lockUsers(work, [work.caller.id]);
  return findOwnRun(work, id);
}
