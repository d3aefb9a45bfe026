import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { openQuotas } from '../../platform/counting/quota.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../platform/calls/staleSaves.js';
import { mediaUrl, requireMediaName } from '../media/index.js';
import { adjustStock } from './stock.js';

const CHEAPEST_FIRST = { by: ['costPoints', 'rewards.id'], direction: 'asc' };
const NEWEST_FIRST = { by: ['rewards.id'], direction: 'desc' };

const rewards = (db) =>
  db
    .selectFrom('rewards')
    .innerJoin('quotas', 'quotas.id', 'rewards.id')
    .selectAll('rewards')
    .select(['taken as redeemed', sql`capacity - taken`.as('stock')]);

const withCover = ({ origin }, reward) => ({ ...reward, coverUrl: mediaUrl(origin, reward.cover) });

function listOf(call, query, { type, ...page }, order) {
  const ofType = query.$if(type, (all) => all.where('type', '=', type));
  return paginate(ofType, page, { order, present: (reward) => withCover(call, reward) });
}

export const listRewards = (call, input) =>
  listOf(call, rewards(call.db).where('published', '=', true), input, CHEAPEST_FIRST);

export const listAllRewards = (call, input) => listOf(call, rewards(call.db), input, NEWEST_FIRST);

export const getManagedReward = async (call, { id }) =>
  withCover(call, orNotFound(await rewards(call.db).where('rewards.id', '=', id).executeTakeFirst()));

export async function getReward(call, input) {
  const reward = await getManagedReward(call, input);
  return orNotFound(reward.published && reward);
}

/** The one lock behind a reward's terms, stock and codes. Take it after its riders'. */
export const lockReward = async ({ db }, id) =>
  orNotFound(await rewards(db).where('rewards.id', '=', id).forNoKeyUpdate().executeTakeFirst());

const toColumns = async ({ db }, { coverUrl, ...terms }) => ({
  ...terms,
  cover: coverUrl && (await requireMediaName(db, coverUrl, 'coverUrl')),
});

export async function createReward(work, { stock, ...terms }) {
  const reward = { id: newId(), ...(await toColumns(work, terms)), createdAt: toIso(work.now) };
  await openQuotas(work.db, [{ id: reward.id, capacity: 0 }]);
  await work.db.insertInto('rewards').values(reward).execute();
  await adjustStock(work, { ...reward, stock: 0, redeemed: 0 }, stock);
  return getManagedReward(work, reward);
}

export async function updateReward(work, { id, ...terms }) {
  const { name } = await lockReward(work, id);
  await refuseStaleSave(work, () => getManagedReward(work, { id }));
  const columns = { name, ...(await toColumns(work, terms)) };
  await work.db.updateTable('rewards').set(columns).where('id', '=', id).execute();
  work.broadcast('rewards');
  return getManagedReward(work, { id });
}

export async function changeStock(work, { id, change }) {
  await adjustStock(work, await lockReward(work, id), change);
  return getManagedReward(work, { id });
}
