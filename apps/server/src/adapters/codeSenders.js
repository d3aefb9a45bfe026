import { messages } from '@bus-ticket-running/text';
import { isLoopbackUrl } from '../platform/setup/environment.js';
import { callService, signNotice } from './outgoing.js';

// The library would wait for minutes, long after the app has given up.
const SMTP_TIMEOUTS = {
  dnsTimeout: 4000,
  connectionTimeout: 4000,
  greetingTimeout: 4000,
  socketTimeout: 8000,
};
const SENDER_NAME = 'Bus Ticket Running';
const NUMBER_REFUSED = 422;

const word = (name, { language, ...blanks }) =>
  messages[language].operations.codeMessage[name].replace(/{{(\w+)}}/g, (_, blank) => blanks[blank]);

function createMailSender({ url, from }) {
  // A relay on this machine rarely has a certificate. Any other must prove itself before it sees a code.
  const security = isLoopbackUrl(url) ? { ignoreTLS: true } : { requireTLS: true };
  const transport = import('nodemailer').then(({ createTransport }) =>
    createTransport({ url, ...security, ...SMTP_TIMEOUTS }),
  );
  return async (message) =>
    (await transport)
      .sendMail({
        from: { name: SENDER_NAME, address: from },
        to: { name: '', address: message.to },
        subject: word('subject', message),
        text: word('mail', message),
        headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': message.language },
      })
      .then(
        () => true,
        ({ code, command, responseCode, response }) => {
          // 5.1.x is a bad address; other refusals at this step, such as "no relaying", are about us.
          if (command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[0-6]\b/.test(response)) return false;
          // The library's own message may quote the rider's address.
          throw new Error(
            `The mail server failed (${[code, command, responseCode].filter(Boolean).join(' ')})`,
          );
        },
      );
}

const createSmsSender =
  ({ url, secret }) =>
  async (message) => {
    const { to, code, language } = message;
    const request = signNotice(secret, { to, text: word('sms', message), code, language });
    const { status } = await callService('The SMS hook', url, {
      method: 'POST',
      ...request,
      expected: [NUMBER_REFUSED],
    });
    return status !== NUMBER_REFUSED;
  };

/**
 * The senders that are set up, as `{email?, phone?}`. Each takes `{to, code, minutes, language}` and says
 * whether the message was accepted for that address. It throws if the service itself failed.
 */
export const createCodeSenders = ({ mail, smsHook }, watch) => ({
  email: mail && watch('mail', createMailSender(mail)),
  phone: smsHook && watch('sms', createSmsSender(smsHook)),
});
