import { RESULT_STATUSES } from '@bus-ticket-running/rules';
import { z } from 'zod';
import { City, TimeZone } from '../account/schemas.js';
import { Id, Instant, NetworkCode } from '../common.js';
import { EventKind, EXTRA_DETAILS, ShirtSize } from './inputs.js';

// An answer kept under an idempotency key may be an earlier release's, so a field added since is optional.

const Text = z.string().nullable();
const WhyNot = z.string().nullable().describe('A refusal code');

const EventStatus = z.enum(['draft', 'upcoming', 'under_way', 'ended', 'cancelled']);
export const RegistrationStatus = z.enum(['pending_payment', 'confirmed', 'cancelled', ...RESULT_STATUSES]);
const CancelReason = z.enum(['runner', 'unpaid', 'organiser', 'event_cancelled']);

const ResultSource = z.enum(['official', 'phone']);

const Category = z.object({
  code: z.string(),
  name: Text,
  distanceM: z.int(),
  feeIdr: z.int(),
  quota: z.int(),
  placesLeft: z.int().describe('Unpaid holds and waiting-list offers count as taken'),
  startsAt: Instant.nullable().describe("The event's start if null"),
  cutOffMinutes: z.int().nullable(),
  hasCourse: z.boolean(),
  finishers: z.int().describe('How many its leaderboard ranks'),
});

/** Show its times in `zoneOfPlace(event)`. */
export const EventHeading = z.object({
  id: Id,
  name: z.string(),
  kind: EventKind,
  city: City,
  timeZone: TimeZone.optional(),
  status: EventStatus,
  startsAt: Instant,
  endsAt: Instant,
  venueName: Text,
  coverUrl: Text,
  postponedFrom: Instant.nullable(),
});

const Pack = { packDetails: Text, packFrom: Instant.nullable(), packUntil: Instant.nullable() };

export const EventSummary = EventHeading.extend({
  published: z.boolean(),
  registrationOpensAt: Instant.nullable(),
  registrationClosesAt: Instant,
  whyNotOpen: WhyNot.describe('event_cancelled, registration_not_open, registration_closed or full'),
  freeRides: z.boolean(),
  categories: z.array(Category),
});

const WholeEvent = EventSummary.extend({
  description: Text,
  venueLat: z.number().nullable(),
  venueLng: z.number().nullable(),
  organiserName: Text,
  officiallyTimed: z.boolean().describe('If so, a recorded run is ranked but does not finish an entry'),
  offerHours: z.int(),
  refundPercent: z.int(),
  refundUntil: Instant,
  ...Pack,
  freeRideDates: z.array(z.string()),
  asks: z.array(z.enum(EXTRA_DETAILS)),
  minAge: z.int().nullable(),
  waiverText: Text,
  cancelMessage: Text,
});

export const Waiting = z.object({
  categoryCode: z.string(),
  status: z.enum(['waiting', 'offered']),
  position: z.int().nullable().describe('1 is next; null once offered'),
  offerUntil: Instant.nullable().describe('Register by then, as usual, to take the place'),
});

const OwnEntry = z.object({ id: Id, categoryCode: z.string(), status: RegistrationStatus, bib: Text });

export const ListedEvent = EventSummary.extend({ myRegistration: OwnEntry.nullable() });

export const RiderEvent = WholeEvent.extend({
  categories: z.array(
    Category.extend({ canRegister: z.boolean(), whyNotRegister: WhyNot, canJoinWaitingList: z.boolean() }),
  ),
  myRegistration: OwnEntry.nullable(),
  myWaiting: Waiting.nullable(),
});

const Approval = {
  isApproved: z.boolean().default(true).describe('Whether an admin has approved its points'),
  approvedPlaces: z
    .int()
    .nullable()
    .default(null)
    .describe('The most that its organiser may offer, if limited'),
  unapprovedRideDates: z
    .array(z.string())
    .default([])
    .describe('Free days that it asks for and cannot yet give'),
  awaitsApproval: z.boolean().default(false),
};

export const OrganiserEventSummary = EventSummary.extend(Approval);

export const OrganiserEvent = WholeEvent.extend({
  ...Approval,
  organiserId: Id.nullable(),
  hasEntries: z.boolean().describe('If so, it cannot be unpublished or deleted, or change kind or city'),
  hasResults: z.boolean().describe('Official ones. If so, it cannot be postponed or cancelled'),
});

export const Course = z.object({
  distanceM: z.int(),
  elevGainM: z.int().nullable(),
  path: z.array(z.array(z.number())).describe('[lat, lng] pairs'),
  profile: z.array(z.array(z.number())).describe('[distanceM, altM] pairs; empty without altitudes'),
});

export const NearbyStops = z.object({
  networkCode: NetworkCode.nullable(),
  stops: z.array(
    z.object({
      id: Id,
      name: z.string(),
      lat: z.number(),
      lng: z.number(),
      distanceM: z.int().describe('In a straight line'),
      routes: z.array(z.object({ id: Id, code: z.string(), name: z.string(), color: Text, stopId: Id })),
    }),
  ),
});

/** Those that the event does not ask for are null. */
export const StoredDetails = z.object({
  runnerName: Text.optional(),
  shirtSize: ShirtSize,
  emergencyName: z.string(),
  emergencyPhone: z.string(),
  bibName: Text,
  birthDate: Text,
  gender: Text,
  bloodType: Text,
});

const Entry = z.object({
  id: Id,
  eventId: Id,
  categoryCode: z.string(),
  status: RegistrationStatus,
  runnerName: Text.optional().describe("The entry's own; renaming a profile leaves it"),
  bib: Text.describe('A cancelled entry keeps its number, which nobody else gets'),
  packCollectedAt: Instant.nullable(),
  packCollectedBy: Text.describe("The proxy's name, if it was not the runner"),
  checkedInAt: Instant.nullable(),
  cancelledAt: Instant.nullable(),
  cancelReason: CancelReason.nullable(),
});

const WholeEntry = Entry.extend({
  ...StoredDetails.shape,
  userId: Id,
  feeIdr: z.int(),
  refundedIdr: z.int(),
  paymentId: Id.nullable(),
  waiverAcceptedAt: Instant.nullable(),
  resultSec: z.int().nullable().describe('Null for a challenge'),
  resultSource: ResultSource.nullable(),
  phoneResult: z
    .int()
    .nullable()
    .describe("From counted runs: a race's best seconds, or a challenge's metres"),
  rank: z.int().nullable(),
  createdAt: Instant,
  confirmedAt: Instant.nullable(),
});

export const Registration = WholeEntry.extend({
  event: EventHeading.extend({ ...Pack, officiallyTimed: z.boolean(), cancelMessage: Text.optional() }),
  category: Category.pick({ name: true, distanceM: true, startsAt: true, finishers: true }),
  holdUntil: Instant.nullable().describe('While pending: pay `paymentId` by then'),
  qrToken: Text.describe("The text of the BIB's QR; null unless the BIB is good"),
  pointsEarned: z.int(),
  whyNoPoints: z
    .enum(['waiting', 'already_paid', 'run_used', 'places_paid'])
    .nullable()
    .default(null)
    .describe("Why a finish has earned nothing. `waiting` is for the event's start or its approval"),
  freeRideDates: z.array(z.string()),
  freeRidesFrom: Instant.nullable().describe('When its day tickets will be issued; null once they are'),
  canEdit: z.boolean(),
  whyNotEdit: WhyNot,
  canCancel: z.boolean(),
  whyNotCancel: WhyNot,
  refundIdr: z.int().describe('What cancelling now gives back'),
  freeRidesIdr: z
    .int()
    .optional()
    .describe('The fares of free rides taken, which are already off `refundIdr`'),
});

/** What a desk needs, with none of the runner's private details. */
export const DeskEntry = Entry.extend({
  eventName: z.string(),
  city: City,
  timeZone: TimeZone.optional(),
  bibName: Text,
  shirtSize: ShirtSize,
  whyNotPack: WhyNot,
  whyNotStart: WhyNot,
});

export const Entrant = DeskEntry.extend({
  ...WholeEntry.shape,
  runnerPhone: Text,
  runnerEmail: Text,
  canCancel: z.boolean(),
});

/** What `checkCode` answers for a BIB's QR. It records nothing: `checkIn` does. */
export const BibCheck = z.object({
  subject: z.literal('bib'),
  verdict: z.enum(['valid', 'not_valid']),
  reason: z.enum(['unknown_bib', 'other_event', 'entry_cancelled', 'event_cancelled']).nullable(),
  entry: DeskEntry.optional().describe("Left out for an unknown BIB or another organiser's"),
});

export const Announcement = z.object({
  id: Id,
  kind: z.enum(['news', 'postponed', 'cancelled']),
  title: Text.describe('For news'),
  message: z.string(),
  createdAt: Instant,
});

export const LeaderboardEntry = z.object({
  eventId: Id,
  userId: Id,
  value: z.number().describe('Seconds in a race, metres in a challenge'),
  isRough: z.boolean().describe("Cut to whole kilometres, because the runner hides their runs' ends"),
  rank: z
    .int()
    .describe(
      "In the whole category, also among friends; a time's fraction counts, and equal results share one",
    ),
  source: ResultSource.describe('Official results rank before those from a phone'),
  bib: z.string(),
  displayName: Text.describe("The entry's name; null if one of you has blocked the other"),
  isFollowed: z.boolean(),
  canFollow: z.boolean(),
});

const Counts = z.object({
  quota: z.int(),
  placesLeft: z.int(),
  pending: z.int(),
  confirmed: z.int().describe('Everyone with a good BIB, results or not'),
  cancelled: z.int().describe('After being confirmed'),
  offered: z.int(),
  waiting: z.int(),
  packsCollected: z.int(),
  checkedIn: z.int(),
  ...Object.fromEntries(RESULT_STATUSES.map((status) => [status, z.int()])),
  paidIdr: z.int(),
  refundedIdr: z.int(),
  revenueIdr: z.int(),
  shirts: z.record(ShirtSize, z.int()).describe('Of the confirmed'),
});

export const EventFigures = z.object({
  categories: z.array(Counts.extend({ code: z.string() })),
  total: Counts,
  isWorking: z.boolean().describe('Refunds, messages, tickets or points are still going out'),
});

export const ResultsImport = z.object({
  saved: z.boolean(),
  columns: z.array(z.string()).describe("The file's headings, to choose from"),
  chosen: z.object({ bibColumn: Text, timeColumn: Text, statusColumn: Text, categoryColumn: Text }),
  rows: z.array(
    z.object({
      line: z.int(),
      bib: z.string(),
      status: z.enum(RESULT_STATUSES),
      resultSec: z.int().nullable(),
      runnerName: Text,
      change: z.enum(['new', 'changed', 'same', 'unmatched']).describe('An unmatched row is never saved'),
    }),
  ),
  problems: z.array(
    z.object({
      line: z.int(),
      message: z.string().describe('In English'),
      code: z.string().describe('A key of the field errors, to word it in another language'),
      value: Text.describe('The cell or the headings in question'),
    }),
  ),
  problemCount: z.int().describe('Only the first 1,000 are listed'),
});
