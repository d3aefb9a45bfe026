import { z } from 'zod';
import { Id, Instant, NetworkCode } from '../common.js';
import { Payment, Refund } from '../payments/schemas.js';

export const TicketType = z.enum(['single', 'day', 'multi'], 'required');
export const TicketPhase = z.enum(['active', 'upcoming', 'past']);
export const ConcessionKind = z.enum(['student', 'senior'], 'required');

export const PassAccount = z.object({
  networkId: z.string(),
  networkCode: NetworkCode,
  balanceIdr: z.int(),
  owedIdr: z.int().default(0).describe('For offline rides on this network'),
  updatedAt: Instant,
});

export const Concession = z.object({ kind: ConcessionKind, validFrom: Instant, validUntil: Instant });

export const LedgerLine = z.object({
  id: z.int(),
  networkCode: NetworkCode,
  kind: z.enum([
    'top_up',
    'counter_top_up',
    'top_up_refund',
    'move_in',
    'move_out',
    'fare',
    'fare_refund',
    'ticket',
    'ticket_refund',
    'adjustment',
    'claim',
    'part_fare',
    'owed_refund',
    'withdrawal',
  ]),
  deltaIdr: z.int(),
  balanceAfterIdr: z.int(),
  refId: Id.describe('The payment, trip, ticket or refund; both halves of a move share one'),
  note: z.string().nullable().describe("The route's code, the ticket's name or the operator's reason"),
  occurredAt: Instant,
  createdAt: Instant.describe('When it was recorded; later than occurredAt for a ride made offline'),
});

export const StatementSummary = z.object({
  networkCode: NetworkCode,
  openingIdr: z.int(),
  inIdr: z.int(),
  outIdr: z.int(),
  closingIdr: z.int(),
});

export const FareProduct = z.object({
  id: Id,
  networkId: z.string(),
  networkCode: NetworkCode,
  name: z.string(),
  type: TicketType,
  priceIdr: z.int(),
  rides: z.int().nullable(),
  validHours: z.int(),
  paysOffFromRides: z.int().nullable().describe('Null if paying by the ride is never dearer for this rider'),
});

export const OperatorFareProduct = FareProduct.extend({
  onSale: z.boolean(),
  prices: z.array(z.object({ id: Id, priceIdr: z.int(), startsAt: Instant })),
});

export const Ticket = z.object({
  id: Id,
  userId: Id,
  fareProductId: Id.nullable().describe('Null for a ticket that came with an event entry'),
  networkCode: NetworkCode,
  name: z.string(),
  type: TicketType,
  status: z.enum(['active', 'used', 'expired', 'refunded', 'withdrawn']),
  phase: TicketPhase,
  ridesLeft: z.int().nullable(),
  ridesTaken: z.int(),
  validFrom: Instant,
  validUntil: Instant,
  qrToken: z.string().describe('The text of its QR'),
  priceIdr: z.int(),
  paidWith: z.enum(['checkout', 'balance', 'grant']),
  paymentId: Id.nullable(),
  deviceId: Id.nullable().describe('The phone that a day ticket boards from, once it has'),
  onOtherPhone: z.boolean(),
  canMove: z.boolean(),
  nextMoveAt: Instant.nullable(),
  canRefund: z.boolean(),
  whyNotRefundable: z.string().nullable().describe('A refusal code'),
  createdAt: Instant,
});

export const Pass = z.object({
  totalIdr: z.int(),
  accounts: z.array(PassAccount),
  limitIdr: z.int(),
  topUpRoomIdr: z.int().describe('What still fits under the limit, pending top-ups counted'),
  owedIdr: z.int(),
  concession: Concession.nullable(),
  tickets: z.array(Ticket).describe('Running and upcoming'),
  pendingPayments: z.array(Payment),
  openRefunds: z.array(Refund).default([]).describe('Those that are being sent or are owed'),
  recentEntries: z.array(LedgerLine),
});
