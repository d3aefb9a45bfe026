// Operators' scripts rely on these paths and fields, so they are spelt out here and not taken from the contract.
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { Webhook } from 'standardwebhooks';
import { ADMIN, startTestServer } from '../support/server.js';

const SECRET = `whsec_${randomBytes(24).toString('base64')}`;
const server = await startTestServer({ PAYMENT_WEBHOOK_SECRET: SECRET, LOCAL_PAYMENT_DELAY_MS: 'never' });
after(server.close);

const NEEDS_KEY =
  /^POST \/(pass\/(top-ups|moves)|trips\/scan|events\/.+\/registrations|registrations\/.+\/cancel|runs|bookings|redemptions)$/;

/** Gives `call('POST /path', body?, headers?)`, which resolves to the reply or rejects with the refusal. */
const scriptOf = (accessToken) => async (line, body, headers) => {
  const [method, path] = line.split(' ');
  const isJson = body?.constructor === Object;
  const response = await fetch(server.url + path, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(NEEDS_KEY.test(line) && { 'idempotency-key': randomUUID() }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const reply = response.status === 204 ? null : await response.json();
  if (!response.ok) throw Object.assign(new Error(), reply.error, { status: response.status });
  return reply;
};
const anyone = scriptOf();
const admin = scriptOf((await anyone('POST /auth/login', ADMIN)).accessToken);

async function signIn(identifier) {
  const { demoCode: code } = await anyone('POST /auth/otp/request', { identifier });
  return scriptOf((await anyone('POST /auth/otp/verify', { identifier, code })).accessToken);
}

function pay({ providerRef, amountIdr }) {
  const [id, at, notice] = [randomUUID(), new Date(), { providerRef, status: 'paid', amountIdr }];
  return anyone('POST /payments/webhook', notice, {
    'webhook-id': id,
    'webhook-timestamp': Math.floor(at / 1000),
    'webhook-signature': new Webhook(SECRET).sign(id, at, JSON.stringify(notice)),
  });
}

function formOf(content, fields) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  for (const [name, value] of new URLSearchParams(fields)) form.append(name, value);
  return form;
}

function assertHas(reply, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((name) => [name, reply[name]])), expected);
}

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const createRace = (quota, startsInHours = 1) =>
  admin('POST /admin/events', {
    name: 'Sample Race',
    kind: 'race',
    city: 'jogja',
    startsAt: inHours(startsInHours),
    endsAt: inHours(2),
    registrationClosesAt: inHours(startsInHours),
    categories: [{ code: '10K', distanceM: 10_000, feeIdr: 150_000, quota }],
    published: true,
  });
const register = (runner, event) =>
  runner(`POST /events/${event.id}/registrations`, {
    categoryCode: '10K',
    shirtSize: 'M',
    emergencyName: 'Sample Contact',
    emergencyPhone: '081234567890',
  });

test('a script imports a feed, tops up, moves money and boards', async () => {
  await anyone('GET /health');
  const feed = zipSync({
    'routes.txt': Buffer.from('route_id,route_short_name\nr,S1\n'),
    'stops.txt': Buffer.from('stop_id,stop_name,stop_lat,stop_lon\na,A,-7.8,110.3\nb,B,-7.9,110.4\n'),
    'trips.txt': Buffer.from('route_id,trip_id\nr,t\n'),
    'stop_times.txt': Buffer.from('trip_id,stop_id,stop_sequence\nt,a,1\nt,b,2\n'),
  });
  assertHas(await admin('POST /admin/networks/jogja_bus/gtfs', formOf(feed)), { routes: 1, stops: 2 });
  const validators = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin(`GET /admin/validators?networkCode=jogja_bus&limit=7&cursor=${cursor}`);
    validators.push(...page.items);
    cursor = page.nextCursor;
  }
  const { id, qr, fareIdr } = validators.find(({ routeCode }) => routeCode === 'S1');

  const rider = await signIn('081200000001');
  assertHas(await rider('PATCH /me', { displayName: 'Sample', city: 'jogja' }), { points: 0, level: 1 });
  assert.equal((await rider('POST /trips/scan', { qr })).status, 'top_up_needed');
  const topUp = await rider('POST /pass/top-ups', { networkCode: 'bali_bus', amountIdr: 50_000 });
  assert.equal((await fetch(topUp.checkoutUrl)).status, 200);
  await pay(topUp.payment);
  assertHas(await rider(`GET /payments/${topUp.payment.id}`), { purpose: 'topup', status: 'paid' });
  const move = { fromNetworkCode: 'bali_bus', toNetworkCode: 'jogja_bus', amountIdr: 20_000 };
  assert.equal((await rider('POST /pass/moves', move)).totalIdr, 50_000);

  const { status, trip } = await rider('POST /trips/scan', { qr, companions: 1 });
  assert.deepEqual([status, fareIdr], ['ok', 3500]);
  assertHas(trip, { validatorId: id, routeCode: 'S1', fareIdr: 7000, pointsEarned: 10, source: 'balance' });
  assert.equal((await rider('POST /trips/scan', { qr })).status, 'duplicate');
  assertHas((await rider('GET /trips?limit=100')).items[0], trip);
  const { accounts } = await rider('GET /pass');
  assert.equal(accounts.find(({ networkCode }) => networkCode === 'jogja_bus').balanceIdr, 13_000);
});

test('a script cancels an entry with no body, however its HTTP library labels that', async () => {
  const event = await createRace(1);
  const [first, second] = [await signIn('first@example.test'), await signIn('second@example.test')];
  for (const type of [null, 'application/json', 'text/plain', 'application/x-www-form-urlencoded']) {
    const { registration, payment } = await register(first, event);
    await pay(payment);
    await assert.rejects(register(second, event), { status: 409, code: 'full' });
    const cancel = (body) =>
      first(`POST /registrations/${registration.id}/cancel`, body, type && { 'content-type': type });
    await assert.rejects(cancel('expectedRefundIdr=1'), { status: 400, code: 'invalid_input' });
    assert.equal((await cancel()).status, 'cancelled');
    assert.equal((await first(`GET /payments/${payment.id}`)).status, 'refunded');
  }
});

test('a script runs a race from publishing to its leaderboard', async () => {
  const event = await createRace(1_000_000, 0.02);
  const [runner, fan] = [await signIn('runner@example.test'), await signIn('fan@example.test')];
  const { registration, payment } = await register(runner, event);
  await pay(payment);
  assertHas(await runner(`GET /registrations/${registration.id}`), { status: 'confirmed', bib: '10K-0001' });
  assert.equal((await fan(`GET /events/${event.id}`)).categories[0].placesLeft, 999_999);

  const results = `POST /admin/events/${event.id}/results`;
  const choices = 'preview=true&categoryCode=10K&bibColumn=who&timeColumn=took';
  const file = 'who,took\n1,50:00\n2,51:00\n';
  const preview = await admin(`${results}?${choices}`, formOf(file));
  assertHas(preview.rows[0], { bib: '10K-0001', status: 'finished', resultSec: 3000 });
  assert.equal(preview.problems[0].line, 3);
  assert.match(preview.problems[0].message, /10K-0002/);
  assert.deepEqual(await admin(results, formOf(file, choices)), preview);
  await admin(results, formOf('bib,time\n10K-0001,45:28\n'));

  assert.equal((await runner('GET /me')).points, 0);
  server.clock.advance(Date.parse(event.startsAt) - server.clock.now());
  await server.sweep();
  const { id: userId, points } = await runner('GET /me');
  assert.equal(points, 100);
  await fan(`PUT /users/${userId}/follow`);
  const { items } = await fan(`GET /events/${event.id}/leaderboard?categoryCode=10K&scope=friends`);
  assertHas(items[0], { eventId: event.id, userId, value: 2728, rank: 1 });
  assertHas(await admin('GET /admin/books'), { balanced: true, problems: [] });
});

function assertNames(reply, names) {
  const missing = names.split(' ').filter((name) => !(name in reply));
  assert.deepEqual(missing, []);
}

/** Due north at 6:00/km with a point every 100 m, ending an hour ago. */
function saveRun(runner, km, visibility) {
  const startMs = Date.now() - 3_600_000 - km * 360_000;
  const points = Array.from({ length: km * 10 + 1 }, (_, step) => ({
    t: new Date(startMs + step * 36_000).toISOString(),
    lat: -7.8 + (step * 100) / 111_195,
    lng: 110.36,
    accuracyM: 5,
  }));
  return runner('POST /runs', { title: 'Sample run', visibility, points });
}

test('a script saves a run, posts it with a picture, and deletes the account', async () => {
  const [runner, fan] = [await signIn('writer@example.test'), await signIn('reader@example.test')];
  const run = await saveRun(runner, 5, 'public');
  assertHas(run, { distanceM: 5000, movingSec: 1800, avgPaceSecPerKm: 360, syncStatus: 'none' });
  assertNames(run, 'id userId title startedAt endedAt elevGainM avgHr maxHr visibility eventId');
  const [own, cut] = [await runner(`GET /runs/${run.id}`), await fan(`GET /runs/${run.id}`)];
  assertNames(own.points[0], 't lat lng altM accuracyM hr');
  assert.ok(own.points.length === 51 && cut.points.length <= 45);

  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).png();
  const { url } = await runner('POST /media', formOf(await picture.toBuffer()));
  assert.equal((await fetch(url)).status, 200);
  await fan(`PUT /users/${run.userId}/follow`, undefined, { 'content-type': 'application/json' });
  const shared = { type: 'run', text: 'Sample words', mediaUrls: [url], runId: run.id };
  await runner('POST /posts', shared);
  const diary = await runner('POST /posts', { type: 'diary', text: 'More words' });
  assertNames(diary, 'id authorId mediaUrls runId tripId likeCount commentCount createdAt hidden');
  const { items, nextCursor } = await fan('GET /feed?limit=1');
  assert.equal(items[0].id, diary.id);
  assertHas((await fan(`GET /feed?cursor=${nextCursor}`)).items[0], shared);

  assertNames(await runner('DELETE /me'), 'id authId displayName avatarUrl city phone email xp level points');
  await assert.rejects(runner('GET /me'), { status: 401 });
  assert.deepEqual([(await fan('GET /feed')).items, (await fetch(url)).status], [[], 404]);
});

test('a script books a visit and redeems a reward', async () => {
  const visitor = await signIn('visitor@example.test');
  const attraction = (await visitor('GET /attractions')).items.find(
    ({ closedWeekdays, offers }) => closedWeekdays.length === 0 && offers[0].priceIdr,
  );
  assertNames(attraction, 'id name city category description lat lng photos hours');
  const [offer] = attraction.offers;
  assertNames(offer, 'id attractionId name priceIdr pricePoints dailyQuota');
  const order = { offerId: offer.id, visitDate: inHours(96).slice(0, 10), qty: 2, paidWith: 'money' };
  const { booking, payment, checkoutUrl } = await visitor('POST /bookings', order);
  assertHas(booking, { ...order, status: 'pending' });
  assertNames(booking, 'id userId qrToken');
  assertHas(payment, { purpose: 'attraction', amountIdr: 2 * offer.priceIdr, status: 'pending' });
  assert.equal((await fetch(checkoutUrl)).status, 200);
  await pay(payment);

  const terms = { type: 'voucher', name: 'Sample Voucher', costPoints: 3, stock: 5, published: true };
  await admin('POST /admin/rewards', terms);
  const [{ id: rewardId, ...reward }] = (await visitor('GET /rewards')).items;
  assertHas(reward, { type: 'voucher', name: terms.name, costPoints: 3, stock: 5 });
  await assert.rejects(visitor('POST /redemptions', { rewardId }), { code: 'insufficient_points' });
  await saveRun(visitor, 5, 'private');
  const redemption = await visitor('POST /redemptions', { rewardId });
  assertHas(redemption, { rewardId, status: 'issued', shippingAddress: null });
  assert.ok(redemption.code);
  assertHas(await visitor('GET /me'), { points: 2, xp: 5 });
  assertHas(await admin('GET /admin/books'), { balanced: true, problems: [] });
});
