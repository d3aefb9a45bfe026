import { z } from 'zod';
import { Id, Instant, NetworkCode } from '../common.js';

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
});

export const FinanceReport = z.object({
  networkCode: NetworkCode,
  zone: z.string(),
  rows: z.array(FinanceRow),
  total: FinanceRow,
});

export const AuditEntry = z.object({
  id: Id,
  operatorId: Id,
  operatorName: z.string(),
  action: z.string().describe("The endpoint's name"),
  input: z.record(z.string(), z.unknown()),
  createdAt: Instant,
});
