import { toIso } from '@bus-ticket-running/rules';
import { newId } from '../../platform/ids.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { openAccounts, progressOf } from '../ledger/index.js';
import { mediaUrl } from '../media/index.js';
import { inherit } from './carryOvers.js';
import { readIdentifier } from './identifiers.js';

export const findUser = (db, { column, value }) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

export const findUserByIdentifier = (db, typed) => findUser(db, readIdentifier(typed));

/** The new user, or undefined if their phone number or e-mail is taken. */
export async function createUser(work, fields) {
  const user = await work.db
    .insertInto('users')
    .values({ id: newId(), ...fields, createdAt: toIso(work.now) })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) await openAccounts(work, user.id);
  if (user?.role === 'rider') await inherit(work, user);
  return user;
}

export async function getUser({ db, origin }, id) {
  const { passwordHash, ...user } = orNotFound(await findUser(db, { column: 'id', value: id }));
  return {
    ...user,
    ...progressOf(user),
    avatarUrl: mediaUrl(origin, user.avatar),
    authId: user.id,
    hasPassword: passwordHash !== null,
  };
}

export async function changeUser(work, id, changes) {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await work.db.updateTable('users').set(changes).where('id', '=', id).execute();
  work.markStale(id, 'me');
}

export async function updateMe(work, { displayName, city, units, hideRunEnds, mutedKinds }) {
  await changeUser(work, work.caller.id, { displayName, city, units, hideRunEnds, mutedKinds });
  return getUser(work, work.caller.id);
}
