import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import Fastify from 'fastify';
import { SMTPServer } from 'smtp-server';
import { Webhook } from 'standardwebhooks';
import { newSigningSecret } from '../../src/platform/setup/dataFolder.js';

const ACCOUNT = { username: 'codes', password: 'sample p@ss/word' };

/**
 * A real SMTP server on loopback that wants a password. `received` is `{from, to, raw}` for each message.
 * It knows no mailbox called `nobody`. Set `refusal` to `{responseCode, message}` to refuse all the others.
 */
export async function startMailServer(options) {
  const mail = { received: [], refusal: null };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth({ username, password }, session, done) {
      const isRight = username === ACCOUNT.username && password === ACCOUNT.password;
      done(isRight ? null : new Error('Wrong password'), { user: username });
    },
    onRcptTo({ address }, session, done) {
      const unknown = { responseCode: 550, message: '5.1.1 No such mailbox' };
      const refusal = address.startsWith('nobody@') ? unknown : mail.refusal;
      done(refusal && Object.assign(new Error(), refusal));
    },
    async onData(stream, { envelope }, done) {
      const raw = (await readText(stream)).replaceAll('=\r\n', '');
      mail.received.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map((to) => to.address),
        raw,
      });
      done();
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const credentials = `${ACCOUNT.username}:${encodeURIComponent(ACCOUNT.password)}`;
  return Object.assign(mail, {
    environment: {
      SMTP_URL: `smtp://${credentials}@127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'codes@example.test',
    },
    lastCodeFor: (address) =>
      /(?:code is|adalah) (\d{6})/.exec(mail.received.findLast(({ to }) => to.includes(address)).raw)[1],
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}

/** An SMS hook on loopback that checks signatures. It answers with the next of `statuses`, or 204. */
export async function startSmsHook() {
  const secret = newSigningSecret();
  const hook = { received: [], statuses: [] };
  const http = Fastify({ forceCloseConnections: true });
  http.addContentTypeParser('application/json', { parseAs: 'string' }, async (request, text) =>
    new Webhook(secret).verify(text, request.headers),
  );
  http.post('/sms', ({ headers, body }, reply) => {
    hook.received.push({ id: headers['webhook-id'], ...body });
    return reply.code(hook.statuses.shift() ?? 204).send();
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  return Object.assign(hook, {
    environment: { SMS_HOOK_URL: `${url}/sms`, SMS_HOOK_SECRET: secret },
    close: () => http.close(),
  });
}
