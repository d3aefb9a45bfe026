import { zoneOfNetwork } from '@bus-ticket-running/rules';

export const STATUS_TONES = { paid: 'good', pending: 'info', owed: 'bad', refunded: 'soft' };

/** The values that a sentence about a ride may use. */
export function rideValues(ride, format) {
  const zone = zoneOfNetwork(ride.networkCode);
  return {
    route: ride.routeCode,
    network: format.network(ride.networkCode),
    fare: format.idr(ride.fareIdr),
    time: format.time(ride.boardedAt, zone),
    until: ride.transferUntil && format.time(ride.transferUntil, zone),
    riders: 1 + ride.companions,
  };
}

/** Why the holder's own ride cost what it did. */
export function explainFare(ride, t, format) {
  const basis = ride.basis === 'cap' && ride.holderFareIdr > 0 ? 'up_to_cap' : ride.basis;
  return t(`boarding.fare.because.${basis}`, rideValues(ride, format));
}
