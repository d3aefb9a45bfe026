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
import { compiledOnce } from '../../platform/database/index.js';
import { distinct } from '../../platform/lists.js';
import { getUser } from '../account/index.js';

const PERIODS_SHOWN = 12;
const FIGURES = ['runs', 'distanceM', 'movingSec', 'elevGainM'];

export const pointsEarnedOn = (userId, day) =>
  sql`(select coalesce(sum(points), 0) from run_earnings where user_id = ${userId} and day = ${day})`;

// The name is written into the text, so that each distance's own index serves.
function bestOver(name, userId) {
  const seconds = sql`(best_efforts ->> ${sql.lit(name)})::int`;
  return sql`(
    select ${sql.lit(name)} as name, id as run_id, started_at, ${sql.lit(BEST_DISTANCES_M[name])} as distance_m,
      ${seconds} as seconds
    from runs where user_id = ${userId} and best_efforts ? ${sql.lit(name)} and not is_too_fast
    order by ${seconds}, started_at limit 1)`;
}

/** Shortest first, with `longest` last. Of equal efforts the earlier holds the best. */
export const findBests = compiledOnce((db, userId) => {
  const bests = Object.keys(BEST_DISTANCES_M).map((name) => bestOver(name, userId));
  return sql`
    select * from (
      ${sql.join(bests, sql` union all `)}
      union all (select 'longest', id, started_at, distance_m, moving_sec from runs
        where user_id = ${userId} and not is_too_fast order by distance_m desc, started_at limit 1)
    ) bests order by name = 'longest', distance_m`;
});

/** The runner's figures for each stretch between these dates, which `from` gives; it is empty before the first. */
async function sumBetween(db, userId, dates, zone) {
  const starts = dates.map((date) => toIso(startOfDate(date, zone)));
  const { rows } = await sql`
    select width_bucket(started_at, ${starts}::timestamptz[]) as stretch, count(*) as runs,
      sum(distance_m) as distance_m, sum(moving_sec) as moving_sec, sum(elev_gain_m) as elev_gain_m
    from runs where user_id = ${userId} group by 1`.execute(db);
  return rows.map((row) => ({ ...row, from: dates[row.stretch - 1] ?? '' }));
}

const addUp = (stretches) =>
  Object.fromEntries(FIGURES.map((name) => [name, sumOf(stretches, (stretch) => stretch[name])]));

/** A run belongs to the day on which it began, in the zone of the runner's city. */
export async function getRunStats(call) {
  const { db, caller, now } = call;
  const zone = zoneOfCity((await getUser(call, caller.id)).city);
  const today = localDate(now, zone);
  const [weeks, months] = [recentWeeks(today, PERIODS_SHOWN), recentMonths(today, PERIODS_SHOWN)];
  const dates = distinct([...weeks, ...months].flatMap(({ from, until }) => [from, until])).sort();
  const [
    stretches,
    bests,
    {
      rows: [{ pointsToday }],
    },
  ] = await Promise.all([
    sumBetween(db, caller.id, dates, zone),
    findBests(db, caller.id),
    sql`select ${pointsEarnedOn(caller.id, today)} as points_today`.execute(db),
  ]);
  const figuresOf = ({ from, until }) => ({
    from,
    ...addUp(stretches.filter((stretch) => stretch.from >= from && stretch.from < until)),
  });
  return {
    total: addUp(stretches),
    weeks: weeks.map(figuresOf),
    months: months.map(figuresOf),
    bests,
    pointsToday,
  };
}
