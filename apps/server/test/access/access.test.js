import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { describe, test } from 'node:test';
import { ApiError, endpoints } from '@bus-ticket-running/contract';
import { startSuiteServer } from '../support/suite.js';
import { PAGES } from './pages.js';
import { CALLERS } from './outcomes.js';
import { castRiders, secretsOf, setScene } from './scene.js';
import { describeSocket } from './socket.js';
import { endpointOf, ROWS } from './table.js';

const served = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) =>
    [method].flat().forEach((one) => served.add(`${one} ${url}`)),
  ),
);
const server = await startSuiteServer({ CASH_PAYOUT_WAIT_HOURS: '0', LOCAL_PAYMENT_DELAY_MS: 'never' });
const scene = await setScene(server);
const secrets = Object.entries(secretsOf(scene));

async function call(client, name, input) {
  try {
    return { outcome: 'ok', shown: JSON.stringify(await client[name](input)) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { outcome: error.code, shown: JSON.stringify([error.message, error.details]) };
  }
}

/** The client would refuse by itself, with no sign-in to send. */
async function callWithoutToken(name, input) {
  const { method, path } = endpoints[name];
  const response = await fetch(server.url + path.replace(/:(\w+)/g, (_, part) => input[part]), { method });
  return { outcome: response.ok ? 'ok' : (await response.json()).error.code, shown: '' };
}

/** Or a secret that no reply ever spells that way would pass unseen. */
const shownToOwner = [];

const leaksIn = (shown, caller) =>
  secrets
    .filter(
      ([, [texts, readers]]) =>
        ![...readers, 'owner'].includes(caller) && texts.some((text) => shown.includes(text)),
    )
    .map(([secret]) => `${caller} was shown the ${secret}`);

async function checkRow(name, [expected, inputOf = () => ({}), { hasOwnRiders } = {}]) {
  const { method, access } = endpoints[name];
  const [actual, leaks] = [{}, []];
  let [cast, input] = [scene, null];
  for (const caller of CALLERS) {
    // A refusal changes nothing, so its input serves again.
    if (!input) {
      cast = hasOwnRiders ? { ...scene, ...(await castRiders(server)) } : scene;
      input = await inputOf(cast);
    }
    const hasNoToken = caller === 'anonymous' && access !== 'public';
    const { outcome, shown } = await (hasNoToken
      ? callWithoutToken(name, input)
      : call(cast[caller], name, input));
    actual[caller] = outcome;
    if (caller === 'owner') shownToOwner.push(shown);
    leaks.push(...leaksIn(shown, caller));
    if (outcome === 'ok' && method !== 'GET') input = null;
  }
  assert.deepEqual(actual, expected);
  assert.deepEqual(leaks, []);
}

test('the table lists every route that the server has', () => {
  const inRows = Object.keys(ROWS).map((rowName) => endpoints[endpointOf(rowName)]);
  const listed = [...inRows.map(({ method, path }) => `${method} ${path}`), ...Object.keys(PAGES)];
  assert.ok(served.size > inRows.length);
  assert.deepEqual(
    [...served].filter((route) => !route.startsWith('HEAD') && !listed.includes(route)),
    [],
  );
});

describe('pages take no sign-in, and show none of the owner’s secrets', () => {
  for (const [route, [status, urlOf]] of Object.entries(PAGES)) {
    test(route, async () => {
      const [method, path] = route.split(' ');
      const response = await fetch(new URL((await urlOf?.(scene)) ?? path, server.url), {
        method,
        redirect: 'manual',
      });
      assert.ok([status].flat().includes(response.status), `answered ${response.status}`);
      assert.deepEqual(leaksIn(await response.text(), 'anonymous'), []);
    });
  }
});

describe('each caller gets the stated outcome, and none of the owner’s secrets', () => {
  for (const [rowName, row] of Object.entries(ROWS)) test(rowName, () => checkRow(endpointOf(rowName), row));

  test('the owner was shown each of them', () => {
    const isShown = (text) => shownToOwner.some((shown) => shown?.includes(text));
    assert.deepEqual(
      secrets.filter(([, [texts]]) => !texts.some(isShown)),
      [],
    );
  });
});

describeSocket(scene);
