import { sumOf } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { lockUsers } from '../../platform/calls/work.js';
import { csvFile } from '../../platform/csv/csvFile.js';
import { isAnyOf } from '../../platform/database/index.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { newId } from '../../platform/ids.js';
import { dropPayoutRequests, refuseOwnPass } from '../drawers/index.js';
import { changeRefunds } from '../payments/index.js';
import { getAnyRefund, IS_AT_STAGE } from './queries.js';
import { lockRefund, paidOutNow } from './steps.js';

const BATCH_SIZE = 500;
const COUNT = sql`count(*)`.as('count');

const waiting = (db) => db.selectFrom('refunds').where(IS_AT_STAGE.to_transfer);
const atBank = (db) => db.selectFrom('refunds').where(IS_AT_STAGE.at_bank);

/** Comes before the export, so that no rider can take in another way what the bank is about to pay. */
export async function startTransfers(work) {
  const oldest = await waiting(work.db).select(['id', 'userId']).orderBy('id').limit(BATCH_SIZE).execute();
  await lockUsers(
    work,
    oldest.map((refund) => refund.userId),
  );
  const ids = oldest.map((refund) => refund.id);
  const batch = await waiting(work.db).selectAll().where(isAnyOf('id', ids)).execute();
  if (batch.length === 0) throw new Refusal('no_transfers');
  const id = newId();
  await changeRefunds(work, batch, { batchId: id });
  return { id, count: batch.length, totalIdr: sumOf(batch, (refund) => refund.amountIdr) };
}

export async function listTransferBatches({ db }) {
  const batches = atBank(db).select(['batchId as id', COUNT, sql`sum(amount_idr)`.as('totalIdr')]);
  return {
    items: await batches.groupBy('batchId').orderBy('batchId').execute(),
    waitingCount: (await waiting(db).select(COUNT).executeTakeFirst()).count,
  };
}

export async function exportTransfers({ db }, { id }) {
  const batch = await atBank(db).selectAll().where('batchId', '=', id).orderBy('id').execute();
  orNotFound(batch[0]);
  return csvFile(`transfers-${id}.csv`, [
    ['Bank or e-wallet', 'Account number', 'Account holder', 'Amount (IDR)', 'Refund id'],
    ...batch.map(({ account, ...refund }) => [
      account.provider,
      account.number,
      account.holder,
      refund.amountIdr,
      refund.id,
    ]),
  ]);
}

async function lockTransfer(work, { id, batchId }) {
  const refund = await lockRefund(work, id);
  if (refund.status !== 'owed' || refund.batchId !== batchId) throw new Refusal('refund_changed');
  return refund;
}

export async function markTransferPaid(work, { reference, ...transfer }) {
  const refund = await lockTransfer(work, transfer);
  refuseOwnPass(work, refund.userId);
  await dropPayoutRequests(work, refund.id);
  // A deleted rider's account was kept only for this.
  const account = sql`(select account from users where id = user_id and deleted_at is null)`;
  const paid = { ...paidOutNow(work), reference, account, recordedBy: work.caller.id };
  await changeRefunds(work, [refund], paid, 'payment_paid_out');
  return getAnyRefund(work, refund.id);
}

export async function markTransferFailed(work, transfer) {
  const refund = await lockTransfer(work, transfer);
  await changeRefunds(work, [refund], { way: null, account: null, batchId: null }, 'refund_transfer_failed');
  return getAnyRefund(work, refund.id);
}
