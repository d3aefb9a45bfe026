import { QR_KINDS, writeQr } from '@bus-ticket-running/contract';
import {
  formatBib,
  freeRideDates,
  freeRidesIssuedAt,
  holdsBib,
  keptForFreeRides,
  refundOnCancelling,
  toIso,
  whyNotCancel,
  whyNotEdit,
} from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { compiledOnce, isAnyOf, updateMany } from '../../platform/database/index.js';
import { distinct } from '../../platform/lists.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { faresRiddenOnGrant } from '../pass/index.js';
import {
  markStandingStale,
  eventMessage,
  findEvents,
  lockEvents,
  placeIn,
  presentEvent,
  withEvents,
} from './events.js';

// An entry is a row of `registrations` with its `event` and `category`.

const riddenFree = sql`case when ride_dates = '[]' then 0 else ${faresRiddenOnGrant('registrations.id')} end`;

export const entries = (db) =>
  db.selectFrom('registrations').selectAll('registrations').select(riddenFree.as('riddenFreeIdr'));

export const isLive = sql`registrations.status <> 'cancelled'`;
export const hasGoodBib = sql`registrations.status not in ('cancelled', 'pending_payment')`;
/** Leaves out holds that were never paid. */
export const isOnRecord = sql`(${isLive} or confirmed_at is not null)`;

export const rankedEntries = (db) =>
  entries(db).select(
    sql`(select rank from leaderboard_entries board where ${isLive}
      and (board.user_id, board.category_id) = (registrations.user_id, registrations.category_id))`.as(
      'rank',
    ),
  );

const BIBS_AT_ONCE = 100;

/** Yields a query's entries that have a BIB, a few at a time, so that scans are answered in between. */
export async function* inOrderOfBib(query, categories, count = BIBS_AT_ONCE) {
  for (const category of categories) {
    for (let after = 0; after < category.lastBibNumber; after += count) {
      const some = await query
        .where('categoryId', '=', category.id)
        .where('bibNumber', '>', after)
        .where('bibNumber', '<=', after + count)
        .orderBy('bibNumber')
        .execute();
      yield { category, some };
    }
  }
}

export async function findEntry(db, query, id) {
  const row = orNotFound(await query.where('registrations.id', '=', id).executeTakeFirst());
  return (await withEvents(db, [row]))[0];
}

const selectEntries = compiledOnce((db, ids) => entries(db).where(isAnyOf('id', ids)).orderBy('id'));

/** Locks the runners and events of these `{id, userId, eventId}`, and gives the entries as they now are. */
export async function lockEntries(work, known, { locksEvents = true } = {}) {
  const each = (name) => known.map((entry) => entry[name]);
  await lockUsers(work, each('userId'));
  const [events, rows] = await Promise.all([
    locksEvents ? lockEvents(work, each('eventId')) : findEvents(work.db, each('eventId')),
    selectEntries(work.db, each('id')),
  ]);
  return rows.map((row) => placeIn(events.get(row.eventId), row));
}

/** Sets `changesOf(entry)`, the same fields for each, on locked entries and in the database. */
export function changeEntries(work, changed, changesOf) {
  const rows = changed.map((entry) => {
    const changes = changesOf(entry);
    markStandingStale(work, Object.assign(entry, changes));
    return { id: entry.id, ...changes };
  });
  return updateMany(work.db, 'registrations', rows);
}

export const bibOf = ({ category, bibNumber }) => bibNumber && formatBib(category.code, bibNumber);

export const entryMessage = (entry, kind, more) =>
  eventMessage(entry, kind, { registrationId: entry.id, ...more });

export const withBib = (entry) => ({ categoryCode: entry.category.code, bib: bibOf(entry), ...entry });

export function presentRegistration(call, entry) {
  const { event } = entry;
  const { now } = call;
  const isGood = holdsBib(entry) && !event.cancelledAt;
  const promisedDates = entry.status === 'cancelled' || event.cancelledAt ? [] : freeRideDates(event);
  const areRidesToCome = promisedDates.length > 0 && now < freeRidesIssuedAt(event);
  const [whyNotEditable, whyNotCancellable] = [
    whyNotEdit(event, entry, now),
    whyNotCancel(event, entry, now),
  ];
  return {
    rank: null,
    ...withBib(entry),
    event: presentEvent(call, event),
    whyNoPoints: entry.status === 'finished' ? entry.whyNoPoints : null,
    qrToken: isGood ? writeQr(QR_KINDS.bib, entry.id, entry.token) : null,
    freeRideDates: distinct([...entry.rideDates, ...promisedDates]).sort(),
    freeRidesFrom: areRidesToCome ? toIso(freeRidesIssuedAt(event)) : null,
    canEdit: whyNotEditable === null,
    whyNotEdit: whyNotEditable,
    canCancel: whyNotCancellable === null,
    whyNotCancel: whyNotCancellable,
    refundIdr: whyNotCancellable ? 0 : refundOnCancelling(event, entry, now),
    freeRidesIdr: whyNotCancellable ? 0 : keptForFreeRides(event, entry, now),
  };
}
