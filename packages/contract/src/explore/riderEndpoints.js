import { z } from 'zod';
import { City } from '../account/schemas.js';
import { ById, DateInput, PageQuery, pageOf, typedText } from '../common.js';
import { Checkout } from '../payments/schemas.js';
import { AttractionCategory, BookingInput } from './inputs.js';
import { Attraction, AttractionPin, Booking, VisitDay } from './schemas.js';

export const AttractionFilters = z.object({
  search: typedText(0, 100).optional().describe('Words of the name or description'),
  city: City.optional(),
  category: AttractionCategory.optional(),
});

/**
 * Watch `visitDays` with an attraction's id to hear of its places.
 *
 * Inbox kinds, each with `{bookingId, attractionName, visitDate}`: `booking_confirmed`, and
 * `booking_cancelled` `{isRefunded}` when the operator cancels.
 */
export const riderEndpoints = {
  listAttractions: {
    method: 'GET',
    path: '/attractions',
    summary: 'Published attractions with their offers, by name',
    query: PageQuery.extend(AttractionFilters.shape),
    reply: pageOf(Attraction),
    resource: 'attractions',
  },
  listAttractionPins: {
    method: 'GET',
    path: '/attraction-pins',
    summary: 'Every published attraction in brief, so that a phone can map them and find the nearest itself',
    query: AttractionFilters,
    reply: z.object({ items: z.array(AttractionPin) }),
    resource: 'attractions',
  },
  getAttraction: {
    method: 'GET',
    path: '/attractions/:id',
    summary: 'A published attraction',
    params: ById,
    reply: Attraction,
    resource: 'attractions',
  },
  getVisitDay: {
    method: 'GET',
    path: '/attractions/:id/days/:visitDate',
    summary: 'Whether a date can be booked, its refund deadline, and the places left of each offer',
    params: ById.extend({ visitDate: DateInput }),
    reply: VisitDay,
    resource: 'visitDays',
  },
  createBooking: {
    method: 'POST',
    path: '/bookings',
    summary: 'Book a visit. Points confirm it at once; money holds its places while the payment is pending',
    idempotent: true,
    body: BookingInput,
    reply: Checkout.partial().extend({ booking: Booking }),
  },
  listBookings: {
    method: 'GET',
    path: '/bookings',
    summary: 'Your bookings, newest first; the `current` ones, which are still to visit, soonest first',
    query: PageQuery.extend({ phase: z.enum(['current', 'past']).optional() }),
    reply: pageOf(Booking),
    resource: 'bookings',
  },
  getBooking: {
    method: 'GET',
    path: '/bookings/:id',
    summary: 'One of your bookings',
    params: ById,
    reply: Booking,
    resource: 'bookings',
  },
  cancelBooking: {
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking. It is refunded until 24 hours before its date begins at the attraction',
    idempotent: true,
    params: ById,
    body: z
      .object({
        expectsRefund: z.boolean().optional().describe('Refused as refund_changed if that is no longer so'),
      })
      .nullish(),
    reply: Booking,
  },
};
