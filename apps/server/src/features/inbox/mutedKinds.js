/** The setting that mutes a kind of notification, by how the kind's name begins. */
const BEGINNINGS = {
  payments: ['payment_'],
  rides: ['low_balance', 'ticket_expiring', 'owed_ride_paid', 'trip_refunded', 'problem_answered'],
  events: ['registration_confirmed', 'event_announcement', 'offer_lapsed', 'free_rides_', 'result_'],
  runs: ['run_', 'sync_'],
  bookings: ['booking_'],
  rewards: ['redemption_', 'badge_'],
  community: ['post_commented', 'new_follower'],
};

/** Undefined for what must be heard: a debt, a correction, a place on offer, a cancellation, moderation. */
export const settingThatMutes = (kind) =>
  kind.endsWith('_cancelled')
    ? undefined
    : Object.keys(BEGINNINGS).find((setting) => BEGINNINGS[setting].some((start) => kind.startsWith(start)));
