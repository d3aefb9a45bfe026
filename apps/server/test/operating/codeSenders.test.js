import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createCodeSenders } from '../../src/adapters/codeSenders.js';
import { startMailServer, startSmsHook } from '../support/messages.js';
import { startProductionServer } from '../support/production.js';
import { refused } from '../support/suite.js';

const hook = await startSmsHook();
const server = await startProductionServer({ ...hook.environment, SMTP_URL: '', LOG_LEVEL: 'silent' });
after(() => Promise.all([server.close(), hook.close()]));
const { anonymous } = server;

test('a code goes to the SMS hook, signed, in one plain SMS of either language', async () => {
  const identifier = '0812-3456-7890';
  for (const [language, words] of [
    ['id', /^\d{6} adalah kode/],
    ['en', /^\d{6} is your/],
  ]) {
    assert.deepEqual(await anonymous.requestCode({ identifier, language }), {
      sentTo: '+6281234567890',
      expiresInSec: 600,
    });
    const { to, text, code } = hook.received.at(-1);
    assert.deepEqual([to, text.slice(0, 6)], ['+6281234567890', code]);
    assert.match(text, words);
    assert.match(text, /^[ -Z a-z]{1,160}$/);
  }
  assert.ok((await anonymous.verifyCode({ identifier, code: hook.received.at(-1).code })).userId);
  await assert.rejects(anonymous.requestCode({ identifier: 'rider@example.test' }), {
    fields: { identifier: 'no_email_codes' },
  });
});

test('a hook that stumbles gets the same message again; one that refuses or stays down is reported', async () => {
  const request = () => anonymous.requestCode({ identifier: '0812-0000-0001' });
  hook.statuses.push(502);
  await request();
  assert.deepEqual(hook.received.at(-2), hook.received.at(-1));

  hook.statuses.push(422);
  await assert.rejects(request(), { fields: { identifier: 'undeliverable' } });
  hook.statuses.push(500, 500, 500);
  await refused(request(), 'code_not_sent');
  assert.deepEqual(hook.statuses, []);
});

test('mail is not sent with a wrong password, nor in the clear where TLS is required', async (t) => {
  const mail = await startMailServer();
  t.after(mail.close);
  const message = { to: 'rider@example.test', code: '123456', minutes: 10, language: 'en' };
  const sendTo = (url) =>
    createCodeSenders({ mail: { url, from: 'codes@example.test' } }, (name, send) => send).email(message);

  await assert.rejects(sendTo(mail.environment.SMTP_URL.replace('sample', 'wrong')), /EAUTH/);
  await assert.rejects(sendTo(`${mail.environment.SMTP_URL}?requireTLS=true`), /ETLS/);
  assert.deepEqual(mail.received, []);
  assert.equal(await sendTo(mail.environment.SMTP_URL), true);
});
