import { WIB, zoneOfNetwork } from '@bus-ticket-running/rules';
import {
  formatCount,
  formatDateTime,
  formatDay,
  formatIdr,
  formatSignedIdr,
  messages,
} from '@bus-ticket-running/text';
import { language, t, wording } from './language.js';

export const NETWORK_NAMES = { jogja_bus: 'Jogja', bali_bus: 'Bali' };
export const CITY_NAMES = wording.common.cities;
export const ROLE_NAMES = {
  crew: t('kit.crew'),
  gate: t('kit.gate'),
  cashier: t('kit.cashier'),
  staff: t('kit.staff'),
  organiser: t('common.organiser'),
  finance: t('kit.finance'),
  admin: t('kit.admin'),
};

export const idr = (amountIdr) => formatIdr(amountIdr, language);
export const signedIdr = (amountIdr) => formatSignedIdr(amountIdr, language);
export const count = (number) => formatCount(number, language);
export const counted = (number, noun) => t(`counted.${noun}`, { count: number, figure: count(number) });
export const day = (date) => formatDay(date, language);

/** A status, kind or other value of one of the contract's lists. */
export const nameOfCode = (code) => t(`codes.${code}`);

/** A field's name in the API, such as `validHours`, as a label: "Valid hours". */
export function asLabel(code) {
  const words = code.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ').toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
}

/** What belongs to no network is shown in WIB. The browser's own zone is never used. */
export const zoneOf = (networkCode) => (networkCode ? zoneOfNetwork(networkCode) : WIB);
export const dateTime = (instant, networkCode) => formatDateTime(instant, zoneOf(networkCode), language);

/** The server's own sentence may name a file, line or amount; it is English, and a call may have got none. */
export function describeError({ status, code, message, fields }) {
  if (code === 'invalid_input' && fields) {
    const problems = new Set(Object.values(fields).map((key) => wording.fields[key] ?? key));
    return [...problems].join(' ');
  }
  const worded = wording.refusals[code];
  const saysMore = status && message !== messages.en.refusals[code];
  if (!saysMore) return worded ?? message;
  return language === 'en' || !worded ? message : `${worded} (${message})`;
}
