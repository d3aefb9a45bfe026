import { useRides } from '../context/rides';
import { session } from '../services/server/session';
import { whyNoProof } from '../utils/rides';
import { useNow } from './useNow';

/** Every ride that the phone knows of without a signal, newest first. */
function knownRides({ queued, snapshot, latest }) {
  return [queued?.ride, ...(snapshot?.trips ?? [latest?.trip])].filter(Boolean);
}

/** A ride by its id. A queued ride's id is its scan's key, and leads on to the trip that it settled as. */
export const useRide = (rideId) =>
  useRides((rides) => {
    const id = rides.latest?.idempotencyKey === rideId ? rides.latest.trip?.id : rideId;
    return knownRides(rides).find((ride) => ride.id === id);
  });

/** The last ride boarded with this phone, for as long as it has a proof. */
export function useRunningRide() {
  const now = useNow();
  const whyNot = (ride) => whyNoProof(ride, session.read()?.deviceId, now);
  const last = useRides((rides) => knownRides(rides).find((ride) => whyNot(ride) !== 'other_phone'));
  return last && !whyNot(last) ? last : undefined;
}
