import { z } from 'zod';
import {
  ADMINS,
  ById,
  FINANCE,
  Id,
  NetworkCode,
  pageOf,
  PageQuery,
  Reason,
  rupiah,
  typedText,
} from '../common.js';
import {
  OperatorPayment,
  OwnPayment,
  Payment,
  PaymentWithRefunds,
  PaymentPurpose,
  PaymentStatus,
} from './schemas.js';

export const paymentEndpoints = {
  listPayments: {
    method: 'GET',
    path: '/payments',
    summary: 'Your payments, newest first',
    query: PageQuery,
    reply: pageOf(OwnPayment),
    resource: 'payments',
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'One of your payments',
    params: ById,
    reply: OwnPayment,
    resource: 'payments',
  },
  abandonPayment: {
    method: 'POST',
    path: '/payments/:id/abandon',
    summary: 'Give up a pending payment; money that still arrives is refunded',
    idempotent: true,
    params: ById,
    reply: Payment,
  },
  receivePaymentNotice: {
    method: 'POST',
    path: '/payments/webhook',
    summary: "The provider's word on a payment, signed as a Standard Webhook",
    access: 'public',
    body: z.object({
      providerRef: z.string().regex(/^[\w-]{1,100}$/),
      status: z.enum(['pending', 'paid', 'failed']),
      amountIdr: z.int(),
    }),
    reply: z.object({ status: PaymentStatus }),
  },

  listAllPayments: {
    method: 'GET',
    path: '/admin/payments',
    summary: "Everyone's payments, newest first",
    access: FINANCE,
    query: PageQuery.extend({
      status: PaymentStatus.optional(),
      purpose: PaymentPurpose.optional(),
      networkCode: NetworkCode.optional(),
      userId: Id.optional(),
      method: Payment.shape.method.optional(),
      providerRef: typedText(1, 100).optional(),
    }),
    reply: pageOf(OperatorPayment),
  },
  getAnyPayment: {
    method: 'GET',
    path: '/admin/payments/:id',
    summary: 'One payment, with its refunds',
    access: FINANCE,
    params: ById,
    reply: PaymentWithRefunds,
  },
  refundTopUp: {
    method: 'POST',
    path: '/admin/payments/:id/refund',
    summary: 'Return some or all of a top-up from the balance to where it came from',
    access: ADMINS,
    idempotent: true,
    params: ById,
    body: z.object({ amountIdr: rupiah({ min: 1 }), reason: Reason }),
    reply: OperatorPayment,
  },
};
