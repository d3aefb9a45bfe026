import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endpoints } from '@bus-ticket-running/contract';
import { parse } from 'csv-parse/sync';
import { readTrackFile } from '../../src/trackFiles/index.js';
import { dateIn, bookAndPay, publishAttraction } from '../support/attractions.js';
import { riders } from '../support/community.js';
import { createRace, holdPlace } from '../support/events.js';
import { useEveryFeature } from '../support/everyFeature.js';
import { BANK_ACCOUNT, oweRefund } from '../support/refunds.js';
import { startSuiteServer } from '../support/suite.js';

const words = (label) => `=1,<b>"&🏃 ${label}`;

const server = await startSuiteServer({ LOCAL_PAYMENT_DELAY_MS: 'never' });
const [rider, friend, foe] = await riders(server, 3);
const made = await useEveryFeature(server, { rider, friend, foe, words });
const admin = await server.admin();
const span = { from: dateIn(server, -1), to: dateIn(server, 30) };

function assertSheetKeeps(csv, labels) {
  const cells = parse(csv, { bom: true }).flat();
  assert.deepEqual(
    cells.filter((cell) => /^[=+@]|^-\D/.test(cell)),
    [],
  );
  for (const label of labels) assert.ok(cells.includes(`'${words(label)}`), label);
}

const DOWNLOADS = {
  async exportTransfers() {
    const owed = await server.rider();
    const account = { ...BANK_ACCOUNT, provider: words('bank'), holder: words('holder') };
    await owed.takeRefundToAccount({ ...(await oweRefund(server, owed)), ...account });
    assertSheetKeeps(await admin.exportTransfers(await admin.startTransfers()), ['bank', 'holder']);
  },
  async exportStartList() {
    assertSheetKeeps(await admin.exportStartList({ id: made.event.id, withContacts: true }), [
      'name',
      'emergency',
      'proxy',
    ]);
  },
  async exportFinanceReport() {
    await admin.updateNetwork({ code: 'bali_bus', name: words('network') });
    assertSheetKeeps(await admin.exportFinanceReport({ ...span, networkCode: 'bali_bus' }), ['network']);
  },
  async exportBookingReport() {
    await bookAndPay(server, rider, await publishAttraction(server, { name: words('garden') }));
    assertSheetKeeps(await admin.exportBookingReport(span), ['garden']);
  },
  async exportTakings() {
    await admin.updateNetwork({ code: 'jogja_bus', name: words('network') });
    assertSheetKeeps(await admin.exportTakings(span), ['network']);
  },
  async exportRun() {
    const { tracks } = await readTrackFile(Buffer.from(await rider.exportRun(made.runs.public)), {
      maxPoints: 1000,
    });
    assert.equal(tracks[0].name, words('public run'));
  },
  async exportMe() {
    const { profile, comments } = await rider.exportMe();
    assert.deepEqual([profile.displayName, comments[0].text], [words('name'), words('comment')]);
  },
};

test('every download is checked here', () => {
  const names = Object.keys(endpoints).filter((name) => endpoints[name].download);
  assert.deepEqual(Object.keys(DOWNLOADS).sort(), names.sort());
});

for (const [name, check] of Object.entries(DOWNLOADS))
  test(`${name} keeps markup, emoji and = as text`, check);

test("the checkout's page keeps them as text", async () => {
  const { checkoutUrl } = await holdPlace(friend, await createRace(server, { name: words('race') }));
  assert.match(await (await fetch(checkoutUrl)).text(), /=1,&lt;b&gt;&quot;&amp;🏃 race/);
});
