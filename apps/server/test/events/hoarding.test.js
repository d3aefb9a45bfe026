import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { createTestClient } from '../support/client.js';
import { createRace, enterRace, holdPlace } from '../support/events.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer({ TRUSTED_PROXIES: 'loopback' });
const CARRIER = '192.0.2.1';

const signIn = async ({ identifier, address }) =>
  createTestClient(server.url, (await server.rider({ identifier })).session, { address });
const accounts = (length, describe) => Promise.all(Array.from({ length }, (_, n) => signIn(describe(n))));
const aliases = await accounts(8, (n) => ({ identifier: `one+${n}@example.test` }));
const runners = await accounts(24, (n) => ({ identifier: `+628120000${1000 + n}`, address: CARRIER }));
const catchAll = await accounts(32, (n) => ({
  identifier: `name${n}@sub${n}.hoarder.test`,
  address: n % 2 ? CARRIER : `198.51.100.${n}`,
}));

const wait = (rider, { id }) => rider.joinWaitingList({ id, categoryCode: '10K' });
const waitingOf = async (rider, event) => (await rider.getEvent(event)).myWaiting;
const offerMsOf = async (rider, event) =>
  Date.parse((await waitingOf(rider, event)).offerUntil) - server.clock.now();
async function lineUp(riders, event) {
  for (const rider of riders) await wait(rider, event);
}
async function pass(ms) {
  server.clock.advance(ms);
  await server.sweep();
}
async function assertOnlyOneAlias(action) {
  const outcomes = await Promise.allSettled(aliases.map(action));
  const refusals = outcomes.flatMap(({ reason }) => reason?.code ?? []);
  assert.deepEqual(refusals, Array(aliases.length - 1).fill('mailbox_in_event'));
}

test('aliases of one mailbox hold one place between them, at each expiry too', async () => {
  const event = await createRace(server, { quota: aliases.length });
  await assertOnlyOneAlias((alias) => holdPlace(alias, event));
  await pass(31 * MINUTE_MS);
  await assertOnlyOneAlias((alias) => holdPlace(alias, event));
  assert.equal((await enterRace(server, runners[0], event)).status, 'confirmed');
});

test('they get one free entry, and one place in line', async () => {
  const free = await createRace(server, { feeIdr: 0 });
  await assertOnlyOneAlias((alias) => holdPlace(alias, free));

  const full = await createRace(server, { quota: 1 });
  await enterRace(server, runners[0], full);
  await assertOnlyOneAlias((alias) => wait(alias, full));
  assert.equal((await wait(runners[1], full)).position, 2);
});

test('the spellings of a mailbox are one person, and look-alikes are not', async () => {
  const event = await createRace(server);
  for (const [first, second, whyNot] of [
    ['sample.runner@gmail.com', 'S.ampleRunner+x@googlemail.com', 'mailbox_in_event'],
    ['sample@icloud.com', 'sample@me.com', 'mailbox_in_event'],
    ['sample.runner@proton.me', 'sample_run-ner@pm.me', 'mailbox_in_event'],
    ['a.b@example.test', 'ab@example.test', null],
    ['c@example.test', 'c@other.test', null],
  ]) {
    await holdPlace(await server.rider({ identifier: first }), event);
    const { categories } = await (await server.rider({ identifier: second })).getEvent(event);
    assert.equal(categories[0].whyNotRegister, whyNot, second);
  }
});

test('a domain that holds a whole race and heads its line loses both at the first expiry', async () => {
  const event = await createRace(server, { quota: 20 });
  await Promise.all(catchAll.slice(0, 20).map((account) => holdPlace(account, event)));
  const real = runners.slice(0, 19);
  await lineUp([...catchAll.slice(20), ...real], event);
  await pass(31 * MINUTE_MS);

  for (const runner of real) assert.equal(await offerMsOf(runner, event), DAY_MS);
  assert.equal(await offerMsOf(catchAll[20], event), 30 * MINUTE_MS);
  assert.equal((await wait(runners[19], event)).position, 1);
  await pass(30 * MINUTE_MS);
  assert.equal((await enterRace(server, runners[19], event)).status, 'confirmed');
});

test('accounts of one network address go to the back after wasting two offers, in any way', async () => {
  const event = await createRace(server, { quota: 1 });
  const [leaver, real, hoard] = [aliases[0], catchAll[0], runners.slice(0, 14)];
  const entry = await enterRace(server, leaver, event);
  await lineUp([...hoard, real], event);
  await leaver.cancelRegistration({ id: entry.id });
  await pass(DAY_MS);
  assert.equal((await waitingOf(real, event)).position, 13);
  await hoard[1].cancelRegistration((await holdPlace(hoard[1], event)).registration);
  assert.equal(await offerMsOf(real, event), DAY_MS);
});

test("a carrier's runners keep their turn, whatever one person among them wastes", async () => {
  const event = await createRace(server, { quota: 4 });
  const [vandal, ...others] = runners;
  for (let count = 0; count < 21; count += 1)
    await vandal.cancelRegistration((await holdPlace(vandal, event)).registration);
  const entries = await Promise.all(others.slice(0, 4).map((runner) => enterRace(server, runner, event)));
  await lineUp([...others.slice(4), aliases[0]], event);
  await others[0].cancelRegistration({ id: entries[0].id });
  await pass(DAY_MS);
  await pass(DAY_MS);
  assert.equal(await offerMsOf(others[6], event), DAY_MS);
});
