import { cashDifferenceIdr, expectedCashIdr, toIso } from '@bus-ticket-running/rules';
import { paginate } from '../../platform/database/index.js';
import { nameOfUser } from '../../platform/database/userRows.js';
import { invalidField, orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { findDrawerRoomIdr } from './cash.js';
import { refuseOwnCash, withinReach } from './oversight.js';

const shifts = ({ db, caller }) =>
  withinReach(db.selectFrom('shifts'), caller)
    .selectAll()
    .select([nameOfUser('cashierId').as('cashierName'), nameOfUser('signedOffBy').as('signedOffByName')]);

const present = (shift) => ({
  ...shift,
  expectedIdr: expectedCashIdr(shift),
  differenceIdr: cashDifferenceIdr(shift),
});

export async function getDrawer(call) {
  const own = shifts(call).where('cashierId', '=', call.caller.id);
  const open = await own.where('status', '=', 'open').executeTakeFirst();
  return {
    shift: open ? present(open) : null,
    limitIdr: call.settings.drawerLimitIdr,
    roomIdr: await findDrawerRoomIdr(call),
  };
}

export function listShifts(call, { status, ...page }) {
  const listed = shifts(call).$if(status, (all) => all.where('status', '=', status));
  return paginate(listed, page, { present });
}

const lockShift = async (work, id) =>
  orNotFound(await shifts(work).where('id', '=', id).forNoKeyUpdate().executeTakeFirst());

async function changeShift(work, id, changes) {
  await work.db.updateTable('shifts').set(changes).where('id', '=', id).execute();
  return present(await lockShift(work, id));
}

export async function closeShift(work, { id, countedIdr, floatIdr }) {
  if ((await lockShift(work, id)).status !== 'open') throw new Refusal('shift_closed');
  return changeShift(work, id, {
    status: 'closed',
    closedAt: toIso(work.now),
    countedIdr,
    floatIdr: floatIdr ?? 0,
  });
}

export async function signOffShift(work, { id, receivedIdr, note }) {
  const shift = await lockShift(work, id);
  if (shift.status === 'open') throw new Refusal('shift_open');
  if (shift.status === 'signed_off') throw new Refusal('shift_signed_off');
  refuseOwnCash(work.caller, [shift.cashierId]);
  if (receivedIdr !== expectedCashIdr(shift) && !note) throw invalidField('note', 'required');
  return changeShift(work, id, { status: 'signed_off', signedOffBy: work.caller.id, receivedIdr, note });
}
