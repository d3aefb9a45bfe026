import { createIntentSender, replyOf } from '@bus-ticket-running/contract/client';
import { DAY_MS } from '@bus-ticket-running/rules';
import { create } from 'zustand';
import { api } from '../services/server/api';
import { randomId } from '../services/device/randomId';
import { serverClock } from '../services/server/serverClock';
import { session } from '../services/server/session';
import { accountKey, readStored, writeStored } from '../services/storage/storage';

/** Money calls that have no answer yet, and the keys of those that a screen is still waiting for. */
export const useIntents = create(() => ({ intents: [], awaitedKeys: [] }));

const storageKey = (userId) => accountKey(userId, 'intents');
const others = (intent) => useIntents.getState().intents.filter(({ key }) => key !== intent.key);

export const newIntent = ({ name, input, summary }) => ({
  key: randomId(),
  userId: session.read()?.userId,
  name,
  input,
  summary,
  madeAt: serverClock.now(),
});

function remember(intents, { userId }) {
  if (session.read()?.userId !== userId) throw new Error('The intent belongs to another account');
  useIntents.setState({ intents });
  return writeStored(storageKey(userId), intents);
}

export const { send: sendIntent, withdraw: withdrawIntent } = createIntentSender({
  api,
  keep: (intent) =>
    remember(
      [...others(intent), intent].sort((a, b) => a.madeAt - b.madeAt),
      intent,
    ),
  forget: (intent) => remember(others(intent), intent),
});

/** Sends an intent for a screen, again for as long as `shouldRetry(error)` says so, and gives the reply. */
export async function awaitReply(intent, shouldRetry) {
  const attempt = () =>
    sendIntent(intent).catch(async (error) => {
      if (await shouldRetry(error)) return attempt();
      throw error;
    });
  useIntents.setState(({ awaitedKeys }) => ({ awaitedKeys: [...awaitedKeys, intent.key] }));
  try {
    return replyOf(await attempt());
  } finally {
    useIntents.setState(({ awaitedKeys }) => ({
      awaitedKeys: awaitedKeys.filter((key) => key !== intent.key),
    }));
  }
}

/** After a day, sending a call again would surprise more than help: the statement says what happened. */
export async function restoreIntents(userId) {
  const stored = (userId && (await readStored(storageKey(userId)))) || [];
  const recent = stored.filter((intent) => serverClock.now() - intent.madeAt < DAY_MS);
  useIntents.setState({ intents: recent.map((intent) => ({ ...intent, userId })), awaitedKeys: [] });
}
