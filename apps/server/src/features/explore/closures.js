import { SECOND_MS, visitDateRange } from '@bus-ticket-running/rules';
import { rowSweep } from '../../platform/background/index.js';
import { insertMany } from '../../platform/database/index.js';
import { invalidField } from '../../platform/errors/refusal.js';
import { getAnyAttraction, lockAttraction } from './attractions.js';
import { bookings, isHeld, lockBookings } from './bookings.js';
import { markTermsStale } from './editing.js';
import { cancelForVisitors } from './lifeCycle.js';

const CANCEL_AT_ONCE = 200;

const closureOn = (attractionId, date) => (where) => where.and({ attractionId, date });

/** Sales stop now. Users are locked before attractions, so the bookings are left to `closedDateSweep`. */
export async function closeAttraction(work, { id, date }) {
  const attraction = await lockAttraction(work, id);
  if (date < visitDateRange(attraction, work.now).first) throw invalidField('date', 'closure_in_past');
  await insertMany(work.db, 'attractionClosures', [{ attractionId: id, date }], 'on conflict do nothing');
  markTermsStale(work, id);
  return getAnyAttraction(work, { id });
}

export async function reopenAttraction(work, { id, date }) {
  await lockAttraction(work, id);
  await work.db.deleteFrom('attractionClosures').where(closureOn(id, date)).execute();
  markTermsStale(work, id);
  return getAnyAttraction(work, { id });
}

/** Cancels and refunds some bookings of a closed date. With the last of them, the date is cleared. */
async function clearSome(work, { attractionId, date }) {
  const held = await bookings(work.db)
    .where((where) => where.and({ attractionId, visitDate: date }))
    .where('status', 'in', ['pending', 'confirmed'])
    .limit(CANCEL_AT_ONCE)
    .execute();
  await cancelForVisitors(work, (await lockBookings(work, held)).filter(isHeld), 'closed');
  if (held.length === CANCEL_AT_ONCE) return;
  await work.db
    .updateTable('attractionClosures')
    .set({ isCleared: true })
    .where(closureOn(attractionId, date))
    .execute();
}

export const closedDateSweep = rowSweep({
  name: 'closed dates',
  everyMs: 2 * SECOND_MS,
  size: 1,
  key: { attractionId: 'attractionId', date: 'date' },
  due: ({ db }) => db.selectFrom('attractionClosures').selectAll().where('isCleared', '=', false),
  handle: (call, [closure]) => call.transact((work) => clearSome(work, closure)),
});
