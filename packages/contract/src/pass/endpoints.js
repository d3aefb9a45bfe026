import { z } from 'zod';
import { Identifier, User } from '../account/schemas.js';
import {
  ADMINS,
  ById,
  CASHIERS,
  CASHIERS_AND_FINANCE,
  DateInput,
  edit,
  FINANCE,
  Id,
  InstantInput,
  MonthInput,
  NetworkCode,
  pageOf,
  PageQuery,
  Reason,
  rupiah,
  TopUpAmount,
  typedText,
  wholeNumber,
} from '../common.js';
import { Checkout, Payment } from '../payments/schemas.js';
import {
  ConcessionKind,
  FareProduct,
  LedgerLine,
  OperatorFareProduct,
  Pass,
  StatementSummary,
  Ticket,
  TicketPhase,
  TicketType,
} from './schemas.js';

const TopUp = z.object({ networkCode: NetworkCode, amountIdr: TopUpAmount });
const StatementQuery = PageQuery.extend({
  networkCode: NetworkCode.optional(),
  month: MonthInput.optional(),
});
const TicketQuery = PageQuery.extend({ phase: TicketPhase.optional() });
const ByRider = z.object({ userId: Id });
const Rider = z.object({ user: User, pass: Pass });
const Price = rupiah({ min: 1, max: 5_000_000 });
const ProductName = typedText(2, 60);

const NewFareProduct = z
  .object({
    networkCode: NetworkCode,
    name: ProductName,
    type: TicketType,
    priceIdr: Price,
    rides: wholeNumber(1, 500).nullish(),
    validHours: wholeNumber(1, 8784),
  })
  .refine((product) => product.type !== 'multi' || product.rides > 1, { path: ['rides'], error: 'rides' });

const riderEndpoints = {
  getPass: { method: 'GET', path: '/pass', summary: 'Your pass', reply: Pass, resource: 'pass' },
  startTopUp: {
    method: 'POST',
    path: '/pass/top-ups',
    summary: 'Start a top-up; the balance changes when the provider confirms',
    idempotent: true,
    body: TopUp,
    reply: Checkout,
  },
  moveMoney: {
    method: 'POST',
    path: '/pass/moves',
    summary: 'Move money between the networks',
    idempotent: true,
    body: z
      .object({ fromNetworkCode: NetworkCode, toNetworkCode: NetworkCode, amountIdr: rupiah({ min: 1 }) })
      .refine((move) => move.fromNetworkCode !== move.toNetworkCode, {
        path: ['toNetworkCode'],
        error: 'same_network',
      }),
    reply: Pass,
  },
  listStatement: {
    method: 'GET',
    path: '/pass/statement',
    summary: "Every change of your balances, newest first; a month is in each network's zone",
    query: StatementQuery,
    reply: pageOf(LedgerLine),
    resource: 'pass',
  },
  summariseStatement: {
    method: 'GET',
    path: '/pass/statement/summary',
    summary: "A month's opening and closing balance on each network",
    query: z.object({ month: MonthInput }),
    reply: z.object({ networks: z.array(StatementSummary) }),
    resource: 'pass',
  },
  listFareProducts: {
    method: 'GET',
    path: '/fare-products',
    summary: 'Tickets on sale',
    query: PageQuery.extend({ networkCode: NetworkCode.optional() }),
    reply: pageOf(FareProduct),
    resource: 'networks',
  },
  buyTicket: {
    method: 'POST',
    path: '/tickets',
    summary: 'Buy a ticket: at once from the balance, or when its checkout is paid',
    idempotent: true,
    body: z.object({
      fareProductId: Id,
      expectedPriceIdr: z.int(),
      paidWith: z.enum(['checkout', 'balance']),
      startsAt: InstantInput.nullish(),
    }),
    reply: Checkout.partial().extend({ ticket: Ticket.optional() }),
  },
  listTickets: {
    method: 'GET',
    path: '/tickets',
    summary: 'Your tickets, newest first',
    query: TicketQuery,
    reply: pageOf(Ticket),
    resource: 'pass',
  },
  getTicket: {
    method: 'GET',
    path: '/tickets/:id',
    summary: 'One of your tickets',
    params: ById,
    reply: Ticket,
    resource: 'pass',
  },
  refundTicket: {
    method: 'POST',
    path: '/tickets/:id/refund',
    summary: 'Refund an unused, unexpired ticket to where the money came from',
    idempotent: true,
    params: ById,
    reply: Ticket,
  },
  moveTicket: {
    method: 'POST',
    path: '/tickets/:id/move',
    summary: 'Bring a day ticket to this phone, at most once in 24 hours',
    idempotent: true,
    params: ById,
    reply: Ticket,
  },
};

const counterEndpoints = {
  findRider: {
    method: 'POST',
    path: '/admin/riders/find',
    summary: 'Find a rider by their whole phone number or e-mail, which stays out of the URL',
    access: CASHIERS_AND_FINANCE,
    body: z.object({ identifier: Identifier }),
    reply: Rider,
  },
  getRider: {
    method: 'GET',
    path: '/admin/riders/:userId',
    summary: 'A rider and their pass',
    access: CASHIERS_AND_FINANCE,
    params: ByRider,
    reply: Rider,
  },
  listRiderStatement: {
    method: 'GET',
    path: '/admin/riders/:userId/statement',
    summary: "A rider's statement",
    access: FINANCE,
    params: ByRider,
    query: StatementQuery,
    reply: pageOf(LedgerLine),
  },
  listRiderTickets: {
    method: 'GET',
    path: '/admin/riders/:userId/tickets',
    summary: "A rider's tickets",
    access: CASHIERS_AND_FINANCE,
    params: ByRider,
    query: TicketQuery,
    reply: pageOf(Ticket),
  },
  refundRiderTicket: {
    method: 'POST',
    path: '/admin/tickets/:id/refund',
    summary: 'Refund an unused ticket, even one that has expired',
    access: ADMINS,
    idempotent: true,
    params: ById,
    body: z.object({ reason: Reason }),
    reply: Ticket,
  },
  checkCashTopUp: {
    method: 'POST',
    path: '/admin/riders/:userId/top-ups/check',
    summary: 'Ask whether the pass and your drawer have room, before asking for the cash',
    access: CASHIERS,
    audited: false,
    params: ByRider,
    body: TopUp,
  },
  takeCashTopUp: {
    method: 'POST',
    path: '/admin/riders/:userId/top-ups',
    summary: 'Record cash taken at a counter; the first opens your shift',
    access: CASHIERS,
    idempotent: true,
    params: ByRider,
    body: TopUp,
    reply: Payment,
  },
  adjustBalance: {
    method: 'POST',
    path: '/admin/riders/:userId/adjustments',
    summary: 'Correct a balance; the rider sees the reason',
    access: ADMINS,
    idempotent: true,
    params: ByRider,
    body: z.object({
      networkCode: NetworkCode,
      direction: z.enum(['credit', 'debit'], 'required'),
      amountIdr: rupiah({ min: 1, max: 2_000_000 }),
      reason: Reason,
    }),
    reply: Rider,
  },
  grantConcession: {
    method: 'PUT',
    path: '/admin/riders/:userId/concession',
    summary: 'Grant a concession through the end of a date, WIB',
    access: CASHIERS,
    params: ByRider,
    body: edit(z.object({ kind: ConcessionKind, lastDate: DateInput })),
    reply: Rider,
  },
  endConcession: {
    method: 'DELETE',
    path: '/admin/riders/:userId/concession',
    summary: "End a rider's concession now",
    access: CASHIERS,
    params: ByRider,
    reply: Rider,
  },
};

const productEndpoints = {
  listAllFareProducts: {
    method: 'GET',
    path: '/admin/fare-products',
    summary: 'Fare products, on sale or not',
    access: ADMINS,
    query: PageQuery.extend({ networkCode: NetworkCode.optional() }),
    reply: pageOf(OperatorFareProduct),
  },
  getFareProduct: {
    method: 'GET',
    path: '/admin/fare-products/:id',
    summary: 'One fare product with its dated prices',
    access: ADMINS,
    params: ById,
    reply: OperatorFareProduct,
  },
  createFareProduct: {
    method: 'POST',
    path: '/admin/fare-products',
    summary: 'Put a product on sale; its type, rides and hours never change',
    access: ADMINS,
    idempotent: 'optional',
    body: NewFareProduct,
    reply: OperatorFareProduct,
  },
  updateFareProduct: {
    method: 'PATCH',
    path: '/admin/fare-products/:id',
    summary: 'Rename a product, or stop or resume its sale',
    access: ADMINS,
    params: ById,
    body: edit(z.object({ name: ProductName, onSale: z.boolean() }).partial()),
    reply: OperatorFareProduct,
  },
  schedulePrice: {
    method: 'POST',
    path: '/admin/fare-products/:id/prices',
    summary: "Change a price from the start of a date in the network's zone, or from now",
    access: ADMINS,
    params: ById,
    body: z.object({ priceIdr: Price, startsOn: DateInput.nullish() }),
    reply: OperatorFareProduct,
  },
  cancelPrice: {
    method: 'DELETE',
    path: '/admin/fare-products/:id/prices/:priceId',
    summary: 'Drop a price change that has not started',
    access: ADMINS,
    params: ById.extend({ priceId: Id }),
    reply: OperatorFareProduct,
  },
};

export const passEndpoints = { ...riderEndpoints, ...counterEndpoints, ...productEndpoints };
