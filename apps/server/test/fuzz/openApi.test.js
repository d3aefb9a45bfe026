import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { signNotice } from '../../src/adapters/outgoing.js';
import { createLog } from '../../src/platform/setup/log.js';
import { createDice } from '../support/dice.js';
import { startNewDay, startSuiteServer } from '../support/suite.js';
import { spoil, spoilFile, valueFor } from './values.js';
import { createWorld, fileFor } from './world.js';

const { FUZZ_SEED = '1', FUZZ_ROUNDS = '3' } = process.env;
const TRIES_A_ROUND = 8;
const HANG_MS = 15_000;

let lastError;
const log = createLog('error', { write: (line) => (lastError = JSON.parse(line).err?.stack) });
let server;

async function readOperations() {
  const { paths } = await (await fetch(`${server.url}/docs/json`)).json();
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method: method.toUpperCase(),
      ...operation,
    })),
  );
}

/** `{path, query, body}`. A path's bare `id` is named after the segment before it. */
function inputFor({ path, parameters = [], requestBody }, world) {
  const input = { path: {}, query: {} };
  for (const { in: place, name, required, schema } of parameters) {
    const meaning = name === 'id' ? /([\w-]+)\/\{id\}/.exec(path)[1] : name;
    if (input[place] && (required || world.dice.chance(world.optionalShare)))
      input[place][name] = valueFor(schema, meaning, world);
  }
  const schema = requestBody?.content['application/json']?.schema;
  return { ...input, body: schema && valueFor(schema, '', world) };
}

async function requestFor(operation, world, isMalformed) {
  const { dice } = world;
  const input = inputFor(operation, { ...world, optionalShare: dice.pick([0, 0.2, 0.9]) });
  const isUpload = Boolean(operation.requestBody?.content['multipart/form-data']);
  const parts = Object.keys(input).filter((part) => Object.keys(input[part] ?? {}).length > 0);
  const spoiled = isMalformed && dice.pick(isUpload ? ['file', 'file', ...parts] : parts);
  if (input[spoiled]) input[spoiled] = spoil(input[spoiled], dice);

  const inUrl = (value) =>
    encodeURIComponent((typeof value === 'string' ? value : `${JSON.stringify(value)}`).toWellFormed());
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name) => inUrl(input.path?.[name]));
  const query = Object.entries(typeof input.query === 'object' ? { ...input.query } : {});
  const url = `${path}?${query.map(([name, value]) => `${name}=${inUrl(value)}`).join('&')}`;
  if (path === '/payments/webhook')
    return { url, ...signNotice(server.settings.webhookSecret, input.body ?? null) };
  if (!isUpload)
    return { url, body: JSON.stringify(input.body), headers: { 'content-type': 'application/json' } };
  const body = new FormData();
  const change = (bytes) => (spoiled === 'file' ? spoilFile(bytes, dice) : bytes);
  body.append('file', new Blob([await fileFor(operation.path, world, change)]));
  return { url, body };
}

async function send({ method }, { url, body, headers }, { session }) {
  const response = await fetch(server.url + url, {
    method,
    body,
    headers: { ...headers, authorization: `Bearer ${session.accessToken}`, 'idempotency-key': randomUUID() },
    signal: AbortSignal.timeout(HANG_MS),
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, reply: isJson ? JSON.parse(text) : null };
}

const isForOperators = ({ description = '' }) => description.includes('Roles:');

/** What leaves less for other calls to act on goes later. */
function harmOf(operation) {
  const call = `${operation.method} ${operation.path}`;
  if (/^DELETE \/me$|suspen|\/me\/password/.test(call)) return 4;
  return (/^DELETE|cancel|refund|block/.test(call) ? 2 : 0) + (isForOperators(operation) ? 1 : 0);
}

test('requests made from the OpenAPI description, valid and malformed, give no 5xx or hang', async (t) => {
  const faults = new Map();
  const accepted = new Set();
  let sent = 0;
  let operations;

  async function playRound(round) {
    // A server of its own, as the last round's admin may have changed what a ride earns or costs.
    server = await startSuiteServer({}, { log });
    operations ??= await readOperations();
    startNewDay(server);
    const world = await createWorld(server, createDice(FUZZ_SEED, round));
    const admin = await server.operator('admin');
    for (const operation of world.dice.shuffled(operations).sort((a, b) => harmOf(a) - harmOf(b))) {
      const caller = isForOperators(operation) ? admin : world.rider;
      for (let tries = 0; tries < TRIES_A_ROUND; tries += 1) {
        const request = await requestFor(operation, world, tries % 2 === 0);
        const { status, reply } = await send(operation, request, caller).catch(({ name }) => ({
          status: name,
        }));
        sent += 1;
        if (status < 300) {
          accepted.add(operation.operationId);
          world.learn(reply);
        } else if (!(status < 500 && reply?.error?.code)) {
          const sample = `${request.url.slice(0, 300)} ${String(request.body).slice(0, 600)}`;
          const cause = lastError?.slice(0, 500);
          faults.set(
            `${operation.operationId} ${cause?.slice(0, 40)}`,
            `${status} ${operation.method} ${sample}\n${cause}`,
          );
        }
      }
    }
    // What was accepted must not trip a timer later.
    await server.sweep();
  }
  for (let round = 0; round < Number(FUZZ_ROUNDS); round += 1)
    await t.test(`round ${round}`, () => playRound(round));

  const never = operations.map(({ operationId }) => operationId).filter((name) => !accepted.has(name));
  t.diagnostic(`${sent} requests to ${operations.length} operations. Always refused: ${never.join(', ')}`);
  assert.ok(faults.size === 0, [...faults.values()].join('\n\n'));
  assert.ok(accepted.size > 0.7 * operations.length, 'most operations were reached past their checks');
});
