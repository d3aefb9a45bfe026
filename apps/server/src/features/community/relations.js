import { sql } from 'kysely';

// Pieces of SQL for how two people stand. Each takes an id, or a column as `sql.ref('runs.userId')`.

/** A query for the ids of those whom a user follows. */
export const followedBy = (db, userId) =>
  db.selectFrom('follows').select('followeeId').where('followerId', '=', userId);

export const isFollowing = (followerId, followeeId) =>
  sql`exists (select from follows tie where tie.follower_id = ${followerId} and tie.followee_id = ${followeeId})`;

/** A follower whom the owner has accepted or follows back. Following alone takes nobody's consent. */
export const isAcceptedFollower = (followerId, ownerId) =>
  sql`exists (select from follows bond where bond.follower_id = ${followerId} and bond.followee_id = ${ownerId}
    and (bond.accepted or ${isFollowing(ownerId, followerId)}))`;

export const hasBlocked = (blockerId, blockedId) =>
  sql`exists (select from blocks wall where wall.blocker_id = ${blockerId} and wall.blocked_id = ${blockedId})`;

export const isBlockedEitherWay = (oneId, otherId) =>
  sql`(${hasBlocked(oneId, otherId)} or ${hasBlocked(otherId, oneId)})`;

/** Neither suspended nor deleted. */
export const isActive = (userId) =>
  sql`(select not member.disabled from users member where member.id = ${userId})`;

/** Whether anything of this person's may be shown to this viewer. */
export const isVisibleTo = (viewerId, personId) =>
  sql`(${isActive(personId)} and not ${isBlockedEitherWay(viewerId, personId)})`;

/** A query for the ids of those with a block between them and this person. */
export const blockedWith = (personId) =>
  sql`(select blocked_id from blocks where blocker_id = ${personId}
    union all select blocker_id from blocks where blocked_id = ${personId})`;

/** A query for the accounts that fail `isVisibleTo`. They are few, so a kept count is put right by subtracting them. */
export const hiddenFrom = (viewerId) =>
  sql`(select id from users where disabled and deleted_at is null union all ${blockedWith(viewerId)})`;
