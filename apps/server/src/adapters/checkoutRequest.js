import { z } from 'zod';
import { findPaymentByRef, presentPayment } from '../features/payments/index.js';
import { orNotFound } from '../platform/errors/refusal.js';

/** The schema of every page under `/checkout/:providerRef`. */
export const CHECKOUT = {
  params: z.object({ providerRef: z.string().regex(/^[\w-]{1,100}$/) }),
  querystring: z.object({ lang: z.enum(['en', 'id']).catch('en') }),
};

export const paymentOf = async (call, { params }) =>
  presentPayment(call, orNotFound(await findPaymentByRef(call.db, params.providerRef)));
