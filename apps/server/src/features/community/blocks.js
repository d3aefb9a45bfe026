import { toIso } from '@bus-ticket-running/rules';
import { newId } from '../../platform/ids.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { endFollow } from './follows.js';
import { markTiesStale } from './news.js';

export async function block(work, { id }) {
  const { db, caller, now } = work;
  if (id === caller.id) throw new Refusal('block_self');
  await lockUsers(work, [caller.id, id]);
  // Whoever blocks first must not keep the other from blocking too.
  const account = db.selectFrom('users').select('id').where('id', '=', id).where('deletedAt', 'is', null);
  orNotFound(await account.executeTakeFirst());
  await db
    .insertInto('blocks')
    .values({ id: newId(), blockerId: caller.id, blockedId: id, createdAt: toIso(now) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await endFollow(work, caller.id, id);
  await endFollow(work, id, caller.id);
  markTiesStale(work, [caller.id]);
}

export async function unblock(work, { id }) {
  const { db, caller } = work;
  await db.deleteFrom('blocks').where('blockerId', '=', caller.id).where('blockedId', '=', id).execute();
  markTiesStale(work, [caller.id]);
}
