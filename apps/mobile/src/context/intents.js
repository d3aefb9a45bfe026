import { DAY_MS } from '@bus-ticket-running/rules';
import { create } from 'zustand';
import { api } from '../services/api';
import { randomId } from '../services/randomId';
import { serverClock } from '../services/serverClock';
import { session } from '../services/session';
import { accountKey, readStored, writeStored } from '../services/storage';

/** Money calls that have no answer yet: { key, name, input, summary, madeAt, sending }. */
export const useIntents = create(() => ({ intents: [] }));

const storageKey = (userId) => accountKey(userId, 'intents');
const others = (intent) => useIntents.getState().intents.filter(({ key }) => key !== intent.key);

async function save(intents, userId) {
  if (session.read()?.userId !== userId) return;
  useIntents.setState({ intents });
  await writeStored(storageKey(userId), intents);
}

export const forgetIntent = (intent) => save(others(intent), session.read()?.userId);

/** Sends a money call. Its key is stored first and kept until the server answers, so a repeat is the same call. */
export async function sendIntent({ name, input, summary }) {
  const userId = session.read()?.userId;
  const isSame = (known) => known.name === name && JSON.stringify(known.input) === JSON.stringify(input);
  const intent = useIntents.getState().intents.find(isSame) ?? {
    key: randomId(),
    name,
    input,
    summary,
    madeAt: serverClock.now(),
  };
  await save([...others(intent), { ...intent, sending: true }], userId);

  let answered = true;
  try {
    return await api[name](input, { idempotencyKey: intent.key });
  } catch (error) {
    answered = error.isAnswer;
    throw error;
  } finally {
    const waiting = answered ? others(intent) : [...others(intent), { ...intent, sending: false }];
    // A full disk must not turn an answer into a failure, which the rider would repeat under a new key.
    await save(waiting, userId).catch(() => {});
  }
}

/** After a day, sending a call again would surprise more than help: the statement says what happened. */
export async function restoreIntents(userId) {
  const stored = (userId && (await readStored(storageKey(userId)))) || [];
  const recent = stored.filter((intent) => serverClock.now() - intent.madeAt < DAY_MS);
  useIntents.setState({ intents: recent.map((intent) => ({ ...intent, sending: false })) });
}
