import { MAX_COMPANIONS } from '@bus-ticket-running/rules';
import { z } from 'zod';
import {
  ADMINS,
  ById,
  CHECKERS,
  CREW,
  DateInput,
  FINANCE,
  Id,
  NetworkCode,
  pageOf,
  PageQuery,
  Reason,
  typedText,
} from '../common.js';
import {
  BoardingSnapshot,
  CheckResult,
  OperatorTrip,
  ProblemKind,
  QrText,
  Scan,
  ScanResult,
  Trip,
  TripDetail,
  TripProblem,
} from './schemas.js';

const TripQuery = PageQuery.extend({ networkCode: NetworkCode.optional() });
const ReportedProblem = TripProblem.extend({ trip: OperatorTrip });
const DayTotals = z.object({ date: z.string(), rides: z.int(), fareIdr: z.int(), points: z.int() });

export const boardingEndpoints = {
  scan: {
    method: 'POST',
    path: '/trips/scan',
    summary:
      'Board. `queued=true` says that the rider boarded with no answer, so one unpaid ride may stay owed',
    idempotent: true,
    query: z.object({ queued: z.stringbool().default(false) }),
    body: Scan,
    reply: ScanResult,
  },
  getBoardingSnapshot: {
    method: 'GET',
    path: '/boarding/snapshot',
    summary:
      "What a phone needs to board offline. This counts as the phone's contact: send a queued scan first",
    reply: BoardingSnapshot,
    resource: 'pass',
  },
  addCompanions: {
    method: 'POST',
    path: '/trips/:id/companions',
    summary: 'Add companions to a ride under way',
    idempotent: true,
    params: ById,
    body: z.object({ count: z.int().min(1).max(MAX_COMPANIONS), expectedFareIdr: z.int().optional() }),
    reply: ScanResult,
  },
  listTrips: {
    method: 'GET',
    path: '/trips',
    summary: "Your trips, newest first, with whole-day totals for the page's dates",
    query: TripQuery,
    reply: pageOf(Trip.extend({ date: z.string().describe("In its network's zone") })).extend({
      days: z.array(DayTotals),
    }),
    resource: 'pass',
  },
  getTrip: {
    method: 'GET',
    path: '/trips/:id',
    summary: 'One of your trips',
    params: ById,
    reply: TripDetail,
    resource: 'pass',
  },
  reportProblem: {
    method: 'POST',
    path: '/trips/:id/problem',
    summary: 'Report a problem with a trip, once',
    idempotent: true,
    params: ById,
    body: z.object({ kind: ProblemKind, text: typedText(0, 500).default('') }),
    reply: TripDetail,
  },

  checkCode: {
    method: 'POST',
    path: '/admin/checks',
    summary: 'Check a proof, ticket, BIB, booking or bus sign; a pending ride is settled by it',
    access: CHECKERS,
    audited: false,
    body: z.object({ qr: QrText }),
    reply: CheckResult,
  },
  takeRideFromTicket: {
    method: 'POST',
    path: '/admin/checks/rides',
    summary: "Board the holder of a ticket's QR at this validator",
    access: CREW,
    idempotent: true,
    body: z.object({
      ticketId: Id,
      validator: QrText.describe('Its QR text or short code'),
      seenTripId: Id.optional().describe(
        'The ride under way that the check showed, to take another on its route',
      ),
    }),
    reply: CheckResult,
  },
  listRiderTrips: {
    method: 'GET',
    path: '/admin/riders/:userId/trips',
    summary: "A rider's trips",
    access: ADMINS,
    params: z.object({ userId: Id }),
    query: TripQuery,
    reply: pageOf(Trip),
  },
  refundTrip: {
    method: 'POST',
    path: '/admin/trips/:id/refund',
    summary: "Return a ride's fare or ticket ride and take back its points; an owed ride is written off",
    access: ADMINS,
    idempotent: true,
    params: ById,
    body: z.object({ reason: Reason }),
    reply: Trip,
  },
  listOwedRides: {
    method: 'GET',
    path: '/admin/owed-rides',
    summary: 'Offline rides that are not paid yet, newest first',
    access: ADMINS,
    query: TripQuery,
    reply: pageOf(OperatorTrip),
  },
  listProblems: {
    method: 'GET',
    path: '/admin/problems',
    summary: 'Reported problems, newest first',
    access: ADMINS,
    query: PageQuery.extend({ status: TripProblem.shape.status.optional() }),
    reply: pageOf(ReportedProblem),
  },
  answerProblem: {
    method: 'POST',
    path: '/admin/problems/:id/answer',
    summary: 'Answer a reported problem, with or without refunding the ride',
    access: ADMINS,
    idempotent: true,
    params: ById,
    body: z.object({ reply: Reason, refund: z.boolean().default(false) }),
    reply: ReportedProblem,
  },
  getRidership: {
    method: 'GET',
    path: '/admin/ridership',
    summary: 'People boarding by route and local hour, with no identities; a year at most',
    access: FINANCE,
    slow: true,
    query: z.object({ networkCode: NetworkCode, from: DateInput, to: DateInput }),
    reply: z.object({
      cells: z.array(z.object({ routeCode: z.string(), hour: z.int(), rides: z.int(), riders: z.int() })),
    }),
  },
};
