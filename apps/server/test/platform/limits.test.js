import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { constants, crc32, deflateRawSync } from 'node:zlib';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { createTestClient } from '../support/client.js';
import { spawnServer } from '../support/process.js';
import { ADMIN } from '../support/server.js';
import { createStorage } from '../support/storage.js';

const MEGABYTE = 2 ** 20;
const MEMORY_CAP_MB = 512;

const storage = await createStorage();
const settings = { ...storage.environment, PROCESSES: '1', ADMIN_PASSWORD: ADMIN.password };
const start = () => spawnServer(settings, [`--max-old-space-size=${MEMORY_CAP_MB}`]);
// The first start makes the database and draws the samples, which is not what is measured.
await (await start()).stop();
let server = await start();
after(() => server.stop().finally(storage.remove));
const { accessToken } = await createTestClient(server.url).signIn(ADMIN);

async function post(path, body, type) {
  const headers = { authorization: `Bearer ${accessToken}`, 'idempotency-key': randomUUID() };
  if (type) headers['content-type'] = type;
  const response = await fetch(server.url + path, { method: 'POST', headers, body, duplex: 'half' });
  return (await response.json()).error?.code ?? 'accepted';
}
function formOf(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]));
  return form;
}
const upload = (path, bytes) => () => post(path, formOf(bytes));
const json = (path, text) => () => post(path, text, 'application/json');
const unannounced = (path, bytes) => () => {
  const { body, headers } = new Response(formOf(bytes));
  return post(path, body, headers.get('content-type'));
};

const picture = (side) => sharp({ create: { width: side, height: side, channels: 3, background: 'teal' } });

async function pngClaiming(side) {
  const png = await picture(8).png().toBuffer();
  [16, 20].forEach((offset) => png.writeUInt32BE(side, offset));
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** A ZIP whose one file inflates to `megabytes` of line breaks, and claims `claimedBytes`. */
function zipBomb(megabytes, claimedBytes) {
  const block = deflateRawSync(Buffer.alloc(MEGABYTE, '\n'), { finishFlush: constants.Z_FULL_FLUSH });
  const deflated = Buffer.concat([...Array(megabytes).fill(block), deflateRawSync('')]);
  const zip = Buffer.from(zipSync({ 'stops.txt': deflated }, { level: 0 }));
  for (const header of [0, zip.lastIndexOf('PK\x01\x02') + 2]) {
    zip.writeUInt16LE(8, header + 8);
    zip.writeUInt32LE(claimedBytes, header + 22);
  }
  return zip;
}

const GTFS = '/admin/networks/bali_bus/gtfs';
const runOf = (fields) => `{"title":"Run","visibility":"private",${fields}}`;
const HOSTILE = {
  'an image of 31 MB': ['too_large', upload('/media', Buffer.alloc(31 * MEGABYTE))],
  'an image of 31 MB with no stated length': [
    'too_large',
    unannounced('/media', Buffer.alloc(31 * MEGABYTE)),
  ],
  'a small file of 900 megapixels': ['image_too_large', upload('/media', await pngClaiming(30_000))],
  'a ZIP of 4 GB': ['bad_feed', upload(GTFS, zipBomb(4000, 4000 * MEGABYTE))],
  'a ZIP of 10 GB that claims 1 KB': ['bad_feed', upload(GTFS, zipBomb(10_000, 1000))],
  'a ZIP of 10 GB that claims 99 MB': ['bad_feed', upload(GTFS, zipBomb(10_000, 99 * MEGABYTE))],
  'a ZIP of 99 MB of empty lines': ['bad_feed', upload(GTFS, zipBomb(99, 99 * MEGABYTE))],
  'JSON 100,000 levels deep': ['invalid_input', json('/trips/scan', '['.repeat(1e5) + ']'.repeat(1e5))],
  'JSON 9 million levels deep': ['invalid_input', json('/runs', '['.repeat(9e6) + ']'.repeat(9e6))],
  '6 million empty points': ['invalid_input', json('/runs', runOf(`"points":[${'{},'.repeat(6e6)}{}]`))],
  '99,000 empty points': ['invalid_input', json('/runs', runOf(`"points":[${'{},'.repeat(99_000)}{}]`))],
  '9 million numbers in 99 lists': [
    'invalid_input',
    json('/runs', runOf(`"more":[${Array(99).fill(`[${'1,'.repeat(90_000)}1]`)}]`)),
  ],
  '2 million empty packed fixes': ['invalid_input', json('/runs', runOf(`"packed":"${';'.repeat(2e6)}"`))],
};

// Processor time, which a busy machine does not stretch. Only Linux tells it, and the peak of memory.
const statusFile = (name) => `/proc/${server.pid}/${name}`;
const skip = !existsSync(statusFile('stat')) && 'needs /proc';
function busyMs() {
  const [user, system] = readFileSync(statusFile('stat'), 'utf8').split(') ')[1].split(' ').slice(11);
  return (Number(user) + Number(system)) * 10;
}
const peakMb = () => Math.round(/VmHWM:\s+(\d+)/.exec(readFileSync(statusFile('status'), 'utf8'))[1] / 1024);

async function measure(t, action, maxWorkMs = Infinity) {
  writeFileSync(statusFile('clear_refs'), '5');
  const [beforeMs, startMs, beforeMb] = [busyMs(), performance.now(), peakMb()];
  const result = await action();
  const workMs = busyMs() - beforeMs;
  t.diagnostic(
    `${Math.round(performance.now() - startMs)} ms, ${workMs} ms of work, ${beforeMb} to ${peakMb()} MB`,
  );
  // The embedded database takes 400 MB for itself, and compiles itself in the background.
  if (process.env.TEST_DATABASE_URL) assert.ok(peakMb() < MEMORY_CAP_MB && workMs < maxWorkMs);
  return result;
}

for (const [name, [code, send]] of Object.entries(HOSTILE)) {
  test(`${name} is refused within a second and ${MEMORY_CAP_MB} MB`, { skip }, async (t) => {
    assert.equal(await measure(t, send, 1000), code);
  });
}

test('a crowd of large JSON bodies is put off, not held', { skip }, async (t) => {
  const junk = json('/runs', runOf(`"more":"${'x'.repeat(19 * MEGABYTE)}"`));
  // The server hangs up on a body that it has put off, which a client may notice first.
  const junkOrCutOff = () => junk().catch(() => 'unavailable');
  const result = await measure(t, () => Promise.all(Array.from({ length: 30 }, junkOrCutOff)));
  assert.ok(result.every((code) => ['invalid_input', 'unavailable'].includes(code)));
  assert.equal(await junk(), 'invalid_input');
});

test('a crowd of large uploads is put off, not held, and uploads work afterwards', { skip }, async (t) => {
  const junk = upload('/media', randomBytes(9 * MEGABYTE));
  const result = await measure(t, () => Promise.all(Array.from({ length: 60 }, junk)));
  assert.deepEqual(
    result.filter((code) => !['bad_image', 'unavailable'].includes(code)),
    [],
  );
  const photo = upload('/media', await picture(4000).jpeg().toBuffer());
  assert.deepEqual(new Set(await Promise.all(Array.from({ length: 6 }, photo))), new Set(['accepted']));
});

test('the largest pictures that are taken stay under the cap', { skip }, async (t) => {
  await server.stop();
  server = await start();
  const pictures = [
    picture(7000).jpeg(),
    picture(4000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
  ];
  for (const file of await Promise.all(pictures.map((each) => each.toBuffer()))) {
    const result = await measure(t, () => Promise.all([1, 2, 3].map(upload('/media', file))));
    assert.deepEqual(result, ['accepted', 'accepted', 'accepted']);
  }
});
