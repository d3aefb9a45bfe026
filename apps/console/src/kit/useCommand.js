import { endpoints } from '@bus-ticket-running/contract';
import { createIntentSender, replyOf } from '@bus-ticket-running/contract/client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as randomId } from 'uuid';
import { api } from '../api/client.js';
import { refreshReads } from '../api/reads.js';
import { currentOperator } from '../api/session.js';

/** In place of a command's values: withdraws its unanswered request. The reply comes if that had gone through. */
export const CALL_OFF = Symbol('call off');

/** Not in react-admin's store, which a sign-out empties. An idempotency key is one operator's own. */
function useStoredAttempt(endpoint, subject) {
  const storageKey = [
    'bus-ticket-running.console.unanswered',
    currentOperator()?.id,
    endpoint,
    ...Object.values(subject),
  ].join('.');
  const [, redraw] = useState();
  function setAttempt(attempt) {
    if (attempt) localStorage.setItem(storageKey, JSON.stringify(attempt));
    else localStorage.removeItem(storageKey);
    redraw(attempt);
  }
  return [JSON.parse(localStorage.getItem(storageKey)), setAttempt];
}

/**
 * Sends a command about `subject`. One that moves money or adds a record is stored with its idempotency key until the
 * server answers, so after a lost reply, a closed dialog, a reload or a sign-out it is `unanswered`, and sending
 * again repeats that very request. It `isInDoubt` while unanswered and not on its way.
 */
export function useCommand(endpoint, subject = {}) {
  const [attempt, setAttempt] = useStoredAttempt(endpoint, subject);

  async function send(values) {
    if (!endpoints[endpoint].idempotent) return api[endpoint]({ ...values, ...subject });
    const current = attempt ?? { values, idempotencyKey: randomId() };
    const sender = createIntentSender({
      api,
      keep: () => setAttempt(current),
      forget: () => setAttempt(null),
    });
    const intent = { key: current.idempotencyKey, name: endpoint, input: { ...current.values, ...subject } };
    return replyOf(await (values === CALL_OFF ? sender.withdraw(intent) : sender.send(intent)));
  }

  const mutation = useMutation({ mutationFn: send, onSuccess: () => void refreshReads() });
  return {
    ...mutation,
    unanswered: attempt?.values,
    isInDoubt: Boolean(attempt?.values) && !mutation.isPending,
  };
}
