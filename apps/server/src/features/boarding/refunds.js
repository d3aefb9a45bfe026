import { tripOutcome } from '@bus-ticket-running/rules';
import { updateMany } from '../../platform/database/index.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { notify } from '../inbox/index.js';
import { withWallet } from '../ledger/index.js';
import { returnTicketRide } from '../pass/index.js';
import { findTrip, tripMessage } from '../trips/index.js';

export async function refundTrip(work, { id, reason }) {
  const { userId } = orNotFound(await findTrip(work.db, { id }));
  await withWallet(work, userId, async (wallet) => {
    const trip = await findTrip(work.db, { id });
    const { status, networkCode, fareIdr, routeCode, ticketId } = trip;
    if (status === 'refunded') throw new Refusal('already_refunded');

    const undone = { id, status: 'refunded', writtenOff: status === 'owed' };
    if (undone.writtenOff) wallet.changeDebt(networkCode, -fareIdr);
    else wallet.post({ networkCode, kind: 'fare_refund', deltaIdr: fareIdr, refId: id, note: routeCode });
    wallet.takeBack(trip.pointsEarned, id);
    if (ticketId) await returnTicketRide(work.db, ticketId);
    await updateMany(work.db, 'trips', [undone]);
    await work.db
      .updateTable('tripProblems')
      .set({ status: 'refunded' })
      .where('tripId', '=', id)
      .where('status', '=', 'answered')
      .execute();
    const outcome = tripOutcome({ ...trip, ...undone });
    await notify(work, [
      tripMessage(trip, 'trip_refunded', { reason, outcome, amountIdr: undone.writtenOff ? 0 : fareIdr }),
    ]);
    work.markStale(userId, 'pass');
  });
  return findTrip(work.db, { id });
}
