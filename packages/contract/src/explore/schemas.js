import { z } from 'zod';
import { City, TimeZone } from '../account/schemas.js';
import { Id, Instant } from '../common.js';
import { AttractionCategory, AttractionScene, BookingPayment, BookingStatus } from './inputs.js';

const CalendarDate = z.string().meta({ format: 'date' });
// Answers that 0.1.0 stored under idempotency keys have none, and are sent through these schemas too.
const OwnZone = TimeZone.optional();
const Code = z.string().nullable();

export const AttractionOffer = z.object({
  id: Id,
  attractionId: Id,
  name: z.string(),
  priceIdr: z.int().nullable(),
  pricePoints: z.int().nullable(),
  dailyQuota: z.int(),
  onSale: z.boolean(),
});

/** Enough for a card or a pin. */
export const AttractionPin = z.object({
  id: Id,
  name: z.string(),
  city: City,
  category: AttractionCategory,
  lat: z.number(),
  lng: z.number(),
  scene: AttractionScene,
  coverUrl: z.string().nullable(),
  fromIdr: z.int().nullable().describe('The lowest price on sale'),
  fromPoints: z.int().nullable(),
  hasSamplePrices: z.boolean(),
});

export const Attraction = AttractionPin.extend({
  timeZone: OwnZone,
  description: z.string(),
  photos: z.array(z.string()),
  hours: z.string(),
  lastEntry: z.string().nullable(),
  closedWeekdays: z.array(z.int()),
  closedDates: z.array(CalendarDate),
  published: z.boolean(),
  offers: z.array(AttractionOffer).describe('Riders get only those on sale'),
});

export const VisitDay = z.object({
  visitDate: CalendarDate,
  whyNotVisit: Code.describe('date_in_past, visit_too_far, closed_that_day or last_entry_passed'),
  refundUntil: Instant,
  offers: z.array(z.object({ id: Id, placesLeft: z.int() })),
});

export const Visit = z.object({
  id: Id,
  offerId: Id,
  offerName: z.string(),
  attractionId: Id,
  attractionName: z.string(),
  city: City,
  timeZone: OwnZone,
  visitDate: CalendarDate,
  qty: z.int(),
  status: BookingStatus,
  usedAt: Instant.nullable(),
  whyNotAdmit: Code,
});

export const SoldVisit = Visit.extend({
  userId: Id,
  paidWith: BookingPayment,
  total: z.int().describe('What was charged, in rupiah or in points'),
  paymentId: Id.nullable(),
  holdUntil: Instant.nullable().describe('While pending'),
  refundUntil: Instant.describe('Cancelling is refunded up to and including this instant'),
  isRefunded: z.boolean(),
  cancelReason: z.enum(['visitor', 'unpaid', 'operator', 'closed']).nullable(),
  cancelledAt: Instant.nullable(),
  createdAt: Instant,
});

export const Booking = SoldVisit.extend({
  qrToken: z.string().nullable().describe('From its confirmation'),
  scene: AttractionScene,
  coverUrl: z.string().nullable(),
  hours: z.string(),
  canCancel: z.boolean(),
  whyNotCancel: Code,
  isRefundedOnCancelling: z.boolean(),
});

/** What a gate sees: no price, and no way to reach the visitor. */
const GateBooking = Visit.extend({ visitorName: z.string().nullable() });

export const OperatorBooking = SoldVisit.extend({ visitorName: z.string().nullable() });

export const BookingCheck = z.object({
  subject: z.literal('booking'),
  verdict: z.enum(['valid', 'not_valid']),
  reason: Code,
  booking: GateBooking.optional(),
});

/** The figures of the bookings report, in its order. */
export const BOOKING_FIGURES = [
  'peopleBooked',
  'peopleCancelled',
  'peopleAdmitted',
  'paidIdr',
  'refundedIdr',
  'netIdr',
  'spentPoints',
  'returnedPoints',
  'netPoints',
];
const Figures = z.object(Object.fromEntries(BOOKING_FIGURES.map((name) => [name, z.int()])));

export const BookingReport = z.object({
  rows: z.array(Figures.extend({ attractionId: Id, name: z.string(), city: City, timeZone: TimeZone })),
  total: Figures,
});
