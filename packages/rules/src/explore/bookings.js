import { DAY_MS, fromWallClock, HOUR_MS, localDate, startOfDate, zoneOfPlace } from '../time.js';

export const MAX_BOOKING_QTY = 10;
const MAX_VISIT_AHEAD_DAYS = 90;
const REFUND_NOTICE_MS = 24 * HOUR_MS;

/** 1 for Monday to 7 for Sunday. */
export const weekdayOfDate = (date) => new Date(`${date}T00:00:00Z`).getUTCDay() || 7;

/** When a visit date is over at the attraction. */
export const endOfVisit = (visitDate, place) => startOfDate(visitDate, zoneOfPlace(place)) + DAY_MS;

/** The last instant at which cancelling is refunded: 24 hours before the visit date begins there. */
export const refundDeadline = (visitDate, place) =>
  startOfDate(visitDate, zoneOfPlace(place)) - REFUND_NOTICE_MS;

/** The dates `{first, last}` that can be asked for now. */
export function visitDateRange(attraction, now) {
  const zone = zoneOfPlace(attraction);
  return { first: localDate(now, zone), last: localDate(now + MAX_VISIT_AHEAD_DAYS * DAY_MS, zone) };
}

/** A refusal's code, or null if the attraction takes bookings for this date. */
export function whyNotVisit(attraction, visitDate, now) {
  const { closedWeekdays, closedDates, lastEntry } = attraction;
  const { first, last } = visitDateRange(attraction, now);
  if (visitDate < first) return 'date_in_past';
  if (visitDate > last) return 'visit_too_far';
  if (closedWeekdays.includes(weekdayOfDate(visitDate)) || closedDates.includes(visitDate))
    return 'closed_that_day';
  const isTooLate = lastEntry && now >= fromWallClock(`${visitDate}T${lastEntry}`, zoneOfPlace(attraction));
  return isTooLate ? 'last_entry_passed' : null;
}

/** The first `count` dates, from today, that can be booked. */
export function nextVisitDates(attraction, now, count) {
  const zone = zoneOfPlace(attraction);
  return Array.from({ length: MAX_VISIT_AHEAD_DAYS + 1 }, (_, days) => localDate(now + days * DAY_MS, zone))
    .filter((date) => whyNotVisit(attraction, date, now) === null)
    .slice(0, count);
}

/** What `qty` people pay, in rupiah or in points; null if the offer is not sold that way. */
export function priceOfBooking(offer, paidWith, qty) {
  const each = paidWith === 'money' ? offer.priceIdr : offer.pricePoints;
  return each === null ? null : each * qty;
}

/** Its status by the clock: a lapsed hold is `cancelled`, and a confirmed visit that is over is `missed`. */
export function stateOfBooking(booking, now) {
  const { status, holdUntil, visitDate } = booking;
  if (status === 'pending' && now >= Date.parse(holdUntil)) return 'cancelled';
  return status === 'confirmed' && now >= endOfVisit(visitDate, booking) ? 'missed' : status;
}

/** Where it stands among the bus tickets: `active` on its date, `upcoming` before, and else `past`. */
export function bookingPhase(booking, now) {
  if (!['pending', 'confirmed'].includes(stateOfBooking(booking, now))) return 'past';
  return booking.visitDate === localDate(now, zoneOfPlace(booking)) ? 'active' : 'upcoming';
}

const WHY_OVER = { used: 'booking_used', cancelled: 'booking_cancelled', missed: 'visit_over' };

export const whyNotCancelBooking = (booking, now) => WHY_OVER[stateOfBooking(booking, now)] ?? null;

export const isRefundedOnCancelling = (booking, now) =>
  booking.status === 'confirmed' && now <= Date.parse(booking.refundUntil);

export function whyNotAdmit(booking, now) {
  const state = stateOfBooking(booking, now);
  if (state !== 'confirmed') return WHY_OVER[state] ?? 'booking_unpaid';
  return bookingPhase(booking, now) === 'active' ? null : 'visit_not_today';
}
