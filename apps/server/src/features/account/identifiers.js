import parsePhoneNumber from 'libphonenumber-js';
import { invalidField } from '../../platform/errors/refusal.js';

/** `0812…`, `62812…` and `+62 812-…` become `+62812…`. A number from abroad needs its `+`. */
export function normalisePhone(typed, field) {
  // A number pasted from a contact or a chat carries invisible direction marks.
  const phone = parsePhoneNumber(typed.replace(/\p{Cf}/gu, '').replace(/^00/, '+'), 'ID');
  if (!phone?.isValid()) throw invalidField(field, 'phone');
  return phone.number;
}

export const countryOfPhone = (number) => parsePhoneNumber(number).country;

/** `{column, value}`: the one spelling of what was typed, and the column of `users` that holds it. */
export const readIdentifier = (typed) =>
  typed.includes('@')
    ? { column: 'email', value: typed.toLowerCase() }
    : { column: 'phone', value: normalisePhone(typed, 'identifier') };
