import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { book, dateIn, publishAttraction, riderWithPoints } from '../support/attractions.js';
import { asFile, createRace, enterRace } from '../support/events.js';
import { publishReward, redeem, takeRides } from '../support/rewards.js';
import { recordRun } from '../support/runs.js';
import { readAllPages, refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
// The sweep finds trips by their ids, which hold the real time, so this clock must be ahead of it.
server.clock.set(Date.now());
startNewDay(server);

/** What a sweep has awarded, as told in the inbox: reading it awards nothing. */
async function toldOf(rider) {
  await server.sweep();
  const { items } = await rider.listNotifications();
  return items
    .filter(({ kind }) => kind === 'badge_earned')
    .map(({ data }) => data.name)
    .sort();
}

const badgeOf = async (rider, name) => (await rider.listBadges()).items.find((badge) => badge.name === name);

const run = (rider, distanceM, hoursAgo) =>
  recordRun(server, rider, { distanceM, endsAt: server.clock.now() - hoursAgo * HOUR_MS });

test('riding earns badges by a sweep, each once, however many sweeps run at once', async () => {
  const rider = await server.rider();
  await takeRides(server, rider, 9);
  assert.deepEqual(await toldOf(rider), ['First Ride']);
  const { progress, earnedAt, rule } = await badgeOf(rider, 'Regular');
  assert.deepEqual([progress, earnedAt, rule], [9, null, 'rides >= 10']);

  await takeRides(server, rider, 1, 'bali_bus');
  await Promise.all([server.sweep(), server.sweep(), rider.listBadges(), rider.listBadges()]);
  assert.deepEqual(await toldOf(rider), ['First Ride', 'Regular', 'Two Islands']);
});

test('opening Achievements awards without waiting for a sweep', async () => {
  const rider = await server.rider();
  await takeRides(server, rider, 1);
  assert.ok((await badgeOf(rider, 'First Ride')).earnedAt);
});

test('a refunded ride stops counting and takes its XP back, but a badge stays', async () => {
  const rider = await server.rider();
  const [trip] = await takeRides(server, rider, 1);
  await server.sweep();
  await (await server.admin()).refundTrip({ id: trip.id, reason: 'Did not ride' });
  assert.equal((await badgeOf(rider, 'Regular')).progress, 0);
  assert.equal((await badgeOf(rider, 'First Ride')).progress, 1);

  await takeRides(server, rider, 2);
  const cap = await publishReward(server, { costPoints: 20 });
  await rider.cancelRedemption({ id: (await redeem(rider, cap)).id });
  const history = await readAllPages(rider.listXp, { limit: 3 });
  assert.deepEqual(
    history.map(({ reason, xpDelta, xpAfter }) => `${reason} ${xpDelta} ${xpAfter}`),
    ['trip 10 20', 'trip 10 10', 'refund -10 0', 'trip 10 10'],
  );
});

test('kilometres add up across runs, and a run sent twice counts once', async () => {
  const rider = await server.rider();
  await run(rider, 2600, 5);
  await run(rider, 2600, 5);
  assert.deepEqual(await toldOf(rider), []);
  assert.equal((await badgeOf(rider, 'Warmed Up')).progress, 2);
  await run(rider, 2600, 1);
  assert.deepEqual(await toldOf(rider), ['Warmed Up']);
});

test('imported, future and late runs bring no badge nearer', async () => {
  const [rider, lender] = [await server.rider(), await server.rider()];
  const { id } = await run(lender, 6000, 5);
  await rider.importRun({ file: asFile(await lender.exportRun({ id })) });
  for (const hoursAgo of [-2, 100]) await run(rider, 6000, hoursAgo);
  assert.equal((await badgeOf(rider, 'Warmed Up')).progress, 0);
});

test('a finish earns a badge, and an entry alone does not', async () => {
  const rider = await server.rider();
  const { id } = await enterRace(server, rider, await createRace(server));
  assert.deepEqual(await toldOf(rider), []);
  await (await server.admin()).setResult({ id, status: 'finished', time: '55:00' });
  assert.deepEqual(await toldOf(rider), ['Finisher']);
});

test('a booking counts once it is used, so booking and cancelling wins nothing', async () => {
  const [rider, garden] = [await riderWithPoints(server, 100), await publishAttraction(server)];
  await rider.cancelBooking({ id: (await book(server, rider, garden)).booking.id });
  const { booking } = await book(server, rider, garden, { visitDate: dateIn(server, 1, garden) });
  assert.deepEqual(await toldOf(rider), []);
  server.clock.advance(DAY_MS);
  await (await server.admin()).admitBooking({ id: booking.id });
  assert.deepEqual(await toldOf(rider), ['Day Out']);
});

test('a new or lowered badge reaches those who already qualify, past many users and a restart', async () => {
  await sql`insert into users (id, created_at)
    select ('00000000-0000-7000-8000-' || lpad(n::text, 12, '0'))::uuid, now() from generate_series(1, 450) n`.execute(
    server.db,
  );
  const [three, two] = [await server.rider(), await server.rider()];
  await takeRides(server, three, 3);
  await takeRides(server, two, 2);
  const admin = await server.admin();
  const { id } = await admin.createBadge({ name: 'Trio', icon: 'star', measure: 'rides', threshold: 3 });
  assert.deepEqual(await toldOf(three), ['First Ride']);
  assert.equal(await badgeOf(three, 'Trio'), undefined);

  assert.equal((await admin.updateBadge({ id, published: true })).isCatchingUp, true);
  await server.restart();
  assert.deepEqual([await toldOf(three), await toldOf(two)], [['First Ride', 'Trio'], ['First Ride']]);

  await admin.updateBadge({ id, threshold: 2 });
  assert.deepEqual(await toldOf(two), ['First Ride', 'Trio']);
  assert.equal((await admin.updateBadge({ id, threshold: 50 })).isCatchingUp, false);
  assert.ok((await badgeOf(two, 'Trio')).earnedAt);
  await admin.updateBadge({ id, published: false });
});

test('a rule is a known measure and a threshold that can be reached', async () => {
  const admin = await server.admin();
  const badge = { name: 'Sample', icon: 'star', measure: 'networks', threshold: 2 };
  for (const wrong of [
    { threshold: 3 },
    { threshold: 0 },
    { measure: 'rides or true' },
    { icon: 'nothing' },
  ]) {
    await refused(admin.createBadge({ ...badge, ...wrong }), 'invalid_input');
  }
});

test('others see earned badges without progress or dates, and none across a block', async () => {
  const [rider, other] = [await server.rider(), await server.rider()];
  await takeRides(server, rider, 1);
  await server.sweep();
  const { items } = await other.listUserBadges({ id: rider.id });
  assert.deepEqual(
    items.map(({ name, earnedAt, progress }) => [name, earnedAt, progress]),
    [['First Ride', undefined, undefined]],
  );
  await rider.block({ id: other.id });
  await refused(other.listUserBadges({ id: rider.id }), 'not_found');
  await refused(rider.listUserBadges({ id: other.id }), 'not_found');
});
