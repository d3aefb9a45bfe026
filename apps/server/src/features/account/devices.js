import { toIso } from '@bus-ticket-running/rules';
import { isAnyOf } from '../../platform/database/index.js';
import { indexBy } from '../../platform/lists.js';

export async function findDevices(db, ids) {
  if (ids.length === 0) return new Map();
  const devices = await db
    .selectFrom('devices')
    .select(['id', 'userId', 'scanKey', 'lastContactAt'])
    .where(isAnyOf('id', ids))
    .execute();
  return indexBy(devices, (device) => device.id);
}

/** From now on, these phones cannot claim to have scanned any earlier. */
export async function recordContact({ db, now }, ids) {
  if (ids.length === 0) return;
  await db
    .updateTable('devices')
    .set({ lastContactAt: toIso(now) })
    .where(isAnyOf('id', ids))
    .where('lastContactAt', '<', toIso(now))
    .execute();
}
