import { stageOfRefund } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { paginate } from '../../platform/database/index.js';
import { nameOfUser } from '../../platform/database/userRows.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { claimCodeOf } from '../account/index.js';

// Naming `settled_at` lets the small index of open refunds be used.
const OWED = sql`settled_at is null and status = 'owed'`;
export const IS_AT_STAGE = {
  owed: OWED,
  to_choose: sql`${OWED} and way is null`,
  at_counter: sql`${OWED} and way = 'counter'`,
  to_transfer: sql`${OWED} and way = 'account' and batch_id is null`,
  at_bank: sql`${OWED} and batch_id is not null`,
  sending: sql`settled_at is null and status = 'sending'`,
  returned: sql`status = 'returned'`,
  paid_out: sql`status = 'paid_out'`,
};

export const refunds = (db) =>
  db
    .selectFrom('refunds')
    .selectAll()
    .select([
      sql`(select description from payments where id = payment_id)`.as('description'),
      nameOfUser('userId').as('riderName'),
      nameOfUser('recordedBy').as('paidByName'),
    ]);

export const getAnyRefund = async ({ db }, id) =>
  orNotFound(await refunds(db).where('id', '=', id).executeTakeFirst());

export const listAllRefunds = ({ db }, { stage, ...page }) =>
  paginate(
    refunds(db).$if(stage, (all) => all.where(IS_AT_STAGE[stage])),
    page,
  );

const ownRefunds = ({ db, caller }) => refunds(db).where('userId', '=', caller.id);

const presentToRider = (call, refund) => ({
  ...refund,
  claimCode: stageOfRefund(refund) === 'at_counter' ? claimCodeOf(call, refund.id) : null,
});

export const getRefund = async (call, { id }) =>
  presentToRider(call, orNotFound(await ownRefunds(call).where('id', '=', id).executeTakeFirst()));

export const listRefunds = (call, page) =>
  paginate(ownRefunds(call), page, { present: (refund) => presentToRider(call, refund) });
