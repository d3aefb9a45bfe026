import { DAY_MS } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';
import { useEffect } from 'react';
import { markStale } from '../services/server/reads';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

const ASK_AGAIN_MS = 3000;

/**
 * The time left until an instant, by the second in its last day. What follows is the server's to say, so
 * from zero `resource` is fetched again for as long as the caller stays.
 */
export function useCountdown(until, resource) {
  const format = useFormat();
  const leftMs = Date.parse(until) - useNow(1000);
  const isOver = leftMs <= 0;

  useEffect(() => {
    if (!isOver) return undefined;
    markStale(resource);
    const timer = setInterval(() => markStale(resource), ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isOver, resource]);

  return leftMs >= DAY_MS ? format.span(leftMs) : formatDuration(Math.ceil(leftMs / 1000));
}
