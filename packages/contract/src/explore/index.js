import { operatorEndpoints } from './operatorEndpoints.js';
import { riderEndpoints } from './riderEndpoints.js';

export * from './inputs.js';
export * from './schemas.js';

export const exploreEndpoints = { ...riderEndpoints, ...operatorEndpoints };

export const exploreRefusals = {
  visit_too_far: 422,
  closed_that_day: 409,
  last_entry_passed: 409,
  sold_out: 409,
  booking_unpaid: 409,
  other_attraction: 403,
  booking_used: 409,
  booking_cancelled: 409,
  visit_not_today: 409,
  visit_over: 409,

  attraction_has_bookings: 409,
  too_many_attractions: 409,
  too_many_offers: 409,
};
