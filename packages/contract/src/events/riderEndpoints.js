import { z } from 'zod';
import { City } from '../account/schemas.js';
import { ById, MonthInput, PageQuery, pageOf, typedText } from '../common.js';
import { Checkout } from '../payments/schemas.js';
import { CategoryCode, EventKind, RegistrationInput, RunnerDetails } from './inputs.js';
import {
  Announcement,
  Course,
  EventHeading,
  LeaderboardEntry,
  ListedEvent,
  NearbyStops,
  Registration,
  RiderEvent,
  StoredDetails,
  Waiting,
} from './schemas.js';

const Metres = z.coerce.number().int().min(0).max(100_000_000);

/**
 * Watch `events` or `leaderboard` with an event's id to hear of its places or its ranks.
 *
 * Inbox kinds, each with `{eventId, eventName, city, timeZone}` and:
 * `registration_confirmed` `{registrationId, bib}`;
 * `registration_cancelled` `{registrationId, refundIdr, message}`, by the organiser;
 * `place_offered` `{categoryCode, offerUntil}`; `offer_lapsed` `{categoryCode}`;
 * `event_announcement` `{registrationId, title, message}`;
 * `event_postponed` `{registrationId, startsAt, message, fullRefundUntil}`, with the category's own start,
 * where an edited start has no message;
 * `event_end_changed`, `event_venue_changed`, `event_pack_changed` and `event_distance_changed`, with
 * `registrationId` and those fields of the event or category;
 * `waiting_list_cancelled` `{categoryCode, message}`, when the event is;
 * `event_cancelled` `{registrationId, refundIdr, message}`;
 * `free_rides_issued` and `free_rides_cancelled` `{registrationId, networkCode, dates}`;
 * `result_removed` `{registrationId, pointsLost}`;
 * `result_published` `{registrationId, status, resultSec, resultSource, points, pointsLost}`, again if it is
 * corrected; a finished challenge has no `resultSec`.
 */
export const riderEndpoints = {
  listEvents: {
    method: 'GET',
    path: '/events',
    summary: 'Published events that have not ended, soonest first; or with `past`, the others, latest first',
    query: PageQuery.extend({
      search: typedText(0, 100).optional().describe('Words of the name or venue'),
      city: City.optional(),
      kind: EventKind.optional(),
      month: MonthInput.optional().describe('It runs on some day of this month, at the venue'),
      minDistanceM: Metres.optional(),
      maxDistanceM: Metres.optional(),
      openNow: z.stringbool().default(false).describe('Taking entries, with a place left'),
      past: z.stringbool().default(false),
    }),
    reply: pageOf(ListedEvent),
    resource: 'events',
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    summary: 'An event, with what you can do in each category',
    params: ById,
    reply: RiderEvent,
    resource: 'events',
  },
  getCourse: {
    method: 'GET',
    path: '/events/:id/courses/:categoryCode',
    summary: "A category's course and elevation; its organiser can see a draft's",
    params: ById.extend({ categoryCode: CategoryCode }),
    reply: Course,
    resource: 'courses',
  },
  getNearbyStops: {
    method: 'GET',
    path: '/events/:id/stops',
    summary: 'Up to three bus stops within 2 km of the venue, nearest first',
    params: ById,
    reply: NearbyStops,
    resource: 'networks',
  },
  listAnnouncements: {
    method: 'GET',
    path: '/events/:id/announcements',
    summary: 'What the organiser has told the runners, newest first',
    params: ById,
    query: PageQuery,
    reply: pageOf(Announcement),
    resource: 'events',
  },
  getLeaderboard: {
    method: 'GET',
    path: '/events/:id/leaderboard',
    summary: "A category's ranking, the first category's by default. Friends are you and those you follow",
    params: ById,
    query: PageQuery.extend({
      categoryCode: z.union([z.literal(''), CategoryCode]).optional(),
      scope: z.enum(['all', 'friends']).default('all'),
    }),
    reply: pageOf(LeaderboardEntry).extend({
      categoryCode: z.string(),
      finishers: z.int(),
      own: LeaderboardEntry.nullable(),
    }),
    resource: 'leaderboard',
  },

  register: {
    method: 'POST',
    path: '/events/:id/registrations',
    summary: 'Take a place, held while you pay; a free entry is confirmed at once',
    idempotent: true,
    params: ById,
    body: RegistrationInput,
    reply: Checkout.partial().extend({ registration: Registration }),
  },
  getRunnerDetails: {
    method: 'GET',
    path: '/me/runner-details',
    summary: 'What you last entered, to fill the next form; null before a first entry',
    reply: z.object({ details: StoredDetails.nullable() }),
    resource: 'registrations',
  },
  listRegistrations: {
    method: 'GET',
    path: '/registrations',
    summary: 'Your entries, newest first, without holds that were never paid',
    query: PageQuery,
    reply: pageOf(Registration),
    resource: 'registrations',
  },
  getRegistration: {
    method: 'GET',
    path: '/registrations/:id',
    summary: 'One of your entries',
    params: ById,
    reply: Registration,
    resource: 'registrations',
  },
  updateRegistration: {
    method: 'PATCH',
    path: '/registrations/:id',
    summary: 'Change your details, until registration closes',
    params: ById,
    body: RunnerDetails.partial(),
    reply: Registration,
  },
  cancelRegistration: {
    method: 'POST',
    path: '/registrations/:id/cancel',
    summary: "Give up an entry or an unpaid hold, with a refund by the event's terms",
    idempotent: true,
    params: ById,
    body: z
      .object({ expectedRefundIdr: z.int().optional().describe('Refused as refund_changed if it differs') })
      .nullish(),
    reply: Registration,
  },

  joinWaitingList: {
    method: 'PUT',
    path: '/events/:id/waiting-list',
    summary: 'Wait for a place in one full category of an event',
    params: ById,
    body: z.object({ categoryCode: CategoryCode }),
    reply: Waiting,
  },
  leaveWaitingList: {
    method: 'DELETE',
    path: '/events/:id/waiting-list',
    summary: 'Stop waiting, or turn an offer down',
    params: ById,
  },
  listWaiting: {
    method: 'GET',
    path: '/waiting-list',
    summary: 'Where you wait or hold an offer, newest first',
    query: PageQuery,
    reply: pageOf(Waiting.extend({ event: EventHeading })),
    resource: 'registrations',
  },
};
