import { createApiClient } from '@bus-ticket-running/contract/client';
import { session } from './session.js';

let serverAheadMs = 0;

export const api = createApiClient({
  baseUrl: window.location.origin,
  session,
  onServerTime: (serverMs) => (serverAheadMs = serverMs - Date.now()),
});

/** The server's clock, so that a desk computer's wrong date does not decide what "today" is. */
export const serverNow = () => Date.now() + serverAheadMs;
