import { sql } from 'kysely';

export const accountInvariants = {
  'Each refund claim is what left a balance for it': sql`
    select coalesce(id, ref_id) as id from refund_claims
    full join (select ref_id, -sum(delta_idr) as moved from money_ledger where kind = 'claim' group by 1) ledger
      on ref_id = id
    where amount_idr is distinct from coalesce(moved, 0)`,

  'A deleted account holds no money and waits for none': sql`
    select id from users where deleted_at is not null and (
      exists (select from pass_accounts where user_id = users.id and balance_idr > 0)
      or exists (select from payments where user_id = users.id and status = 'pending'))`,
};
