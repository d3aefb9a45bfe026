import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '@bus-ticket-running/contract/client';
import { findFreePort } from './ports.js';

const ADMIN = { identifier: 'admin@example.test', password: randomUUID() };
const WAIT_MS = 90_000;

async function waitUntil(what, isDone) {
  const deadline = Date.now() + WAIT_MS;
  while (!(await isDone())) {
    assert.ok(Date.now() < deadline, `Gave up waiting for ${what}`);
    await sleep(200);
  }
}

async function checkWebBuild(baseUrl, path) {
  const page = await (await fetch(baseUrl + path)).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, source]) => source);
  assert.ok(scripts.length > 0, `${path} loads no script`);
  for (const source of scripts) {
    const reply = await fetch(new URL(source, baseUrl + path));
    assert.match(reply.headers.get('content-type'), /javascript/, source);
    assert.notEqual(await reply.text(), '', source);
  }
}

async function rideTheBus(baseUrl) {
  const clientOf = (signedIn) => createApiClient({ baseUrl, session: { read: () => signedIn } });
  const freshKey = () => ({ idempotencyKey: randomUUID() });
  const visitor = clientOf(null);

  const identifier = '0812 0000 0001';
  const { demoCode } = await visitor.requestCode({ identifier });
  const rider = clientOf(await visitor.verifyCode({ identifier, code: demoCode }));
  const { payment, checkoutUrl } = await rider.startTopUp(
    { networkCode: 'jogja_bus', amountIdr: 50_000 },
    freshKey(),
  );
  const pressPay = { method: 'POST', body: new URLSearchParams({ status: 'paid' }) };
  assert.equal((await fetch(checkoutUrl, pressPay)).status, 200);
  await waitUntil('the payment', async () => (await rider.getPayment({ id: payment.id })).status === 'paid');

  const admin = clientOf(await visitor.signIn(ADMIN));
  const [validator] = (await admin.listValidators({ networkCode: 'jogja_bus' })).items;
  const { status, balanceIdr, progress } = await rider.scan({ qr: validator.qr }, freshKey());
  assert.deepEqual([status, balanceIdr, progress.points], ['ok', 46_500, 10]);
  assert.equal((await admin.checkBooks()).balanced, true);
}

/** Starts an installed command in `folder`, and signs in, tops up and boards against it. */
export async function driveInstalledCommand(command, folder) {
  const port = await findFreePort();
  const baseUrl = `http://127.0.0.1:${port}`;
  const server = spawn(command, ['start'], {
    cwd: folder,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      PATH: process.env.PATH,
      PORT: port,
      DATA_DIR: join(folder, 'data'),
      ADMIN_EMAIL: ADMIN.identifier,
      ADMIN_PASSWORD: ADMIN.password,
      LOCAL_PAYMENT_DELAY_MS: 500,
    },
  });
  await once(server, 'spawn');
  const exited = once(server, 'exit');
  try {
    await waitUntil('the server', async () => {
      assert.equal(server.exitCode, null, 'The server stopped');
      return (await fetch(`${baseUrl}/health`).catch(() => null))?.ok;
    });
    await checkWebBuild(baseUrl, '/app/');
    await checkWebBuild(baseUrl, '/console/');
    await rideTheBus(baseUrl);
  } finally {
    server.kill();
    await exited;
  }
}
