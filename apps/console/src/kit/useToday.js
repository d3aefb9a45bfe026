import { localDate, SECOND_MS } from '@bus-ticket-running/rules';
import { useSyncExternalStore } from 'react';
import { serverNow } from '../api/client.js';

// One timer set for midnight would be late after the computer has slept.
function everySecond(check) {
  const timer = setInterval(check, SECOND_MS);
  return () => clearInterval(timer);
}

/** The date in a zone by the server's clock. The page is drawn again when it changes. */
export const useToday = (zone) => useSyncExternalStore(everySecond, () => localDate(serverNow(), zone));
