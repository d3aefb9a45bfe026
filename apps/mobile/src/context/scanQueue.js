import { readValidatorQr, signScan } from '@bus-ticket-running/contract/client';
import { DUPLICATE_WINDOW_MS, toIso } from '@bus-ticket-running/rules';
import { onlineManager } from '@tanstack/react-query';
import { api } from '../services/api';
import { randomId } from '../services/randomId';
import { markOwnDataStale } from '../services/reads';
import { serverClock } from '../services/serverClock';
import { session } from '../services/session';
import { findUnheardTrip, judgeOffline } from '../utils/rides';
import { isSignedIn, readScan, remember, rememberAnswer, storeScan, useRides } from './rides';

// The server dates no scan before the phone's last contact, which is its last scan or snapshot.
// So neither is sent while a queued scan is unsent.

/** Leaves time to draw the pending proof within three seconds of the scan. */
const DOOR_WAIT_MS = 2700;
const PATIENT_WAIT_MS = 12_000;

let boarding = null;
let settling = null;
let snapshotCall = null;

/** What `promise` resolves to, or undefined after `ms`. */
function within(ms, promise) {
  let timer;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return Promise.race([promise, timeUp]).finally(() => clearTimeout(timer));
}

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

async function sendQueued(userId) {
  // Storage has the last word: another browser tab may have queued the scan, or settled it.
  const scan = await readScan(userId);
  if (!isSignedIn(userId)) return false;
  const queued = scan?.ride ? scan : null;
  if (queued?.idempotencyKey !== useRides.getState().queued?.idempotencyKey) useRides.setState({ queued });
  if (!queued) return true;

  const { answer, error } = await send(userId, scan, { queued: true, waitMs: PATIENT_WAIT_MS });
  if (!isSignedIn(userId) || !(answer || error?.isAnswer)) return false;
  const settled = {
    queued: null,
    latest: { idempotencyKey: scan.idempotencyKey, ...answer, refusal: error?.code },
    news: { ending: answer?.status ?? 'refused', ride: answer?.trip ?? scan.ride, refusal: error?.code },
  };
  await (answer ? rememberAnswer(answer, settled) : remember(settled));
  await storeScan(userId, null);
  markOwnDataStale();
  return true;
}

/** Resolves to whether this account's queue is now empty. */
function settle(userId) {
  if (settling?.userId !== userId) {
    const mine = { userId, done: sendQueued(userId).finally(() => settling === mine && (settling = null)) };
    settling = mine;
  }
  return settling.done;
}

const isRecent = (scan) => serverClock.now() - Date.parse(scan.body.scannedAt) < DUPLICATE_WINDOW_MS;

function sign({ qr, companions = 0, payFare = false }) {
  const idempotencyKey = randomId();
  const body = { qr, companions, payFare, scannedAt: toIso(serverClock.now()) };
  const signature = signScan(session.read().scanKey, idempotencyKey, body);
  return { idempotencyKey, body: { ...body, signature } };
}

/** Scanning again what just got no answer is a retry of it. */
function signOrReuse(request, unanswered) {
  const scan = sign(request);
  const isSame = (field) => unanswered.body[field] === scan.body[field];
  return unanswered && isRecent(unanswered) && ['qr', 'companions', 'payFare'].every(isSame)
    ? unanswered
    : scan;
}

function refuseBehindQueue({ qr }) {
  const { queued } = useRides.getState();
  const isSameBus = queued && queued.ride.validatorId === readValidatorQr(qr)?.validatorId;
  return isSameBus && isRecent(queued)
    ? { status: 'duplicate', trip: queued.ride }
    : { status: 'one_pending' };
}

async function scanAndSend(userId, request, retried) {
  if (!(await within(DOOR_WAIT_MS, settle(userId)))) return refuseBehindQueue(request);

  const unanswered = await readScan(userId);
  if (!isSignedIn(userId)) return { status: 'refused', code: 'sign_in_needed' };
  const scan = retried ?? signOrReuse(request, unanswered);
  const { ride, duplicateOf, whyNot = 'no_copy' } = judgeOffline(useRides.getState().snapshot, scan);
  // Stored with its ride before it is sent, so that a crash from here on leaves it queued.
  const canQueue = (await storeScan(userId, { ...scan, ride })) && ride !== undefined;

  const waitMs = retried && !canQueue ? PATIENT_WAIT_MS : DOOR_WAIT_MS;
  const { answer, error } =
    canQueue && !onlineManager.isOnline() ? {} : await send(userId, scan, { queued: false, waitMs });

  if (answer) {
    await rememberAnswer(answer, { latest: { idempotencyKey: scan.idempotencyKey, ...answer } });
    await storeScan(userId, null);
    return answer;
  }
  // A refused sign-in is no answer to the scan, but its rider saw no proof and the server took nothing.
  if (error?.isAnswer || error?.status === 401) {
    await storeScan(userId, null);
    return { status: 'refused', code: error.code, details: error.details };
  }
  if (canQueue && isSignedIn(userId)) {
    await remember({ queued: { ...scan, ride } });
    return { status: 'queued', trip: ride };
  }
  return duplicateOf ? { status: 'duplicate', trip: duplicateOf } : { status: 'unanswered', whyNot, scan };
}

/**
 * Boards with `{ qr, companions, payFare }`. To retry an `unanswered` outcome, pass its `scan` too.
 * Resolves to the server's answer (`ok`, `duplicate`, `top_up_needed`) or to one of the phone's own:
 * `queued` with its `trip`, `refused` with a `code`, `unanswered` with `whyNot`, or `one_pending`.
 */
export function board(request, retried) {
  snapshotCall?.abort();
  boarding ??= scanAndSend(useRides.getState().userId, request, retried).finally(() => (boarding = null));
  return boarding;
}

/** Sends the queued scan, if there is one, and then renews the phone's copy of the pass. */
export async function catchUp() {
  await boarding;
  const { userId } = useRides.getState();
  if (boarding || !(await settle(userId))) return;
  const unanswered = await readScan(userId);
  if (boarding || unanswered?.ride || !isSignedIn(userId)) return;

  snapshotCall?.abort();
  snapshotCall = new AbortController();
  const { signal } = snapshotCall;
  const snapshot = await api.getBoardingSnapshot({}, { signal });
  if (signal.aborted || !isSignedIn(userId)) return;

  const trip = findUnheardTrip(snapshot, useRides.getState(), unanswered);
  await remember({ snapshot, ...(trip && { news: { ending: 'found', ride: trip } }) });
}
