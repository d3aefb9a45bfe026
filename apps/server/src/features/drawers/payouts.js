import { DAY_MS, HOUR_MS, toIso, whyPayoutWaits } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { lockUsers } from '../../platform/calls/work.js';
import { paginate } from '../../platform/database/index.js';
import { nameOfUser } from '../../platform/database/userRows.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { newId } from '../../platform/ids.js';
import { recordPayout, refuseOwnPass } from './cash.js';
import { isFinance, refuseOwnCash, withinReach } from './oversight.js';

async function findCauseToWait({ db, now, settings }, { userId, amountIdr }) {
  const recentSince = toIso(now - settings.cashPayoutWaitHours * HOUR_MS);
  const { rows } = await sql`select
    exists (select from payments where user_id = ${userId} and paid_at > ${recentSince}) as has_recent_money,
    (select coalesce(-sum(delta_idr), 0) from cash_movements
      where user_id = ${userId} and delta_idr < 0 and created_at > ${toIso(now - DAY_MS)}) as paid_lately_idr
  `.execute(db);
  return whyPayoutWaits({ ...rows[0], amountIdr }, settings.cashPayoutLimitIdr);
}

const addRequest = ({ db, caller, now }, request) =>
  db
    .insertInto('payoutRequests')
    .values({ id: newId(), cashierId: caller.id, createdAt: toIso(now), ...request })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

const changeRequest = ({ db }, id, changes) =>
  db.updateTable('payoutRequests').set(changes).where('id', '=', id).execute();

/** Takes what is no longer owed in cash off finance's list. */
export const dropPayoutRequests = ({ db }, refId) =>
  db.deleteFrom('payoutRequests').where('refId', '=', refId).where('status', '<>', 'paid').execute();

/**
 * The one way that cash leaves a drawer: the payout joins the caller's shift, or is refused until finance
 * approves. Route a service that cashiers may call with `payingCash`, so that finance is asked.
 *
 * @param payout `{kind, refId, userId, amountIdr}`, where `refId` is the claim, refund or top-up that is paid
 */
export async function payOutCash(work, payout) {
  const { refId, userId, amountIdr } = payout;
  refuseOwnPass(work, userId);
  await lockUsers(work, [userId]);
  const asked = await work.db
    .selectFrom('payoutRequests')
    .selectAll()
    .where('refId', '=', refId)
    .where('status', '<>', 'paid')
    .execute();
  const approval = asked.find((request) => request.status === 'approved' && request.amountIdr === amountIdr);
  if (approval) await changeRequest(work, approval.id, { status: 'paid' });
  else if (asked.some((request) => request.status === 'declined')) throw new Refusal('payout_declined');
  else await applyPayoutRule(work, { refId, userId, amountIdr });
  await dropPayoutRequests(work, refId);
  await recordPayout(work, payout);
}

async function applyPayoutRule(work, payout) {
  const cause = await findCauseToWait(work, payout);
  if (!cause) return;
  if (!isFinance(work.caller)) throw new Refusal('approval_needed', { details: { ...payout, cause } });
  // An admin approves by paying.
  await addRequest(work, { ...payout, cause, status: 'paid', decidedBy: work.caller.id });
}

/** `transactional` for a service that calls `payOutCash`. A refusal undoes its transaction, so finance is asked after it. */
export const payingCash = (service) => async (call, input) => {
  let isReplay = true;
  try {
    return await call.transact((work) => {
      isReplay = false;
      return service(work, input);
    });
  } catch (error) {
    if (error.code === 'approval_needed' && !isReplay)
      await addRequest(call, { ...error.details, status: 'waiting' });
    throw error;
  }
};

const requests = ({ db, caller }) =>
  withinReach(db.selectFrom('payoutRequests'), caller)
    .selectAll()
    .select([
      nameOfUser('userId').as('riderName'),
      nameOfUser('cashierId').as('cashierName'),
      nameOfUser('decidedBy').as('decidedByName'),
    ]);

export function listPayoutRequests(call, { status, ...page }) {
  const listed = requests(call).$if(status, (all) => all.where('status', '=', status));
  return paginate(listed, page);
}

export async function decidePayout(work, { id, status }) {
  const find = async () => orNotFound(await requests(work).where('id', '=', id).executeTakeFirst());
  const { userId, cashierId } = await find();
  refuseOwnCash(work.caller, [userId, cashierId]);
  await lockUsers(work, [userId]);
  if ((await find()).status === 'paid') throw new Refusal('payout_paid');
  await changeRequest(work, id, { status, decidedBy: work.caller.id });
  return find();
}
