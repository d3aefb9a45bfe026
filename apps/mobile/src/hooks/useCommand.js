import { calls } from '@bus-ticket-running/contract/client';
import { useRef, useState } from 'react';
import { askToRetry, resolveEarlier } from '../context/intentQuestions';
import { awaitReply, newIntent, useIntents } from '../context/intents';
import { api } from '../services/server/api';
import { describeError } from '../services/wording/language';
import { markOwnDataStale, markStale } from '../services/server/reads';

/** Puts a refusal under the fields that it concerns, and says whether there were any. */
function showOnFields(error, form, fieldOf) {
  const faults = fieldOf?.[error.code] ? { [fieldOf[error.code]]: error.code } : (error.fields ?? {});
  const shown = Object.entries(faults).filter(([field]) => form && field in form.getValues());
  for (const [field, message] of shown) form.setError(field, { message }, { shouldFocus: true });
  return shown.length > 0;
}

/**
 * A call of the endpoint table that changes something. `run(input, { summary })` never throws: it resolves
 * to `{ reply }` or `{ error }`, and reads are fetched again afterwards.
 *
 * A money call that gets no answer asks whether to retry, with the same idempotency key; if put off, it waits
 * on Home and Pass under its `summary`. Every `run` is a new intent, made once earlier ones of its kind are
 * resolved; if the rider then decides against it, `run` resolves to `{}`.
 *
 * With a `form`, refusals go under its fields (`fieldOf` maps a refusal's code to one). Any other
 * failure is worded as `problem`, for a `Notice`.
 */
export function useCommand(name, { form, fieldOf } = {}) {
  const [state, setState] = useState({ busy: false, unshown: null });
  const running = useRef(null);
  // Its notice may clear unseen, while this screen still invites the same purchase.
  const lastUnanswered = useRef(null);

  async function send(input, summary) {
    if (!calls[name].idempotent) return { reply: await api[name](input) };
    const stored = useIntents.getState().intents.filter((intent) => intent.name === name);
    for (const earlier of new Set([lastUnanswered.current, ...stored].filter(Boolean))) {
      const instead = await resolveEarlier(earlier, input);
      lastUnanswered.current = null;
      if (instead) return instead;
    }
    const intent = newIntent({ name, input, summary });
    try {
      return { reply: await awaitReply(intent, askToRetry) };
    } catch (error) {
      if (!error.isAnswer) lastUnanswered.current = intent;
      throw error;
    }
  }

  async function settle(input, summary) {
    setState({ busy: true, unshown: null });
    try {
      const result = await send(input, summary);
      markOwnDataStale();
      setState({ busy: false, unshown: null });
      return result;
    } catch (error) {
      // The screen showed something that has gone or changed.
      if (error.status === 404 || error.status === 409) markStale();
      setState({ busy: false, unshown: showOnFields(error, form, fieldOf) ? null : error });
      return { error };
    } finally {
      running.current = null;
    }
  }

  return {
    busy: state.busy,
    problem: state.unshown && describeError(state.unshown),
    clearProblem: () => setState((was) => ({ ...was, unshown: null })),
    // A second tap joins the call that is under way.
    run: (input = {}, { summary } = {}) => (running.current ??= settle(input, summary)),
  };
}
