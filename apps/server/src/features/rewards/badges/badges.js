import { MAX_BADGES } from '@bus-ticket-running/contract';
import { BADGE_MEASURES, NETWORK_CODES } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { NIL as BEFORE_ALL_IDS } from 'uuid';
import { wholeList } from '../../../platform/database/index.js';
import { newId } from '../../../platform/ids.js';
import { invalidField, orNotFound, Refusal } from '../../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../../platform/calls/staleSaves.js';
import { tallyOf } from '../../../platform/counting/tallies.js';
import { isVisibleTo } from '../../community/index.js';
import { awardBadges } from './awards.js';
import { measureUser } from './measures.js';

const badges = (db) =>
  db
    .selectFrom('badges')
    .selectAll('badges')
    .select(sql`measure || ' >= ' || threshold`.as('rule'))
    .orderBy(sql`array_position(${BADGE_MEASURES}::text[], measure)`)
    .orderBy('threshold')
    .orderBy('id');

const badgesFor = (db, userId) =>
  badges(db)
    .leftJoin('userBadges', (join) => join.onRef('badgeId', '=', 'id').on('userId', '=', userId))
    .select('earnedAt')
    .where('published', '=', true);

const managedBadges = (db) =>
  badges(db).select([
    tallyOf('badges.id').as('holders'),
    sql`catch_up_after_id is not null`.as('isCatchingUp'),
  ]);

export async function listBadges(call) {
  const userId = call.caller.id;
  let found = await badgesFor(call.db, userId).execute();
  // A long history has earned its badges, and need not be counted again.
  const unearned = found.filter(({ earnedAt }) => !earnedAt).map(({ measure }) => measure);
  const figures = await measureUser(call.db, userId, unearned);
  if (found.some(({ earnedAt, measure, threshold }) => !earnedAt && figures[measure] >= threshold)) {
    await call.transact((work) => awardBadges(work, [userId], BADGE_MEASURES));
    found = await badgesFor(call.db, userId).execute();
  }
  const progressOf = ({ earnedAt, measure, threshold }) =>
    earnedAt ? threshold : Math.min(figures[measure] ?? 0, threshold);
  return wholeList(found.map((badge) => ({ ...badge, progress: progressOf(badge) })));
}

export async function listUserBadges(call, { id }) {
  const person = call.db.selectFrom('users').select('id').where('id', '=', id);
  orNotFound(await person.where(isVisibleTo(call.caller.id, id)).executeTakeFirst());
  return wholeList(await badgesFor(call.db, id).where('earnedAt', 'is not', null).execute());
}

export const listAllBadges = async ({ db }) => wholeList(await managedBadges(db).execute());

function checkRule({ measure, threshold }) {
  if (measure === 'networks' && threshold > NETWORK_CODES.length) {
    throw invalidField('threshold', 'more_than_networks');
  }
}

/** Where `catchUp` goes on from: the start, if the change lets anyone new qualify. */
function catchUpPointOf(badge, before) {
  if (!badge.published) return null;
  const isEasier =
    !before?.published || badge.measure !== before.measure || badge.threshold < before.threshold;
  return isEasier ? BEFORE_ALL_IDS : before.catchUpAfterId;
}

const getManagedBadge = ({ db }, id) => managedBadges(db).where('id', '=', id).executeTakeFirst();

function markBadgeStale(work, id) {
  work.broadcast('badges');
  return getManagedBadge(work, id);
}

export async function createBadge(work, input) {
  checkRule(input);
  const existing = await work.db.selectFrom('badges').select('id').execute();
  if (existing.length >= MAX_BADGES) throw new Refusal('too_many_badges');
  const badge = { id: newId(), ...input, catchUpAfterId: catchUpPointOf(input) };
  await work.db.insertInto('badges').values(badge).execute();
  return markBadgeStale(work, badge.id);
}

export async function updateBadge(work, { id, ...changes }) {
  const stored = work.db.selectFrom('badges').selectAll().where('id', '=', id);
  const before = orNotFound(await stored.forNoKeyUpdate().executeTakeFirst());
  await refuseStaleSave(work, () => getManagedBadge(work, id));
  const badge = { ...before, ...changes };
  checkRule(badge);
  await work.db
    .updateTable('badges')
    .set({ ...changes, catchUpAfterId: catchUpPointOf(badge, before) })
    .where('id', '=', id)
    .execute();
  return markBadgeStale(work, id);
}
