import { setTimeout as sleep } from 'node:timers/promises';
import { Webhook } from 'standardwebhooks';
import { newId } from '../platform/ids.js';

// All tries together end before the app gives up on us, at 15 seconds.
const TIMEOUT_MS = 4000;
const PAUSES_MS = [200, 800];
const isPassing = (status) => status >= 500 || status === 408 || status === 429;

/** The headers and body that carry `notice` as a Standard Webhook. */
export function signNotice(secret, notice) {
  const [id, sentAt, body] = [newId(), new Date(), JSON.stringify(notice)];
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  };
  return { headers, body };
}

/**
 * Calls an operator's service and gives `{status, text}` for a 2xx or one of the `expected` statuses. After
 * a timeout or a passing fault it sends the very same request again, so the service must spot repeats.
 * With a job's `signal` it sends once, and waits for as long as the job may, since its queue tries again.
 * Its errors are fit for the log: they hold no address, header or body.
 */
export async function callService(
  service,
  url,
  { expected = [], signal, timeoutMs = TIMEOUT_MS, ...request },
) {
  const pausesMs = signal ? [] : PAUSES_MS;
  for (let tries = 0; ; tries += 1) {
    const { status, text, fault } = await fetch(url, {
      ...request,
      redirect: 'manual',
      signal: signal ?? AbortSignal.timeout(timeoutMs),
    })
      .then(async (response) => ({ status: response.status, text: await response.text() }))
      .catch((error) => ({ fault: error.cause?.code ?? error.name }));

    if ((status >= 200 && status < 300) || expected.includes(status)) return { status, text };
    if (tries === pausesMs.length || !(fault || isPassing(status)))
      throw new Error(fault ? `${service} did not answer (${fault})` : `${service} answered ${status}`);
    await sleep(pausesMs[tries]);
  }
}
