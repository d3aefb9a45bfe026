import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { ON_POSTGRES } from '../support/database.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

test('a call and a work carry what platform/calls/work.js says, and nothing of any feature', async () => {
  const both = ['db', 'now', 'settings', 'log', 'tokens', 'gateway', 'codeSenders'];
  const partsOf = (value) => new Set(Object.keys(value));
  assert.deepEqual(partsOf(server.newCall()), new Set([...both, 'transact']));
  assert.deepEqual(
    await server.transact(partsOf),
    new Set([...both, 'lockedUserIds', 'markStale', 'broadcast', 'enqueue']),
  );
});

test('a scan takes two round trips', ON_POSTGRES, async (t) => {
  const rider = await server.rider({ balances: { jogja_bus: 10_000 } });
  const [{ qr }] = await server.validators('jogja_bus');
  const query = t.mock.method(pg.Client.prototype, 'query');
  assert.equal((await rider.scan({ qr })).status, 'ok');
  assert.equal(query.mock.calls.filter((call) => call.arguments[0].statements).length, 2);
});
