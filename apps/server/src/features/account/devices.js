import { toIso } from '@bus-ticket-running/rules';
import { compiledOnce, isAnyOf } from '../../platform/database/index.js';

export const findDevice = (db, id) =>
  db
    .selectFrom('devices')
    .select(['id', 'userId', 'scanKey', 'lastContactAt'])
    .where('id', '=', id)
    .executeTakeFirst();

const advanceContact = compiledOnce((db, ids, at) =>
  db
    .updateTable('devices')
    .set({ lastContactAt: at })
    .where(isAnyOf('id', ids))
    .where('lastContactAt', '<', at),
);

/** From now on, these phones cannot claim to have scanned any earlier. */
export const recordContact = ({ db, now }, ids) => advanceContact.send(db, ids, toIso(now));
