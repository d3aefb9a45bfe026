import { MAX_COMPANIONS } from '@bus-ticket-running/rules';
import { z } from 'zod';
import { Progress } from '../account/schemas.js';
import { Id, Instant, InstantInput, NetworkCode, typedText } from '../common.js';
import { Fare, Network } from '../networks/schemas.js';
import { Concession, PassAccount, Ticket } from '../pass/schemas.js';

export const QrText = typedText(1, 2000);

export const Scan = z
  .object({
    qr: QrText.describe("The validator's QR text or its short code"),
    companions: z.int().min(0).max(MAX_COMPANIONS).default(0),
    payFare: z.boolean().default(false).describe('Pay even though a day ticket runs on another phone'),
    expectedFareIdr: z
      .int()
      .min(0)
      .optional()
      .describe('The fare shown; a higher one is refused as price_changed, unless the scan is queued'),
    scannedAt: InstantInput.optional(),
    signature: z.string().max(64).optional().describe('From signScan; goes with scannedAt'),
  })
  .refine((scan) => (scan.scannedAt === undefined) === (scan.signature === undefined), {
    path: ['signature'],
    error: 'required',
  });

export const Trip = z.object({
  id: Id,
  userId: Id,
  networkId: z.string(),
  networkCode: NetworkCode,
  validatorId: z.string(),
  validatorLabel: z.string(),
  routeCode: z.string(),
  status: z.enum(['paid', 'owed', 'refunded']),
  writtenOff: z.boolean().default(false).describe('It was refunded while owed, so no money went back'),
  source: z.enum(['balance', 'ticket']),
  basis: z
    .enum(['day_ticket', 'transfer', 'ticket', 'fare', 'concession', 'cap'])
    .describe("Why the holder's ride cost what it did"),
  ticketId: Id.nullable(),
  fareIdr: z.int().describe('From the balance, for everyone'),
  fullFareIdr: z.int().describe("The route's fare for one"),
  holderFareIdr: z.int(),
  companions: z.int(),
  paidCompanions: z.int().describe('The others transferred free'),
  pointsEarned: z.int(),
  transferUntil: Instant.nullable(),
  deviceId: Id.nullable().describe('The phone that can show its proof; null for any of the rider’s'),
  boardedAt: Instant,
});

export const ProblemKind = z.enum(['wrong_fare', 'did_not_ride', 'charged_twice', 'other'], 'choose');

export const TripProblem = z.object({
  id: Id,
  tripId: Id,
  kind: ProblemKind,
  text: z.string(),
  status: z.enum(['open', 'answered', 'refunded']),
  reply: z.string().nullable(),
  answeredAt: Instant.nullable(),
  createdAt: Instant,
});

export const TripDetail = Trip.extend({
  routeName: z.string(),
  ticketName: z.string().nullable(),
  problem: TripProblem.nullable(),
});

export const OperatorTrip = Trip.extend({ riderName: z.string().nullable() });

const Shortfall = z.object({
  networkCode: NetworkCode,
  fareIdr: z.int(),
  amountIdr: z.int(),
  owedIdr: z.int().optional().describe('The part of the amount that would go to owed rides'),
  moveFromNetworkCode: NetworkCode.nullable().describe('Set if the other balance would cover it'),
});

export const ScanResult = z.object({
  status: z.enum(['ok', 'duplicate', 'top_up_needed']),
  trip: Trip.optional().describe('The new ride, the one already paid, or a queued one that stays owed'),
  shortfall: Shortfall.optional(),
  balanceIdr: z.int().describe("What is left on the validator's network"),
  ticket: z
    .object({ name: z.string(), ridesLeft: z.int().nullable(), validUntil: Instant })
    .optional()
    .describe('The ticket that the ride was taken from'),
  progress: Progress,
});

/** All that `decideBoarding` needs: this object is its `pass`, and one of `networks` its `network`. */
export const BoardingSnapshot = z.object({
  deviceId: Id,
  accounts: z.array(PassAccount),
  owedIdr: z.int().describe('No offline boarding while above 0'),
  concession: Concession.nullable(),
  tickets: z.array(Ticket),
  trips: z.array(Trip).describe('The last 24 hours, newest first'),
  networks: z.array(Network.extend({ fares: z.array(Fare) })),
  takenAt: Instant,
});

export const CheckResult = z.looseObject({
  subject: z.string().describe('proof, ticket, validator, bib, booking or unknown'),
  verdict: z
    .string()
    .describe(
      'boarded, under_way, not_boarded, expired, not_valid or not_checked; a BIB and a booking have their own',
    ),
  reason: z
    .string()
    .nullable()
    .describe(
      'not_ours, forged, old_picture, ride_over, refunded, fare_owed, not_settled, ticket_only, ' +
        'ticket_in_use, not_started, no_rides_left, ticket_expired, sign_only, sign_revoked, ' +
        'route_suspended, unknown_sign, caps_lock or bib_number',
    ),
  riders: z.int().optional(),
  trip: Trip.optional(),
  concession: z.string().optional().describe('The card to ask for'),
  ticket: Ticket.optional(),
  canTakeRide: z.boolean().optional(),
  sign: z.object({ qr: z.string(), routeCode: z.string(), label: z.string() }).optional(),
});
