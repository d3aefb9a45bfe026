import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { createTestClient } from '../support/client.js';
import { RUNNER_DETAILS } from '../support/events.js';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { anonymous, clock } = server;

const codeFor = async (identifier) => (await anonymous.requestCode({ identifier })).demoCode;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

describe('one-time codes', () => {
  test('a new account has nothing yet, at level 1', async () => {
    const identifier = 'new@example.test';
    const rider = createTestClient(
      server.url,
      await anonymous.verifyCode({ identifier, code: await codeFor(identifier) }),
    );
    const { displayName, email, points, xp, level, role } = await rider.getMe();
    assert.deepEqual([displayName, email, points, xp, level, role], [null, identifier, 0, 0, 1, 'rider']);
    assert.equal((await rider.getPass()).totalIdr, 0);
  });

  test('every spelling of a number or address is one account', async () => {
    const groups = {
      '+6281234567890': [
        '081234567890',
        '6281234567890',
        '+62 812-3456-7890',
        '(0812) 3456 7890',
        '+62 0812 3456 7890',
        '\u202a+62 812‑3456‑7890\u202c',
        '006281234567890',
      ],
      '+61412345678': ['+61 412 345 678', '0061412345678'],
      'mixed@example.test': [' Mixed@Example.TEST ', 'mixed@example.test'],
    };
    for (const [stored, spellings] of Object.entries(groups)) {
      const ids = new Set();
      for (const identifier of spellings) {
        const me = await (await server.rider({ identifier })).getMe();
        assert.equal(me.phone ?? me.email, stored);
        ids.add(me.id);
      }
      assert.equal(ids.size, 1);
    }
  });

  test('what is neither gets an error beside its field', async () => {
    for (const [identifier, problem] of [
      ['hello', 'identifier'],
      ['a@b', 'identifier'],
      ['0000000000', 'phone'],
      ['0412 345 678', 'phone'],
      ['', 'required'],
    ]) {
      await assert.rejects(anonymous.requestCode({ identifier }), {
        status: 400,
        fields: { identifier: problem },
      });
    }
  });

  test('a code works once, even when sent twice at the same moment', async () => {
    const identifier = 'once@example.test';
    const code = await codeFor(identifier);
    const results = await Promise.allSettled([1, 2, 3].map(() => anonymous.verifyCode({ identifier, code })));
    assert.deepEqual(results.map((result) => result.reason?.code ?? 'ok').sort(), [
      'ok',
      'wrong_code',
      'wrong_code',
    ]);
  });

  test('after a lost reply, only the phone that spent a code can send it again, for two minutes', async () => {
    const identifier = 'lost@example.test';
    const proof = { identifier, code: await codeFor(identifier), installId: randomUUID() };
    const { deviceId } = await anonymous.verifyCode(proof);
    await refused(anonymous.verifyCode({ ...proof, installId: randomUUID() }), 'wrong_code');
    clock.advance(2 * MINUTE_MS - 1);
    assert.equal((await anonymous.verifyCode(proof)).deviceId, deviceId);
    clock.advance(1);
    await refused(anonymous.verifyCode(proof), 'wrong_code');
  });

  test('a request says where the code went', async () => {
    assert.equal((await anonymous.requestCode({ identifier: '812 555 0123' })).sentTo, '+628125550123');
  });

  test('a code lasts ten minutes', async () => {
    const [early, late] = [await codeFor('early@example.test'), await codeFor('late@example.test')];
    clock.advance(10 * MINUTE_MS - 1);
    assert.ok(await anonymous.verifyCode({ identifier: 'early@example.test', code: early }));
    clock.advance(1);
    await refused(anonymous.verifyCode({ identifier: 'late@example.test', code: late }), 'wrong_code');
  });

  test('a code allows five tries', async () => {
    async function afterWrongTries(identifier, tries) {
      const code = await codeFor(identifier);
      for (let turn = 0; turn < tries; turn += 1)
        await refused(anonymous.verifyCode({ identifier, code: otherThan(code) }), 'wrong_code');
      return anonymous.verifyCode({ identifier, code });
    }
    assert.ok(await afterWrongTries('four@example.test', 4));
    await refused(afterWrongTries('five@example.test', 5), 'wrong_code');
  });

  test('codes are limited to five in a quarter of an hour and twenty a day', async () => {
    const identifier = 'eager@example.test';
    for (let burst = 0; burst < 4; burst += 1) {
      for (let turn = 0; turn < 5; turn += 1) await codeFor(identifier);
      await refused(codeFor(identifier), 'too_many_attempts');
      clock.advance(15 * MINUTE_MS);
    }
    await refused(codeFor(identifier), 'too_many_attempts');
    clock.advance(DAY_MS);
    assert.match(await codeFor(identifier), /^\d{6}$/);
  });

  test('an operator cannot sign in by code, and the reply does not say why', async () => {
    const { identifier } = (await server.operator('staff')).credentials;
    await refused(anonymous.verifyCode({ identifier, code: await codeFor(identifier) }), 'wrong_code');
  });
});

describe('passwords', () => {
  const password = 'correct horse';

  test('no account, no password and a wrong password get the same answer', async () => {
    const [withPassword, without] = [await server.rider(), await server.rider()];
    await withPassword.setPassword({ password });
    for (const identifier of ['nobody@example.test', without.identifier, withPassword.identifier]) {
      await assert.rejects(anonymous.signIn({ identifier, password: 'wrong horse' }), {
        status: 401,
        code: 'wrong_password',
      });
    }
    assert.equal(
      (await anonymous.signIn({ identifier: withPassword.identifier, password })).userId,
      withPassword.id,
    );
  });

  test('ten wrong passwords stop further tries for a while', async () => {
    const rider = await server.rider();
    await rider.setPassword({ password });
    const { identifier } = rider;
    for (let turn = 0; turn < 10; turn += 1)
      await refused(anonymous.signIn({ identifier, password: 'guess' }), 'wrong_password');
    await refused(anonymous.signIn({ identifier, password }), 'too_many_attempts');
    clock.advance(15 * MINUTE_MS);
    assert.ok(await anonymous.signIn({ identifier, password }));
  });

  test('changing one needs the old one or a fresh code, and signs other phones out', async () => {
    const first = await server.rider();
    await first.setPassword({ password });
    clock.advance(15 * MINUTE_MS);
    await refused(first.setPassword({ password: 'second horse' }), 'current_password_needed');
    await refused(
      first.setPassword({ password: 'second horse', currentPassword: 'guess' }),
      'current_password_needed',
    );
    await first.setPassword({ password: 'second horse', currentPassword: password });

    const forgetful = await server.rider({ identifier: first.identifier });
    await forgetful.setPassword({ password: 'third horse' });
    await refused(first.getMe(), 'sign_in_needed');
    assert.equal((await forgetful.getMe()).hasPassword, true);
  });
});

describe('tokens', () => {
  const statusWith = async (accessToken) =>
    (await fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${accessToken}` } })).status;

  test('an access token lasts 15 minutes, and five calls after that stay signed in', async () => {
    const rider = await server.rider();
    const { accessToken } = rider.session;
    clock.advance(15 * MINUTE_MS - 1000);
    assert.equal(await statusWith(accessToken), 200);
    clock.advance(1000);
    assert.equal(await statusWith(accessToken), 401);
    await Promise.all(Array.from({ length: 5 }, () => rider.getMe()));
    assert.equal(await statusWith(rider.session.accessToken), 200);
  });

  test('a refresh whose reply was lost can be repeated, days later too', async () => {
    const { refreshToken } = (await server.rider()).session;
    const lost = await anonymous.refreshSession({ refreshToken });
    clock.advance(3 * DAY_MS);
    const again = await anonymous.refreshSession({ refreshToken });
    assert.notEqual(lost.refreshToken, refreshToken);
    assert.equal(again.refreshToken, lost.refreshToken);
    assert.equal(await statusWith(again.accessToken), 200);
  });

  test('a refresh token that is two turns old ends the sign-in', async () => {
    const { refreshToken } = (await server.rider()).session;
    const newest = await anonymous.refreshSession(await anonymous.refreshSession({ refreshToken }));
    await refused(anonymous.refreshSession({ refreshToken }), 'sign_in_needed');
    await refused(anonymous.refreshSession(newest), 'sign_in_needed');
  });

  test('an altered token is refused', async () => {
    const { accessToken, refreshToken } = (await server.rider()).session;
    assert.equal(await statusWith(accessToken.replace(/[^.]+$/, '')), 401);
    await refused(
      anonymous.refreshSession({ refreshToken: refreshToken.replace('.0.', '.1.') }),
      'sign_in_needed',
    );
  });

  test('signing out ends both tokens at once; signing in again is the same phone', async () => {
    const installId = 'one-install-of-the-app';
    const rider = await server.rider({ installId });
    const before = rider.session;
    await anonymous.signOut(before);
    await refused(anonymous.refreshSession(before), 'sign_in_needed');
    const entry = { id: randomUUID(), categoryCode: '10K', ...RUNNER_DETAILS };
    await refused(createTestClient(server.url, before).scan({ qr: 'any' }), 'sign_in_needed');
    await refused(createTestClient(server.url, before).register(entry), 'sign_in_needed');

    const after = (await server.rider({ identifier: rider.identifier, installId })).session;
    assert.equal(await statusWith(before.accessToken), 401);
    assert.deepEqual([after.deviceId, after.scanKey], [before.deviceId, before.scanKey]);
  });
});

test('a profile takes a one-word name and nothing else of the account', async () => {
  const rider = await server.rider();
  const me = await rider.updateMe({ displayName: ' Sample ', city: 'bali', role: 'admin', points: 999 });
  assert.deepEqual([me.displayName, me.city, me.role, me.points], ['Sample', 'bali', 'rider', 0]);
  for (const displayName of ['S', 'S'.repeat(41), 'a\0b'])
    await refused(rider.updateMe({ displayName }), 'invalid_input');
});

test("deleting an account does not renew its address's codes for the day", async () => {
  const rider = await server.rider();
  const { identifier } = rider;
  for (let count = 1; count < 20; count += 1) await server.rider({ identifier });
  await rider.deleteMe();
  await assert.rejects(server.anonymous.requestCode({ identifier }), { code: 'too_many_attempts' });
});
