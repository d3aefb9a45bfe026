import { sumOf } from './amounts.js';

/** What a shift's drawer should hold. The float is the cash that it was given for change and payouts. */
export const expectedCashIdr = ({ floatIdr, takenIdr, paidOutIdr }) => floatIdr + takenIdr - paidOutIdr;

/** Below zero when cash is missing. Finance's count outranks the cashier's. Null until there is a count. */
export function cashDifferenceIdr(shift) {
  const foundIdr = shift.receivedIdr ?? shift.countedIdr;
  return foundIdr === null ? null : foundIdr - expectedCashIdr(shift);
}

/**
 * What counts against a cashier's limit, from their shifts that finance has not signed off. It goes by the
 * records alone, so neither a count nor a new shift makes room.
 */
export const heldCashIdr = (shifts) =>
  sumOf(shifts, ({ takenIdr, paidOutIdr }) => Math.max(0, takenIdr - paidOutIdr));

/** Why a cash payout waits for finance, or null. What the rider was paid lately counts, so splitting gains nothing. */
export function whyPayoutWaits({ amountIdr, paidLatelyIdr, hasRecentMoney }, limitIdr) {
  if (amountIdr + paidLatelyIdr > limitIdr) return 'large';
  return hasRecentMoney ? 'recent' : null;
}
