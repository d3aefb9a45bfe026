import { SECOND_MS, toIso, whyNotWait } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { rowSweep } from '../../platform/background/index.js';
import { isAnyOf, paginate } from '../../platform/database/index.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { addressOf } from '../../platform/http/rates.js';
import { notify } from '../inbox/index.js';
import { cohortOf } from './cohorts.js';
import {
  categoryOf,
  eventMessage,
  lockEvents,
  lockPublishedEvent,
  placeIn,
  presentEvent,
  withEvents,
} from './events.js';
import { endWaiting } from './places.js';
import { findStanding, findStandings } from './standings.js';

/** The caller's rows that can still lead to a place. */
const ownWaiting = ({ db, caller, now }) =>
  db
    .selectFrom('waitingList')
    .selectAll()
    .select([
      sql`(select code from event_categories where id = category_id)`.as('categoryCode'),
      sql`case when status = 'waiting' then (
        select count(*) from waiting_list line
        where line.category_id = waiting_list.category_id and line.status = 'waiting'
          and (line.is_set_back, line.id) <= (waiting_list.is_set_back, waiting_list.id)
      ) end`.as('position'),
    ])
    .where('userId', '=', caller.id)
    .where('status', '<>', 'paying')
    .where(
      sql`coalesce(offer_until, (select registration_closes_at from events where id = event_id))`,
      '>',
      toIso(now),
    );

export const findOwnWaiting = async (call, eventId) =>
  (await ownWaiting(call).where('eventId', '=', eventId).executeTakeFirst()) ?? null;

export async function listWaiting(call, input) {
  const page = await paginate(ownWaiting(call), input);
  const rows = await withEvents(call.db, page.items);
  return { ...page, items: rows.map((row) => ({ ...row, event: presentEvent(call, row.event) })) };
}

async function lockStanding(work, eventId) {
  await lockUsers(work, [work.caller.id]);
  const event = await lockPublishedEvent(work, eventId);
  return { event, ...(await findStanding(work, event)) };
}

async function joinLine(work, { id, categoryCode }, address) {
  const { event, ...standing } = await lockStanding(work, id);
  const category = categoryOf(event, categoryCode);
  const current = standing.waiting?.category === category && (await findOwnWaiting(work, id));
  if (current) return current;

  const whyNot = whyNotWait(event, category, standing, work.now);
  if (whyNot) throw new Refusal(whyNot);
  const userId = work.caller.id;
  const cohort = cohortOf(work, { eventId: id, email: standing.runner.email, address });
  await work.db
    .insertInto('waitingList')
    .values({ eventId: id, categoryId: category.id, userId, cohort, status: 'waiting' })
    .execute();
  work.markStale(userId, 'registrations');
  work.markStale(userId, 'events', id);
  return findOwnWaiting(work, id);
}

export const joinWaitingList = (call, input) =>
  call.transact((work) => joinLine(work, input, addressOf(call.request)));

export async function leaveWaitingList(work, { id }) {
  const { waiting } = await lockStanding(work, id);
  if (waiting) await endWaiting(work, [waiting]);
}

/** Empties a cancelled event's lists. A runner who also has an unpaid entry is told along with the entrants. */
export async function closeWaitingList(work, event) {
  const rows = await work.db.selectFrom('waitingList').selectAll().where('eventId', '=', event.id).execute();
  const line = rows.map((row) => placeIn(event, row));
  const standingOf = await findStandings(work.db, line);
  const tell = (waiting) =>
    eventMessage(waiting, 'waiting_list_cancelled', {
      categoryCode: waiting.category.code,
      message: event.cancelMessage,
    });
  await notify(work, line.filter(({ userId }) => !standingOf(userId, event).entry).map(tell));
  await endWaiting(work, line);
}

const lapsedOffers = ({ db, now }) =>
  db
    .selectFrom('waitingList')
    .selectAll()
    .where('status', '=', 'offered')
    .where('offerUntil', '<=', toIso(now));

async function passOnOffers(work, due) {
  const events = await lockEvents(
    work,
    due.map((offer) => offer.eventId),
  );
  const ids = due.map((offer) => offer.id);
  const rows = await lapsedOffers(work).where(isAnyOf('id', ids)).execute();
  const lapsed = rows.map((row) => placeIn(events.get(row.eventId), row));
  await notify(
    work,
    lapsed.map((offer) => eventMessage(offer, 'offer_lapsed', { categoryCode: offer.category.code })),
  );
  await endWaiting(work, lapsed);
}

export const lapsedOfferSweep = rowSweep({
  name: 'lapsed offers',
  everyMs: 2 * SECOND_MS,
  size: 500,
  key: { eventId: 'eventId', offerId: 'id' },
  due: lapsedOffers,
  handle: (call, due) => call.transact((work) => passOnOffers(work, due)),
});
