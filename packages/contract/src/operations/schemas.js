import { z } from 'zod';
import { Id, Instant, NetworkCode } from '../common.js';
import { PaymentPurpose } from '../payments/schemas.js';

/** The signed movements that lead from a period's opening balance to its closing one, in report order. */
export const BALANCE_MOVEMENTS = [
  'topUpsIdr',
  'counterTopUpsIdr',
  'movedInIdr',
  'movedOutIdr',
  'faresIdr',
  'ticketsIdr',
  'refundsInIdr',
  'refundsOutIdr',
  'adjustmentsIdr',
  'claimsIdr',
  'owedRefundsInIdr',
  'withdrawalsIdr',
];

const FinanceRow = z.object({
  period: z.string().describe("A date or a month, in the network's zone"),
  openingIdr: z.int(),
  ...Object.fromEntries(BALANCE_MOVEMENTS.map((name) => [name, z.int()])),
  closingIdr: z.int(),
  checkoutTicketsIdr: z.int().describe('Tickets paid by checkout, which never touch a balance'),
  checkoutTicketRefundsIdr: z.int(),
  claimsPaidIdr: z.int().describe('Refund claims paid out in cash, whenever they left a balance'),
  owedToOtherNetworkIdr: z
    .int()
    .describe('Moved out less moved in; below 0, the other network owes this one'),
  eventTickets: z.int().describe('Free day tickets issued with event entries'),
  eventTicketRides: z.int(),
  salesIdr: z.int().describe('Fares and tickets, however they were paid, less their refunds'),
});

export const FinanceReport = z.object({
  networkCode: NetworkCode,
  zone: z.string(),
  rows: z.array(FinanceRow),
  total: FinanceRow,
});

/** Refunds and claims are negative, so each line adds up to its `netIdr`. */
const Takings = z.object({
  payments: z.int(),
  receivedIdr: z.int(),
  refundedIdr: z.int(),
  refusedIdr: z.int().describe('Refunds that the provider turned out not to make'),
  claimsPaidIdr: z.int(),
  netIdr: z.int(),
});
const takingsBy = (labels) => z.object({ rows: z.array(Takings.extend(labels)), total: Takings });

export const TakingsReport = z.object({
  checkout: takingsBy({
    purpose: z.enum([...PaymentPurpose.options, 'late']).describe('`late` money bought nothing'),
    networkCode: NetworkCode.nullable(),
  }),
  cash: takingsBy({ operatorId: Id.nullable(), operatorName: z.string().nullable() }),
  transfers: takingsBy({ operatorId: Id, operatorName: z.string().nullable() }),
  events: takingsBy({ eventId: Id, eventName: z.string(), organiserName: z.string().nullable() }),
  unsentRefundsIdr: z.int().describe('Refunds that the provider has yet to accept, now'),
  owedRefundsIdr: z.int().describe('Refunds to be paid in another way, now'),
  openClaimsIdr: z.int().describe('What deleted accounts have yet to collect, now'),
});

export const AuditLine = z.object({
  id: Id,
  operatorId: Id,
  operatorName: z.string(),
  action: z.string().describe("The endpoint's name"),
  input: z.record(z.string(), z.unknown()),
  recordName: z.string().nullable().describe('What was acted on'),
  person: z
    .object({ id: Id, displayName: z.string().nullable(), role: z.string() })
    .nullable()
    .describe('Whose account or record it was'),
  createdAt: Instant,
});

export const FailedWork = z.object({
  id: Id,
  kind: z.enum(['queue', 'sweep']),
  name: z.string().describe('Of its queue or sweep, as in the metrics'),
  subject: z.record(z.string(), z.string()).describe('What it is about, such as a `paymentId`'),
  attempts: z.int(),
  lastError: z.string(),
  dueAt: Instant,
  retryAt: Instant.nullable().describe('Null for a sweep that failed as a whole, which keeps its own timer'),
});
