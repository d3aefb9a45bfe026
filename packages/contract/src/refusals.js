import { communityRefusals } from './community/index.js';
import { drawerRefusals } from './drawers/index.js';
import { eventsRefusals } from './events/index.js';
import { exploreRefusals } from './explore/index.js';
import { rewardsRefusals } from './rewards/index.js';
import { runsRefusals } from './runs/index.js';
import { settingsRefusals } from './settings/index.js';

/** Every refusal's code and HTTP status. Its wording is under `refusals` in packages/text. */
export const refusalStatuses = {
  invalid_input: 400,
  idempotency_key_missing: 400,
  sign_in_needed: 401,
  forbidden: 403,
  not_found: 404,
  already_exists: 409,
  changed_meanwhile: 409,
  called_off: 409,
  answer_forgotten: 410,
  too_large: 413,
  idempotency_key_reused: 422,
  too_many_attempts: 429,

  wrong_code: 401,
  wrong_password: 401,
  current_password_needed: 403,
  own_account: 409,
  code_not_sent: 503,
  phone_codes_paused: 429,
  email_codes_paused: 429,
  invitation_needed: 401,
  second_factor_needed: 401,
  second_factor_setup_needed: 401,
  wrong_second_factor: 401,

  no_checkout: 409,
  bad_signature: 401,
  wrong_amount: 422,
  payment_not_pending: 409,
  too_many_pending_payments: 409,
  not_refundable: 409,
  already_refunded: 409,
  refund_too_large: 409,
  refund_not_owed: 409,
  refund_at_bank: 409,
  refund_changed: 409,
  no_transfers: 409,
  balance_changed: 409,
  rides_owed: 409,

  over_pass_limit: 409,
  insufficient_balance: 409,
  price_changed: 409,
  not_on_sale: 409,
  start_too_far: 422,
  ticket_used: 409,
  ticket_expired: 409,
  ticket_was_free: 409,
  ticket_already_here: 409,
  ticket_moved_today: 409,

  date_in_past: 422,
  already_started: 409,
  bad_feed: 422,
  preview_outdated: 409,
  not_last_import: 409,

  unknown_validator: 404,
  validator_revoked: 410,
  forged_scan: 403,
  fare_not_set: 409,
  ticket_on_other_phone: 409,
  ticket_not_usable: 409,
  ride_under_way: 409,
  ride_over: 409,
  too_many_companions: 409,
  already_answered: 409,

  ...drawerRefusals,
  ...eventsRefusals,
  ...runsRefusals,
  ...exploreRefusals,
  ...rewardsRefusals,
  ...communityRefusals,
  ...settingsRefusals,
};
