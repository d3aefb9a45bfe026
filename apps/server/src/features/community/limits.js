import { DAY_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { countAttempt } from '../../platform/counting/attempts.js';

const ALLOWED = {
  post: { limit: 300, windowMs: DAY_MS },
  comment: { limit: 600, windowMs: DAY_MS },
  like: { limit: 3000, windowMs: DAY_MS },
  report: { limit: 50, windowMs: DAY_MS },
  follow: { limit: 2000, windowMs: DAY_MS },
  block: { limit: 500, windowMs: DAY_MS },
  search: { limit: 120, windowMs: MINUTE_MS },
};

/** A handler that refuses an account which has done too much of this `kind` lately. */
export const limited = (kind, handler) => async (call, input) => {
  await countAttempt(call, `${kind} ${call.caller.id}`, ALLOWED[kind]);
  return handler(call, input);
};
