import { findDetailProblems } from '@bus-ticket-running/rules';
import { z } from 'zod';
import { City, DisplayName, Phone, TimeZone } from '../account/schemas.js';
import { blankable, Id, isoTime, rupiah, typedText, wholeNumber } from '../common.js';

export const SHIRT_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL'];
export const GENDERS = ['female', 'male'];
export const BLOOD_TYPES = ['A', 'B', 'AB', 'O', 'unknown'];
/** What an organiser may ask for, beyond shirt size and emergency contact. */
export const EXTRA_DETAILS = ['bibName', 'birthDate', 'gender', 'bloodType'];
export const MAX_CATEGORIES = 12;
const MAX_QUOTA = 1_000_000;

export const EventKind = z.enum(['race', 'challenge'], 'required');
export const ShirtSize = z.enum(SHIRT_SIZES, 'required');
export const CheckPoint = z.enum(['pack', 'start'], 'required');
export const CategoryCode = typedText(1, 12)
  .toUpperCase()
  .regex(/^[A-Z0-9]+([._-][A-Z0-9]+)*$/, 'category_code');

export const VenueTime = isoTime({ local: true }).describe(
  'With no offset, such as 2027-03-01T10:00, it is the time at the venue',
);

export const CategoryInput = z.object({
  code: CategoryCode.describe('The prefix of its BIBs'),
  name: blankable(typedText(1, 60)),
  distanceM: wholeNumber(1, 10_000_000).describe("A race's length, or a challenge's goal"),
  feeIdr: rupiah(),
  quota: wholeNumber(0, MAX_QUOTA),
  startsAt: blankable(VenueTime).describe("The event's start if none"),
  cutOffMinutes: blankable(wholeNumber(1, 20_000)),
});

/** How the fields stand to each other is checked by `findEventProblems`, on the server. */
export const EventInput = z.object({
  name: typedText(1, 120),
  kind: EventKind,
  city: City,
  timeZone: TimeZone.optional().describe('For the city `other`; WIB by default'),
  startsAt: VenueTime,
  endsAt: VenueTime,
  registrationClosesAt: VenueTime,
  categories: z.array(CategoryInput, 'required').min(1, 'required').max(MAX_CATEGORIES, 'too_long'),
  published: z.boolean().optional().describe('A draft unless true'),

  description: blankable(typedText(1, 4000)),
  coverUrl: blankable(typedText(1, 300)).describe('From POST /media'),
  venueName: blankable(typedText(1, 160)),
  venueLat: blankable(z.number('position').min(-90, 'position').max(90, 'position')),
  venueLng: blankable(z.number('position').min(-180, 'position').max(180, 'position')),
  registrationOpensAt: blankable(VenueTime).describe('On publishing if none'),
  offerHours: wholeNumber(1, 168).optional().describe('How long a waiting-list offer stands; 24 by default'),
  refundPercent: wholeNumber(0, 100).optional().describe('Of the fee, on cancelling in time; 100 by default'),
  refundUntil: blankable(VenueTime).describe('The close of registration if none'),
  packDetails: blankable(typedText(1, 2000)),
  packFrom: blankable(VenueTime),
  packUntil: blankable(VenueTime),
  freeRides: z.boolean().optional().describe('Day tickets for pack-collection days and race day'),
  officiallyTimed: z.boolean().optional().describe('Only your results finish an entry, not a recorded run'),
  asks: z.array(z.enum(EXTRA_DETAILS)).max(EXTRA_DETAILS.length).optional(),
  minAge: blankable(wholeNumber(1, 99)).describe('On race day; it makes the event ask for a birth date'),
  waiverText: blankable(typedText(1, 8000)),
  organiserId: blankable(Id).describe("An admin's to set; an organiser's events are their own"),
});

export const RunnerDetails = z.object({
  runnerName: DisplayName.optional().describe(
    "For the start list and results; the profile's name by default",
  ),
  shirtSize: ShirtSize,
  emergencyName: typedText(1, 80),
  emergencyPhone: Phone,
  bibName: blankable(typedText(1, 16)),
  birthDate: blankable(z.iso.date('date')),
  gender: blankable(z.enum(GENDERS, 'required')),
  bloodType: blankable(z.enum(BLOOD_TYPES, 'required')),
});

export const RegistrationInput = RunnerDetails.extend({
  categoryCode: CategoryCode,
  waiverAccepted: z.boolean().optional(),
  expectedFeeIdr: z.int().optional().describe('Refused as price_changed if the fee is now another'),
});

const withAsks = (schema, event) =>
  schema.superRefine(
    (details, context) => {
      for (const [name, message] of Object.entries(findDetailProblems(event, details))) {
        context.addIssue({ code: 'custom', path: [name], message });
      }
    },
    // Also while another field is wrong, so that a form shows all its errors at once.
    { when: () => true },
  );

/** The forms' schemas for one event, with what its organiser asks made required. */
export const registrationFormOf = (event) => withAsks(RegistrationInput, event);
export const detailsFormOf = (event) => withAsks(RunnerDetails, { ...event, waiverText: null });
