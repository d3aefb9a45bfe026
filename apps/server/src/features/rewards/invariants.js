import { sql } from 'kysely';
import { tallyOf } from '../../platform/counting/tallies.js';

export const rewardInvariants = {
  "Each reward's stock taken is its redemptions that stand": sql`
    select id from rewards join quotas using (id)
    left join (
      select reward_id as id, count(*) as held from redemptions where status <> 'cancelled' group by 1
    ) counted using (id)
    where taken <> coalesce(held, 0)`,

  "Each voucher's stock is its unused codes": sql`
    select id from rewards join quotas using (id)
    left join (
      select reward_id as id, count(*) as unused from voucher_codes where redemption_id is null group by 1
    ) codes using (id)
    where coalesce(unused, 0) <> case when type = 'merch' then 0 else capacity - taken end`,

  'Each issued redemption holds a code of its reward': sql`
    select redemptions.id from redemptions left join voucher_codes on redemption_id = redemptions.id
    where status = 'issued' and voucher_codes.reward_id is distinct from redemptions.reward_id`,

  'Each redemption was charged its cost once, and nothing else was': sql`
    select coalesce(id, ref_id) as id from redemptions
    full join (
      select ref_id, -sum(delta) as charged from points_ledger where reason = 'redeem' group by 1
    ) ledger on ref_id = id
    where charged is distinct from cost_points`,

  'A redemption has had its points back, once, if and only if it is cancelled': sql`
    select id from redemptions
    left join (
      select ref_id as id, sum(delta) as returned from points_ledger where reason = 'refund' group by 1
    ) ledger using (id)
    where coalesce(returned, 0) <> case when status = 'cancelled' then cost_points else 0 end`,

  "Each badge's count of holders is the riders who hold it": sql`
    select id from badges where ${tallyOf('badges.id')} <> (select count(*) from user_badges where badge_id = badges.id)`,
};
