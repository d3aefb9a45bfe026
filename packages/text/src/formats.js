import dayjs from 'dayjs';
import indonesian from 'dayjs/locale/id.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const LOCALES = { en: 'en', id: indonesian };
const THOUSANDS_MARK = { en: ',', id: '.' };
const DECIMAL_MARK = { en: '.', id: ',' };
const CLOCK = { en: 'HH:mm', id: 'HH.mm' };

export const formatCount = (count, language) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, THOUSANDS_MARK[language]);

/** `Rp50,000` in English and `Rp50.000` in Indonesian. */
export const formatIdr = (amountIdr, language) =>
  `${amountIdr < 0 ? '−' : ''}Rp${formatCount(Math.abs(amountIdr), language)}`;

export const formatSignedIdr = (amountIdr, language) =>
  `${amountIdr > 0 ? '+' : ''}${formatIdr(amountIdr, language)}`;

/** An instant (ISO or milliseconds) as a clock in `zone` shows it, whatever zone this device is in. */
export const formatInZone = (instant, zone, language, pattern) =>
  dayjs
    .utc(new Date(instant).getTime() + zone.offsetMs)
    .locale(LOCALES[language])
    .format(pattern);

/** `10:42 WITA` */
export const formatTime = (instant, zone, language) =>
  `${formatInZone(instant, zone, language, CLOCK[language])} ${zone.name}`;

/** `05:30–11:00 WIB` */
export const formatHours = (from, until, zone, language) =>
  `${formatInZone(from, zone, language, CLOCK[language])}–${formatTime(until, zone, language)}`;

/** `6 Jan 2027` */
export const formatDate = (instant, zone, language) => formatInZone(instant, zone, language, 'D MMM YYYY');

export const formatDateTime = (instant, zone, language) =>
  `${formatDate(instant, zone, language)}, ${formatTime(instant, zone, language)}`;

/** A calendar date, `2027-01-06`, as `Wednesday, 6 Jan 2027`. */
export const formatDay = (date, language) =>
  dayjs.utc(date).locale(LOCALES[language]).format('dddd, D MMM YYYY');

/** `2027-01` as `January 2027`. */
export const formatMonth = (month, language) =>
  dayjs.utc(`${month}-01`).locale(LOCALES[language]).format('MMMM YYYY');

/** `45:28` or `2:24:31`. */
export function formatDuration(totalSec) {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const [hours, minutes, seconds] = [
    Math.floor(wholeSec / 3600),
    Math.floor(wholeSec / 60) % 60,
    wholeSec % 60,
  ];
  const twoDigits = (part) => String(part).padStart(2, '0');
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${twoDigits(seconds)}`
    : `${minutes}:${twoDigits(seconds)}`;
}

/** `450 m`, `10 km` or `42.195 km`, which is `42,195 km` in Indonesian. Nothing is rounded. */
export function formatDistance(distanceM, language) {
  if (distanceM < 1000) return `${distanceM} m`;
  const [whole, fraction] = String(distanceM / 1000).split('.');
  return `${formatCount(whole, language)}${fraction ? DECIMAL_MARK[language] + fraction : ''} km`;
}

/** `6:00/km` */
export const formatPace = (secPerKm) => `${formatDuration(Math.round(secPerKm))}/km`;
