import { MAX_FOLLOWED } from '@bus-ticket-running/contract';
import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { Refusal } from '../../platform/refusal.js';
import { lockUsers } from '../../platform/work.js';
import { getUser } from '../account/index.js';
import { followedBy } from './relations.js';

function announceFollows(work) {
  work.announce(work.caller.id, 'following');
  work.announce(work.caller.id, 'leaderboard');
}

export async function follow(work, { id }) {
  const { db, caller, now } = work;
  if (id === caller.id) throw new Refusal('follow_self');
  await lockUsers(work, [caller.id]);
  await getUser(work, id);
  const others = await followedBy(db, caller.id).where('followeeId', '<>', id).execute();
  if (others.length >= MAX_FOLLOWED) throw new Refusal('following_too_many');
  await db
    .insertInto('follows')
    .values({ id: newId(), followerId: caller.id, followeeId: id, createdAt: toIso(now) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  announceFollows(work);
}

export async function unfollow(work, { id }) {
  await work.db
    .deleteFrom('follows')
    .where('followerId', '=', work.caller.id)
    .where('followeeId', '=', id)
    .execute();
  announceFollows(work);
}

export function listFollowing({ db, caller }, page) {
  const name = sql`(select display_name from users where users.id = followee_id)`.as('displayName');
  return paginate(followedBy(db, caller.id).select(['id', 'followeeId as userId', name]), page);
}
