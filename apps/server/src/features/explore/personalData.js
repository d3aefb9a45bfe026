import { Booking } from '@bus-ticket-running/contract';
import { isRefundedOnCancelling } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { lockUsers } from '../../platform/calls/work.js';
import { bookingsOf, isCurrentAt, presentBooking } from './bookings.js';
import { cancelBookings } from './lifeCycle.js';

const ExportedBooking = Booking.omit({ qrToken: true });

const heldBy = ({ db, now }, userId) =>
  bookingsOf(db, userId)
    .where(sql`(status = 'pending' or ${isCurrentAt(now)})`)
    .execute();

/** The bookings that a deletion would cancel, each with the money that it gives back. */
export const findHeldBookings = async (call, userId) =>
  (await heldBy(call, userId)).map((booking) => ({
    id: booking.id,
    kind: 'booking',
    name: booking.attractionName,
    refundIdr: booking.paidWith === 'money' && isRefundedOnCancelling(booking, call.now) ? booking.total : 0,
    refundTo: 'payment',
  }));

/** Frees the user's places, with the refunds that cancelling would give. The rows stay for the books. */
export async function eraseUser(work, userId) {
  await lockUsers(work, [userId]);
  const held = await heldBy(work, userId);
  await cancelBookings(work, held, 'visitor', (booking) => isRefundedOnCancelling(booking, work.now));
}

/** Without the QR, which would let whoever holds the file in. */
export async function exportUser(call, userId) {
  const rows = await bookingsOf(call.db, userId).orderBy('bookings.id').execute();
  return { bookings: rows.map((row) => ExportedBooking.parse(presentBooking(call, row))) };
}
