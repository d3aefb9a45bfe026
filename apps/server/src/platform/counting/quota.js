import { sql } from 'kysely';
import { compiledOnce, insertMany, isAnyOf } from '../database/index.js';

// A limited number of something. Counting rows and then inserting one oversells; here the count is one
// row, whose constraint fails any transaction that would take more than there is.

/** Each is `{id, capacity}`. */
export const openQuotas = (db, quotas) => insertMany(db, 'quotas', quotas);

export const removeQuotas = (db, ids) => db.deleteFrom('quotas').where(isAnyOf('id', ids)).execute();

const change = compiledOnce(
  (db, id, count) => sql`update quotas set taken = taken + ${count} where id = ${id}`,
);

export const takeFromQuota = (db, id, count) => change.send(db, id, count);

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
