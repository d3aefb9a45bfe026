import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { compiledOnce } from '../../platform/database/index.js';

export const findDevice = (db, id) =>
  db
    .selectFrom('devices')
    .select(['id', 'userId', 'scanKey', 'lastContactAt'])
    .where('id', '=', id)
    .executeTakeFirst();

const advanceContact = compiledOnce(
  (db, ids, at) => sql`
    with advanced as (update devices set last_contact_at = ${at} where id = any(${ids}) and last_contact_at < ${at})
    select id, last_contact_at from devices where id = any(${ids})`,
);

/** From now on, these phones cannot claim to have scanned any earlier. Gives their contact before this, by id. */
export async function recordContact({ db, now }, ids) {
  const before = await advanceContact(db, ids, toIso(now));
  return new Map(before.map(({ id, lastContactAt }) => [id, lastContactAt]));
}
