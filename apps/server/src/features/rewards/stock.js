import { randomInt } from 'node:crypto';
import { isShipped } from '@bus-ticket-running/rules';
import { insertManyReturning } from '../../platform/database/index.js';
import { resizeQuota, returnToQuota, takeFromQuota } from '../../platform/counting/quota.js';
import { invalidField } from '../../platform/errors/refusal.js';

// A reward's stock is the quota with its id. Unless it is shipped, each unit is also a row of
// `voucher_codes`. Everything here needs the reward locked.

// No letter or digit that looks like another.
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const randomGroup = () =>
  Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');
const makeUpCode = () => [randomGroup(), randomGroup(), randomGroup()].join('-');

const unusedCodes = (db, reward) =>
  db
    .selectFrom('voucherCodes')
    .select('id')
    .where('rewardId', '=', reward.id)
    .where('redemptionId', 'is', null);

const resize = ({ db }, { id, redeemed, stock }, change) => resizeQuota(db, id, redeemed + stock + change);

/** Puts in stock the codes that no reward holds yet, and says how many that was. */
export async function addCodes(work, reward, codes) {
  const rows = codes.map((code) => ({ rewardId: reward.id, code }));
  const added = await insertManyReturning(
    work.db,
    'voucherCodes',
    rows,
    'on conflict do nothing returning id',
  );
  await resize(work, reward, added.length);
  work.broadcast('rewards');
  return added.length;
}

export async function adjustStock(work, reward, change) {
  if (change > 0 && !isShipped(reward)) {
    await addCodes(work, reward, Array.from({ length: change }, makeUpCode));
    return;
  }
  if (!(await resize(work, reward, change))) throw invalidField('change', 'more_than_stock');
  if (!isShipped(reward)) {
    const newest = unusedCodes(work.db, reward).orderBy('id', 'desc').limit(-change);
    await work.db.deleteFrom('voucherCodes').where('id', 'in', newest).execute();
  }
  work.broadcast('rewards');
}

/** Gives a saved redemption its unit: the oldest unused code, if the reward has codes. */
export async function takeUnit(work, reward, redemptionId) {
  await takeFromQuota(work.db, reward.id, 1);
  if (reward.stock === 1) work.broadcast('rewards');
  if (isShipped(reward)) return;
  const oldest = unusedCodes(work.db, reward).orderBy('id').limit(1);
  await work.db.updateTable('voucherCodes').set({ redemptionId }).where('id', '=', oldest).execute();
}

export async function returnUnit(work, reward, redemptionId) {
  await returnToQuota(work.db, reward.id, 1);
  if (reward.stock === 0) work.broadcast('rewards');
  await work.db
    .updateTable('voucherCodes')
    .set({ redemptionId: null })
    .where('redemptionId', '=', redemptionId)
    .execute();
}

/** For a unit that cannot be given out again. Its code stays with its redemption. */
export async function writeOffUnit(work, reward) {
  await returnToQuota(work.db, reward.id, 1);
  await resize(work, reward, -1);
}
