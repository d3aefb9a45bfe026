import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { Agent } from 'undici';

const GIVE_UP_MS = 15_000;
const RETRY_MS = 100;
const SHARES = { 'reply dropped': 0.02, 'call cut off': 0.02, 'call sent to both servers': 0.02 };

/** What stands between the phones and the servers: it loses, cuts and doubles calls. */
export function createNetwork({ servers }, journal) {
  const agent = new Agent({ headersTimeout: GIVE_UP_MS, bodyTimeout: GIVE_UP_MS });

  /** Gives `{status, reply}`, or null if there was no answer. */
  async function sendOnce({ url }, { method = 'POST', path, session, key, body }, signal) {
    const headers = {
      'content-type': body && 'application/json',
      authorization: session && `Bearer ${session.accessToken}`,
      'idempotency-key': key,
    };
    const start = performance.now();
    let status, text;
    try {
      const response = await agent.request({
        origin: url,
        path,
        method,
        headers,
        body: JSON.stringify(body),
        signal,
      });
      [status, text] = [response.statusCode, await response.body.text()];
    } catch (error) {
      if (error.code === 'UND_ERR_HEADERS_TIMEOUT') journal.problem('No call hangs', path);
      return null;
    }
    if (status < 500) return { status, reply: text.startsWith('{') ? JSON.parse(text) : null };
    if (status === 503) journal.unavailable(performance.now() - start);
    else journal.problem('No call meets a bug', `${status} from ${path}`);
    return null;
  }

  /** Repeats a call, on either server, until it is answered. */
  async function insist(request, dice) {
    for (let turn = dice.between(0, 1); ; turn += 1) {
      const answer = await sendOnce(servers[turn % 2], request);
      if (answer) return answer;
      if (turn % 2) await sleep(RETRY_MS);
    }
  }

  const MISHAPS = {
    'reply dropped': async (request, dice) => [await insist(request, dice), await insist(request, dice)],
    async 'call cut off'(request, dice) {
      const first = await sendOnce(dice.pick(servers), request, AbortSignal.timeout(dice.between(1, 20)));
      return [first, await insist(request, dice)];
    },
    'call sent to both servers': (request, dice) =>
      Promise.all([sendOnce(servers[0], request), sendOnce(servers[1], request), insist(request, dice)]),
  };

  /** `insist` for a call with an idempotency key: however often it arrives, its answer must be one. */
  async function deliver(request, dice) {
    const mishap = Object.keys(SHARES).find((name) => dice.chance(SHARES[name]));
    if (!mishap) return insist(request, dice);
    journal.count('mishaps', mishap);
    const answers = (await MISHAPS[mishap](request, dice)).filter(Boolean);
    if (!answers.every((answer) => isDeepStrictEqual(answer, answers[0])))
      journal.problem('A repeat gets the first answer', `${request.path} ${request.key}`);
    return answers.at(-1);
  }

  return { insist, deliver };
}
