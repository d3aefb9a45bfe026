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

/** Gives `call('POST /path', body?, headers?)`, which resolves to the reply or rejects with the refusal. */
const scriptOf = (accessToken) => async (line, body, headers) => {
  const [method, path] = line.split(' ');
  const isJson = body?.constructor === Object;
  const response = await fetch(server.url + path, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}`, 'idempotency-key': randomUUID() }),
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
const createRace = (quota) =>
  admin('POST /admin/events', {
    name: 'Sample Race',
    kind: 'race',
    city: 'jogja',
    startsAt: inHours(1),
    endsAt: inHours(2),
    registrationClosesAt: inHours(0.5),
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
  const event = await createRace(1_000_000);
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

  const { id: userId, points } = await runner('GET /me');
  assert.equal(points, 100);
  await fan(`PUT /users/${userId}/follow`);
  const { items } = await fan(`GET /events/${event.id}/leaderboard?categoryCode=10K&scope=friends`);
  assertHas(items[0], { eventId: event.id, userId, value: 2728, rank: 1 });
  assertHas(await admin('GET /admin/books'), { balanced: true, problems: [] });
});

test('a script uploads a picture', async () => {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).png();
  const { url } = await admin('POST /media', formOf(await picture.toBuffer()));
  assert.equal((await fetch(url)).status, 200);
});
