/** Runs with real time until it is moved. `freeze()` stops it, for tests on either side of a boundary. */
export function createTestClock() {
  let offsetMs = 0;
  let frozenAt = null;
  const realNow = () => frozenAt ?? Date.now();
  return {
    now: () => realNow() + offsetMs,
    advance: (ms) => void (offsetMs += ms),
    set: (instant) => void (offsetMs = new Date(instant).getTime() - realNow()),
    freeze: () => void (frozenAt ??= Date.now()),
  };
}
