import { QR_KINDS, writeQr } from '@bus-ticket-running/contract';
import {
  isRefundedOnCancelling,
  localDate,
  stateOfBooking,
  toIso,
  whyNotAdmit,
  whyNotCancelBooking,
} from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { isAnyOf, paginate, updateMany } from '../../platform/database/index.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { mediaUrl } from '../media/index.js';
import { inOwnZone } from './zones.js';

const NEWEST_FIRST = { by: ['bookings.id'], direction: 'desc' };
const SOONEST_FIRST = { by: ['visitDate', 'bookings.id'], direction: 'asc' };

export const bookings = (db) =>
  db
    .selectFrom('bookings')
    .innerJoin('attractions', 'attractions.id', 'attractionId')
    .selectAll('bookings')
    .select(['attractions.name as attractionName', 'attractions.city', 'timeZone', 'scene', 'hours'])
    .select(sql`photos[1]`.as('cover'));

export const findBooking = async (query, id) =>
  orNotFound(await query.where('bookings.id', '=', id).executeTakeFirst());

/** A booking changes only while its visitor is locked. Gives these `{id, userId}` as they are then. */
export async function lockBookings(work, known) {
  await lockUsers(
    work,
    known.map((booking) => booking.userId),
  );
  const ids = known.map((booking) => booking.id);
  return bookings(work.db).where(isAnyOf('bookings.id', ids)).execute();
}

/** It has places that cancelling would free. */
export const isHeld = ({ status }) => status === 'pending' || status === 'confirmed';

/** Writes `changesOf(booking)` to locked bookings, and to the rows that it is handed. */
export function changeBookings(work, changed, changesOf) {
  const rows = changed.map((booking) => {
    const changes = changesOf(booking);
    Object.assign(booking, changes);
    work.markStale(booking.userId, 'bookings', booking.id);
    return { id: booking.id, ...changes };
  });
  return updateMany(work.db, 'bookings', rows);
}

/** A hold past its time reads as cancelled at once, though the sweep may be a moment behind. */
export function presentBooking({ now, origin }, booking) {
  const hasLapsed = booking.status === 'pending' && stateOfBooking(booking, now) === 'cancelled';
  const whyNotCancel = whyNotCancelBooking(booking, now);
  return {
    ...booking,
    ...(hasLapsed && {
      status: 'cancelled',
      cancelReason: 'unpaid',
      cancelledAt: booking.holdUntil,
      holdUntil: null,
    }),
    qrToken: booking.confirmedAt && writeQr(QR_KINDS.booking, booking.id, booking.token),
    coverUrl: mediaUrl(origin, booking.cover),
    canCancel: whyNotCancel === null,
    whyNotCancel,
    isRefundedOnCancelling: isRefundedOnCancelling(booking, now),
    whyNotAdmit: whyNotAdmit(booking, now),
  };
}

/** It is still to be visited. */
export const isCurrentAt = (now) => sql`(
  (status = 'confirmed' or (status = 'pending' and hold_until > ${toIso(now)}))
  and visit_date >= ${inOwnZone((zone) => sql`${localDate(now, zone)}::date`)})`;

export const bookingsOf = (db, userId) => bookings(db).where('userId', '=', userId);

export function pageOfBookings(call, query, page, order = NEWEST_FIRST) {
  return paginate(query, page, { order, present: (booking) => presentBooking(call, booking) });
}

export function listBookings(call, { phase, ...page }) {
  const own = bookingsOf(call.db, call.caller.id);
  if (phase === 'current') return pageOfBookings(call, own.where(isCurrentAt(call.now)), page, SOONEST_FIRST);
  // A checkout that was never paid is on record under Payments, and is no ticket.
  const past = own.where(sql`not ${isCurrentAt(call.now)}`).where('confirmedAt', 'is not', null);
  return pageOfBookings(call, phase === 'past' ? past : own, page);
}

export const getBooking = async (call, { id }) =>
  presentBooking(call, await findBooking(bookingsOf(call.db, call.caller.id), id));
