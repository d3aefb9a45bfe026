import { signScan } from '@bus-ticket-running/contract/client';
import { DUPLICATE_WINDOW_MS, toIso } from '@bus-ticket-running/rules';
import { onlineManager } from '@tanstack/react-query';
import { api } from '../services/server/api';
import { randomId } from '../services/device/randomId';
import { markOwnDataStale } from '../services/server/reads';
import { serverClock } from '../services/server/serverClock';
import { session } from '../services/server/session';
import { findUnheardTrip, judgeOffline } from '../utils/rides';
import { within } from '../utils/within';
import { isSignedIn, readScan, remember, rememberAnswer, storeScan, useRides } from './rides';

// What each state of `scanQueue.js` does. A step resolves to the event that ends its state.

/** Leaves time to draw the pending proof within three seconds of the scan. */
export const DOOR_WAIT_MS = 2700;
const PATIENT_WAIT_MS = 12_000;

const REQUEST_FIELDS = ['qr', 'companions', 'payFare', 'expectedFareIdr'];

/** Resolves to `{ answer }` or `{ error }`, or to `{}` if the wait, a token's refresh included, runs out. */
async function send(userId, { idempotencyKey, body }, { queued, waitMs }) {
  if (!isSignedIn(userId)) return {};
  const call = new AbortController();
  const reply = api.scan({ ...body, queued }, { idempotencyKey, signal: call.signal }).then(
    (answer) => ({ answer }),
    (error) => ({ error }),
  );
  const ending = await within(waitMs, reply);
  call.abort();
  // An answer that comes after signing out is asked for again at the next sign-in.
  return ending?.error || (ending && isSignedIn(userId)) ? ending : {};
}

/** Storage has the last word: another browser tab may have queued the scan, or settled it. */
export async function checkStorage({ userId }) {
  const scan = await readScan(userId);
  const queued = scan?.ride ? scan : null;
  const isShown = queued?.idempotencyKey === useRides.getState().queued?.idempotencyKey;
  if (!isShown && isSignedIn(userId)) useRides.setState({ queued });
  return queued ? { event: 'found_ride', scan } : { event: 'found_none' };
}

export async function settleQueued({ userId, scan }) {
  const { answer, error } = await send(userId, scan, { queued: true, waitMs: PATIENT_WAIT_MS });
  if (!isSignedIn(userId) || !(answer || error?.isAnswer)) return { event: 'unanswered' };
  // The server records no second unpaid ride, as when another of the rider's phones has left one.
  const refusal = answer?.status === 'top_up_needed' && !answer.trip ? 'ride_already_owed' : error?.code;
  const settled = {
    queued: null,
    latest: { idempotencyKey: scan.idempotencyKey, ...answer, refusal },
    news: {
      ending: refusal || !answer ? 'refused' : answer.status,
      ride: answer?.trip ?? scan.ride,
      refusal,
    },
  };
  await (answer ? rememberAnswer(answer, settled) : remember(settled));
  await storeScan(userId, null);
  markOwnDataStale();
  return { event: 'answered' };
}

export const isRecent = (scan) => serverClock.now() - Date.parse(scan.body.scannedAt) < DUPLICATE_WINDOW_MS;

function sign({ qr, companions = 0, payFare = false, expectedFareIdr }) {
  const idempotencyKey = randomId();
  const body = { qr, companions, payFare, expectedFareIdr, scannedAt: toIso(serverClock.now()) };
  const signature = signScan(session.read().scanKey, idempotencyKey, body);
  return { idempotencyKey, body: { ...body, signature } };
}

/** Scanning again what just got no answer is a retry of it. */
function signOrReuse(request, unanswered) {
  const scan = sign(request);
  const isSame = (field) => unanswered.body[field] === scan.body[field];
  return unanswered && isRecent(unanswered) && REQUEST_FIELDS.every(isSame) ? unanswered : scan;
}

const refused = ({ code, details }) => ({ event: 'answered', outcome: { status: 'refused', code, details } });

export async function scanAtDoor({ userId, request, retried }) {
  const unanswered = await readScan(userId);
  if (!isSignedIn(userId)) return refused({ code: 'sign_in_needed' });
  const scan = retried ?? signOrReuse(request, unanswered);
  const { ride, outcome, whyNot = 'no_copy' } = judgeOffline(useRides.getState().snapshot, scan);
  // Stored with its ride before it is sent, so that a crash from here on leaves it queued.
  const canQueue = (await storeScan(userId, { ...scan, ride })) && ride !== undefined;

  const waitMs = retried && !canQueue ? PATIENT_WAIT_MS : DOOR_WAIT_MS;
  const { answer, error } =
    canQueue && !onlineManager.isOnline() ? {} : await send(userId, scan, { queued: false, waitMs });

  if (answer) {
    await rememberAnswer(answer, { latest: { idempotencyKey: scan.idempotencyKey, ...answer } });
    await storeScan(userId, null);
    return { event: 'answered', outcome: answer };
  }
  // A refused sign-in is no answer to the scan, but its rider saw no proof and the server took nothing.
  if (error?.isAnswer || error?.status === 401) {
    await storeScan(userId, null);
    return refused(error);
  }
  if (canQueue && isSignedIn(userId)) {
    await remember({ queued: { ...scan, ride } });
    return { event: 'boarded_offline', outcome: { status: 'queued', trip: ride } };
  }
  return { event: 'unanswered', outcome: outcome ?? { status: 'unanswered', whyNot, scan } };
}

export async function renewSnapshot({ userId, signal }) {
  const isWanted = () => !signal.aborted && isSignedIn(userId);
  const unanswered = await readScan(userId);
  const snapshot = isWanted() && !unanswered?.ride && (await api.getBoardingSnapshot({}, { signal }));
  if (snapshot && isWanted()) {
    const trip = findUnheardTrip(snapshot, useRides.getState(), unanswered);
    await remember({ snapshot, ...(trip && { news: { ending: 'found', ride: trip } }) });
  }
  return { event: 'ended' };
}
