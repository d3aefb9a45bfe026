import { calls } from '@bus-ticket-running/contract/client';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendIntent } from '../context/intents';
import { ask } from '../context/overlays';
import { api } from '../services/api';
import { describeError } from '../services/language';
import { markOwnDataStale, markStale } from '../services/reads';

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
 * on Home and Pass under its `summary`. With a `form`, refusals go under its fields (`fieldOf` maps a
 * refusal's code to one). Any other failure is worded as `problem`, for a `Notice`.
 */
export function useCommand(name, { form, fieldOf } = {}) {
  const { t } = useTranslation();
  const [state, setState] = useState({ busy: false, unshown: null });
  const running = useRef(null);

  async function send(input, summary) {
    if (!calls[name].idempotent) return api[name](input);
    try {
      return await sendIntent({ name, input, summary });
    } catch (error) {
      const retry =
        !error.isAnswer &&
        error.status !== 401 &&
        (await ask({
          title: t('common.noAnswer'),
          message: `${describeError(error)} ${t('common.retryIsSafe')}`,
          confirmLabel: t('common.retry'),
          cancelLabel: t('common.notNow'),
        }));
      if (retry) return send(input, summary);
      throw error;
    }
  }

  async function settle(input, summary) {
    setState({ busy: true, unshown: null });
    try {
      const reply = await send(input, summary);
      markOwnDataStale();
      setState({ busy: false, unshown: null });
      return { reply };
    } catch (error) {
      // A conflict means that the screen showed something out of date.
      if (error.status === 409) markStale();
      setState({ busy: false, unshown: showOnFields(error, form, fieldOf) ? null : error });
      return { error };
    } finally {
      running.current = null;
    }
  }

  return {
    busy: state.busy,
    problem: state.unshown && describeError(state.unshown),
    // A second tap joins the call that is under way.
    run: (input = {}, { summary } = {}) => (running.current ??= settle(input, summary)),
  };
}
