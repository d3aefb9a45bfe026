import { sql } from 'kysely';
import { compiledOnce, insertMany, isAnyOf } from './database/index.js';

// A limited number of something. Counting rows and then inserting one oversells; here the check and
// the change are one statement.

/** Each is `{id, capacity}`. */
export const openQuotas = (db, quotas) => insertMany(db, 'quotas', quotas);

export const removeQuotas = (db, ids) => db.deleteFrom('quotas').where(isAnyOf('id', ids)).execute();

const change = compiledOnce(
  (db, id, count) => sql`
    update quotas set taken = taken + ${count} where id = ${id} and taken + ${count} <= capacity returning id`,
);

/** Takes all of `count` or none, and says which. */
export const takeFromQuota = async (db, id, count) => (await change(db, id, count)).length > 0;

export const returnToQuota = (db, id, count) => change.send(db, id, -count);

/** False, with nothing changed, if more than `capacity` is taken. */
export async function resizeQuota(db, id, capacity) {
  const resize = db
    .updateTable('quotas')
    .set({ capacity })
    .where('id', '=', id)
    .where('taken', '<=', capacity);
  return (await resize.returning('id').execute()).length > 0;
}
