import { heldCashIdr, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { Refusal } from '../../platform/errors/refusal.js';
import { newId } from '../../platform/ids.js';

export function refuseOwnPass({ caller }, userId) {
  if (userId === caller.id) throw new Refusal('own_pass');
}

export async function findDrawerRoomIdr({ db, caller, settings }) {
  const shifts = await db
    .selectFrom('shifts')
    .select(['takenIdr', 'paidOutIdr'])
    .where('cashierId', '=', caller.id)
    .where('status', '<>', 'signed_off')
    .execute();
  return Math.max(0, settings.drawerLimitIdr - heldCashIdr(shifts));
}

export async function requireDrawerRoom(call, { userId, amountIdr }) {
  refuseOwnPass(call, userId);
  const roomIdr = await findDrawerRoomIdr(call);
  if (amountIdr > roomIdr)
    throw new Refusal('drawer_full', { details: { roomIdr, limitIdr: call.settings.drawerLimitIdr } });
}

/** The caller's open shift, which is opened if they have none. The update is there for its row lock. */
const lockOpenShift = ({ db, caller, now }) =>
  db
    .insertInto('shifts')
    .values({
      id: newId(),
      cashierId: caller.id,
      status: 'open',
      takenIdr: 0,
      paidOutIdr: 0,
      openedAt: toIso(now),
    })
    .onConflict((conflict) =>
      conflict.column('cashierId').where('status', '=', sql.lit('open')).doUpdateSet({ status: 'open' }),
    )
    .returningAll()
    .executeTakeFirst();

async function record({ db, now }, shift, totals, movement) {
  await db.updateTable('shifts').set(totals).where('id', '=', shift.id).execute();
  await db
    .insertInto('cashMovements')
    .values({ ...movement, shiftId: shift.id, createdAt: toIso(now) })
    .execute();
}

/** Puts a payment's cash in the caller's drawer, or refuses. */
export async function takeInCash(work, { id: refId, userId, amountIdr }) {
  const shift = await lockOpenShift(work);
  await requireDrawerRoom(work, { userId, amountIdr });
  const movement = { kind: 'top_up', refId, userId, deltaIdr: amountIdr };
  await record(work, shift, { takenIdr: shift.takenIdr + amountIdr }, movement);
}

export async function recordPayout(work, { kind, refId, userId, amountIdr }) {
  const shift = await lockOpenShift(work);
  const movement = { kind, refId, userId, deltaIdr: -amountIdr };
  await record(work, shift, { paidOutIdr: shift.paidOutIdr + amountIdr }, movement);
}
