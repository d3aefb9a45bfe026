import {
  localDate,
  offersFullRefund,
  refundsCloseAt,
  startOfDate,
  zoneOfPlace,
} from '@bus-ticket-running/rules';
import { formatHours, formatInZone } from '@bus-ticket-running/text';

/** An entry's status, as the tone of its pill. */
export const ENTRY_TONES = {
  pending_payment: 'accent',
  confirmed: 'good',
  finished: 'accent',
  dnf: 'soft',
  dns: 'soft',
  disqualified: 'bad',
  cancelled: 'soft',
};

export const nameOfCategory = ({ code, name }) => name ?? code;

/** A draft, which only its organiser can open, is not open either but may have no opening time. */
export const opensLater = (event) =>
  event.whyNotOpen === 'registration_not_open' && event.registrationOpensAt !== null;

export const wordFee = (feeIdr, t, format) => (feeIdr === 0 ? t('events.free') : format.idr(feeIdr));

/** The venue and its city, without "Elsewhere" where a venue says more. */
export function wordPlace({ venueName, city }, t) {
  const cityName = t(`common.cities.${city}`);
  if (!venueName) return cityName;
  return city === 'other' ? venueName : `${venueName}, ${cityName}`;
}

/** `Sunday, 7 Mar 2027` over `05:30–11:00 WIB`; or for several days, the first and last over their times. */
export function wordPeriod(from, until, zone, t, format) {
  const [firstDate, lastDate] = [from, until].map((instant) => localDate(Date.parse(instant), zone));
  if (firstDate === lastDate) {
    return { days: format.day(firstDate), hours: formatHours(from, until, zone, format.language) };
  }
  const isOneYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  const first = formatInZone(from, zone, format.language, isOneYear ? 'D MMM' : 'D MMM YYYY');
  return {
    days: `${first} – ${format.date(until, zone)}`,
    hours: t('events.detail.firstAndLastDay', {
      from: format.time(from, zone),
      until: format.time(until, zone),
    }),
  };
}

/** Whether a list's event can be entered, as a pill; the runner's own entry comes first. */
export function pillOfEvent(event, t) {
  const own = event.myRegistration?.status;
  if (event.status === 'cancelled') return { tone: 'bad', label: t('events.states.cancelled') };
  if (own) return { tone: ENTRY_TONES[own], label: t(`events.statuses.${own}`) };
  if (event.status === 'ended') return { tone: 'soft', label: t('events.states.ended') };
  const state = event.whyNotOpen ?? 'open';
  const tone = { open: 'good', registration_not_open: 'info', full: 'bad' }[state] ?? 'soft';
  return { tone, label: t(`events.states.${state}`) };
}

export function wordRefundTerms(event, now, t, format) {
  if (event.refundPercent === 0) return t('events.refunds.none');
  const zone = zoneOfPlace(event);
  const time = format.dateTime(event.refundUntil, zone);
  if (now >= refundsCloseAt(event)) return t('events.refunds.closed', { time });
  const terms =
    event.refundPercent === 100
      ? t('events.refunds.whole', { time })
      : t('events.refunds.part', { time, percent: event.refundPercent });
  const canRideFirst = event.freeRideDates.some((date) => startOfDate(date, zone) < refundsCloseAt(event));
  return canRideFirst && !offersFullRefund(event, now) ? `${terms} ${t('events.refunds.lessRides')}` : terms;
}

/** Which words under `events.runs` say what a recorded run does in this event. */
export const howRunsCount = ({ kind, officiallyTimed }) =>
  kind === 'race' && officiallyTimed ? 'timed' : kind;

/** How many a board ranks. In a challenge they need not have reached the goal. */
export const wordRanked = ({ kind }, count, t, format) =>
  t(`events.board.${kind === 'race' ? 'finishers' : 'runners'}`, { count, finishers: format.count(count) });
