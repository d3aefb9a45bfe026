import { networkOfCity } from '../networks.js';
import { PAYMENT_WINDOW_MS } from '../payments.js';
import {
  DAY_MS,
  HOUR_MS,
  localDate,
  startOfDate,
  startOfDay,
  toIso,
  toWallClock,
  zoneOfPlace,
} from '../time.js';

export const MAX_PACK_DAYS = 7;

/** The fields of an event that are typed and read on its venue's clock. */
export const EVENT_TIMES = [
  'startsAt',
  'endsAt',
  'registrationOpensAt',
  'registrationClosesAt',
  'refundUntil',
  'packFrom',
  'packUntil',
];

const hasOffset = (time) => /(Z|[+-]\d\d:\d\d)$/.test(time);

/** A time with no offset is what the clock at the venue shows, wherever it was typed. */
export const readVenueTime = (time, zone) =>
  toIso(hasOffset(time) ? Date.parse(time) : Date.parse(`${time}Z`) - zone.offsetMs);

/** `2027-03-01T10:00`, as a `datetime-local` field holds it. */
export const writeVenueTime = (instant, zone) => toWallClock(Date.parse(instant), zone);

export function eventStatus(event, now) {
  if (event.cancelledAt) return 'cancelled';
  if (!event.published) return 'draft';
  if (now >= Date.parse(event.endsAt)) return 'ended';
  return now >= Date.parse(event.startsAt) ? 'under_way' : 'upcoming';
}

/** Why an event takes no entries now, as a refusal code, or null if it does. */
export function whyNotOpen(event, now) {
  if (event.cancelledAt) return 'event_cancelled';
  if (now >= Date.parse(event.registrationClosesAt)) return 'registration_closed';
  const isEarly = event.registrationOpensAt !== null && now < Date.parse(event.registrationOpensAt);
  return isEarly || !event.published ? 'registration_not_open' : null;
}

export const offerDeadline = (event, now, { isSetBack } = {}) =>
  Math.min(
    now + (isSetBack ? PAYMENT_WINDOW_MS : event.offerHours * HOUR_MS),
    Date.parse(event.registrationClosesAt),
  );

/** From this moment a runner who cancels gets nothing back. */
export const refundsCloseAt = (event) => (event.refundPercent === 0 ? 0 : Date.parse(event.refundUntil));

/** The dates at the venue for which an event asks free rides: pack collection and race day. */
export function askedRideDates(event) {
  if (!event.freeRides) return [];
  const zone = zoneOfPlace(event);
  const dates = new Set([localDate(Date.parse(event.startsAt), zone)]);
  if (event.packFrom) {
    const until = Date.parse(event.packUntil);
    for (let day = startOfDay(Date.parse(event.packFrom), zone); day < until; day += DAY_MS) {
      dates.add(localDate(day, zone));
    }
  }
  return [...dates].sort();
}

/** The dates on which a BIB rides the bus free. */
export const freeRideDates = (event) =>
  askedRideDates(event).filter((date) => !event.unapprovedRideDates?.includes(date));

/** An event's free tickets wait for refunds to close, but never past the day before the first of them. */
export const freeRidesIssuedAt = (event) =>
  Math.min(refundsCloseAt(event), startOfDate(askedRideDates(event)[0], zoneOfPlace(event)) - DAY_MS);

/** A postponed event's full refund has no exceptions: not a collected pack, nor free rides taken. */
export const offersFullRefund = (event, now) =>
  Boolean(event.postponedFrom) && event.refundPercent === 100 && now < refundsCloseAt(event);

/** What is wrong with a whole event whose times are instants, as field errors by name. */
export function findEventProblems(event) {
  const isAfter = (later, earlier) => Date.parse(later) > Date.parse(earlier);
  const problems = {};
  const flag = (isWrong, field, problem) => isWrong && (problems[field] ??= problem);

  flag(!isAfter(event.endsAt, event.startsAt), 'endsAt', 'ends_before_start');
  flag(isAfter(event.registrationClosesAt, event.endsAt), 'registrationClosesAt', 'after_event');
  flag(isAfter(event.refundUntil, event.endsAt), 'refundUntil', 'after_event');
  if (event.registrationOpensAt) {
    const isInOrder = isAfter(event.registrationClosesAt, event.registrationOpensAt);
    flag(!isInOrder, 'registrationOpensAt', 'opens_after_closing');
  }
  flag(event.packUntil && !event.packFrom, 'packFrom', 'required');
  flag(event.packFrom && !event.packUntil, 'packUntil', 'required');
  if (event.packFrom && event.packUntil) {
    const lengthMs = Date.parse(event.packUntil) - Date.parse(event.packFrom);
    flag(lengthMs <= 0, 'packUntil', 'ends_before_start');
    flag(lengthMs > MAX_PACK_DAYS * DAY_MS, 'packUntil', 'pack_too_long');
    flag(isAfter(event.packUntil, event.endsAt), 'packUntil', 'after_event');
  }
  flag(event.venueLat === null && event.venueLng !== null, 'venueLat', 'required');
  flag(event.venueLng === null && event.venueLat !== null, 'venueLng', 'required');
  flag(event.freeRides && !networkOfCity(event.city), 'freeRides', 'no_network');
  event.categories.forEach(({ code, startsAt }, index) => {
    const isRepeat = event.categories.findIndex((other) => other.code === code) < index;
    flag(isRepeat, `categories.${index}.code`, 'taken');
    const isOutside = startsAt && (isAfter(event.startsAt, startsAt) || isAfter(startsAt, event.endsAt));
    flag(isOutside, `categories.${index}.startsAt`, 'outside_event');
  });
  return problems;
}
