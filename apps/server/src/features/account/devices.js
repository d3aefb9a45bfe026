import { toIso } from '@bus-ticket-running/rules';
import { compiledOnce, isAnyOf } from '../../platform/database/index.js';
import { answerInBatches } from '../../platform/calls/idempotency.js';
import { indexBy } from '../../platform/lists.js';
import { Refusal } from '../../platform/errors/refusal.js';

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

async function refuseSignedOut({ db }, requests) {
  const found = await findDevices(
    db,
    requests.map(({ caller }) => caller.deviceId),
  );
  const devices = indexBy(found, (device) => device.id);
  for (const request of requests) request.device = devices.get(request.caller.deviceId);
  return requests
    .filter(({ caller, device }) => device?.signInId !== caller.signInId)
    .map((request) => [request, new Refusal('sign_in_needed')]);
}

/** `answerInBatches` that checks each caller's sign-in under their lock, and gives each request its `device`. */
export const answerCallersInBatches = (transact, steps) =>
  answerInBatches(transact, { refuseEach: refuseSignedOut, ...steps });
