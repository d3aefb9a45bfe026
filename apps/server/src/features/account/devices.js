import { toIso } from '@bus-ticket-running/rules';
import { compiledOnce, isAnyOf } from '../../platform/database/index.js';

export const findDevices = compiledOnce((db, ids) =>
  db
    .selectFrom('devices')
    .select(['id', 'userId', 'signInId', 'scanKey', 'lastContactAt'])
    .where(isAnyOf('id', ids)),
);

const advanceContact = compiledOnce((db, ids, at) =>
  db
    .updateTable('devices')
    .set({ lastContactAt: at })
    .where(isAnyOf('id', ids))
    .where('lastContactAt', '<', at),
);

/** From now on, these phones cannot claim to have scanned any earlier. */
export const recordContact = ({ db, now }, ids) => advanceContact.send(db, ids, toIso(now));
