import { findShortfall, MAX_COMPANIONS, priceCompanions, rideEndsAt } from '@bus-ticket-running/rules';
import { updateMany } from '../../platform/database/index.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { withWallet } from '../ledger/index.js';
import { loadNetworks } from '../networks/index.js';
import { findRecentTrips, findTrip } from '../trips/index.js';
import { TripWriter, scanResult } from './tripWriter.js';

export const addCompanions = (work, { id, count, expectedFareIdr }) =>
  withWallet(work, work.caller.id, async (wallet) => {
    const trip = orNotFound(await findTrip(work.db, { id, userId: wallet.userId }));
    if (trip.status !== 'paid' || work.now >= rideEndsAt(trip)) throw new Refusal('ride_over');
    if (trip.companions + count > MAX_COMPANIONS) throw new Refusal('too_many_companions');

    const { networkCode } = trip;
    const [networks, trips] = await Promise.all([
      loadNetworks(work),
      findRecentTrips(work.db, [wallet.userId], Date.parse(trip.boardedAt)),
    ]);
    const { paidCompanions, fareIdr } = priceCompanions({ trips }, networks.get(networkCode), trip, count);
    if (fareIdr !== (expectedFareIdr ?? fareIdr))
      throw new Refusal('price_changed', { details: { priceIdr: fareIdr } });
    const shortfall = findShortfall(wallet.accounts, networkCode, fareIdr);
    if (shortfall) return scanResult(wallet, networkCode, { status: 'top_up_needed', shortfall });

    const grown = {
      id,
      companions: trip.companions + count,
      paidCompanions: trip.paidCompanions + paidCompanions,
      fareIdr: trip.fareIdr + fareIdr,
    };
    const writer = new TripWriter();
    writer.charge(wallet, trip, fareIdr);
    await Promise.all([updateMany(work.db, 'trips', [grown]), writer.save(work)]);
    work.markStale(wallet.userId, 'pass');
    return scanResult(wallet, networkCode, { status: 'ok', trip: { ...trip, ...grown } });
  });
