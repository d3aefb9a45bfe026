import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { unpackFolder } from '../../../../e2e/stored/archive.js';
import { startTestServer } from '../support/server.js';

const RELEASE = new URL('../../../../e2e/stored/releases/0.1.0/', import.meta.url);
const { writtenAt } = JSON.parse(await readFile(new URL('facts.json', RELEASE)));

test('cash that 0.1.0 recorded is in signed-off shifts, and the books balance', async (t) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'bus-ticket-running-'));
  await unpackFolder(new URL('data.tar.br', RELEASE), dataDir);
  const server = await startTestServer(
    { DATA_DIR: dataDir, DATABASE_URL: undefined },
    { startsAt: writtenAt },
  );
  t.after(() => server.close().then(() => rm(dataDir, { recursive: true })));

  const admin = await server.admin();
  const { items: shifts } = await admin.listShifts();
  assert.ok(shifts.some((shift) => shift.takenIdr > 0));
  for (const { status, differenceIdr } of shifts)
    assert.deepEqual([status, differenceIdr], ['signed_off', null]);
  assert.deepEqual((await admin.checkBooks()).problems, []);
});
