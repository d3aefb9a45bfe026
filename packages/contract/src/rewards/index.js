import { adminEndpoints } from './adminEndpoints.js';
import { riderEndpoints } from './riderEndpoints.js';

export * from './inputs.js';
export * from './schemas.js';

export const rewardsEndpoints = { ...riderEndpoints, ...adminEndpoints };

export const rewardsRefusals = {
  insufficient_points: 409,
  out_of_stock: 409,
  reward_withdrawn: 409,
  redemption_cancelled: 409,
  redemption_fulfilled: 409,
  reward_has_no_codes: 409,
  bad_codes: 422,
  too_many_badges: 409,
};
