import { paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { invalidField, orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../platform/calls/staleSaves.js';
import { giveFirstValidators } from './newValidators.js';
import { loadFareLookup, lockNetwork } from './networks.js';

export const routes = (db) => db.selectFrom('routes').selectAll().where('withdrawn', '=', false);

/** Codes with one key read alike on a bus, so a network may have only one of them. */
export const codeKeyOf = (code) =>
  code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Cf}]/gu, '');

export const withFare = (fareOf) => (route) => ({ ...route, fareIdr: fareOf(route.networkCode, route.code) });

const everyRouteOf = (db, networkCode) =>
  db.selectFrom('routes').selectAll().where('networkCode', '=', networkCode);

const findRoute = (db, networkCode, code) =>
  everyRouteOf(db, networkCode).where('code', '=', code).executeTakeFirst();

export const findRouteName = async (db, networkCode, code) => (await findRoute(db, networkCode, code)).name;

export async function requireRoute(db, networkCode, code) {
  const route = await findRoute(db, networkCode, code);
  if (!route || route.withdrawn) throw invalidField('routeCode', 'unknown_route');
}

export async function listRoutes(call, { networkCode, ...page }) {
  const query = routes(call.db).$if(networkCode, (all) => all.where('networkCode', '=', networkCode));
  const order = { by: ['networkCode', 'sortKey'], direction: 'asc' };
  return paginate(query, page, { order, present: withFare(await loadFareLookup(call)) });
}

export async function getRoute(call, { id }) {
  const route = orNotFound(await routes(call.db).where('id', '=', id).executeTakeFirst());
  return withFare(await loadFareLookup(call))(route);
}

export async function createRoute(work, route) {
  await lockNetwork(work, route.networkCode);
  const stored = await everyRouteOf(work.db, route.networkCode).execute();
  const namesake = stored.find(({ code }) => codeKeyOf(code) === codeKeyOf(route.code));
  if (namesake && !namesake.withdrawn) throw new Refusal('already_exists', { fields: { code: 'taken' } });

  const { id, code } = namesake ?? { id: newId(), code: route.code };
  const row = { color: null, ...route, id, code, inService: true, withdrawn: false };
  await work.db
    .insertInto('routes')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await giveFirstValidators(work.db, route.networkCode, [code]);
  work.broadcast('networks');
  return getRoute(work, { id });
}

export async function updateRoute(work, route) {
  await work.db.selectFrom('routes').select('id').where('id', '=', route.id).forNoKeyUpdate().execute();
  await refuseStaleSave(work, () => getRoute(work, route));
  await work.db.updateTable('routes').set(route).where('id', '=', route.id).execute();
  work.broadcast('networks');
  return getRoute(work, route);
}
