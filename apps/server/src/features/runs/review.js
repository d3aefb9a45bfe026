import { formatBib } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../platform/database/index.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { eventMessage, hasGoodBib, lockEntries, setRunReview } from '../events/index.js';
import { notify } from '../inbox/index.js';
import { recount } from './competing.js';

const NEWEST_FIRST = { by: ['eventRuns.id'], direction: 'desc' };

/** A run that its owner has since made private, or that no longer counts anyway, is out of the list. */
const heldRuns = ({ db, caller }) =>
  db
    .selectFrom('eventRuns')
    .innerJoin('runs', 'runs.id', 'runId')
    .innerJoin('registrations', 'registrations.id', 'registrationId')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .innerJoin('eventCategories', 'eventCategories.id', 'categoryId')
    .select(['eventRuns.id', 'eventRuns.runId', 'review', 'registrationId', 'raceSec', 'bibNumber', 'code'])
    .select(['events.id as eventId', 'events.name as eventName', 'events.city', 'timeZone', 'runnerName'])
    .select(['runs.userId', 'startedAt', 'runs.distanceM', 'movingSec', 'doubtfulKmSec as fastestKmSec'])
    .where('review', 'is not', null)
    .where('standing', 'in', ['held', 'rejected', 'counted'])
    .where(hasGoodBib)
    .$if(caller.role !== 'admin', (all) => all.where('organiserId', '=', caller.id));

const present = (row) => ({ ...row, bib: formatBib(row.code, row.bibNumber) });

export const listHeldRuns = (call, { review, ...page }) =>
  paginate(heldRuns(call).where('review', '=', review), page, { order: NEWEST_FIRST, present });

export async function getHeldRun(call, { id }) {
  const splits = sql`(select analysis -> 'splits' from run_tracks where run_id = runs.id)`.as('splits');
  return present(
    orNotFound(await heldRuns(call).select(splits).where('eventRuns.id', '=', id).executeTakeFirst()),
  );
}

export async function reviewRun(work, { id, isApproved }) {
  const known = await getHeldRun(work, { id });
  const [entry] = await lockEntries(work, [{ ...known, id: known.registrationId }]);
  const held = await getHeldRun(work, { id });
  const review = isApproved ? 'approved' : 'rejected';
  if (held.review === review) return held;
  await setRunReview(work, id, review);
  await notify(work, [eventMessage(entry, 'run_reviewed', { runId: held.runId, isApproved })]);
  await recount(work, [entry], { keepsPoints: false });
  return { ...held, review };
}
