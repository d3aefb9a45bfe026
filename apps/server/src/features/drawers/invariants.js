import { sql } from 'kysely';

export const drawerInvariants = {
  "Each shift's totals are the cash that went through it": sql`
    select id from shifts
    left join (
      select shift_id, sum(greatest(delta_idr, 0)) as taken, sum(greatest(-delta_idr, 0)) as paid_out
      from cash_movements group by 1) moved on shift_id = id
    where (taken_idr, paid_out_idr) is distinct from (taken, paid_out)`,

  'All cash taken or paid out is in the drawer of whoever handled it': sql`
    select id from (
      select id, recorded_by as cashier_id, amount_idr as delta_idr from payments where method = 'counter'
      union all
      select id, paid_by, -amount_idr from refund_claims where paid_by is not null
      union all
      select case when owed_at is null then payment_id else id end, recorded_by, -amount_idr
      from refunds where way = 'counter' and recorded_by is not null
      union all
      select ref_id, cashier_id, -delta_idr from cash_movements join shifts on shifts.id = shift_id) cash
    group by id, cashier_id having sum(delta_idr) <> 0`,
};
