import { sql } from 'kysely';

export const passInvariants = {
  'Each paid top-up, less its refunds, reached its balance, and nothing else did': sql`
    select coalesce(id, credited_for) as id
    from (select * from payments where purpose = 'topup' and paid_at is not null and failure is null) paid
    full join (
      select ref_id as credited_for, user_id, network_code, sum(delta_idr) as total from money_ledger
      where kind in ('top_up', 'counter_top_up', 'top_up_refund') group by 1, 2, 3
    ) ledger on (credited_for, ledger.user_id, ledger.network_code) = (id, paid.user_id, paid.network_code)
    where total is distinct from amount_idr - refunded_idr`,

  'Each ticket bought from a balance was charged once, and refunded if it says so': sql`
    select coalesce(id, ref_id) as id
    from (select * from tickets where paid_with = 'balance') sold
    full join (
      select ref_id, -sum(delta_idr) as charged from money_ledger where kind in ('ticket', 'ticket_refund') group by 1
    ) ledger on ref_id = id
    where charged is distinct from case when status = 'refunded' then 0 else price_idr end`,

  'Each paid ticket checkout has its ticket, refunded together': sql`
    select coalesce(paid.id, sold.id) as id
    from (select * from payments where purpose = 'ticket' and paid_at is not null and failure is null) paid
    full join (select * from tickets where paid_with = 'checkout') sold on sold.payment_id = paid.id
    where price_idr is distinct from amount_idr or (paid.status = 'refunded') <> (sold.status = 'refunded')`,
};
