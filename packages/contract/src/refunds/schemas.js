import { z } from 'zod';
import { Id, Instant, typedText } from '../common.js';
import { Refund } from '../payments/schemas.js';

export const REFUND_STAGES = [
  'to_transfer',
  'at_bank',
  'at_counter',
  'to_choose',
  'sending',
  'paid_out',
  'returned',
];

export const PayoutAccount = z.object({
  provider: typedText(1, 60).describe('The bank or e-wallet'),
  number: typedText(1, 50)
    .transform((typed) =>
      typed
        .replace(/[\s.-]/g, '')
        .replace(/^\+62/, '0')
        .toUpperCase(),
    )
    .pipe(z.string().regex(/^(\d{6,20}|[A-Z]{2}\d{2}[A-Z\d]{11,30})$/, 'account_number'))
    .describe("An account number, an e-wallet's phone number or an IBAN"),
  holder: typedText(1, 100),
});

const RefundInFull = Refund.extend({
  userId: Id,
  paymentId: Id.nullable().describe('Null for withdrawn money that did not come by checkout'),
  description: z.string().nullable().describe('Of its payment'),
  account: z.object({ provider: z.string(), number: z.string(), holder: z.string() }).nullable(),
  reference: z.string().nullable().describe("The bank's, for a transfer"),
});

export const OwnRefund = RefundInFull.extend({
  claimCode: z.string().nullable().describe('To show at a counter, while that is its way'),
});

export const OperatorRefund = RefundInFull.extend({
  riderName: z.string().nullable(),
  paidByName: z.string().nullable(),
  sentAt: Instant.nullable().describe('When the gateway accepted it'),
  isStopped: z.boolean(),
});

export const TransferBatch = z.object({ id: Id, count: z.int(), totalIdr: z.int() });
