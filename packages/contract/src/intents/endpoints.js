import { z } from 'zod';
import { IDEMPOTENCY_KEY_FORMAT } from '../answers.js';

const ByKey = z.object({
  key: z.string().regex(IDEMPOTENCY_KEY_FORMAT).describe('The Idempotency-Key of one of your calls'),
});

export const intentEndpoints = {
  getIntentStatus: {
    method: 'GET',
    path: '/intents/status',
    summary: 'Whether a call has been answered, so that repeating it would only give that answer',
    query: ByKey,
    reply: z.object({ isAnswered: z.boolean() }),
  },
  withdrawIntent: {
    method: 'POST',
    path: '/intents/withdraw',
    summary: 'Have a call refused as called_off from now on, unless it has been answered',
    body: ByKey,
  },
};
