import { WIB, zoneOfNetwork } from '@bus-ticket-running/rules';
import {
  formatCount,
  formatDateTime,
  formatDay,
  formatIdr,
  formatSignedIdr,
  messages,
} from '@bus-ticket-running/text';
import { language } from './language.js';

export const NETWORK_NAMES = { jogja_bus: 'Jogja', bali_bus: 'Bali' };
export const CITY_NAMES = messages.en.common.cities;
export const ROLE_NAMES = { admin: 'Admin', organiser: 'Organiser', staff: 'Staff' };

export const idr = (amountIdr) => formatIdr(amountIdr, language());
export const signedIdr = (amountIdr) => formatSignedIdr(amountIdr, language());
export const count = (number) => formatCount(number, language());
export const counted = (number, noun) => `${count(number)} ${noun}${number === 1 ? '' : 's'}`;

export const people = (number) => `${number} ${number === 1 ? 'person' : 'people'}`;
export const day = (date) => formatDay(date, language());

/** `counter_top_up` and `refundTopUp` as a label: "Counter top up", "Refund top up". */
export function asLabel(code) {
  const words = code.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ').toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
}

/** What belongs to no network is shown in WIB. The browser's own zone is never used. */
export const zoneOf = (networkCode) => (networkCode ? zoneOfNetwork(networkCode) : WIB);
export const dateTime = (instant, networkCode) => formatDateTime(instant, zoneOf(networkCode), language());

/** The server's own sentence may name a file, line or amount; it is English, and a call may have got none. */
export function describeError({ status, code, message, fields }) {
  if (code === 'invalid_input' && fields) {
    const problems = new Set(Object.values(fields).map((key) => messages[language()].fields[key] ?? key));
    return [...problems].join(' ');
  }
  const { refusals } = messages[language()];
  return (status && language() === 'en' ? null : refusals[code]) ?? message;
}
