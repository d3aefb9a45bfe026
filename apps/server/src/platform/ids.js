import { randomBytes, timingSafeEqual } from 'node:crypto';

/** Ids rise with time, so new rows land at the end of an index and "by id" is "by age". */
export { v7 as newId } from 'uuid';

/** 96 random bits, for anything that must not be guessed. */
export const newToken = () => randomBytes(12).toString('base64url');

export function isSameSecret(given, expected) {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
