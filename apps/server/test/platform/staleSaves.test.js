import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endpoints } from '@bus-ticket-running/contract';
import { publishAttraction } from '../support/attractions.js';
import { createRace, enterRace } from '../support/events.js';
import { publishReward } from '../support/rewards.js';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();

const renaming = ({ id, name }, key = { id }) => ({
  key,
  basedOn: { name },
  change: (n) => ({ name: `Sample name ${n}` }),
});
const firstOf = async (list) => (await list).items[0];

/** For each edit: what it is about, what its form was opened with, and its nth change. */
const EDITS = {
  updateNetwork: async () => {
    const network = await firstOf(admin.listNetworks());
    return renaming(network, { code: network.code });
  },
  updateRoute: async () =>
    renaming(
      await admin.createRoute({ networkCode: 'bali_bus', code: 'S1', name: 'Sample', color: '#112233' }),
    ),
  updateFareProduct: async () => renaming(await firstOf(admin.listFareProducts({ networkCode: 'bali_bus' }))),
  updateAttraction: async () => renaming(await publishAttraction(server)),
  updateOffer: async () => renaming((await publishAttraction(server)).offer),
  updateReward: async () => renaming(await publishReward(server)),
  updateBadge: async () => renaming(await firstOf(admin.listAllBadges())),
  updateOperator: async () => ({
    key: { id: (await server.operator('staff')).id },
    basedOn: { displayName: 'Sample staff', role: 'staff' },
    change: (n) => ({ displayName: `Sample name ${n}` }),
  }),
  grantConcession: async () => ({
    key: { userId: (await server.rider()).id },
    basedOn: { pass: { concession: null } },
    change: (n) => ({ kind: 'student', lastDate: `2027-01-1${n}` }),
  }),
  suspendRider: async () => ({
    key: { userId: (await server.rider()).id },
    basedOn: { suspendedAt: null },
    change: (n) => ({ reason: `Sample reason ${n}` }),
  }),
  updateEvent: async () => renaming(await createRace(server)),
  postponeEvent: async () => {
    const { id, startsAt } = await createRace(server);
    return {
      key: { id },
      basedOn: { startsAt },
      change: (n) => ({ startsAt: `2027-01-1${n}T06:00`, message: 'Storm' }),
    };
  },
  renameEntrant: async () => {
    const { id, runnerName } = await enterRace(server, await server.rider(), await createRace(server));
    return { key: { id }, basedOn: { runnerName }, change: (n) => ({ runnerName: `Sample name ${n}` }) };
  },
  setResult: async () => {
    const event = await createRace(server);
    const { id } = await enterRace(server, await server.rider(), event);
    server.clock.set(Date.parse(event.startsAt));
    return {
      key: { id },
      basedOn: { status: 'confirmed', resultSec: null },
      change: (n) => ({ status: 'finished', time: `5${n}:00` }),
    };
  },
};

test('a refusal gives what changed, and a save based on that goes through', async () => {
  const { id, name, costPoints } = await publishReward(server);
  await admin.updateReward({ id, costPoints: 4000 });
  await assert.rejects(
    admin.updateReward({ id, name: 'Sample Hat', costPoints, basedOn: { name, costPoints } }),
    {
      code: 'changed_meanwhile',
      details: { current: { costPoints: 4000 } },
    },
  );
  const saved = await admin.updateReward({ id, name: 'Sample Hat', basedOn: { name, costPoints: 4000 } });
  assert.deepEqual([saved.name, saved.costPoints], ['Sample Hat', 4000]);
});

test('only the fields that are named count, inside lists too', async () => {
  const { id, offer } = await publishAttraction(server);
  const edit = { id, hours: 'Mornings', basedOn: { offers: [{ name: offer.name }] } };
  await admin.updateOffer({ id: offer.id, dailyQuota: 20 });
  await admin.updateAttraction(edit);
  await admin.createOffer({ id, name: 'Sample tour', priceIdr: 5000, dailyQuota: 5 });
  await refused(admin.updateAttraction(edit), 'changed_meanwhile');
});

test('a field that the record lacks is bad input, not a check that always passes', async () => {
  const { id } = await publishReward(server);
  await refused(admin.updateReward({ id, name: 'Sample Hat', basedOn: { cost: null } }), 'invalid_input');
});

test("every operator's PATCH takes basedOn", () => {
  const unguarded = Object.keys(endpoints).filter((name) => {
    const { method, access, body } = endpoints[name];
    return method === 'PATCH' && Array.isArray(access) && !body.shape.basedOn;
  });
  assert.deepEqual(unguarded, []);
});

for (const [name, open] of Object.entries(EDITS)) {
  test(`${name}: of four forms opened together, one saves`, async () => {
    const { key, basedOn, change } = await open();
    const operator = await server.admin();
    const save = (n) =>
      operator[name]({ ...key, ...change(n), basedOn }).then(
        () => 'saved',
        ({ code }) => code,
      );
    const outcomes = await Promise.all([1, 2, 3, 4].map(save));
    assert.deepEqual(outcomes.sort(), [...Array(3).fill('changed_meanwhile'), 'saved']);
  });
}
