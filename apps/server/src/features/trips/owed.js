import { balanceOn, otherNetwork, pointsForRide } from '@bus-ticket-running/rules';
import { updateMany } from '../../platform/database/index.js';
import { notify } from '../inbox/index.js';
import { loadNetworks } from '../networks/index.js';
import { fareLine, findRecentTrips, tripMessage, trips } from './trips.js';

/** Pays the owed rides that a wallet can now cover, oldest first, drawing on the other network if need be. */
export async function collectOwedRides(work, wallet) {
  const { db } = work;
  const owed = await trips(db)
    .where('userId', '=', wallet.userId)
    .where('status', '=', 'owed')
    .orderBy('boardedAt')
    .execute();
  const networks = await loadNetworks(work);

  for (const trip of owed) {
    const { id, networkCode, fareIdr } = trip;
    if (wallet.totalIdr < fareIdr) continue;
    const amountIdr = fareIdr - balanceOn(wallet.accounts, networkCode);
    if (amountIdr > 0)
      wallet.move({ fromNetworkCode: otherNetwork(networkCode), toNetworkCode: networkCode, amountIdr });
    const at = Date.parse(trip.boardedAt);
    const pass = { accounts: wallet.accounts, trips: await findRecentTrips(db, [wallet.userId], at) };
    const pointsEarned = pointsForRide(trip, pass, networks.get(networkCode), at);
    wallet.post(fareLine(trip, fareIdr));
    wallet.changeDebt(networkCode, -fareIdr);
    wallet.earn(pointsEarned, 'trip', id);
    await updateMany(db, 'trips', [{ id, status: 'paid', pointsEarned }]);
    await notify(work, [tripMessage(trip, 'owed_ride_paid')]);
  }
}
