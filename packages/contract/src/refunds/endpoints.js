import { z } from 'zod';
import { ById, CASHIERS, FINANCE, Id, NetworkCode, PageQuery, pageOf, rupiah, typedText } from '../common.js';
import { Refund } from '../payments/schemas.js';
import { ClaimCode } from '../settings/schemas.js';
import { OperatorRefund, OwnRefund, PayoutAccount, REFUND_STAGES, TransferBatch } from './schemas.js';

const RIDERS_CHOICE = { method: 'POST', idempotent: true, params: ById, reply: OwnRefund };
const FINANCE_STEP = {
  method: 'POST',
  access: FINANCE,
  idempotent: true,
  params: ById,
  reply: OperatorRefund,
};
const ByClaimCode = z.object({ claimCode: ClaimCode });
const InBatch = z.object({ batchId: Id.describe('The batch that the bank answered about') });

export const refundEndpoints = {
  listRefunds: {
    method: 'GET',
    path: '/refunds',
    summary: 'Your refunds, newest first',
    query: PageQuery,
    reply: pageOf(OwnRefund),
    resource: 'payments',
  },
  getRefund: {
    method: 'GET',
    path: '/refunds/:id',
    summary: 'One of your refunds',
    params: ById,
    reply: OwnRefund,
    resource: 'payments',
  },
  takeRefundToPass: {
    ...RIDERS_CHOICE,
    path: '/refunds/:id/pass',
    summary: 'Add an owed refund to a balance',
    body: z.object({ networkCode: NetworkCode }),
  },
  takeRefundAtCounter: {
    ...RIDERS_CHOICE,
    path: '/refunds/:id/counter',
    summary: 'Get a claim code for an owed refund; needs a fresh sign-in code',
  },
  takeRefundToAccount: {
    ...RIDERS_CHOICE,
    path: '/refunds/:id/account',
    summary: 'Have an owed refund transferred to a bank or e-wallet; needs a fresh sign-in code',
    body: PayoutAccount,
  },
  withdrawBalance: {
    method: 'POST',
    path: '/pass/withdrawals',
    summary: 'Turn both balances into refunds and keep the account; needs a fresh sign-in code',
    idempotent: true,
    body: z.object({ amountIdr: rupiah({ min: 1 }).describe("The pass's total, as the rider saw it") }),
    reply: z.object({ refunds: z.array(Refund) }),
  },

  findCounterRefunds: {
    method: 'POST',
    path: '/admin/refunds/find',
    summary: 'The refunds that a claim code stands for',
    access: CASHIERS,
    body: ByClaimCode,
    reply: z.object({ items: z.array(OperatorRefund.omit({ account: true })) }),
  },
  payRefundInCash: {
    method: 'POST',
    path: '/admin/refunds/:id/cash',
    summary: 'Record that an owed refund is paid at a counter',
    access: CASHIERS,
    idempotent: true,
    params: ById,
    body: ByClaimCode,
    reply: OperatorRefund,
  },

  listAllRefunds: {
    method: 'GET',
    path: '/admin/refunds',
    summary: "Everyone's refunds, newest first",
    access: FINANCE,
    query: PageQuery.extend({ stage: z.enum(['owed', ...REFUND_STAGES]).optional() }),
    reply: pageOf(OperatorRefund),
  },
  startTransfers: {
    method: 'POST',
    path: '/admin/refund-batches',
    summary: 'Put the oldest 500 refunds that wait for a transfer into a batch for the bank',
    access: FINANCE,
    idempotent: true,
    reply: TransferBatch,
  },
  listTransferBatches: {
    method: 'GET',
    path: '/admin/refund-batches',
    summary: 'The batches with transfers that are not yet marked paid',
    access: FINANCE,
    reply: z.object({
      items: z.array(TransferBatch),
      waitingCount: z.int().describe('Transfers in no batch yet'),
    }),
  },
  exportTransfers: {
    method: 'GET',
    path: '/admin/refund-batches/:id/transfers.csv',
    summary: "A batch's transfers that are not yet marked paid",
    access: FINANCE,
    params: ById,
    download: 'text/csv',
  },
  markTransferPaid: {
    ...FINANCE_STEP,
    path: '/admin/refunds/:id/paid',
    summary: 'Record that the bank made a transfer',
    body: InBatch.extend({ reference: typedText(1, 100) }),
  },
  markTransferFailed: {
    ...FINANCE_STEP,
    path: '/admin/refunds/:id/failed',
    summary: 'Record that the bank did not make a transfer, so that the rider chooses again',
    body: InBatch,
  },
  stopSendingRefund: {
    ...FINANCE_STEP,
    path: '/admin/refunds/:id/stop',
    summary: 'Stop sending a refund; it becomes owed unless the gateway turns out to have it',
  },
};
