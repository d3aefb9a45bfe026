const OWN_RESOURCES = [
  'me',
  'pass',
  'payments',
  'bookings',
  'registrations',
  'redemptions',
  'runs',
  'inbox',
  'posts',
];
const EVERY_MS = 20_000;

/** Stands in for the socket where there can be none: the same JSON events, on a timer. */
export function openLocalChannel({ onEvent, topics }) {
  const timer = setInterval(() => {
    for (const resource of OWN_RESOURCES) onEvent({ type: 'stale', resource });
    for (const topic of topics) onEvent({ type: 'stale', ...topic });
  }, EVERY_MS);
  onEvent({ type: 'ready' });
  return { send() {}, close: () => clearInterval(timer) };
}
