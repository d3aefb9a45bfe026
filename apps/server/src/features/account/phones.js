import { sql } from 'kysely';
import { paginate } from '../../platform/database/index.js';
import { orNotFound } from '../../platform/errors/refusal.js';

const LATEST_FIRST = { by: ['signedInAt', 'id'], direction: 'desc' };

export function listPhones({ db, caller }, page) {
  const signedIn = db
    .selectFrom('devices')
    .select(['id', 'name', 'signedInWith', 'signedInAt', 'refreshedAt as lastUsedAt'])
    .select(sql`id = ${caller.deviceId}`.as('isCurrent'))
    .where('userId', '=', caller.id)
    .where('signInId', 'is not', null);
  return paginate(signedIn, page, { order: LATEST_FIRST });
}

async function changeOwnPhone(work, id, changes) {
  const { db, caller } = work;
  const own = db.updateTable('devices').set(changes).where('id', '=', id).where('userId', '=', caller.id);
  orNotFound(await own.returning('id').executeTakeFirst());
  // A phone that has been signed out finds out as it fetches.
  work.markStale(caller.id, 'me');
}

export const nameThisPhone = (work, { name }) => changeOwnPhone(work, work.caller.deviceId, { name });

export const signOutPhone = (work, { id }) => changeOwnPhone(work, id, { signInId: null });
