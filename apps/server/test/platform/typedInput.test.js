import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foldName } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { loadSettings } from '../../src/platform/setup/settings.js';
import { book, publishAttraction, riderWithPoints } from '../support/attractions.js';
import { createRace, enterRace } from '../support/events.js';
import { publishReward } from '../support/rewards.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();

/** Each name, and what finds it and none of the others. */
const SEARCHES = {
  "Siti Nur'aini": ['nuraini', 'NUR’AINI', 'nur´aini', 'nur aini', 'nur-aini', 'nuraini, siti'],
  'José Łukasz': ['jose', 'JOSÉ', 'jose\u0301', 'lukasz'],
  'DÉSAK Ma’ruf': ['desak', 'désak', 'maruf', "ma'ruf"],
  'Anne-Marie Groß': ['annemarie', 'anne marie', 'marie', 'gross'],
  'Jean Luc Syafii': ['jean-luc', "syafi'i"],
  'Đặng Sø\u00adren🏃': ['dang soren'],
  'Ольга ΝΊΚΟΣ': ['ольга', 'ОЛЬГА', 'νικος'],
  '김민준 山田': ['김민', '山田'],
};
const everyone = [];
const race = await createRace(server, { feeIdr: 0 });
const garden = await publishAttraction(server);
for (const name of Object.keys(SEARCHES)) {
  const rider = await riderWithPoints(server, 100);
  await rider.updateMe({ displayName: name });
  everyone.push({
    name,
    people: rider,
    entrants: await enterRace(server, rider, race),
    bookings: (await book(server, rider, garden)).booking,
    events: await createRace(server, { name }),
    attractions: await publishAttraction(server, { name }),
  });
}
const seeker = await server.rider();
const LISTS = {
  people: (name) => seeker.searchPeople({ name }),
  entrants: (search) => admin.listEntrants({ id: race.id, search }),
  bookings: (search) => admin.listAllBookings({ search }),
  events: (search) => seeker.listEvents({ search }),
  attractions: (search) => seeker.listAttractions({ search }),
};

for (const [kind, list] of Object.entries(LISTS)) {
  test(`accents, apostrophes, hyphens and case do not matter in a search of ${kind}`, async () => {
    for (const [name, searches] of Object.entries(SEARCHES)) {
      for (const search of searches) {
        const ids = (await list(search)).items.map(({ id }) => id);
        const found = everyone.filter((one) => ids.includes(one[kind].id)).map((one) => one.name);
        assert.deepEqual(found, [name], search);
      }
    }
    assert.deepEqual((await list("' & !(\\:*")).items, []);
  });
}

test('the database folds a name as the app and the console do', async () => {
  const ranges = [
    [0x1, 0x17f],
    [0x2b0, 0x36f],
    [0x386, 0x3ce],
    [0x400, 0x45f],
    [0x1e00, 0x1ef9],
    [0x2000, 0x206f],
    [0x3000, 0x30ff],
    [0xff01, 0xff5e],
    [0x1f3c0, 0x1f3cf],
  ];
  const names = ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, step) => `A${String.fromCodePoint(first + step)}b`),
  );
  const { rows } = await sql`
    select fold_name(name) as folded from unnest(array[${sql.join(names)}]::text[]) name`.execute(server.db);
  assert.deepEqual(
    rows.map(({ folded }) => folded),
    names.map(foldName),
  );
});

test('a name with nothing to see in it is refused', async () => {
  for (const name of [
    '\u200b\u200b\u200b',
    '\u3164\u3164\u3164',
    '\u2800 \u2800',
    '\u202e\u00ad\ufe0f',
    '\u0301\u0301\u0001',
  ]) {
    await assert.rejects(seeker.updateMe({ displayName: name }), { fields: { displayName: 'required' } });
    await assert.rejects(publishReward(server, { name }), { fields: { name: 'required' } });
  }
  const displayName = 'Ayu 🏃\u200d♀\ufe0f';
  assert.equal((await seeker.updateMe({ displayName })).displayName, displayName);
});

test('a whole number is read as rupiah are, and a fraction is refused', async () => {
  const reward = await publishReward(server, { costPoints: '4.000', stock: '2,000' });
  assert.deepEqual([reward.costPoints, reward.stock], [4000, 2000]);
  assert.equal((await admin.changeStock({ id: reward.id, change: '-1.500' })).stock, 500);
  for (const costPoints of ['4.5', '4e3', 'Rp4.000', '']) {
    await assert.rejects(publishReward(server, { costPoints }), { message: /Enter a whole number/ });
  }
  const network = await admin.updateNetwork({ code: 'bali_bus', transferMinutes: '120' });
  assert.equal(network.transferMinutes, 120);
});

test('so is a setting', async () => {
  const given = { DATA_DIR: server.settings.dataDir, PASS_LIMIT_IDR: '3.000.000', PORT: '3.000' };
  const { passLimitIdr, port } = await loadSettings(given);
  assert.deepEqual([passLimitIdr, port], [3_000_000, 3000]);
});
