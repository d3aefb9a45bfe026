import { nextAskByAge, toIso } from '@bus-ticket-running/rules';
import { PRIORITY } from '../../platform/background/index.js';
import { createBatcher } from '../../platform/calls/batcher.js';
import { lockUsers } from '../../platform/calls/work.js';
import { indexBy } from '../../platform/lists.js';
import { changeRefunds } from './changes.js';
import { findRefunds } from './queries.js';

// Only its own job takes a refund out of `sending`, so nobody can pay it while the gateway still might.

export const REFUND_QUEUE = 'refunds';

/** Each is `{id, userId, answer}`, where the answer is `pending`, `succeeded` or `failed`. */
export async function applyRefundAnswers(work, answers) {
  await lockUsers(
    work,
    answers.map(({ userId }) => userId),
  );
  const byId = indexBy(answers, ({ id }) => id);
  const sending = (await findRefunds(work.db, [...byId.keys()])).filter(({ status }) => status === 'sending');
  const answered = (answer) => sending.filter(({ id }) => byId.get(id).answer === answer);
  const [isNew, wasAccepted] = [({ sentAt }) => !sentAt, ({ sentAt }) => sentAt];
  const now = toIso(work.now);
  const returned = { status: 'returned', settledAt: now };

  await changeRefunds(work, answered('pending').filter(isNew), { sentAt: now });
  // The rider has only just been told of these.
  await changeRefunds(work, answered('succeeded').filter(isNew), { ...returned, sentAt: now });
  await changeRefunds(work, answered('succeeded').filter(wasAccepted), returned, 'payment_returned');
  await changeRefunds(work, answered('failed'), { status: 'owed', owedAt: now }, 'refund_owed');
  return answers;
}

async function fetchAnswer(gateway, { id, providerRef, amountIdr, sentAt, isStopped }, { attempt, signal }) {
  const ask = () => gateway?.askRefund?.(id, signal);
  if (isStopped && !sentAt) return (await ask()) ?? 'failed';
  if (!gateway) throw new Error('No payment gateway is set');
  if (sentAt) return ask();
  const answer = await gateway.refund({ id, providerRef, amountIdr }, signal);
  // If an earlier try got through and lost its reply, the provider may only be refusing to refund twice.
  return answer === 'failed' && attempt > 1 ? ((await ask()) ?? 'failed') : answer;
}

/** Hands each refund to the gateway and follows it to its end. A job's id is its refund's. */
export function createRefundQueue(transact) {
  const applyAnswer = createBatcher({
    lanes: 1,
    run: (answers) => transact((work) => applyRefundAnswers(work, answers)),
  });

  async function run({ db, now, gateway, settings }, job) {
    const refund = await db
      .selectFrom('refunds')
      .innerJoin('payments', 'payments.id', 'paymentId')
      .selectAll('refunds')
      .select('providerRef')
      .where('refunds.id', '=', job.id)
      .executeTakeFirst();
    if (refund?.status !== 'sending') return null;
    const answer = await fetchAnswer(gateway, refund, job);
    if (!answer) throw new Error('The payment gateway does not know a refund that it accepted');
    await applyAnswer({ id: refund.id, userId: refund.userId, answer });
    if (answer !== 'pending') return null;
    return { dueAt: nextAskByAge(refund, now, settings.paymentAskAfterMs), priority: PRIORITY.bulk };
  }

  return { name: REFUND_QUEUE, concurrency: 20, run };
}
