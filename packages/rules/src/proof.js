import { HOUR_MS, SECOND_MS } from './time.js';

export const PROOF_STEP_MS = 20 * SECOND_MS;
/** How long a ride's proof can be shown, and companions added to it. */
export const RIDE_LENGTH_MS = 2 * HOUR_MS;
// Wide enough for a phone that has drifted offline, too narrow to pass a picture around.
const PROOF_LEEWAY_MS = 60 * SECOND_MS;

export const proofStep = (at) => Math.floor(at / PROOF_STEP_MS);

export const isProofFresh = (step, now) => Math.abs(now - step * PROOF_STEP_MS) <= PROOF_LEEWAY_MS;

export const rideEndsAt = (trip) => Date.parse(trip.boardedAt) + RIDE_LENGTH_MS;

/** A phone's word for the time is believed only between its last contact and the scan's arrival. */
export const believedScanTime = ({ claimedAt, lastContactAt, arrivedAt }) =>
  Math.min(arrivedAt, Math.max(claimedAt, lastContactAt));
