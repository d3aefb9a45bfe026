import { endpoints } from '@bus-ticket-running/contract';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'react-admin';
import { v4 as randomId } from 'uuid';
import { api } from '../api/client.js';
import { refreshReads } from '../api/reads.js';

/**
 * Sends a command about `subject`. One that moves money is stored with its idempotency key until the
 * server answers, so after a lost reply, a closed dialog or a reload it is `unanswered`, and sending
 * again repeats that very request.
 */
export function useCommand(endpoint, subject = {}) {
  const [attempt, setAttempt] = useStore(`unanswered.${endpoint}.${Object.values(subject).join('.')}`, null);

  async function send(values) {
    if (!endpoints[endpoint].idempotent) return api[endpoint]({ ...values, ...subject });
    const current = attempt ?? { values, idempotencyKey: randomId() };
    setAttempt(current);
    try {
      const reply = await api[endpoint](
        { ...current.values, ...subject },
        { idempotencyKey: current.idempotencyKey },
      );
      setAttempt(null);
      return reply;
    } catch (error) {
      if (error.isAnswer) setAttempt(null);
      throw error;
    }
  }

  const mutation = useMutation({ mutationFn: send, onSuccess: () => void refreshReads() });
  return { ...mutation, unanswered: attempt?.values };
}
