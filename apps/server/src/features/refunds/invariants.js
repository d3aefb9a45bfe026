import { sql } from 'kysely';

const differFromLedger = (refundsWanted, kind, sign) => sql`
  select coalesce(id, ref_id) as id
  from (select * from refunds where ${refundsWanted}) refund
  full join (
    select ref_id, user_id, sum(delta_idr) as total from money_ledger where kind = ${sql.lit(kind)} group by 1, 2
  ) ledger on (ref_id, ledger.user_id) = (id, refund.user_id)
  where total is distinct from amount_idr * ${sql.lit(sign)}`;

export const refundInvariants = {
  'Each refund taken to a pass reached it once, and no other did': differFromLedger(
    sql`way = 'pass'`,
    'owed_refund',
    1,
  ),

  'Each refund with no payment is what was withdrawn from a balance': differFromLedger(
    sql`payment_id is null`,
    'withdrawal',
    -1,
  ),

  'Each refund is paid in one way, and one paid by hand says by whom': sql`
    select id from refunds where not coalesce(case status
      when 'owed' then owed_at is not null and (way is null or way = 'counter' or account is not null)
      when 'paid_out' then way = 'pass' or (way = 'counter' and (recorded_by is not null or owed_at is null))
        or (way = 'account' and (recorded_by, batch_id, reference) is not null)
      else way is null and owed_at is null end, false)`,
};
