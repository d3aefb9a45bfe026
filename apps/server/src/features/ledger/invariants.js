import { sql } from 'kysely';

// A partition starts with a hash only because integers sort much faster than ids.
export const ledgerInvariants = {
  'Each balance is the sum of its ledger rows': sql`
    select user_id as id from pass_accounts
    left join (select user_id, network_code, sum(delta_idr) as total from money_ledger group by 1, 2) ledger
      using (user_id, network_code)
    where balance_idr <> coalesce(total, 0)`,

  'Each money row carries on from the one before': sql`
    select id from (
      select id, balance_after_idr - delta_idr as claimed,
        lag(balance_after_idr, 1, 0) over (partition by uuid_hash(user_id), user_id, network_code order by created_at, id) as actual
      from money_ledger) chain
    where claimed <> actual`,

  'Each move takes from one network what it gives the other': sql`
    select ref_id as id from money_ledger where kind in ('move_in', 'move_out')
    group by ref_id having sum(delta_idr) <> 0 or count(distinct network_code) <> 2`,

  "Each rider's points and XP are the sums of their ledger rows": sql`
    select id from users
    left join (select user_id, sum(delta) as total, sum(xp_delta) as total_xp from points_ledger group by 1) ledger
      on ledger.user_id = users.id
    where points <> coalesce(total, 0) or xp <> coalesce(total_xp, 0)`,

  'Spent and returned points give no XP': sql`
    select id from points_ledger
    where (reason in ('redeem', 'booking') and xp_delta <> 0) or (reason = 'refund' and xp_delta > 0)`,

  'Each points row carries on from the one before': sql`
    select id from (
      select id, balance_after - delta as claimed,
        lag(balance_after, 1, 0) over (partition by uuid_hash(user_id), user_id order by id) as actual
      from points_ledger) chain
    where claimed <> actual`,
};
