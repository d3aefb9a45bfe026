import { whyNotRefundable } from '@bus-ticket-running/rules';
import { updateMany } from '../../platform/database/index.js';
import { listsOfUser } from '../../platform/database/userRows.js';
import { refundOwnTicket } from './ticketSales.js';
import { findLiveTickets } from './tickets.js';

/** The tickets that a deletion would end, each with what it gives back. */
export async function findHeldTickets({ db, now }, userId) {
  return (await findLiveTickets(db, [userId], now)).map((ticket) => ({
    id: ticket.id,
    kind: 'ticket',
    name: ticket.name,
    refundIdr: whyNotRefundable(ticket, now) ? 0 : ticket.priceIdr,
    refundTo: ticket.paymentId ? 'payment' : 'claim',
  }));
}

export async function erasePass(work, userId) {
  const { db } = work;
  for (const { id, refundIdr } of await findHeldTickets(work, userId)) {
    if (refundIdr > 0) await refundOwnTicket(work, { id });
    else await updateMany(db, 'tickets', [{ id, status: 'withdrawn' }]);
  }
  await db.deleteFrom('concessions').where('userId', '=', userId).execute();
  await db
    .updateTable('moneyLedger')
    .set({ note: null })
    .where('userId', '=', userId)
    .where('kind', 'in', ['adjustment', 'top_up_refund'])
    .execute();
}

export const exportPass = ({ db }, userId) =>
  listsOfUser(db, userId, {
    balances: ['passAccounts', 'network_code, balance_idr, owed_idr'],
    statement: [
      'moneyLedger',
      'id, network_code, kind, delta_idr, balance_after_idr, ref_id, note, occurred_at, created_at',
    ],
    points: ['pointsLedger', 'id, delta, xp_delta, balance_after, reason, ref_id, created_at'],
    tickets: [
      'tickets',
      'id, network_code, name, type, status, rides, rides_taken, valid_from, valid_until, price_idr, paid_with',
    ],
    concessions: ['concessions', 'kind, valid_from, valid_until'],
  });
