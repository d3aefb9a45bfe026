export const MIN_TOP_UP_IDR = 10_000;
export const MAX_TOP_UP_IDR = 1_000_000;

// Rupiah has no cents in use, so a mark before three digits groups thousands; ",00" and ",-" add nothing.
const TYPED_RUPIAH =
  /^(?:rp\.?|idr)?\s*(\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:[.,](?:00?|-))?\s*(?:idr)?$/i;

/** Whole rupiah from an amount as people type it, or null where it could mean something else. */
export function parseIdr(typed) {
  const digits = TYPED_RUPIAH.exec(typed.trim())?.[1].replace(/\D/g, '');
  return digits && Number.isSafeInteger(Number(digits)) ? Number(digits) : null;
}

export const sumOf = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);

/** What a closed pass gives back. A debt larger than the balance is let go. */
export const claimableIdr = ({ balanceIdr, owedIdr }) => Math.max(0, balanceIdr - owedIdr);
