import { readStored, writeStored } from '../storage/storage';

const KEY = 'server-clock';
const SAVE_EVERY_MS = 5000;
// A reply takes a while to arrive, so the server's time may seem a little behind ours.
const REPLY_LAG_MS = 30_000;

/**
 * The server's last known time plus the time since. Setting the phone's clock back does not move it back:
 * it then runs on the monotonic timer, and after a restart it goes on from the latest time it had reached.
 */
export function createServerClock({ phoneMs, monotonicMs, save }) {
  let offsetMs = 0;
  let estimateMs = 0;
  let estimateTick = monotonicMs();
  let latestMs = 0;
  let saved = { offsetMs, latestMs };

  function now() {
    const tick = monotonicMs();
    // The monotonic timer stops while a phone sleeps and the wall clock can be set back: trust the later.
    estimateMs = Math.max(estimateMs + tick - estimateTick, phoneMs() + offsetMs);
    estimateTick = tick;
    latestMs = Math.max(latestMs, Math.floor(estimateMs));
    if (Math.max(Math.abs(latestMs - saved.latestMs), Math.abs(offsetMs - saved.offsetMs)) >= SAVE_EVERY_MS) {
      saved = { offsetMs, latestMs };
      save(saved);
    }
    return latestMs;
  }

  function estimateFrom(ms) {
    estimateMs = ms;
    estimateTick = monotonicMs();
  }

  return {
    now,
    /** A little ahead of the server, this clock waits for it. Only one that is plainly wrong is taken back. */
    sync(serverMs) {
      if (latestMs - serverMs > REPLY_LAG_MS) latestMs = serverMs;
      offsetMs = serverMs - phoneMs();
      estimateFrom(serverMs);
      now();
    },
    restore(stored) {
      saved = stored;
      ({ offsetMs, latestMs } = stored);
      estimateFrom(latestMs);
    },
  };
}

export const serverClock = createServerClock({
  phoneMs: () => Date.now(),
  monotonicMs: () => performance.now(),
  save: (state) => writeStored(KEY, state),
});

export async function restoreServerClock() {
  const saved = await readStored(KEY);
  if (saved) serverClock.restore(saved);
}
