import { sql } from 'kysely';

export const paymentInvariants = {
  "Each payment's refunds add up to what it says was refunded": sql`
    select id from payments
    left join (select payment_id, sum(amount_idr) as total from refunds group by 1) sent on payment_id = id
    where refunded_idr <> coalesce(total, 0) or (status = 'refunded') <> (refunded_idr = amount_idr)`,

  'Money that arrived either bought something or went back': sql`
    select id from payments
    where (paid_at is not null) <> (status in ('paid', 'refunded')) or (status = 'paid' and failure is not null)`,
};
