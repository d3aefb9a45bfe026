import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endpoints } from '@bus-ticket-running/contract';
import { DAY_MS, toIso } from '@bus-ticket-running/rules';
import { parse } from 'csv-parse/sync';
import {
  asFile,
  createRace,
  raceInput,
  enterRace,
  enterRunners,
  gpxOf,
  holdPlace,
} from '../support/events.js';
import { inboxOf, readAllPages, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const [admin, organiser] = [await server.admin(), await server.operator('organiser')];
const fieldsOf = (call) => call.then(assert.fail, (error) => error.fields);

test('sales that an organiser in Jogja opens at 10:00 for Bali open at 10:00 WITA', async () => {
  await organiser.updateMe({ city: 'jogja' });
  const times = {
    registrationOpensAt: '2100-03-01T10:00',
    registrationClosesAt: '2100-03-20T21:00:00+07:00',
    startsAt: '2100-04-01T05:00',
    endsAt: '2100-04-01T10:00+07:00',
  };
  const inBali = await createRace(server, { organiser, city: 'bali', ...times });
  assert.equal(inBali.registrationOpensAt, '2100-03-01T02:00:00.000Z');
  assert.equal(inBali.endsAt, '2100-04-01T03:00:00.000Z');
  assert.equal(inBali.registrationClosesAt, '2100-03-20T14:00:00.000Z');
  assert.equal((await createRace(server, times)).registrationOpensAt, '2100-03-01T03:00:00.000Z');
});

test('an event that contradicts itself is refused by field', async () => {
  const category = { code: '10K', distanceM: 10_000, feeIdr: 0, quota: 1 };
  const cases = [
    [{ startsAt: '2100-01-01T05:00' }, { endsAt: 'ends_before_start' }],
    [{ registrationOpensAt: '2100-01-01T05:00' }, { registrationOpensAt: 'opens_after_closing' }],
    [{ refundUntil: '2100-01-01T05:00' }, { refundUntil: 'after_event' }],
    [{ categories: [category, { ...category, code: '10k' }] }, { 'categories.1.code': 'taken' }],
    [{ categories: [{ ...category, code: '=1+1' }] }, { 'categories.0.code': 'category_code' }],
    [{ city: 'other', freeRides: true }, { freeRides: 'no_network' }],
    [{ venueLat: -7.8 }, { venueLng: 'required' }],
    [{ coverUrl: 'https://example.test/media/elsewhere.jpg' }, { coverUrl: 'unknown_media' }],
    [{ coverUrl: '\0' }, { coverUrl: 'characters' }],
    [{ startsAt: '2100-02-30T05:00Z' }, { startsAt: 'date' }],
    [{ organiserId: (await server.rider()).id }, { organiserId: 'not_an_organiser' }],
  ];
  for (const [fields, problems] of cases)
    assert.deepEqual(await fieldsOf(createRace(server, fields)), problems);
});

test('an edit changes only what it names, and takes nothing from those who entered', async () => {
  const event = await createRace(server, { organiser, description: 'Flat', refundPercent: 50, minAge: null });
  const edit = (changes) => organiser.updateEvent({ id: event.id, ...changes });
  assert.deepEqual(await edit({ name: 'Renamed', organiserId: null }), { ...event, name: 'Renamed' });
  await enterRunners(server, event, 2);

  const [tenK] = event.categories;
  const refusals = [
    [{ categories: [{ ...tenK, quota: 1 }] }, { 'categories.0.quota': 'quota_below_taken' }],
    [{ categories: [{ ...tenK, code: '11K' }] }, { categories: 'category_has_entries' }],
    [
      { published: false, city: 'bali' },
      { published: 'fixed_by_entries', city: 'fixed_by_entries' },
    ],
    [{ refundPercent: 49 }, { refundPercent: 'terms_promised' }],
    [{ refundUntil: toIso(server.clock.now()) }, { refundUntil: 'terms_promised' }],
  ];
  for (const [changes, problems] of refusals) assert.deepEqual(await fieldsOf(edit(changes)), problems);
  await refused(organiser.deleteEvent(event), 'event_has_entries');

  const { categories } = await edit({
    categories: [
      { ...tenK, code: '5K' },
      { ...tenK, quota: 2 },
    ],
  });
  assert.deepEqual(
    categories.map(({ code, placesLeft }) => [code, placesLeft]),
    [
      ['5K', 100],
      ['10K', 0],
    ],
  );
  assert.equal((await edit({ categories: [tenK] })).categories.length, 1);
});

test('an event that nobody entered can be deleted', async () => {
  const event = await createRace(server, { organiser, freeRides: true });
  await organiser.uploadCourse({
    id: event.id,
    categoryCode: '10K',
    file: asFile(
      gpxOf([
        [0, 0],
        [900, 0],
      ]),
    ),
  });
  await organiser.deleteEvent(event);
  await refused(admin.getOwnEvent(event), 'not_found');
});

test('refund terms stay promised to those who paid after the fee is dropped', async () => {
  const event = await createRace(server, { organiser });
  const edit = (changes) => organiser.updateEvent({ id: event.id, ...changes });
  const [runner] = await enterRunners(server, event, 1);
  await edit({ categories: [{ ...event.categories[0], feeIdr: 0 }] });
  await enterRunners(server, event, 1);
  assert.deepEqual(await fieldsOf(edit({ refundPercent: 0 })), { refundPercent: 'terms_promised' });

  assert.equal((await runner.cancelRegistration(runner.entry)).refundedIdr, 150_000);
  assert.equal((await edit({ refundPercent: 0 })).refundPercent, 0);
});

test("an organiser can neither read nor change another's event, by any call", async () => {
  const [event, rival] = [await createRace(server, { organiser }), await server.operator('organiser')];
  const [{ entry }] = await enterRunners(server, event, 1);
  const anyInput = {
    name: 'Taken over',
    runnerName: 'Taken over',
    title: 'Taken over',
    message: 'Taken over',
    reason: 'Taken over',
    startsAt: '2100-01-01T05:00',
    categoryCode: '10K',
    point: 'pack',
    status: 'dnf',
    file: asFile('bib,time\n1,45:28'),
  };
  const calls = Object.entries(endpoints).filter(([, { path }]) =>
    /^\/admin\/(events|registrations)\/:id/.test(path),
  );
  assert.ok(calls.length >= 17);
  for (const [name, { path }] of calls) {
    const id = path.includes('registrations') ? entry.id : event.id;
    const code = name === 'approveEvent' ? 'forbidden' : 'not_found';
    await assert.rejects(rival[name]({ ...anyInput, id }), { code }, name);
  }
  const check = await rival.checkCode({ qr: entry.qrToken });
  assert.deepEqual(check, { subject: 'bib', verdict: 'not_valid', reason: 'other_event' });
  assert.deepEqual((await rival.listOwnEvents()).items, []);

  await admin.updateEvent({ id: event.id, organiserId: rival.id });
  assert.equal((await rival.getEntrant(entry)).bib, '10K-0001');
  await refused(organiser.getEntrant(entry), 'not_found');
});

test('figures count places, money and shirts', async () => {
  const event = await createRace(server, { quota: 4, refundPercent: 50 });
  const [, quitter] = await enterRunners(server, event, 2, { shirtSize: 'XL' });
  const [{ entry }] = await enterRunners(server, event, 1, { shirtSize: 'S' });
  await quitter.cancelRegistration(quitter.entry);
  await holdPlace(await server.rider(), event);
  await admin.checkIn({ id: entry.id, point: 'pack' });

  const { total, categories } = await admin.getEventFigures(event);
  assert.deepEqual(categories, [{ ...total, code: '10K' }]);
  const { placesLeft, pending, confirmed, cancelled, packsCollected, paidIdr, revenueIdr, shirts } = total;
  assert.deepEqual([placesLeft, pending, confirmed, cancelled, packsCollected], [1, 1, 2, 1, 1]);
  assert.deepEqual(
    [paidIdr, revenueIdr, shirts],
    [450_000, 375_000, { XS: 0, S: 1, M: 0, L: 0, XL: 1, XXL: 0 }],
  );
});

test('entrants are found by BIB, number, name, phone or e-mail', async () => {
  const event = await createRace(server);
  const [first] = await enterRunners(server, event, 1);
  const second = await server.rider({ identifier: '0813 5550 1234' });
  await second.updateMe({ displayName: 'Contoh Pelari' });
  await enterRace(server, second, event);
  const bibsOf = async (input) =>
    (await readAllPages(admin.listEntrants, { id: event.id, limit: 1, ...input })).map(
      (entrant) => entrant.bib,
    );

  assert.deepEqual(await bibsOf({ packCollected: false, categoryCode: '10K' }), ['10K-0001', '10K-0002']);
  for (const search of ['10k-2', '0002', 'pelari CONTOH', '0813-5550-1234', '+62 813 5550']) {
    assert.deepEqual(await bibsOf({ search }), ['10K-0002'], search);
  }
  assert.deepEqual(await bibsOf({ search: first.identifier }), ['10K-0001']);
  assert.deepEqual(await bibsOf({ checkedIn: true }), []);
});

test("a start list keeps a phone number's zero, runs no formula, and holds only good BIBs", async () => {
  const event = await createRace(server);
  const details = { emergencyName: '=HYPERLINK("x"), Bu', emergencyPhone: '081234567890' };
  const [, quitter] = await enterRunners(server, event, 2, details);
  await enterRunners(server, event, 1, { emergencyPhone: '+61 412 345 678' });
  await quitter.cancelRegistration(quitter.entry);
  await holdPlace(await server.rider(), event);

  const rows = parse(await admin.exportStartList({ id: event.id, withContacts: true }), {
    bom: true,
    columns: true,
  });
  assert.deepEqual(
    rows.map((row) => [row.BIB, row['Emergency name'], row['Emergency phone']]),
    [
      ['10K-0001', `'=HYPERLINK("x"), Bu`, '0812-3456-7890'],
      ['10K-0003', 'Sample Contact', `'+61 412 345 678`],
    ],
  );
});

test('an announcement reaches live entrants once, and a postponement moves every date', async () => {
  const now = server.clock.now();
  const pack = { packFrom: toIso(now + 8 * DAY_MS), packUntil: toIso(now + 9 * DAY_MS) };
  const event = await createRace(server, { feeIdr: 100_000, refundPercent: 0, ...pack });
  const [runner, quitter] = await enterRunners(server, event, 2);
  await quitter.cancelRegistration(quitter.entry);
  const news = { id: event.id, title: 'Road closed', message: 'Come by bus.' };
  for (let turn = 0; turn < 2; turn += 1) await admin.announce(news, { idempotencyKey: 'news' });

  const postpone = (fields) => admin.postponeEvent({ id: event.id, message: 'Ash on the course', ...fields });
  assert.deepEqual(await fieldsOf(postpone({ startsAt: event.startsAt })), { startsAt: 'not_later' });
  const moved = await postpone({
    startsAt: toIso(now + 17 * DAY_MS),
    fullRefundUntil: toIso(now + 12 * DAY_MS),
  });
  assert.deepEqual([moved.postponedFrom, moved.packFrom], [event.startsAt, toIso(now + 15 * DAY_MS)]);

  assert.deepEqual((await inboxOf(runner)).slice(2), ['event_announcement', 'event_postponed']);
  assert.deepEqual((await inboxOf(quitter)).slice(2), []);
  assert.deepEqual(
    (await runner.listAnnouncements(event)).items.map((item) => item.kind),
    ['postponed', 'news'],
  );
  assert.equal((await runner.getRegistration(runner.entry)).refundIdr, 100_000);
});

test("an organiser cancels one entry with or without its fee, whatever the runner's terms", async () => {
  const event = await createRace(server, { refundPercent: 0 });
  const [injured, cheat] = await enterRunners(server, event, 2);
  assert.equal((await admin.cancelEntrant({ id: injured.entry.id, reason: 'Injured' })).refundedIdr, 150_000);
  assert.equal(
    (await admin.cancelEntrant({ id: cheat.entry.id, reason: 'Resold', refund: false })).refundedIdr,
    0,
  );
  await refused(admin.cancelEntrant({ id: cheat.entry.id, reason: 'Again' }), 'entry_cancelled');
  assert.deepEqual((await inboxOf(injured)).slice(2), ['payment_refunded', 'registration_cancelled']);
});

test('cancelling an event refunds everyone in full, also one who is still paying', async () => {
  const event = await createRace(server, { refundPercent: 0 });
  const [[runner], payer] = [await enterRunners(server, event, 1), await server.rider()];
  const hold = await holdPlace(payer, event);
  const cancel = () => admin.cancelEvent({ id: event.id, message: 'Flooded course' });
  assert.equal((await cancel()).status, 'cancelled');
  await server.webhook(hold.payment);

  const { status, cancelReason, refundedIdr, qrToken } = await runner.getRegistration(runner.entry);
  assert.deepEqual(
    [status, cancelReason, refundedIdr, qrToken],
    ['cancelled', 'event_cancelled', 150_000, null],
  );
  assert.equal((await payer.getPayment(hold.payment)).status, 'refunded');
  await refused(cancel(), 'event_cancelled');
  await refused(admin.updateEvent({ id: event.id, name: 'Back on' }), 'event_cancelled');
});

test('a challenge is never officially timed, and a repeated creation makes one event', async () => {
  const organiser = await server.operator('organiser');
  const input = raceInput(server, { kind: 'challenge', officiallyTimed: true });
  const create = () => organiser.createEvent(input, { idempotencyKey: 'one-draft' });
  const [first, again] = [await create(), await create()];
  assert.deepEqual([first.officiallyTimed, again.id], [false, first.id]);
  assert.equal((await organiser.listOwnEvents()).items.length, 1);
});
