import { whyNotCancelRedemption } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../platform/database/index.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { nameOfUser } from '../../platform/database/userRows.js';
import { mediaUrl } from '../media/index.js';

const inOrder = (direction) => ({ by: ['redemptions.id'], direction });

const redemptions = (db) =>
  db
    .selectFrom('redemptions')
    .innerJoin('rewards', 'rewards.id', 'redemptions.rewardId')
    .leftJoin('voucherCodes', 'redemptionId', 'redemptions.id')
    .selectAll('redemptions')
    .select(['type', 'name', 'cover', 'instructions', 'code']);

export const redemptionsOf = (db, userId) => redemptions(db).where('userId', '=', userId);

export const findRedemption = async (db, id) =>
  orNotFound(await redemptions(db).where('redemptions.id', '=', id).executeTakeFirst());

export async function findOwnRedemption({ db, caller }, id) {
  const redemption = await findRedemption(db, id);
  return orNotFound(redemption.userId === caller.id && redemption);
}

function present({ origin }, { type, name, cover, ...redemption }) {
  return {
    ...redemption,
    reward: { id: redemption.rewardId, type, name, coverUrl: mediaUrl(origin, cover) },
    canCancel: !whyNotCancelRedemption(redemption),
  };
}

/** A rider no longer sees the code of a redemption that was cancelled. */
export const presentToRider = (call, redemption) => ({
  ...present(call, redemption),
  ...(redemption.status !== 'issued' && { code: null, instructions: null }),
});

export const getRedemption = async (call, { id }) => presentToRider(call, await findOwnRedemption(call, id));

export const listRedemptions = (call, page) =>
  paginate(redemptionsOf(call.db, call.caller.id), page, {
    order: inOrder('desc'),
    present: (redemption) => presentToRider(call, redemption),
  });

export function listAllRedemptions(call, { status, rewardId, code, ...page }) {
  const query = redemptions(call.db)
    .select(nameOfUser('userId').as('riderName'))
    .$if(status, (all) => all.where('status', '=', status))
    .$if(rewardId, (all) => all.where('redemptions.rewardId', '=', rewardId))
    .$if(code, (all) => all.where(sql`upper(code)`, '=', code.toUpperCase()));
  return paginate(query, page, {
    order: inOrder(status === 'requested' ? 'asc' : 'desc'),
    present: (redemption) => present(call, redemption),
  });
}
