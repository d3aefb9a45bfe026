import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();
const networkCode = 'jogja_bus';

test('a route code that differs from another only in case is refused, also when both arrive at once', async () => {
  const add = (code) => admin.createRoute({ networkCode, code, name: 'Sample route' });
  await assert.rejects(add('1a'), { code: 'already_exists', fields: { code: 'taken' } });

  const outcomes = await Promise.allSettled(['x9', 'X9', 'x9'].map(add));
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code ?? 'added').sort(), [
    'added',
    'already_exists',
    'already_exists',
  ]);
});

test('a concession fare above the full fare is refused', async () => {
  for (const field of ['studentFareIdr', 'seniorFareIdr']) {
    await assert.rejects(admin.updateNetwork({ code: networkCode, [field]: 3501 }), {
      code: 'invalid_input',
      fields: { [field]: 'above_full_fare' },
    });
    assert.equal((await admin.updateNetwork({ code: networkCode, [field]: 3500 }))[field], 3500);
  }
});

test('a fare cut below a concession fare does not stop other settings being saved', async () => {
  await admin.scheduleFare({ networkCode: 'bali_bus', fareIdr: 0 });
  const saved = await admin.updateNetwork({ code: 'bali_bus', studentFareIdr: 2000, transferMinutes: 60 });
  assert.equal(saved.transferMinutes, 60);
});
