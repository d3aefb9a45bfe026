import { fareAt } from '@bus-ticket-running/rules';
import { compiledOnce, wholeList } from '../../platform/database/index.js';
import { invalidField } from '../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../platform/calls/staleSaves.js';

const selectWithFares = compiledOnce((db) =>
  db
    .selectFrom('networks')
    .leftJoin('fares', 'networkCode', 'code')
    .selectAll()
    .orderBy('code')
    .orderBy('id'),
);

/** Both networks by code, each with its settings and dated `fares`. Never cached: money rests on them. */
export async function loadNetworks({ db, now }) {
  const networks = new Map();
  for (const { id, networkCode, routeCode, fareIdr, startsAt, ...settings } of await selectWithFares(db)) {
    const { code } = settings;
    if (!networks.has(code))
      networks.set(code, { id: code, currency: 'IDR', fareIdr: null, fares: [], ...settings });
    if (id) networks.get(code).fares.push({ id, networkCode, routeCode, fareIdr, startsAt });
  }
  for (const network of networks.values()) network.fareIdr = fareAt(network.fares, null, now);
  return networks;
}

export const listNetworks = async (call) => wholeList([...(await loadNetworks(call)).values()]);

/** Guards a network's settings, its list of routes and its imports. */
export const lockNetwork = ({ db }, code) =>
  db.selectFrom('networks').select('code').where('code', '=', code).forNoKeyUpdate().execute();

/** One that is left as it was passes: the standard fare may have been cut below it, and riders pay the lower. */
function refuseDearConcessions(network, settings) {
  for (const field of ['studentFareIdr', 'seniorFareIdr']) {
    if (settings[field] !== network[field] && settings[field] > (network.fareIdr ?? Infinity))
      throw invalidField(field, 'above_full_fare');
  }
}

export async function updateNetwork(work, { code, ...settings }) {
  await lockNetwork(work, code);
  const network = (await loadNetworks(work)).get(code);
  await refuseStaleSave(work, () => network);
  refuseDearConcessions(network, settings);
  await work.db
    .updateTable('networks')
    .set({ code, ...settings })
    .where('code', '=', code)
    .execute();
  work.broadcast('networks');
  return (await loadNetworks(work)).get(code);
}

/** Gives a function from a network's and a route's code to the fare now. */
export async function loadFareLookup(call) {
  const networks = await loadNetworks(call);
  return (networkCode, routeCode) => fareAt(networks.get(networkCode).fares, routeCode, call.now);
}
