import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@bus-ticket-running/rules';
import {
  createBackground,
  createJobStore,
  PRIORITY,
  unfinishedWork,
} from '../../src/platform/background/index.js';
import { install } from '../../src/platform/setup/installation.js';
import { createLog } from '../../src/platform/setup/log.js';
import { createCalls } from '../../src/platform/calls/work.js';
import { eventually } from '../support/backgroundWork.js';
import { createTestClock } from '../support/clock.js';
import { openSuiteDatabase } from '../support/database.js';

const database = await openSuiteDatabase();
await install(database, 'demo');
const clock = createTestClock();
clock.freeze();

/** A server that has only these queues and sweeps, and whose timers are off. */
async function openServer(t, list, sweeps = []) {
  const queues = new Map(list.map((queue) => [queue.name, queue]));
  const jobStore = createJobStore({ database, clock, queues });
  await jobStore.open();
  const { newCall, transact } = createCalls({ database, clock, jobStore, realtime: { publish() {} } });
  const background = createBackground({
    sweeps,
    queues,
    jobStore,
    newCall,
    log: createLog('silent'),
    tallyOf: () => ({ succeeded() {}, failed() {} }),
  });
  t.after(background.stop);
  const enqueue = ({ name }, jobs) => transact((work) => work.enqueue(name, jobs));
  return { ...background, jobStore, transact, enqueue };
}

/** A queue that notes the `label` of each job that it starts. */
function newQueue(run = () => {}, concurrency = 1) {
  const started = [];
  async function noteAndRun(call, job) {
    started.push(job.data.label);
    return run(job);
  }
  return { name: randomUUID(), concurrency, run: noteAndRun, started };
}
const job = (label, options) => ({ data: { label }, ...options });
const unfinishedIn = ({ name }) => unfinishedWork(database.db).selectAll().where('name', '=', name).execute();
const never = () => new Promise(() => {});

test('a job is there only if the transaction of its cause commits', async (t) => {
  const queue = newQueue();
  const server = await openServer(t, [queue]);
  const undone = server.transact(async (work) => {
    await work.enqueue(queue.name, [job('undone')]);
    throw new Error('Sample refusal');
  });
  await assert.rejects(undone, /Sample refusal/);
  await server.enqueue(queue, [job('kept')]);
  await server.runNow();
  assert.deepEqual([queue.started, await unfinishedIn(queue)], [['kept'], []]);
  await assert.rejects(server.enqueue({ name: 'misspelt' }, [job('lost')]), /No feature has the queue/);
});

test("jobs go by priority and then by age, once for an id, and when due by the server's clock", async (t) => {
  const queue = newQueue();
  const server = await openServer(t, [queue]);
  const id = randomUUID();
  await server.enqueue(queue, [job('bulk', { priority: PRIORITY.bulk, id }), job('first'), job('second')]);
  await server.enqueue(queue, [
    job('repeat', { id }),
    job('rider', { priority: PRIORITY.riderWaits }),
    job('later', { dueAt: clock.now() + 400 * DAY_MS }),
  ]);
  clock.advance(400 * DAY_MS - 1);
  await server.runNow();
  assert.deepEqual(queue.started, ['rider', 'first', 'second', 'bulk']);
  clock.advance(1);
  await server.runNow();
  assert.equal(queue.started.at(-1), 'later');
});

test('a job that asks for another turn goes behind the others', async (t) => {
  let turns = 0;
  const queue = newQueue(({ data }) => data.label === 'long' && (turns += 1) < 3 && { dueAt: clock.now() });
  const server = await openServer(t, [queue]);
  await server.enqueue(queue, [job('long'), job('short')]);
  clock.advance(1);
  await server.runNow();
  assert.deepEqual(queue.started, ['long', 'short', 'long', 'long']);
});

test('a job that fails waits twice as long each time, up to two minutes, and is never dropped', async (t) => {
  const queue = newQueue(({ attempt }) => assert.ok(attempt > 20, `Attempt ${attempt} \0failed`));
  const server = await openServer(t, [queue]);
  await server.enqueue(queue, [job('stubborn')]);
  for (let attempt = 1; attempt <= 20; attempt += 1) {
    await server.runNow();
    const [{ attempts, lastError, retryAt }] = await unfinishedIn(queue);
    assert.deepEqual(
      [attempts, lastError, queue.started.length],
      [attempt, `Attempt ${attempt} failed`, attempt],
    );
    const waitSec = (Date.parse(retryAt) - clock.now()) / SECOND_MS;
    const [least, most] = [2.5, 5].map((sec) => Math.min(sec * 2 ** attempt, 120));
    assert.ok(waitSec >= least && waitSec <= most, `${waitSec} s after attempt ${attempt}`);
    clock.set(Date.parse(retryAt) + 1);
  }
  await server.runNow();
  assert.deepEqual(await unfinishedIn(queue), []);
});

test('a job that hangs holds up neither its own queue nor another, nor the stopping of the server', async (t) => {
  const [mixed, stuck] = [newQueue(({ data }) => data.label === 'hangs' && never(), 2), newQueue(never)];
  const server = await openServer(t, [stuck, mixed]);
  await server.enqueue(stuck, [job('hangs')]);
  await server.enqueue(
    mixed,
    ['hangs', 'a', 'b', 'c'].map((label) => job(label)),
  );
  server.start();
  await eventually(async () => (await unfinishedIn(mixed)).length === 1);
  await server.stop();
  const [{ subject, lastError }] = await unfinishedIn(mixed);
  assert.deepEqual([subject, lastError], [{ label: 'hangs' }, 'The server was stopped']);
});

test('a job whose server died is taken over within a minute', async (t) => {
  const queue = newQueue();
  const server = await openServer(t, [queue]);
  await server.enqueue(queue, [job('orphan')]);
  await server.jobStore.take(queue.name, 1);
  for (const [afterSec, started] of [
    [29, []],
    [2, []],
    [11, ['orphan']],
  ]) {
    clock.advance(afterSec * SECOND_MS);
    await server.runNow();
    assert.deepEqual(queue.started, started);
  }
});

test('servers that start together share a queue, and each job runs once', async (t) => {
  const queue = newQueue(undefined, 5);
  const servers = await Promise.all([1, 2, 3].map(() => openServer(t, [queue])));
  const labels = Array.from({ length: 200 }, (_, index) => `job ${index}`).sort();
  await servers[0].enqueue(
    queue,
    labels.map((label) => job(label)),
  );
  await Promise.all(servers.map((server) => server.runNow()));
  assert.deepEqual(queue.started.sort(), labels);
});

test('a sweep that fails as a whole is on record until it gets to its end', async (t) => {
  let isBroken = true;
  const sweep = { name: 'sample', everyMs: MINUTE_MS, run: () => assert.ok(!isBroken, 'Sample defect') };
  const server = await openServer(t, [], [sweep]);
  await assert.rejects(server.runNow(), /Sample defect/);
  const [{ lastError, retryAt }] = await unfinishedIn(sweep);
  assert.deepEqual([lastError, retryAt], ['Sample defect', null]);
  isBroken = false;
  await server.runNow();
  assert.deepEqual(await unfinishedIn(sweep), []);
});
