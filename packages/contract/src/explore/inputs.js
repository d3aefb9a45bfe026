import { MAX_BOOKING_QTY } from '@bus-ticket-running/rules';
import { z } from 'zod';
import { City, TimeZone } from '../account/schemas.js';
import { blankable, DateInput, Id, rupiah, typedText, wholeNumber } from '../common.js';

export const MAX_ATTRACTIONS = 1000;
export const MAX_ATTRACTION_PHOTOS = 8;
export const MAX_ATTRACTION_OFFERS = 12;

export const AttractionCategory = z.enum(['cultural', 'adventure_park', 'activity'], 'choose');
/** The cover art that the app draws where there is no photo, or no signal to fetch one. */
export const AttractionScene = z.enum(
  [
    'stupas',
    'spires',
    'pavilion',
    'gate',
    'fort',
    'shrines',
    'cliff',
    'volcano',
    'forest',
    'terraces',
    'waterfall',
    'slides',
    'wheel',
    'wildlife',
    'birds',
    'beach',
  ],
  'choose',
);
export const BookingPayment = z.enum(['money', 'points'], 'choose');
export const BookingStatus = z.enum(['pending', 'confirmed', 'used', 'cancelled']);

const degrees = (limit) => z.number('position').min(-limit, 'position').max(limit, 'position');

export const OfferInput = z.object({
  name: typedText(1, 80),
  priceIdr: blankable(rupiah({ min: 1, max: 10_000_000 })).describe(
    'For one person; none if only for points',
  ),
  pricePoints: blankable(wholeNumber(1, 1_000_000)).describe('For one person; none if only for money'),
  dailyQuota: wholeNumber(0, 1_000_000).describe('People a day'),
  onSale: z.boolean().optional().describe('True unless said'),
});

export const AttractionInput = z.object({
  name: typedText(1, 120),
  city: City,
  timeZone: TimeZone.optional().describe('For a place outside Bali and Jogja; WIB unless said'),
  category: AttractionCategory,
  description: typedText(1, 4000),
  lat: degrees(90),
  lng: degrees(180),
  hours: typedText(1, 160),
  photos: z
    .array(typedText(1, 300))
    .max(MAX_ATTRACTION_PHOTOS, 'too_many_attraction_photos')
    .optional()
    .describe('From POST /media; the first is the cover'),
  scene: AttractionScene.optional(),
  closedWeekdays: z.array(wholeNumber(1, 7)).max(7).optional().describe('1 is Monday and 7 Sunday'),
  lastEntry: blankable(z.iso.time({ precision: z.TimePrecision.Minute, error: 'time_of_day' })).describe(
    'Sales for the same day stop at this time, at the attraction',
  ),
  hasSamplePrices: z.boolean().optional(),
  published: z.boolean().optional().describe('A draft unless true'),
});

export const BookingInput = z.object({
  offerId: Id,
  visitDate: DateInput,
  qty: wholeNumber(1, MAX_BOOKING_QTY),
  paidWith: BookingPayment,
  expectedTotal: z
    .int()
    .optional()
    .describe('In rupiah or points; refused as price_changed if it is now another'),
});
