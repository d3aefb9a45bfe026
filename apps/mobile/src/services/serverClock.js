import { readStored, writeStored } from './storage';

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
  let latestMs = 0;
  let latestTick = monotonicMs();
  let savedMs = 0;

  function now() {
    const tick = monotonicMs();
    // The monotonic timer stops while a phone sleeps and the wall clock can be set back: trust the later.
    latestMs = Math.max(latestMs + tick - latestTick, phoneMs() + offsetMs);
    latestTick = tick;
    if (Math.abs(latestMs - savedMs) >= SAVE_EVERY_MS) {
      savedMs = latestMs;
      save({ offsetMs, latestMs });
    }
    return Math.floor(latestMs);
  }

  return {
    now,
    /** Only the server can take the time back, and only when ours is plainly ahead. */
    sync(serverMs) {
      if (now() - serverMs > REPLY_LAG_MS) latestMs = serverMs;
      offsetMs = serverMs - phoneMs();
      savedMs = 0;
      now();
    },
    restore(saved) {
      ({ offsetMs, latestMs } = saved);
      latestTick = monotonicMs();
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
