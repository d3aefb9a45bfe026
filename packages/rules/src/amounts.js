export const MIN_TOP_UP_IDR = 10_000;
export const MAX_TOP_UP_IDR = 1_000_000;

// A mark before three digits groups thousands, in either language; ",00" and ",-" add nothing.
const TYPED_WHOLE = /^([-−+]?)\s*(\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\3\d{3})*)(?:[.,](?:00?|-))?$/;
const TYPED_RUPIAH = /^(?:rp\.?|idr)?\s*(\d.*?)(?:idr)?$/i;

/** A whole number as people type it, such as `4.000` or `4,000`, or null where it could mean something else. */
export function parseWholeNumber(typed) {
  const [, sign, digits] = TYPED_WHOLE.exec(typed.trim()) ?? [];
  const size = Number(digits?.replace(/\D/g, ''));
  if (!Number.isSafeInteger(size)) return null;
  return sign && sign !== '+' ? 0 - size : size;
}

/** Whole rupiah, with or without the currency's name, or null. */
export const parseIdr = (typed) => parseWholeNumber(TYPED_RUPIAH.exec(typed.trim())?.[1] ?? '');

export const sumOf = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);

/** What a closed pass gives back. A debt larger than the balance is let go. */
export const claimableIdr = ({ balanceIdr, owedIdr }) => Math.max(0, balanceIdr - owedIdr);
