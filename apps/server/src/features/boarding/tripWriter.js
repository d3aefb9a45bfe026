import { balanceOn, toIso } from '@bus-ticket-running/rules';
import { insertMany } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { notify } from '../inbox/index.js';
import { progressOf } from '../ledger/index.js';
import { takeTicketRides } from '../pass/index.js';
import { fareLine, tripMessage } from '../trips/index.js';

const LOW_BALANCE_RIDES = 2;

export const scanResult = (wallet, networkCode, outcome) => ({
  balanceIdr: balanceOn(wallet.accounts, networkCode),
  progress: progressOf(wallet),
  ...outcome,
});

/** Collects the rides of one transaction, so that they are written together. */
export class TripWriter {
  #trips = [];
  #ticketRides = [];
  #messages = [];

  /** Records a decided ride and charges it, or leaves it owed. Gives its `trip`, and its `ticket` after it. */
  record({ wallet, validator, ride, ticket, deviceId, at, isOwed }) {
    const { networkCode } = validator;
    const trip = {
      id: newId(),
      userId: wallet.userId,
      deviceId,
      networkCode,
      validatorId: validator.id,
      validatorLabel: validator.label,
      routeCode: validator.routeCode,
      status: isOwed ? 'owed' : 'paid',
      boardedAt: toIso(at),
      ...ride,
      pointsEarned: isOwed ? 0 : ride.pointsEarned,
    };
    this.#trips.push(trip);
    if (ticket) this.#ticketRides.push({ ticket, deviceId });

    if (isOwed) {
      wallet.changeDebt(networkCode, trip.fareIdr);
      this.#messages.push(tripMessage(trip, 'ride_owed'));
    } else {
      this.charge(wallet, trip, trip.fareIdr);
      wallet.earn(trip.pointsEarned, 'trip', trip.id);
    }
    return {
      trip: { networkId: networkCode, ...trip },
      ticket: ticket && {
        name: ticket.name,
        validUntil: ticket.validUntil,
        ridesLeft: ticket.ridesLeft && ticket.ridesLeft - 1,
      },
    };
  }

  /** Takes a fare, and warns once as the balance falls under a round trip. */
  charge(wallet, trip, fareIdr) {
    const { userId, networkCode, fullFareIdr } = trip;
    wallet.post(fareLine(trip, fareIdr));
    const balanceIdr = balanceOn(wallet.accounts, networkCode);
    const lowIdr = LOW_BALANCE_RIDES * fullFareIdr;
    if (balanceIdr < lowIdr && balanceIdr + fareIdr >= lowIdr) {
      this.#messages.push({ userId, kind: 'low_balance', data: { networkCode, balanceIdr } });
    }
  }

  save(work) {
    this.#trips.forEach((trip) => work.markStale(trip.userId, 'pass'));
    return Promise.all([
      insertMany(work.db, 'trips', this.#trips),
      takeTicketRides(work.db, this.#ticketRides),
      notify(work, this.#messages),
    ]);
  }
}
