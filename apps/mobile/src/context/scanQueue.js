import { readValidatorQr } from '@bus-ticket-running/contract/client';
import { createStateMachine } from '../utils/stateMachine';
import { within } from '../utils/within';
import { useRides } from './rides';
import { checkStorage, DOOR_WAIT_MS, isRecent, renewSnapshot, scanAtDoor, settleQueued } from './scanSteps';

// The server dates no scan before the phone's last contact, which is its last scan or snapshot.
// So `scanning` and `renewing` cannot be reached while a ride is queued.
const STATES = {
  idle: { on: { check: 'checking', scan: 'scanning', renew: 'renewing' } },
  queued: { on: { check: 'checking' } },
  checking: { run: checkStorage, on: { found_ride: 'settling', found_none: 'idle', failed: 'queued' } },
  settling: { run: settleQueued, on: { answered: 'idle', unanswered: 'queued', failed: 'queued' } },
  scanning: {
    run: scanAtDoor,
    on: { answered: 'idle', unanswered: 'idle', boarded_offline: 'queued', failed: 'idle' },
  },
  renewing: {
    run: renewSnapshot,
    on: { ended: 'idle', failed: 'idle', check: 'checking', scan: 'scanning' },
  },
};

let latest;

/** Each account has its own queue, so that a slow call of the last one holds up nothing. */
function accountsQueue() {
  const { userId } = useRides.getState();
  if (latest?.userId !== userId) latest = { userId, queue: createStateMachine(STATES, { userId }) };
  return latest.queue;
}

function refuseBehindQueue({ qr }) {
  const { queued } = useRides.getState();
  const isSameBus = queued && queued.ride.validatorId === readValidatorQr(qr)?.validatorId;
  return isSameBus && isRecent(queued)
    ? { status: 'duplicate', trip: queued.ride }
    : { status: 'one_pending' };
}

/**
 * Boards with `{ qr, companions, payFare, expectedFareIdr }`. To retry an `unanswered` outcome, pass its
 * `scan` too. Resolves to the server's answer (`ok`, `duplicate`, `top_up_needed`) or to one of the phone's
 * own: `queued` with its `trip`, `refused` with a `code`, `unanswered` with `whyNot`, or `one_pending`.
 */
export async function board(request, retried) {
  const queue = accountsQueue();
  const giveUpAt = performance.now() + DOOR_WAIT_MS;
  queue.send('check');
  while (queue.isIn('checking', 'settling') && performance.now() < giveUpAt) {
    await within(giveUpAt - performance.now(), queue.rested());
  }
  if (queue.isIn('checking', 'settling', 'queued')) return refuseBehindQueue(request);
  return (await queue.send('scan', { request, retried })).outcome;
}

/** Sends the queued scan, if there is one, and then renews the phone's copy of the pass. */
export async function catchUp() {
  const queue = accountsQueue();
  if (queue.isIn('scanning')) await queue.rested();
  await queue.send('check');
  await queue.send('renew');
}
