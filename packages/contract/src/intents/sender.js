/**
 * How the app and the console send calls that must happen once. An intent is `{key, name, input}`: one thing that
 * the user meant to do, under a key of its own. Both functions give its outcome, `{reply}` or `{refusal}`, and
 * throw while that is unknown.
 *
 * @param keep stores an intent before it leaves
 * @param forget drops it once the server has answered
 */
export function createIntentSender({ api, keep, forget }) {
  /** Carries the intent out, unless it has been already. */
  async function send(intent) {
    await keep(intent);
    let outcome;
    try {
      outcome = { reply: await api[intent.name](intent.input, { idempotencyKey: intent.key }) };
    } catch (error) {
      if (!error.isAnswer) throw error;
      outcome = { refusal: error };
    }
    try {
      await forget(intent);
    } catch {
      // A full disk must not turn an answer into a failure, which the user would repeat under a new key.
    }
    return outcome;
  }

  /** Finds out what became of the intent. If it never arrived, it is refused, and so is any late copy. */
  async function withdraw(intent) {
    await api.withdrawIntent({ key: intent.key });
    return send(intent);
  }

  return { send, withdraw };
}

export function replyOf({ reply, refusal }) {
  if (refusal) throw refusal;
  return reply;
}
