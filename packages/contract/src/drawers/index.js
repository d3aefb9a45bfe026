import { z } from 'zod';
import {
  blankable,
  ById,
  CASHIERS,
  CASHIERS_AND_FINANCE,
  FINANCE,
  Id,
  Instant,
  pageOf,
  PageQuery,
  Reason,
  rupiah,
} from '../common.js';

const Cash = rupiah({ max: 2_000_000_000 });

const Shift = z.object({
  id: Id,
  cashierId: Id,
  cashierName: z.string(),
  status: z.enum(['open', 'closed', 'signed_off']),
  openedAt: Instant,
  closedAt: Instant.nullable(),
  floatIdr: z.int(),
  takenIdr: z.int(),
  paidOutIdr: z.int(),
  expectedIdr: z.int().describe('The float and what was taken, less what was paid out'),
  countedIdr: z.int().nullable().describe('The count at closing'),
  receivedIdr: z.int().nullable().describe("Finance's count"),
  differenceIdr: z.int().nullable().describe('The later count less what was expected'),
  signedOffByName: z.string().nullable(),
  note: z.string().nullable(),
});

const PayoutRequest = z.object({
  id: Id,
  userId: Id,
  riderName: z.string().nullable(),
  amountIdr: z.int(),
  cause: z.enum(['large', 'recent']),
  status: z.enum(['waiting', 'approved', 'declined', 'paid']),
  cashierName: z.string(),
  decidedByName: z.string().nullable(),
  createdAt: Instant,
});

export const drawerEndpoints = {
  getDrawer: {
    method: 'GET',
    path: '/admin/drawer',
    summary: 'Your open shift, and how much more cash you may take',
    access: CASHIERS,
    reply: z.object({ shift: Shift.nullable(), limitIdr: z.int(), roomIdr: z.int() }),
  },
  listShifts: {
    method: 'GET',
    path: '/admin/shifts',
    summary: 'Shifts with their counts and differences, newest first; a cashier gets only their own',
    access: CASHIERS_AND_FINANCE,
    query: PageQuery.extend({ status: Shift.shape.status.optional() }),
    reply: pageOf(Shift),
  },
  closeShift: {
    method: 'POST',
    path: '/admin/shifts/:id/close',
    summary: "Close your shift with a count of its drawer; finance may close anyone's",
    access: CASHIERS_AND_FINANCE,
    idempotent: true,
    params: ById,
    body: z.object({
      countedIdr: Cash.describe('All the cash in the drawer, with the float'),
      floatIdr: blankable(Cash).describe('What the drawer was given for change and payouts'),
    }),
    reply: Shift,
  },
  signOffShift: {
    method: 'POST',
    path: '/admin/shifts/:id/sign-off',
    summary: "Record the cash received from a closed shift, which frees its share of the cashier's limit",
    access: FINANCE,
    idempotent: true,
    params: ById,
    body: z.object({ receivedIdr: Cash, note: blankable(Reason).describe('Needed for a difference') }),
    reply: Shift,
  },
  listPayoutRequests: {
    method: 'GET',
    path: '/admin/payout-requests',
    summary: 'Cash payouts that were held for finance, newest first; a cashier gets only their own',
    access: CASHIERS_AND_FINANCE,
    query: PageQuery.extend({ status: PayoutRequest.shape.status.optional() }),
    reply: pageOf(PayoutRequest),
  },
  decidePayout: {
    method: 'PUT',
    path: '/admin/payout-requests/:id/decision',
    summary: 'Approve or decline a cash payout; either can be changed until it is paid',
    access: FINANCE,
    params: ById,
    body: z.object({ status: z.enum(['approved', 'declined'], 'required') }),
    reply: PayoutRequest,
  },
};

export const drawerRefusals = {
  own_pass: 403,
  own_cash: 403,
  drawer_full: 409,
  shift_open: 409,
  shift_closed: 409,
  shift_signed_off: 409,
  approval_needed: 409,
  payout_declined: 409,
  payout_paid: 409,
};
