import { fareAt } from '@bus-ticket-running/rules';
import { compiledOnce } from '../../platform/database/index.js';
import { groupBy, indexBy } from '../../platform/lists.js';

const selectNetworks = compiledOnce((db) => db.selectFrom('networks').selectAll().orderBy('code'));
const selectFares = compiledOnce((db) => db.selectFrom('fares').selectAll().orderBy('id'));

/** Both networks by code, each with its settings and dated `fares`. Never cached: money rests on them. */
export async function loadNetworks({ db, now }) {
  const [networks, fares] = await Promise.all([selectNetworks(db), selectFares(db)]);
  const faresOf = groupBy(fares, (fare) => fare.networkCode);
  const present = (network) => ({
    ...network,
    id: network.code,
    currency: 'IDR',
    fares: faresOf(network.code),
    fareIdr: fareAt(faresOf(network.code), null, now),
  });
  return indexBy(networks.map(present), (network) => network.code);
}

export const listNetworks = async (call) => ({
  items: [...(await loadNetworks(call)).values()],
  nextCursor: null,
});

export async function updateNetwork(work, { code, ...settings }) {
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
