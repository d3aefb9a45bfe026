import { BookingCheck, Id, SoldVisit, Visit } from '@bus-ticket-running/contract';
import { toIso, whyNotAdmit } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { isNamedLike } from '../../platform/database/index.js';
import { isSameSecret } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { bookings, changeBookings, findBooking, isHeld, pageOfBookings, presentBooking } from './bookings.js';
import { cancelForVisitors } from './lifeCycle.js';

const withVisitors = (db) =>
  bookings(db)
    .innerJoin('users', 'users.id', 'userId')
    .select(sql`display_name`.as('visitorName'));

async function lockAnyBooking(work, id) {
  await lockUsers(work, [(await findBooking(bookings(work.db), id)).userId]);
  return findBooking(bookings(work.db), id);
}

async function isForAnotherGate({ db, caller }, { attractionId }) {
  if (caller.role !== 'gate') return false;
  const gate = await db
    .selectFrom('users')
    .select('gateAttractionId')
    .where('id', '=', caller.id)
    .executeTakeFirst();
  return gate.gateAttractionId !== attractionId;
}

export async function checkBooking(call, { fields: [id, token = ''] }) {
  const row =
    Id.safeParse(id).success &&
    (await withVisitors(call.db).where('bookings.id', '=', id).executeTakeFirst());
  const booking = row && isSameSecret(token, row.token) ? presentBooking(call, row) : undefined;
  if (booking && (await isForAnotherGate(call, booking)))
    return { subject: 'booking', verdict: 'not_valid', reason: 'other_attraction' };
  const reason = booking ? booking.whyNotAdmit : 'unknown_booking';
  return BookingCheck.parse({ subject: 'booking', verdict: reason ? 'not_valid' : 'valid', reason, booking });
}

export async function admitBooking(work, { id }) {
  const booking = await lockAnyBooking(work, id);
  if (await isForAnotherGate(work, booking)) throw new Refusal('other_attraction');
  const whyNot = whyNotAdmit(booking, work.now);
  if (whyNot) throw new Refusal(whyNot);
  await changeBookings(work, [booking], () => ({ status: 'used', usedAt: toIso(work.now) }));
  return Visit.parse(presentBooking(work, booking));
}

export async function cancelAnyBooking(work, { id }) {
  const booking = await lockAnyBooking(work, id);
  if (!isHeld(booking)) throw new Refusal(booking.status === 'used' ? 'booking_used' : 'booking_cancelled');
  await cancelForVisitors(work, [booking], 'operator');
  return SoldVisit.parse(presentBooking(work, booking));
}

export function listAllBookings(call, { limit, cursor, search, ...filters }) {
  const query = withVisitors(call.db)
    .where((where) => where.and(filters))
    .$if(search, (all) => all.where(isNamedLike(search)));
  return pageOfBookings(call, query, { limit, cursor });
}
