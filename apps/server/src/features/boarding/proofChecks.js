import { Id, readProof, Scan, sealProof } from '@bus-ticket-running/contract';
import { isProofFresh, rideEndsAt } from '@bus-ticket-running/rules';
import { createIntent } from '../../platform/calls/idempotency.js';
import { isSameSecret } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { findDevices } from '../account/index.js';
import { findConcessions } from '../pass/index.js';
import { findTrip } from '../trips/index.js';

const onProof = (verdict, reason, more) => ({ subject: 'proof', verdict, reason, ...more });

async function judgeTrip({ db, now }, trip) {
  if (trip.status === 'refunded') return onProof('not_valid', 'refunded', { trip });
  if (now >= rideEndsAt(trip)) return onProof('expired', 'ride_over', { trip });
  // Or an altered app could ride for ever on an empty pass.
  if (trip.status === 'owed') return onProof('not_boarded', 'fare_owed', { trip });
  const concession =
    trip.basis === 'concession' ? (await findConcessions(db, [trip.userId])).get(trip.userId) : null;
  return onProof('boarded', null, { trip, riders: 1 + trip.companions, concession: concession?.kind });
}

/** Sends a queued scan as its phone will, under the same key, so it is charged once whoever is first. */
async function settlePending(board, device, { idempotencyKey: key, body }) {
  const scan = Scan.safeParse(body).data;
  if (!scan?.signature) return null;
  try {
    const intent = createIntent({ userId: device.userId, key, endpointName: 'scan', body: scan });
    const caller = { deviceId: device.id, signInId: device.signInId };
    return (await board({ ...scan, queued: true, intent, caller })).trip?.id ?? null;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

const isId = (text) => Id.safeParse(text).success;

export async function checkProof(call, qr, board) {
  const proof = readProof(qr);
  const [device] = isId(proof.deviceId) ? await findDevices(call.db, [proof.deviceId]) : [];
  if (!device || !isSameSecret(proof.seal ?? '', sealProof(device.scanKey, proof)))
    return onProof('not_valid', 'forged');
  if (!isProofFresh(proof.step, call.now)) return onProof('expired', 'old_picture');

  const tripId = proof.body ? await settlePending(board, device, proof) : proof.tripId;
  if (tripId === null) return onProof('not_boarded', 'not_settled');
  const trip = isId(tripId) && (await findTrip(call.db, { id: tripId, userId: device.userId }));
  // One fare proves one phone, even on a shared account.
  if (!trip || (trip.deviceId ?? device.id) !== device.id) return onProof('not_valid', 'forged');
  return judgeTrip(call, trip);
}
