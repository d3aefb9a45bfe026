import { Booking } from '@bus-ticket-running/contract';
import { isRefundedOnCancelling } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { lockUsers } from '../../platform/work.js';
import { bookingsOf, isCurrentAt, presentBooking } from './bookings.js';
import { cancelBookings } from './lifeCycle.js';

const ExportedBooking = Booking.omit({ qrToken: true });

/** Frees the user's places, with the refunds that cancelling would give. The rows stay for the books. */
export async function eraseUser(work, userId) {
  await lockUsers(work, [userId]);
  const held = await bookingsOf(work.db, userId)
    .where(sql`(status = 'pending' or ${isCurrentAt(work.now)})`)
    .execute();
  await cancelBookings(work, held, 'visitor', (booking) => isRefundedOnCancelling(booking, work.now));
}

/** Without the QR, which would let whoever holds the file in. */
export async function exportUser(call, userId) {
  const rows = await bookingsOf(call.db, userId).orderBy('bookings.id').execute();
  return { bookings: rows.map((row) => ExportedBooking.parse(presentBooking(call, row))) };
}
