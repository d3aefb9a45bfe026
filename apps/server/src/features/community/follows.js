import { MAX_FOLLOWED } from '@bus-ticket-running/contract';
import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { newId } from '../../platform/ids.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { addToTallies } from '../../platform/counting/tallies.js';
import { lockUsers } from '../../platform/calls/work.js';
import { markTiesStale, notifyOnce } from './news.js';
import { findPerson } from './people.js';
import { followedBy } from './relations.js';

async function refuseTooMany({ db, caller }) {
  const { count } = await followedBy(db, caller.id)
    .clearSelect()
    .select(sql`count(*)`.as('count'))
    .executeTakeFirst();
  if (count >= MAX_FOLLOWED) throw new Refusal('following_too_many');
}

export async function follow(work, { id }) {
  const { db, caller, now } = work;
  if (id === caller.id) throw new Refusal('follow_self');
  // Both, so that a follow cannot slip past the other's block or deletion.
  await lockUsers(work, [caller.id, id]);
  const { isBlocked, isFollowed } = await findPerson(work, id);
  if (isBlocked) throw new Refusal('unblock_first');
  if (isFollowed) return;
  await refuseTooMany(work);
  await db
    .insertInto('follows')
    .values({ id: newId(), followerId: caller.id, followeeId: id, createdAt: toIso(now) })
    .execute();
  await addToTallies(db, [id], 1);
  await notifyOnce(work, { userId: id, kind: 'new_follower', data: { userId: caller.id } });
  work.markStale(id, 'people');
  markTiesStale(work, [caller.id]);
}

export async function acceptFollower(work, { id }) {
  const { db, caller } = work;
  const tie = db.updateTable('follows').where('followerId', '=', id).where('followeeId', '=', caller.id);
  orNotFound(await tie.set({ accepted: true }).returning('id').executeTakeFirst());
  markTiesStale(work, [caller.id, id]);
}

export async function endFollow(work, followerId, followeeId) {
  const { numDeletedRows } = await work.db
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .executeTakeFirst();
  if (numDeletedRows === 0n) return;
  await addToTallies(work.db, [followeeId], -1);
  markTiesStale(work, [followerId, followeeId]);
}

export const unfollow = (work, { id }) => endFollow(work, work.caller.id, id);

export const removeFollower = (work, { id }) => endFollow(work, id, work.caller.id);
