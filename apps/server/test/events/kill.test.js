import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatBib } from '@bus-ticket-running/rules';
import { signNotice } from '../../src/adapters/outgoing.js';
import { loadSettings } from '../../src/platform/setup/settings.js';
import { createTestClient } from '../support/client.js';
import { holdPlace, raceInput } from '../support/events.js';
import { spawnServer } from '../support/process.js';
import { createStorage } from '../support/storage.js';

const [BUYERS, PLACES, KILL_AFTER] = [200, 50, 10];

async function signUp(url, identifier) {
  const anonymous = createTestClient(url);
  const { demoCode } = await anonymous.requestCode({ identifier });
  return createTestClient(url, await anonymous.verifyCode({ identifier, code: demoCode }));
}

test('with 200 buyers for 50 places and a kill mid-confirmation, every payer has a BIB or a refund', async (t) => {
  const storage = await createStorage();
  const environment = { ...storage.environment, LOCAL_PAYMENT_DELAY_MS: 'never' };
  const { webhookSecret, admin: first } = await loadSettings(environment);
  let server = await spawnServer(environment);
  t.after(() => server.stop().then(storage.remove));
  const { url } = server;
  const admin = createTestClient(
    url,
    await createTestClient(url).signIn({ identifier: first.email, password: first.password }),
  );
  const event = await admin.createEvent(raceInput({ clock: Date }, { quota: PLACES }));
  const buyers = await Promise.all(
    Array.from({ length: BUYERS }, (_, n) => signUp(url, `buyer-${n}@example.test`)),
  );

  async function rush(some) {
    const enter = (buyer) =>
      holdPlace(buyer, event).then(
        (hold) => ({ buyer, ...hold }),
        (error) => assert.equal(error.code, 'full'),
      );
    return (await Promise.all(some.map(enter))).filter(Boolean);
  }
  // Five give up and lose their places to others, yet their money still arrives.
  const holds = await rush(buyers);
  const givenUp = holds.slice(0, 5);
  await Promise.all(givenUp.map(({ buyer, payment }) => buyer.abandonPayment(payment)));
  holds.push(...(await rush(buyers.filter((buyer) => !holds.some((hold) => hold.buyer === buyer)))));
  assert.equal(holds.length, PLACES + givenUp.length);

  const pay = ({ payment: { providerRef, amountIdr } }) =>
    fetch(`${url}/payments/webhook`, {
      method: 'POST',
      ...signNotice(webhookSecret, { providerRef, amountIdr, status: 'paid' }),
    });
  const [unsent, accepted] = [[...holds], new Set()];
  async function deliver() {
    for (let hold = unsent.pop(); hold; hold = unsent.pop()) {
      if ((await pay(hold)).ok) accepted.add(hold);
      if (accepted.size === KILL_AFTER) server.stop('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 8 }, deliver));
  assert.ok(accepted.size >= KILL_AFTER && accepted.size < PLACES);

  await server.stop('SIGKILL');
  server = await spawnServer({ ...environment, PORT: new URL(url).port });
  assert.deepEqual((await admin.checkBooks()).problems, []);
  // A provider repeats only the notices that were not accepted.
  await Promise.all(holds.filter((hold) => !accepted.has(hold)).map(pay));

  const outcomes = await Promise.all(
    holds.map(
      async ({ buyer, registration, payment }) =>
        (await buyer.getRegistration(registration)).bib ?? (await buyer.getPayment(payment)).status,
    ),
  );
  const bibs = Array.from({ length: PLACES }, (_, index) => formatBib('10K', index + 1));
  assert.deepEqual(outcomes.sort(), [...bibs, ...givenUp.map(() => 'refunded')]);
  assert.deepEqual((await admin.checkBooks()).problems, []);
});
