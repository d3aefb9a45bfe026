import { levelOf } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { isNamedLike, paginate, wholeList } from '../../platform/database/index.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { tallyOf } from '../../platform/counting/tallies.js';
import { mediaUrl } from '../media/index.js';
import { hasBlocked, hiddenFrom, isAcceptedFollower, isBlockedEitherWay, isFollowing } from './relations.js';

const SUGGESTIONS = 10;
const RECENT_ROWS_CONSIDERED = 500;
const personId = sql.ref('users.id');

export const presentAuthor = (origin, id, { displayName, avatar }) => ({
  id,
  displayName,
  avatarUrl: mediaUrl(origin, avatar),
});

const presentPerson = ({ origin }, row) => ({ ...row, ...presentAuthor(origin, row.userId, row) });

const people = ({ db, caller }) =>
  db
    .selectFrom('users')
    .select(['users.id as userId', 'displayName', 'avatar', 'city'])
    .select(isFollowing(caller.id, personId).as('isFollowed'))
    .where('disabled', '=', false);

const visiblePeople = (call) => people(call).where(sql`not ${isBlockedEitherWay(call.caller.id, personId)}`);

const findablePeople = (call) =>
  visiblePeople(call)
    .where('role', '=', 'rider')
    .where('displayName', 'is not', null)
    .where('users.id', '<>', call.caller.id);

const pageOfPeople = (call, query, page, by) =>
  paginate(query.select(by), page, {
    order: { by: [by], direction: 'desc' },
    present: (row) => presentPerson(call, row),
  });

const person = (call, id) =>
  people(call)
    .select(hasBlocked(call.caller.id, personId).as('isBlocked'))
    .where('users.id', '=', id)
    .where(sql`not ${hasBlocked(personId, call.caller.id)}`);

/** To someone they blocked, a person is as if they had no account. */
export const findPerson = async (call, id) => orNotFound(await person(call, id).executeTakeFirst());

const awaitsAcceptanceBy = ({ id }) =>
  sql`${isFollowing(personId, id)} and not ${isAcceptedFollower(personId, id)}`.as('awaitsAcceptance');

export async function getProfile(call, { id }) {
  const hidden = hiddenFrom(call.caller.id);
  const countTies = (test) => sql`(select count(*) from follows where ${test})`;
  const hiddenFollowers = countTies(sql`followee_id = ${id} and follower_id in ${hidden}`);
  const profile = await person(call, id)
    .select([
      'xp',
      sql`${tallyOf('users.id')} - ${hiddenFollowers}`.as('followerCount'),
      countTies(sql`follower_id = ${id} and followee_id not in ${hidden}`).as('followingCount'),
      isFollowing(personId, call.caller.id).as('followsYou'),
      awaitsAcceptanceBy(call.caller),
    ])
    .executeTakeFirst();
  return { ...presentPerson(call, orNotFound(profile)), level: levelOf(profile.xp).level };
}

const tiedPeople = (call, id, ownSide, otherSide) =>
  visiblePeople(call).innerJoin('follows', otherSide, 'users.id').where(ownSide, '=', id);

export async function listFollowers(call, { id, ...page }) {
  await findPerson(call, id);
  const followers = tiedPeople(call, id, 'followeeId', 'followerId').select(awaitsAcceptanceBy(call.caller));
  return pageOfPeople(call, followers, page, 'follows.id');
}

export async function listFollowing(call, { id = call.caller.id, ...page }) {
  await findPerson(call, id);
  return pageOfPeople(call, tiedPeople(call, id, 'followerId', 'followeeId'), page, 'follows.id');
}

export function listBlocked(call, page) {
  const blocked = people(call)
    .innerJoin('blocks', 'blockedId', 'users.id')
    .where('blockerId', '=', call.caller.id);
  return pageOfPeople(call, blocked, page, 'blocks.id');
}

export const searchPeople = (call, { name, ...page }) =>
  pageOfPeople(call, findablePeople(call).where(isNamedLike(name)), page, 'users.id');

export async function suggestPeople(call) {
  const { caller } = call;
  const recent = sql.lit(RECENT_ROWS_CONSIDERED);
  const posters = sql`array(select author_id from posts where not hidden order by id desc limit ${recent})`;
  const newcomers = sql`array(select id from users order by id desc limit ${recent})`;
  const rows = await findablePeople(call)
    .where(sql`users.id = any(${posters} || ${newcomers})`)
    .where(sql`not ${isFollowing(caller.id, personId)}`)
    .orderBy(sql`users.id = any(${posters})`, 'desc')
    .orderBy(sql`city = (select city from users me where me.id = ${caller.id})`, 'desc')
    .orderBy('users.id', 'desc')
    .limit(SUGGESTIONS)
    .execute();
  return wholeList(rows.map((row) => presentPerson(call, row)));
}
