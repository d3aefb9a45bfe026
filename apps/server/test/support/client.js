import { randomUUID } from 'node:crypto';
import { endpoints, signScan } from '@bus-ticket-running/contract';
import { createApiClient } from '@bus-ticket-running/contract/client';
import { toIso } from '@bus-ticket-running/rules';

// Tests send hundreds of calls at once to a database of one connection, and do not time them.
const PATIENCE_MS = 120_000;

/**
 * The real API client, which makes a fresh idempotency key for any call that is not given one. A server that
 * trusts loopback as a proxy sees it at the network `address`.
 */
export function createTestClient(baseUrl, initialSession = null, { address } = {}) {
  let current = initialSession;
  const session = { read: () => current, write: (next) => (current = next), clear: () => (current = null) };
  const api = createApiClient({ baseUrl, session, headers: { 'x-forwarded-for': address } });
  const methods = Object.keys(endpoints).map((name) => [
    name,
    (input, options) =>
      api[name](input, { idempotencyKey: randomUUID(), timeoutMs: PATIENCE_MS, ...options }),
  ]);
  return {
    ...Object.fromEntries(methods),
    get session() {
      return current;
    },
    /** A scan as the app makes it: `{idempotencyKey, body}`, signed at the time `at`. */
    signScan(scan, at) {
      const idempotencyKey = randomUUID();
      const body = { ...scan, scannedAt: toIso(at) };
      return {
        idempotencyKey,
        body: { ...body, signature: signScan(current.scanKey, idempotencyKey, body) },
      };
    },
  };
}
