import { Booking } from '@bus-ticket-running/contract';
import {
  endOfVisit,
  isRefundedOnCancelling,
  PAYMENT_WINDOW_MS,
  priceOfBooking,
  refundDeadline,
  toIso,
  whyNotCancelBooking,
  whyNotVisit,
} from '@bus-ticket-running/rules';
import { insertMany } from '../../platform/database/index.js';
import { newId, newToken } from '../../platform/ids.js';
import { invalidField, Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { withWallet } from '../ledger/index.js';
import { findPendingPayments, startPayments, toCheckout } from '../payments/index.js';
import { lockOffer } from './attractions.js';
import { bookingsOf, findBooking, getBooking, presentBooking } from './bookings.js';
import { cancelBookings, tellConfirmed } from './lifeCycle.js';
import { takePlaces } from './places.js';

// Each holds places that nobody else can buy.
const MAX_UNPAID_BOOKINGS = 10;

/** The total to charge, if this can be sold now at the price that was shown. */
function agreeTotal({ attraction, offer }, { visitDate, qty, paidWith, expectedTotal }, now) {
  if (!attraction.published) throw new Refusal('not_found');
  if (!offer.onSale) throw new Refusal('not_on_sale');
  const whyNot = whyNotVisit(attraction, visitDate, now);
  if (whyNot) throw new Refusal(whyNot);
  const total = priceOfBooking(offer, paidWith, qty);
  if (total === null) throw invalidField('paidWith', 'not_sold_this_way');
  if ((expectedTotal ?? total) !== total) throw new Refusal('price_changed', { details: { total } });
  return total;
}

async function askForMoney(work, attraction, booking) {
  const pending = await findPendingPayments(work, booking.userId);
  if (pending.filter(({ purpose }) => purpose === 'attraction').length >= MAX_UNPAID_BOOKINGS) {
    throw new Refusal('too_many_pending_payments');
  }
  const { attractionId, offerId, visitDate, qty } = booking;
  const [payment] = await startPayments(work, [
    {
      userId: booking.userId,
      purpose: 'attraction',
      description: `${attraction.name} · ${booking.offerName} × ${qty}`,
      amountIdr: booking.total,
      refId: booking.id,
      terms: { attractionId, offerId, visitDate, qty },
      // Money that arrives after the visit date has ended is late too.
      expiresAt: toIso(Math.min(work.now + PAYMENT_WINDOW_MS, endOfVisit(visitDate, attraction))),
    },
  ]);
  return payment;
}

export async function createBooking(work, input) {
  const { offerId, visitDate, qty, paidWith } = input;
  const userId = work.caller.id;
  await lockUsers(work, [userId]);
  const { attraction, offer } = await lockOffer(work, offerId);
  const row = {
    id: newId(),
    userId,
    attractionId: attraction.id,
    offerId,
    offerName: offer.name,
    visitDate,
    qty,
    paidWith,
    total: agreeTotal({ attraction, offer }, input, work.now),
    dayId: await takePlaces(work, offer, visitDate, qty),
    token: newToken(),
    refundUntil: toIso(refundDeadline(visitDate, attraction)),
    isRefunded: false,
    createdAt: toIso(work.now),
  };

  const payment = paidWith === 'money' && (await askForMoney(work, attraction, row));
  if (!payment) await withWallet(work, userId, (wallet) => wallet.spend(row.total, 'booking', row.id));
  const standing = payment
    ? { status: 'pending', paymentId: payment.id, holdUntil: payment.expiresAt }
    : { status: 'confirmed', confirmedAt: row.createdAt };
  await insertMany(work.db, 'bookings', [{ ...row, ...standing }]);
  work.markStale(userId, 'bookings', row.id);

  const booking = await getBooking(work, row);
  if (!payment) await tellConfirmed(work, [booking]);
  // Parsed, because the reply is stored under its idempotency key.
  return { booking: Booking.parse(booking), ...(payment && toCheckout(work, payment)) };
}

export async function cancelBooking(work, { id, expectsRefund }) {
  await lockUsers(work, [work.caller.id]);
  const booking = await findBooking(bookingsOf(work.db, work.caller.id), id);
  const whyNot = whyNotCancelBooking(booking, work.now);
  if (whyNot) throw new Refusal(whyNot);
  const isRefunded = isRefundedOnCancelling(booking, work.now);
  if ((expectsRefund ?? isRefunded) !== isRefunded) throw new Refusal('refund_changed');
  await cancelBookings(work, [booking], 'visitor', () => isRefunded);
  return Booking.parse(presentBooking(work, booking));
}
