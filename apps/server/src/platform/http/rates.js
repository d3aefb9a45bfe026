import { SECOND_MS, toIso } from '@bus-ticket-running/rules';
import ipaddr from 'ipaddr.js';
import { createRateCounter } from '../counting/rateCounter.js';
import { Refusal } from '../errors/refusal.js';

// Requests a minute. A mobile carrier puts a whole city behind a few addresses.
export const RATES = { user: 1200, address: 60_000, costly: 3000 };
// These cost a hash, a message or a call to the gateway. Renewing a sign-in must outlast a flood of them.
const COSTLY_PATHS = /^\/(auth\/login|auth\/otp|checkout)/;

const isLoopback = (address) => /^(::ffff:)?127\.|^::1$/.test(address);

/** One IPv6 subscriber has a whole /64 to choose from. */
export function addressOf({ ip = '' }) {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip.slice(0, 50);
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}

/**
 * A signed-in caller is counted as themselves and never against their address, so that nobody who shares
 * it can lock them out. A route that knows its caller sets `countsItself` and calls `admit`.
 */
export function limitRates(app, { settings, clock, newCall }) {
  const counter = createRateCounter({ db: newCall().db, clock });
  app.addHook('onClose', counter.close);

  function admit(request, reply, userId) {
    if (settings.mode === 'demo' && isLoopback(request.ip)) return;
    const kind = userId ? 'user' : COSTLY_PATHS.test(request.routeOptions.url) ? 'costly' : 'address';
    const { left, resetsAt } = counter.count(`${kind} ${userId ?? addressOf(request)}`, RATES[kind]);
    reply.header('x-ratelimit-remaining', Math.max(0, left));
    if (left >= 0) return;
    reply.header('retry-after', Math.ceil((resetsAt - clock.now()) / SECOND_MS));
    throw new Refusal('too_many_attempts', { details: { retryAt: toIso(resetsAt) } });
  }

  app.addHook('onRequest', (request, reply, done) => {
    if (!request.routeOptions.config.countsItself) admit(request, reply);
    done();
  });
  return { admit };
}
