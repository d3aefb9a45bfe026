import { createApiClient } from '@bus-ticket-running/contract/client';
import { jwtDecode } from 'jwt-decode';
import { settings } from '../../config/settings';
import { serverClock } from './serverClock';
import { session } from './session';

const EXPIRY_MARGIN_MS = 10_000;

export const isExpired = (accessToken) =>
  jwtDecode(accessToken).exp * 1000 - EXPIRY_MARGIN_MS <= serverClock.now();

/** One method for each entry of the contract's endpoint table. */
export const api = createApiClient({
  baseUrl: settings.apiUrl,
  session: { ...session, clear: () => session.clear({ refused: true }) },
  isExpired,
  onServerTime: serverClock.sync,
});
