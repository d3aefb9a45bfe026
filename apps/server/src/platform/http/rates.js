import { SECOND_MS, toIso } from '@bus-ticket-running/rules';
import ipaddr from 'ipaddr.js';
import { createRateCounter } from '../counting/rateCounter.js';
import { Refusal } from '../errors/refusal.js';

// Requests a minute. A mobile carrier puts a whole city behind a few addresses.
export const RATES = { user: 1200, address: 60_000, code: 15_000, password: 5000, checkout: 300 };
// These cost a hash or a write, and have counts of their own. Renewing a sign-in must outlast a flood of them.
const KIND_OF_PATH = { '/auth/login': 'password', '/auth/otp/request': 'code', '/auth/otp/verify': 'code' };

const isLoopback = (address) => /^(::ffff:)?127\.|^::1$/.test(address);

function prefixOf({ ip = '' }, ipv6Bits) {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip.slice(0, 50);
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, ipv6Bits / 16).join(':');
}

/** One IPv6 subscriber has a whole /64 to choose from. */
export const addressOf = (request) => prefixOf(request, 64);

/** For shares of what everyone needs: a rented server or a tunnel comes with a whole /48. */
export const networkOf = (request) => prefixOf(request, 48);

/**
 * A signed-in caller is counted as themselves and never against their address, so that nobody who shares
 * it can lock them out. A route that knows its caller sets `countsItself` and calls `admit`.
 */
export function limitRates(app, { settings, clock, newCall }) {
  const counter = createRateCounter({ db: newCall().db, clock });
  app.addHook('onClose', counter.close);

  function count(reply, kind, subject) {
    const { left, resetsAt } = counter.count(`${kind} ${subject}`, RATES[kind]);
    reply.header('x-ratelimit-remaining', Math.max(0, left));
    if (left >= 0) return;
    reply.header('retry-after', Math.ceil((resetsAt - clock.now()) / SECOND_MS));
    throw new Refusal('too_many_attempts', { details: { retryAt: toIso(resetsAt) } });
  }

  function admit(request, reply, userId) {
    if (settings.mode === 'demo' && isLoopback(request.ip)) return;
    if (userId) return count(reply, 'user', userId);
    const { url } = request.routeOptions;
    count(reply, KIND_OF_PATH[url] ?? 'address', addressOf(request));
    // A checkout's page may call the gateway. It is one payer's, so it has a count of its own as well.
    if (url?.startsWith('/checkout/'))
      count(reply, 'checkout', encodeURIComponent(request.params.providerRef));
  }

  app.addHook('onRequest', (request, reply, done) => {
    if (!request.routeOptions.config.countsItself) admit(request, reply);
    done();
  });
  return { admit };
}
