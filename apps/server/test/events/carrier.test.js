import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@bus-ticket-running/rules';
import { createRace, holdPlace } from '../support/events.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ TRUSTED_PROXIES: 'loopback' });
const event = await createRace(server);
const CROWD = 4000;

async function send(path, body) {
  const response = await fetch(server.url + path, {
    headers: { 'x-forwarded-for': '192.0.2.1', 'content-type': 'application/json' },
    ...(body && { method: 'POST', body: JSON.stringify(body) }),
  });
  const { status, headers } = response;
  return { status, headers, left: Number(headers.get('x-ratelimit-remaining')), text: await response.text() };
}
const newCheckout = async () =>
  `/checkout/${(await holdPlace(await server.rider(), event)).payment.providerRef}`;

test('one address has room for 4,000 runners to sign in within a minute, by code or by password', async () => {
  assert.ok((await send('/auth/otp/request', {})).left >= 2 * CROWD);
  assert.ok((await send('/auth/login', {})).left >= CROWD);
});

test('a checkout that is opened too often says so in a page, and stops no other at its address', async () => {
  const [busy, other] = [await newCheckout(), await newCheckout()];
  const { left } = await send(busy);
  for (let count = 0; count < left; count += 1) await send(busy);
  assert.equal((await send(other)).status, 200);

  const { status, headers, text } = await send(`${busy}?lang=id`);
  assert.deepEqual([status, headers.get('content-type')], [429, 'text/html; charset=utf-8']);
  assert.match(text, /Halaman ini sedang ramai/);
  assert.ok(text.includes(`http-equiv="refresh" content="${headers.get('retry-after')}"`));
  server.clock.advance(MINUTE_MS);
  assert.equal((await send(busy)).status, 200);
});

test('guesses at checkouts count against their address', async () => {
  const { left } = await send('/me');
  assert.equal((await send('/checkout/guess')).status, 404);
  assert.equal((await send('/me')).left, left - 2);
});
