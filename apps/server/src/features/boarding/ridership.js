import { zoneOfNetwork } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { isWithin, localTime } from '../../platform/database/index.js';
import { reportSpan } from '../../platform/database/reportSpan.js';

export async function getRidership({ db }, { networkCode, from, to }) {
  const zone = zoneOfNetwork(networkCode);
  const span = reportSpan(from, to, zone);
  const { rows } = await sql`
    select route_code, date_part('hour', ${localTime('boardedAt', zone)}) as hour,
      count(*) as rides, sum(1 + companions) as riders
    from trips
    where network_code = ${networkCode} and status <> 'refunded' and ${isWithin('boardedAt', span)}
    group by 1, 2 order by 1, 2`.execute(db);
  return { cells: rows };
}
