import { localDate, startOfDate, toIso, zoneOfNetwork } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { lockNetwork } from './networks.js';
import { requireRoute } from './routes.js';

/** When a price change dated `startsOn` takes effect. Today means now: the past is never repriced. */
export function startOfChange({ now }, networkCode, startsOn) {
  const zone = zoneOfNetwork(networkCode);
  if (startsOn && startsOn < localDate(now, zone)) throw new Refusal('date_in_past');
  return toIso(startsOn ? Math.max(now, startOfDate(startsOn, zone)) : now);
}

const isListed = sql`not exists (select from routes r
  where r.withdrawn and r.network_code = fares.network_code and r.code = fares.route_code)`;

export function listFares({ db }, { networkCode, ...page }) {
  const fares = db
    .selectFrom('fares')
    .selectAll()
    .where(isListed)
    .$if(networkCode, (query) => query.where('networkCode', '=', networkCode));
  return paginate(fares, page, { order: { by: ['startsAt', 'id'], direction: 'desc' } });
}

export async function scheduleFare(work, { networkCode, routeCode, fareIdr, startsOn }) {
  await lockNetwork(work, networkCode);
  if (routeCode !== null) await requireRoute(work.db, networkCode, routeCode);
  const fare = {
    id: newId(),
    networkCode,
    routeCode,
    fareIdr,
    startsAt: startOfChange(work, networkCode, startsOn),
  };
  await work.db.insertInto('fares').values(fare).execute();
  work.broadcast('networks');
  return fare;
}

export async function cancelFare(work, { id }) {
  const fare = orNotFound(
    await work.db.deleteFrom('fares').where('id', '=', id).returningAll().executeTakeFirst(),
  );
  if (Date.parse(fare.startsAt) <= work.now) throw new Refusal('already_started');
  work.broadcast('networks');
}
