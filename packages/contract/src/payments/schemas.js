import { z } from 'zod';
import { Id, Instant, NetworkCode } from '../common.js';

export const PaymentPurpose = z.enum(['topup', 'ticket', 'attraction', 'event']);
export const PaymentStatus = z.enum(['pending', 'paid', 'failed', 'refunded']);

export const Refund = z.object({
  id: Id,
  amountIdr: z.int(),
  status: z
    .enum(['sending', 'returned', 'owed', 'paid_out'])
    .describe('With the gateway, returned by it, to be paid in another way, or paid in that way'),
  way: z.enum(['pass', 'counter', 'account']).nullable(),
  batchId: Id.nullable().describe('Set once finance has begun its transfer. Its way is then fixed'),
  settledAt: Instant.nullable(),
  createdAt: Instant,
});

export const Payment = z.object({
  id: Id,
  userId: Id,
  purpose: PaymentPurpose,
  description: z.string().describe("What it is for: the network's, product's or event's name"),
  refId: Id.nullable().describe('The ticket or registration that it buys'),
  terms: z
    .object({
      fareProductId: Id,
      attractionId: Id,
      offerId: Id,
      visitDate: z.string(),
      qty: z.int(),
      eventId: Id,
      categoryCode: z.string(),
      usesOffer: z.boolean(),
    })
    .partial()
    .nullish()
    .describe('The ticket, visit or entry that was ordered, so that it can be ordered again'),
  networkCode: NetworkCode.nullable(),
  amountIdr: z.int(),
  refundedIdr: z
    .int()
    .describe('Its refunds, ended or not. The status becomes refunded once this is the whole amount'),
  method: z.enum(['checkout', 'counter']),
  providerRef: z.string(),
  status: PaymentStatus,
  failure: z.enum(['declined', 'expired', 'abandoned']).nullable(),
  checkoutUrl: z.string().nullable().describe('Where to resume, while pending'),
  expiresAt: Instant,
  paidAt: Instant.nullable(),
  createdAt: Instant,
});

export const OwnPayment = Payment.extend({ refunds: z.array(Refund) });

export const OperatorPayment = Payment.extend({
  payerName: z.string().nullable(),
  recordedByName: z.string().nullable().describe('The staff member who took the cash'),
  refundableIdr: z.int().describe('The most that could be refunded from here'),
  unsentRefundIdr: z.int().describe('Refunded here, but not yet accepted by the provider'),
});

export const PaymentWithRefunds = OperatorPayment.extend({
  refunds: z.array(
    Refund.extend({
      reason: z.string().describe("A code, or an operator's own words"),
      sentAt: Instant.nullable(),
      reference: z.string().nullable(),
    }),
  ),
});

/** The part of a reply that sends the rider to pay. */
export const Checkout = z.object({ payment: Payment, checkoutUrl: z.string() });
