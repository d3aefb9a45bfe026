import { toIso } from '@bus-ticket-running/rules';
import { distinct } from '../../platform/lists.js';
import { notify } from '../inbox/index.js';
import { withWallets } from '../ledger/index.js';
import { settleCancelled } from '../payments/index.js';
import { changeBookings, lockBookings } from './bookings.js';
import { returnPlaces } from './places.js';

const tell = (work, bookings, kind) =>
  notify(
    work,
    bookings.map(({ id, userId, attractionName, visitDate, isRefunded }) => ({
      userId,
      kind,
      data: { bookingId: id, attractionName, visitDate, isRefunded },
    })),
  );

export const tellConfirmed = (work, bookings) => tell(work, bookings, 'booking_confirmed');

async function endBookings(work, bookings, cancelReason, isRefunded = () => false) {
  await changeBookings(work, bookings, (booking) => ({
    isRefunded: booking.status === 'confirmed' && isRefunded(booking),
    status: 'cancelled',
    holdUntil: null,
    cancelledAt: toIso(work.now),
    cancelReason,
  }));
  await returnPlaces(work, bookings);
}

function settleMoney(work, bookings) {
  const purchases = bookings.map(({ paymentId, isRefunded, total }) => ({
    paymentId,
    refundIdr: isRefunded ? total : 0,
  }));
  return settleCancelled(work, purchases, 'booking_cancelled');
}

const returnPoints = (work, bookings) =>
  withWallets(work, distinct(bookings.map((booking) => booking.userId)), (wallets) =>
    bookings.forEach(({ id, userId, total }) => wallets.get(userId).giveBack(total, id)),
  );

/** Cancels held, locked bookings. A paid one is refunded whole if `isRefunded(booking)`; an unpaid one's payment is closed. */
export async function cancelBookings(work, bookings, cancelReason, isRefunded) {
  await endBookings(work, bookings, cancelReason, isRefunded);
  await settleMoney(
    work,
    bookings.filter((booking) => booking.paidWith === 'money'),
  );
  await returnPoints(
    work,
    bookings.filter((booking) => booking.paidWith === 'points' && booking.isRefunded),
  );
}

/** When it was not the visitors' choice, they are refunded whatever the deadline, and told. */
export async function cancelForVisitors(work, bookings, cancelReason) {
  await cancelBookings(work, bookings, cancelReason, () => true);
  await tell(work, bookings, 'booking_cancelled');
}

async function lockHolds(work, payments) {
  const known = payments.map(({ refId, userId }) => ({ id: refId, userId }));
  return (await lockBookings(work, known)).filter((booking) => booking.status === 'pending');
}

/** A hold and its payment end in one transaction, so money that is in time always finds its places. */
export const bookingPayments = {
  async onPaid(work, payments) {
    const holds = await lockHolds(work, payments);
    await changeBookings(work, holds, () => ({
      status: 'confirmed',
      holdUntil: null,
      confirmedAt: toIso(work.now),
    }));
    await tellConfirmed(work, holds);
  },
  onFailed: async (work, payments) => endBookings(work, await lockHolds(work, payments), 'unpaid'),
};
