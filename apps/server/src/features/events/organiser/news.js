import { readVenueTime, toIso, zoneOfPlace } from '@bus-ticket-running/rules';
import { insertMany, updateMany } from '../../../platform/database/index.js';
import { newId } from '../../../platform/ids.js';
import { invalidField, Refusal } from '../../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../../platform/calls/staleSaves.js';
import { lockOwnEvent } from '../events.js';
import { queueTask } from '../tasks.js';
import { closeWaitingList } from '../waitingList.js';
import { changeEvent } from './editing.js';
import { getOwnEvent, hasResults } from './overview.js';

async function lockRunningEvent(work, id) {
  const event = await lockOwnEvent(work, id);
  if (event.cancelledAt) throw new Refusal('event_cancelled');
  if (!event.published) throw new Refusal('event_is_draft');
  return event;
}

async function lockEventToCome(work, id) {
  const event = await lockRunningEvent(work, id);
  if (await hasResults(work.db, event)) throw new Refusal('event_has_results');
  return event;
}

async function post(work, event, { kind, title = null, message }) {
  const announcement = { id: newId(), eventId: event.id, kind, title, message, createdAt: toIso(work.now) };
  await insertMany(work.db, 'announcements', [announcement]);
  work.broadcast('events', event.id);
  return announcement;
}

export async function announce(work, { id, title, message }) {
  const event = await lockRunningEvent(work, id);
  await queueTask(work, event, 'tell', { data: { kind: 'event_announcement', title, message } });
  return post(work, event, { kind: 'news', title, message });
}

export async function postponeEvent(work, { id, startsAt, message, registrationClosesAt, fullRefundUntil }) {
  const event = await lockEventToCome(work, id);
  await refuseStaleSave(work, () => getOwnEvent(work, event));
  const newStart = Date.parse(readVenueTime(startsAt, zoneOfPlace(event)));
  const delayMs = newStart - Date.parse(event.startsAt);
  if (delayMs <= 0 || newStart <= work.now) throw invalidField('startsAt', 'not_later');
  const delayed = (time) => time && toIso(Date.parse(time) + delayMs);

  await post(work, event, { kind: 'postponed', message });
  const changes = {
    ...Object.fromEntries(
      ['startsAt', 'endsAt', 'packFrom', 'packUntil'].map((name) => [name, delayed(event[name])]),
    ),
    categories: event.categories.map((category) => ({ ...category, startsAt: delayed(category.startsAt) })),
    postponedFrom: event.postponedFrom ?? event.startsAt,
    ...(registrationClosesAt && { registrationClosesAt }),
    ...(fullRefundUntil && { refundPercent: 100, refundUntil: fullRefundUntil }),
  };
  const postponement = {
    message,
    fullRefundUntil: fullRefundUntil && readVenueTime(fullRefundUntil, zoneOfPlace(event)),
  };
  return changeEvent(work, event, changes, postponement).catch((error) => {
    throw error.fields?.refundUntil ? invalidField('fullRefundUntil', error.fields.refundUntil) : error;
  });
}

export async function cancelEvent(work, { id, message }) {
  const event = await lockEventToCome(work, id);
  const cancellation = { cancelledAt: toIso(work.now), cancelMessage: message };
  await updateMany(work.db, 'events', [{ id, ...cancellation }]);
  await closeWaitingList(work, Object.assign(event, cancellation));
  await post(work, event, { kind: 'cancelled', message });
  await queueTask(work, event, 'cancel', { data: { message } });
  work.broadcast('events');
  return getOwnEvent(work, event);
}
