import { z } from 'zod';
import { ADMINS, ById, DateInput, FINANCE, Id, NetworkCode, pageOf, PageQuery } from '../common.js';
import { AuditLine, FailedWork, FinanceReport, TakingsReport } from './schemas.js';

const FinanceQuery = z.object({
  networkCode: NetworkCode,
  from: DateInput,
  to: DateInput,
  by: z.enum(['day', 'month']).default('day'),
});

const TakingsQuery = z.object({
  from: DateInput,
  to: DateInput,
  zone: z.enum(['WIB', 'WITA']).default('WIB').describe('The clock on which days end'),
});

export const operationsEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: '200 when the server and its database are ready',
    access: 'public',
    reply: z.object({
      status: z.literal('ok'),
      mode: z.enum(['demo', 'production']),
      hasCheckout: z.boolean().describe('False with no payment gateway: top-ups are at counters only'),
      checkoutOrigins: z.array(z.string()).describe("The gateway's sites, to which a checkoutUrl leads"),
    }),
  },
  checkBooks: {
    method: 'GET',
    path: '/admin/books',
    summary: 'Check every ledger, quota and BIB invariant now',
    access: FINANCE,
    slow: true,
    reply: z.object({
      balanced: z.boolean(),
      checks: z.array(z.string()),
      problems: z.array(z.object({ check: z.string(), id: z.string() })).describe('At most 20 a check'),
    }),
  },
  getFinanceReport: {
    method: 'GET',
    path: '/admin/reports/finance',
    summary: "A network's money by day or month, both dates included; a year at most",
    access: FINANCE,
    slow: true,
    query: FinanceQuery,
    reply: FinanceReport,
  },
  exportFinanceReport: {
    method: 'GET',
    path: '/admin/reports/finance.csv',
    summary: 'The finance report for a spreadsheet',
    access: FINANCE,
    query: FinanceQuery,
    download: 'text/csv',
  },
  getTakings: {
    method: 'GET',
    path: '/admin/reports/takings',
    summary: 'Money in and out, by checkout and in cash, both dates included; a year at most',
    access: FINANCE,
    slow: true,
    query: TakingsQuery,
    reply: TakingsReport,
  },
  exportTakings: {
    method: 'GET',
    path: '/admin/reports/takings.csv',
    summary: 'Every payment, refund and claim payout behind the takings; 100,000 lines at most',
    access: FINANCE,
    query: TakingsQuery,
    download: 'text/csv',
  },
  listAuditLog: {
    method: 'GET',
    path: '/admin/audit',
    summary: 'What operators did, newest first',
    access: ADMINS,
    query: PageQuery.extend({ operatorId: Id.optional() }),
    reply: pageOf(AuditLine),
  },
  listFailedWork: {
    method: 'GET',
    path: '/admin/failed-work',
    summary: 'Background work whose last attempt failed, the longest due first',
    access: ADMINS,
    query: PageQuery,
    reply: pageOf(FailedWork),
  },
  retryFailedWork: {
    method: 'POST',
    path: '/admin/failed-work/:id/retry',
    summary: 'Try a piece of failed work again without waiting',
    access: ADMINS,
    params: ById,
    reply: FailedWork,
  },
};
