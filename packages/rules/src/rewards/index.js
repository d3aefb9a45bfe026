export const REWARD_TYPES = ['merch', 'voucher', 'experience'];
export const BADGE_MEASURES = ['rides', 'networks', 'km_run', 'events_finished', 'bookings'];

/** Merchandise is sent to an address. Every other reward is a code, given at once. */
export const isShipped = ({ type }) => type === 'merch';

/** The refusal that someone holding these points would get, or null. */
export function whyNotRedeem({ stock, costPoints }, points) {
  if (stock === 0) return 'out_of_stock';
  return points < costPoints ? 'insufficient_points' : null;
}

/** A rider may cancel only what has yet to reach them: a code once seen cannot be taken back. */
export function whyNotCancelRedemption({ status }) {
  if (status === 'requested') return null;
  return status === 'cancelled' ? 'redemption_cancelled' : 'redemption_fulfilled';
}
