import { accountRows } from './rows/account.js';
import { boardingRows } from './rows/boarding.js';
import { communityRows } from './rows/community.js';
import { drawerRows } from './rows/drawers.js';
import { eventRows } from './rows/events.js';
import { exploreRows } from './rows/explore.js';
import { networkRows } from './rows/networks.js';
import { passRows } from './rows/pass.js';
import { refundRows } from './rows/refunds.js';
import { rewardRows } from './rows/rewards.js';
import { runRows } from './rows/runs.js';

/**
 * A row is `[outcomes, inputOf?, options?]`, under its endpoint's name and, after a space, any variant's.
 * `inputOf(scene)` makes what the call needs, afresh after each call that changes something.
 */
export const ROWS = {
  ...accountRows,
  ...networkRows,
  ...passRows,
  ...drawerRows,
  ...refundRows,
  ...boardingRows,
  ...eventRows,
  ...runRows,
  ...exploreRows,
  ...rewardRows,
  ...communityRows,
};

export const endpointOf = (rowName) => rowName.split(' ')[0];
