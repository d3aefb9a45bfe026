import { lockUsers } from '../../platform/calls/work.js';
import { claimCodeOf, hashOfClaimCode } from '../account/index.js';
import { dropPayoutRequests } from '../drawers/index.js';
import { withWallet } from '../ledger/index.js';
import { requireRoom } from '../pass/index.js';
import { changeRefunds } from '../payments/index.js';
import { getRefund } from './queries.js';
import { paidOutNow, requireFree, requireFreshCode } from './steps.js';

/** `decide(work, refund, input)` gives the change, which replaces any earlier choice. */
const choice =
  (decide) =>
  async (work, { id, ...input }) => {
    await lockUsers(work, [work.caller.id]);
    const refund = requireFree(await getRefund(work, { id }));
    await changeRefunds(work, [refund], { account: null, ...(await decide(work, refund, input)) });
    return getRefund(work, { id });
  };

export const takeRefundToPass = choice(async (work, { id, userId, amountIdr }, { networkCode }) => {
  await requireRoom(work, userId, amountIdr);
  await withWallet(work, userId, (wallet) =>
    wallet.post({ networkCode, kind: 'owed_refund', deltaIdr: amountIdr, refId: id }),
  );
  await dropPayoutRequests(work, id);
  return { way: 'pass', ...paidOutNow(work) };
});

export const takeRefundAtCounter = choice(async (work, { id }) => {
  await requireFreshCode(work);
  return { way: 'counter', codeHash: hashOfClaimCode(claimCodeOf(work, id)) };
});

export const takeRefundToAccount = choice(async (work, _refund, { provider, number, holder }) => {
  await requireFreshCode(work);
  return { way: 'account', codeHash: null, account: JSON.stringify({ provider, number, holder }) };
});
