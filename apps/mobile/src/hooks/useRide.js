import { useRides } from '../context/rides';
import { session } from '../services/session';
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

/** The newest ride whose proof this phone can show. */
export function useRunningRide() {
  const now = useNow();
  return useRides((rides) =>
    knownRides(rides).find((ride) => !whyNoProof(ride, session.read()?.deviceId, now)),
  );
}
