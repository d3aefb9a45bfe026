import { METRES_PER_MILE } from '@bus-ticket-running/rules';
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
  // dayjs would start the hours again after a day.
  const hours = Math.floor(wholeSec / 3600);
  return dayjs.utc(wholeSec * 1000).format(hours > 0 ? `${hours}:mm:ss` : 'm:ss');
}

const FOOT_M = 0.3048;
/** The metres in a kilometre and in a mile, by the `units` of a profile. */
export const UNIT_M = { km: 1000, mi: METRES_PER_MILE };
const SHORT_BELOW_M = { km: UNIT_M.km, mi: UNIT_M.mi / 10 };

/** `5.00`: kilometres or miles, cut and never rounded up, so that no figure says more than was run. */
export function formatDistanceFigure(distanceM, language, { units = 'km', decimals = 2 } = {}) {
  const scale = 10 ** decimals;
  // In millimetres, where a mile is a whole number and divides exactly.
  const steps = Math.floor((Math.round(distanceM * 1000) * scale) / Math.round(UNIT_M[units] * 1000));
  const fraction = decimals > 0 ? DECIMAL_MARK[language] + String(steps % scale).padStart(decimals, '0') : '';
  return formatCount(Math.floor(steps / scale), language) + fraction;
}

/** `85 m` or `279 ft` */
export const formatHeight = (heightM, language, units = 'km') =>
  units === 'mi'
    ? `${formatCount(Math.round(heightM / FOOT_M), language)} ft`
    : `${formatCount(Math.round(heightM), language)} m`;

/**
 * `450 m`, `10 km`, `42.195 km` or `26.21 mi`, with a decimal comma in Indonesian.
 * With `decimals` it always has that many and never changes unit: `0.45 km`, `10.00 km`.
 */
export function formatDistance(distanceM, language, { units = 'km', decimals } = {}) {
  if (decimals !== undefined)
    return `${formatDistanceFigure(distanceM, language, { units, decimals })} ${units}`;
  if (distanceM < SHORT_BELOW_M[units]) return formatHeight(distanceM, language, units);
  const figure = formatDistanceFigure(distanceM, language, { units, decimals: units === 'mi' ? 2 : 3 });
  return `${figure.replace(/[.,]?0+$/, '')} ${units}`;
}

/** `6:00`: the time for a kilometre or a mile. */
export const formatPaceFigure = (secPerKm, units = 'km') =>
  formatDuration(Math.round((secPerKm * UNIT_M[units]) / UNIT_M.km));

/** `6:00/km` or `9:39/mi` */
export const formatPace = (secPerKm, units = 'km') => `${formatPaceFigure(secPerKm, units)}/${units}`;
