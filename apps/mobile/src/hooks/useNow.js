import { useEffect, useReducer } from 'react';
import { serverClock } from '../services/server/serverClock';

/** The server's time in milliseconds, drawn again every `everyMs`. Judge every expiry by it, never by `Date`. */
export function useNow(everyMs = 15_000) {
  const [, redraw] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverClock.now();
}
