import { whyNotCheckIn } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../../platform/database/index.js';
import { Refusal } from '../../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../../platform/calls/staleSaves.js';
import { notify } from '../../inbox/index.js';
import {
  changeEntries,
  entryMessage,
  findEntry,
  isOnRecord,
  lockEntries,
  rankedEntries,
  withBib,
} from '../entries.js';
import { categoryOf, findOwnEvent, mayManage, placeIn } from '../events.js';
import { cancelEntries } from '../lifeCycle.js';
import { IN_ORDER_OF_ENTRY, matchEntrants } from './entrantSearch.js';

export const entrants = (db) =>
  rankedEntries(db)
    .innerJoin('users', 'users.id', 'registrations.userId')
    .select(['phone as runnerPhone', 'email as runnerEmail']);

function whyNotRemove(entry) {
  if (entry.status === 'cancelled') return 'entry_cancelled';
  if (entry.event.cancelledAt) return 'event_cancelled';
  return entry.resultSource === 'official' ? 'event_has_results' : null;
}

/** The endpoint's reply schema decides how much of this its caller sees. */
export const presentEntrant = (entry) => ({
  ...withBib(entry),
  eventName: entry.event.name,
  city: entry.event.city,
  timeZone: entry.event.timeZone,
  whyNotPack: whyNotCheckIn(entry.event, entry, 'pack'),
  whyNotStart: whyNotCheckIn(entry.event, entry, 'start'),
  canCancel: whyNotRemove(entry) === null,
});

/** Holds have no index of their own, which would slow a rush, but pending payments have. */
const hasStatus = (status) =>
  status === 'pending_payment'
    ? sql`status = ${status} and registrations.id = any(array(select ref_id from payments where status = 'pending'))`
    : sql`status = ${status}`;

export async function listEntrants(
  call,
  { id, search, categoryCode, status, packCollected, checkedIn, ...page },
) {
  const event = await findOwnEvent(call, id);
  const isSet = (wanted) => (wanted ? 'is not' : 'is');
  const query = entrants(call.db)
    .where('eventId', '=', id)
    .where(isOnRecord)
    .$if(categoryCode, (all) => all.where('categoryId', '=', categoryOf(event, categoryCode).id))
    .$if(status, (all) => all.where(hasStatus(status)))
    .$if(packCollected !== undefined, (all) => all.where('packCollectedAt', isSet(packCollected), null))
    .$if(checkedIn !== undefined, (all) => all.where('checkedInAt', isSet(checkedIn), null));
  const found = search ? query.where(await matchEntrants(query, event, search, page)) : query;
  const present = (row) => presentEntrant(placeIn(event, row));
  return paginate(found, page, { order: IN_ORDER_OF_ENTRY, present });
}

async function findEntrant({ db, caller }, id, isAllowed = mayManage) {
  const entry = await findEntry(db, entrants(db), id);
  if (!isAllowed(caller, entry.event)) throw new Refusal('not_found');
  return entry;
}

export const getEntrant = async (call, { id }) => presentEntrant(await findEntrant(call, id));

export async function lockEntrant(work, id, isAllowed) {
  const known = await findEntrant(work, id, isAllowed);
  const [entry] = await lockEntries(work, [known]);
  return { ...known, ...entry };
}

export async function renameEntrant(work, { id, runnerName }) {
  const entry = await lockEntrant(work, id);
  await refuseStaleSave(work, () => presentEntrant(entry));
  const account = work.db.selectFrom('users').select('deletedAt').where('id', '=', entry.userId);
  if ((await account.executeTakeFirst()).deletedAt) throw new Refusal('runner_deleted');
  await changeEntries(work, [entry], () => ({ runnerName }));
  work.broadcast('leaderboard', entry.eventId);
  return presentEntrant(entry);
}

export async function cancelEntrant(work, { id, reason, refund }) {
  const entry = await lockEntrant(work, id);
  const whyNot = whyNotRemove(entry);
  if (whyNot) throw new Refusal(whyNot);
  await cancelEntries(work, [entry], 'organiser', () => (refund ? entry.feeIdr : 0));
  const data = { refundIdr: entry.refundedIdr, message: reason };
  await notify(work, [entryMessage(entry, 'registration_cancelled', data)]);
  return presentEntrant(entry);
}
