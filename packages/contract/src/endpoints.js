import { accountEndpoints } from './account/endpoints.js';
import { boardingEndpoints } from './boarding/endpoints.js';
import { communityEndpoints } from './community/index.js';
import { drawerEndpoints } from './drawers/index.js';
import { eventsEndpoints } from './events/index.js';
import { exploreEndpoints } from './explore/index.js';
import { intentEndpoints } from './intents/endpoints.js';
import { mediaEndpoints } from './media/index.js';
import { networkEndpoints } from './networks/endpoints.js';
import { gtfsEndpoints } from './networks/gtfsEndpoints.js';
import { operationsEndpoints } from './operations/endpoints.js';
import { passEndpoints } from './pass/endpoints.js';
import { paymentEndpoints } from './payments/endpoints.js';
import { refundEndpoints } from './refunds/endpoints.js';
import { rewardsEndpoints } from './rewards/index.js';
import { runsEndpoints } from './runs/index.js';
import { settingsEndpoints } from './settings/index.js';

/**
 * Every call of the API, by name. An entry has:
 *
 * - `method`, `path` and `summary`
 * - `access`: `'public'` or a list of roles; without it, anyone signed in
 * - `params`, `query`, `body`, `reply`: zod schemas; no `reply` means 204
 * - `idempotent`: needs an `Idempotency-Key`; if `'optional'`, only takes one
 * - `maxBodyBytes`: for a JSON body that may be over 256 KB
 * - `upload`: takes a multipart `file`, of at most this many bytes
 * - `download`: replies with a file of this media type
 * - `slow`: adds up whole tables, so the client waits for it as for a file
 * - `resource`: what a read shows, in the words of the socket's `stale` messages
 * - `deletes`: an operator's POST that deletes its record, so the audit log first notes what it was
 * - `audited: false`: an operator's POST that changes nothing worth logging
 */
export const endpoints = {
  ...accountEndpoints,
  ...intentEndpoints,
  ...networkEndpoints,
  ...gtfsEndpoints,
  ...paymentEndpoints,
  ...refundEndpoints,
  ...passEndpoints,
  ...drawerEndpoints,
  ...boardingEndpoints,
  ...mediaEndpoints,
  ...communityEndpoints,
  ...eventsEndpoints,
  ...runsEndpoints,
  ...exploreEndpoints,
  ...rewardsEndpoints,
  ...settingsEndpoints,
  ...operationsEndpoints,
};
