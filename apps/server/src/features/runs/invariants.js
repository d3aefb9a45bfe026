import { RUN_POINTS_PER_DAY } from '@bus-ticket-running/rules';
import { sql } from 'kysely';

export const runInvariants = {
  "Each run's points are in its runner's ledger, once": sql`
    select coalesce(run_id, ref_id) as id from (select * from run_earnings where not is_carried_over) earning
    full join (
      select ref_id, user_id, sum(delta) as total from points_ledger
      where reason = 'run' and user_id not in (select id from users where deleted_at is not null) group by 1, 2
    ) ledger on (ledger.ref_id, ledger.user_id) = (earning.run_id, earning.user_id)
    where points is distinct from total`,

  'A run earned what it says, and no more than its kilometres': sql`
    select id from runs left join run_earnings on run_id = id
    where points_earned <> coalesce(points, 0) or points_earned > distance_m / 1000
      or (source = 'import' and points_earned > 0)`,

  "Nobody's runs earned more than a day's points": sql`
    select user_id as id from run_earnings group by user_id, day having sum(points) > ${sql.lit(RUN_POINTS_PER_DAY)}`,

  "Each entry's phone result is what its counted runs come to": sql`
    select entry.id from registrations entry join events on events.id = event_id
    left join (
      select registration_id, min(race_sec) as best_sec, sum(distance_m) as total_m
      from event_runs join runs on runs.id = run_id where standing = 'counted' group by 1
    ) counted on registration_id = entry.id and status <> 'cancelled'
    where phone_result is distinct from case when kind = 'race' then best_sec else total_m end`,

  'No run counts that is imported, or private and not entered, or too fast and not approved': sql`
    select run_id as id from event_runs join runs on runs.id = run_id
    join registrations on registrations.id = registration_id and status <> 'cancelled'
    where standing = 'counted' and (source = 'import' or (visibility = 'private' and not is_entered)
      or (doubtful_km_sec is not null and review is distinct from 'approved'))`,
};
