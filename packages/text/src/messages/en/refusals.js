import { communityRefusals } from './communityErrors.js';
import { drawerRefusals } from './drawerErrors.js';
import { eventRefusals } from './eventErrors.js';
import { exploreRefusals } from './exploreErrors.js';
import { operationsRefusals } from './operationsErrors.js';
import { rewardsRefusals } from './rewardsErrors.js';
import { runsRefusals } from './runsErrors.js';
import { settingsRefusals } from './settingsErrors.js';

export default {
  no_connection: 'No connection. Check your signal and try again.',
  server_error: 'Something went wrong on our side. Try again.',
  unavailable: 'The service is not available just now. Try again in a moment.',
  called_off: 'This was called off, and nothing was done.',
  answer_forgotten:
    'This was already sent long ago, and is not done again. Your history shows what happened.',
  invalid_input: 'Some details are not right.',
  idempotency_key_missing: 'This call needs an Idempotency-Key header of 1 to 128 visible characters.',
  sign_in_needed: 'Sign in to continue.',
  forbidden: 'Your account may not do this.',
  not_found: 'We could not find that.',
  already_exists: 'That already exists.',
  changed_meanwhile: 'Someone else changed this after you opened it, so nothing was saved.',
  too_large: 'That is too large.',
  idempotency_key_reused: 'This Idempotency-Key was already used for a different request.',
  too_many_attempts: 'Too many tries. Wait a few minutes, then try again.',
  wrong_code: 'That code is wrong or has expired.',
  wrong_password: 'Those details do not match an account.',
  current_password_needed: 'Enter your current password, or sign in again with a code.',
  own_account: 'Ask another admin to change your own role, reset your authenticator or disable you.',
  bad_signature: 'The signature is missing, wrong or too old.',
  wrong_amount: 'The amount does not match the payment.',
  payment_not_pending: 'This payment is already settled.',
  too_many_pending_payments: 'Finish or give up one of your pending payments first.',
  not_refundable: 'This cannot be refunded from here.',
  already_refunded: 'This was already refunded.',
  refund_too_large: 'That is more than is left of this payment.',
  over_pass_limit: 'That would take the pass over its limit, pending top-ups included.',
  insufficient_balance: 'The balance is too low for this.',
  price_changed: 'The price has changed. Check it and confirm again.',
  not_on_sale: 'This ticket is not on sale now.',
  start_too_far: 'A ticket can start at most 30 days ahead.',
  ticket_used: 'This ticket has been used for a ride.',
  ticket_expired: 'This ticket has ended.',
  ticket_was_free: 'This ticket was free, so there is nothing to refund.',
  ticket_already_here: 'This ticket already works on this phone.',
  ticket_moved_today: 'An unlimited ticket can change phones once in 24 hours.',
  date_in_past: 'That date has passed.',
  already_started: 'This change has started, so it stays on record. Add a new one instead.',
  preview_outdated: 'The network has changed since this preview. Preview the feed again.',
  not_last_import: 'That import has already been undone, or another has followed it.',
  bad_feed: 'This GTFS feed cannot be read.',
  unknown_validator: 'That is not one of our bus codes.',
  validator_revoked: 'This code is out of use. Ask the crew for the current one.',
  ride_already_owed:
    'Your balance did not cover it, and another ride is still owed. Top up, then scan again.',
  forged_scan: 'This scan was not made by this phone.',
  fare_not_set: 'This route has no fare yet. Please tell the crew.',
  ticket_on_other_phone: 'Your ticket is on another phone.',
  ride_under_way:
    'This ticket’s holder has already boarded this route, so no ride was taken. Ask for the moving proof in the app.',
  ticket_not_usable: 'This ticket does not cover a ride on this bus now.',
  ride_over: 'This ride is over. Scan again to board.',
  too_many_companions: 'A ride takes up to 5 companions.',
  already_answered: 'This report has been answered.',
  ...drawerRefusals,
  ...eventRefusals,
  ...runsRefusals,
  ...exploreRefusals,
  ...rewardsRefusals,
  ...communityRefusals,
  ...settingsRefusals,
  ...operationsRefusals,
};
