import { setImmediate as nextTurn } from 'node:timers/promises';

// A scan needs several turns of the event loop, and waits this long for each.
const TURN_MS = 2;

/** `items.map(change)` for a long list. It lets other calls be answered in between. */
export async function mapWithoutBlocking(items, change) {
  const changed = [];
  let turnEndsAt = performance.now() + TURN_MS;
  for (const item of items) {
    changed.push(change(item));
    if (performance.now() < turnEndsAt) continue;
    await nextTurn();
    turnEndsAt = performance.now() + TURN_MS;
  }
  return changed;
}
