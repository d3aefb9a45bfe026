import { sql } from 'kysely';

// "order by" has a million trips summed by sorting, not hashing.
export const boardingInvariants = {
  'Each paid trip was charged its fare once, and nothing else was': sql`
    select coalesce(id, ref_id) as id from trips
    full join (
      select ref_id, -sum(delta_idr) as charged from money_ledger where kind in ('fare', 'fare_refund')
      group by 1 order by 1
    ) ledger on ref_id = id
    where id is null or coalesce(charged, 0) <> case when status = 'paid' then fare_idr else 0 end`,

  'Each trip earned its points once': sql`
    select coalesce(id, ref_id) as id from trips
    full join (
      select ref_id, sum(delta) as earned from points_ledger where reason = 'trip' group by 1 order by 1
    ) ledger on ref_id = id
    where coalesce(earned, 0) is distinct from points_earned`,

  "Each rider's debt is the sum of their owed rides": sql`
    select user_id as id from pass_accounts
    left join (select user_id, network_code, sum(fare_idr) as total from trips where status = 'owed' group by 1, 2) owed
      using (user_id, network_code)
    where owed_idr <> coalesce(total, 0)`,

  "Each ticket's rides are its trips": sql`
    select id from tickets
    left join (
      select ticket_id, count(*) as rides from trips where ticket_id is not null and status <> 'refunded' group by 1
    ) taken on ticket_id = id
    where rides_taken <> coalesce(taken.rides, 0)`,
};
