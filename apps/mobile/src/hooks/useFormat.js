import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import * as text from '@bus-ticket-running/text';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../services/server/queryCache';
import { readOptions } from '../services/server/reads';

/** A length of time in its two largest units, cut and not rounded: `2 days 3 h`, `3 h 20 min`, `20 min`. */
function wordSpan(ms, t) {
  const days = Math.floor(ms / DAY_MS);
  const hours = Math.floor((ms % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((ms % HOUR_MS) / MINUTE_MS);
  const parts = [
    days > 0 && t('common.days', { count: days }),
    hours > 0 && days < 7 && t('common.hours', { count: hours }),
    minutes > 0 && days === 0 && t('common.minutes', { count: minutes }),
  ];
  return parts.filter(Boolean).join(' ') || t('common.underAMinute');
}

export const createFormat = (t, language, units = 'km') => ({
  language,
  units,
  unitM: text.UNIT_M[units],
  idr: (amountIdr) => text.formatIdr(amountIdr, language),
  signedIdr: (amountIdr) => text.formatSignedIdr(amountIdr, language),
  count: (count) => text.formatCount(count, language),
  points: (count) => t('common.points', { count, points: text.formatCount(count, language) }),
  distance: (distanceM, { decimals } = {}) => text.formatDistance(distanceM, language, { units, decimals }),
  distanceFigure: (distanceM, { decimals } = {}) =>
    text.formatDistanceFigure(distanceM, language, { units, decimals }),
  pace: (secPerKm) => text.formatPace(secPerKm, units),
  paceFigure: (secPerKm) => text.formatPaceFigure(secPerKm, units),
  height: (heightM) => text.formatHeight(heightM, language, units),
  time: (instant, zone) => text.formatTime(instant, zone, language),
  date: (instant, zone) => text.formatDate(instant, zone, language),
  dateTime: (instant, zone) => text.formatDateTime(instant, zone, language),
  day: (date) => text.formatDay(date, language),
  month: (month) => text.formatMonth(month, language),
  span: (ms) => wordSpan(ms, t),
  network: (networkCode) => t(`common.networks.${networkCode}`),
});

// Only watches the profile that `SignedIn` fetches, so it is safe before signing in too.
const UNITS_READ = { ...readOptions('getMe'), enabled: false, select: (me) => me.units };

/** The formats of packages/text in the current language and the rider's units. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { data: units } = useQuery(UNITS_READ, queryClient);
  return useMemo(() => createFormat(t, i18n.language, units), [t, i18n.language, units]);
}
