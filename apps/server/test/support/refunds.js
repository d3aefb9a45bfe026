import { applyRefundAnswers } from '../../src/features/payments/refundQueue.js';
import { refundTopUp } from '../../src/features/pass/topUps.js';

export const BANK_ACCOUNT = { provider: 'BCA', number: '0123456789', holder: 'Sample Holder' };

export async function enterFreshCode(server, rider) {
  const { demoCode } = await server.anonymous.requestCode({ identifier: rider.identifier });
  await rider.confirmCode({ code: demoCode });
}

/** For a server with no test gateway: a top-up whose refund was refused. Gives the refund's `{id}`. */
export async function oweRefund(server, rider, amountIdr = 10_000) {
  const payment = await server.topUp(rider, 'jogja_bus', amountIdr);
  return server.transact(async (work) => {
    await refundTopUp(work, { id: payment.id, amountIdr, reason: 'Sample reason' });
    const { id } = await work.db
      .selectFrom('refunds')
      .select('id')
      .where('paymentId', '=', payment.id)
      .executeTakeFirst();
    await applyRefundAnswers(work, [{ id, userId: rider.id, answer: 'failed' }]);
    return { id };
  });
}
