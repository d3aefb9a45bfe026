import { paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { invalidField, orNotFound, Refusal } from '../../platform/refusal.js';
import { refuseStaleSave } from '../../platform/staleSaves.js';
import { giveFirstValidators } from './newValidators.js';
import { loadFareLookup } from './networks.js';

export const routes = (db) => db.selectFrom('routes').selectAll();

export const withFare = (fareOf) => (route) => ({ ...route, fareIdr: fareOf(route.networkCode, route.code) });

const findRoute = (db, networkCode, code) =>
  routes(db).where('networkCode', '=', networkCode).where('code', '=', code).executeTakeFirst();

export const findRouteName = async (db, networkCode, code) => (await findRoute(db, networkCode, code)).name;

export async function requireRoute(db, networkCode, code) {
  if (!(await findRoute(db, networkCode, code))) throw invalidField('routeCode', 'unknown_route');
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
  if (await findRoute(work.db, route.networkCode, route.code)) {
    throw new Refusal('already_exists', { fields: { code: 'taken' } });
  }
  const id = newId();
  await work.db
    .insertInto('routes')
    .values({ id, ...route })
    .execute();
  await giveFirstValidators(work.db, route.networkCode, [route.code]);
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
