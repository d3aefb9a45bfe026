import {
  BEST_DISTANCES_M,
  localDate,
  recentMonths,
  recentWeeks,
  startOfDate,
  sumOf,
  toIso,
  zoneOfCity,
} from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { localTime } from '../../platform/database/index.js';
import { getUser } from '../account/index.js';

const PERIODS_SHOWN = 12;
const FIGURES = ['runs', 'distanceM', 'movingSec', 'elevGainM'];

const totals = sql`count(*) as runs, coalesce(sum(distance_m), 0) as distance_m,
  coalesce(sum(moving_sec), 0) as moving_sec, coalesce(sum(elev_gain_m), 0) as elev_gain_m`;

export const pointsEarnedOn = (userId, day) =>
  sql`(select coalesce(sum(points), 0) from run_earnings where user_id = ${userId} and day = ${day})`;

/** Shortest first, with `longest` last. Of equal efforts the earlier holds the best. */
export async function findBests(db, userId) {
  const { rows } = await sql`
    (select distinct on (name) name, id as run_id, started_at, distance_m, seconds::int
      from runs, jsonb_each_text(best_efforts) effort (name, seconds)
      where user_id = ${userId} order by name, seconds::int, started_at)
    union all
    (select 'longest', id, started_at, distance_m, moving_sec from runs
      where user_id = ${userId} order by distance_m desc, started_at limit 1)`.execute(db);
  return [...Object.keys(BEST_DISTANCES_M), 'longest']
    .flatMap((name) => rows.filter((row) => row.name === name))
    .map((best) => ({ ...best, distanceM: BEST_DISTANCES_M[best.name] ?? best.distanceM }));
}

function addUp(days, { from, until }) {
  const within = days.filter(({ day }) => day >= from && day < until);
  return { from, ...Object.fromEntries(FIGURES.map((name) => [name, sumOf(within, (day) => day[name])])) };
}

/** A run belongs to the day on which it began, in the zone of the runner's city. */
export async function getRunStats(call) {
  const { db, caller, now } = call;
  const zone = zoneOfCity((await getUser(call, caller.id)).city);
  const today = localDate(now, zone);
  const [weeks, months] = [recentWeeks(today, PERIODS_SHOWN), recentMonths(today, PERIODS_SHOWN)];
  const [whole, { rows: days }, bests] = await Promise.all([
    sql`select ${totals}, ${pointsEarnedOn(caller.id, today)} as points_today from runs where user_id = ${caller.id}`.execute(
      db,
    ),
    sql`select ${localTime('started_at', zone)}::date as day, ${totals} from runs
      where user_id = ${caller.id} and started_at >= ${toIso(startOfDate(months.at(-1).from, zone))}
      group by 1`.execute(db),
    findBests(db, caller.id),
  ]);
  const { pointsToday, ...total } = whole.rows[0];
  return {
    total,
    weeks: weeks.map((week) => addUp(days, week)),
    months: months.map((month) => addUp(days, month)),
    bests,
    pointsToday,
  };
}
