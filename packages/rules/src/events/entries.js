import { localDate, zoneOfPlace } from '../time.js';
import {
  freeRideDates,
  freeRidesIssuedAt,
  offersFullRefund,
  refundsCloseAt,
  whyNotOpen,
} from './schedule.js';

export const RESULT_STATUSES = ['finished', 'dnf', 'dns', 'disqualified'];
const OLDEST_RUNNER_YEARS = 120;

export const formatBib = (categoryCode, number) => `${categoryCode}-${String(number).padStart(4, '0')}`;

export const hasResult = (entry) => RESULT_STATUSES.includes(entry.status);
export const holdsBib = (entry) => entry.status === 'confirmed' || hasResult(entry);

/**
 * Why a runner cannot enter a category, as a refusal code, or null if they can.
 * `standing` is their live `entry` and their `waiting`-list row in this event, if any, and
 * `hasAliasIn` if another account of their mailbox has either.
 */
export function whyNotRegister(event, category, standing, now) {
  const whyClosed = whyNotOpen(event, now);
  if (whyClosed === 'event_cancelled') return whyClosed;
  if (standing.entry) return 'already_registered';
  if (holdsOffer(standing.waiting, category, now)) return null;
  if (whyClosed) return whyClosed;
  if (standing.hasAliasIn) return 'mailbox_in_event';
  return category.placesLeft > 0 ? null : 'full';
}

export const holdsOffer = (waiting, category, now) =>
  waiting?.status === 'offered' && waiting.categoryId === category.id && now < Date.parse(waiting.offerUntil);

export function whyNotWait(event, category, standing, now) {
  const whyNot = whyNotRegister(event, category, standing, now);
  if (whyNot !== 'full') return whyNot ?? 'not_full';
  return standing.waiting ? 'already_waiting' : null;
}

/** Why nobody can enter any of its categories. */
export const whyNotTakingEntries = (event, now) =>
  whyNotOpen(event, now) ?? (event.categories.every(({ placesLeft }) => placesLeft === 0) ? 'full' : null);

/** What someone of this standing can do about a category. */
export function choicesIn(event, category, standing, now) {
  const whyNot = whyNotRegister(event, category, standing, now);
  const canJoinWaitingList = whyNotWait(event, category, standing, now) === null;
  return { canRegister: whyNot === null, whyNotRegister: whyNot, canJoinWaitingList };
}

export function whyNotCancel(event, entry, now) {
  if (entry.status === 'cancelled') return 'entry_cancelled';
  if (event.cancelledAt) return 'event_cancelled';
  if (entry.status === 'pending_payment') return null;
  if (hasResult(entry) || entry.checkedInAt) return 'race_started';
  if (offersFullRefund(event, now)) return null;
  // A finish whose run was deleted keeps its points, and a fresh entry would earn them again.
  if (entry.pointsEarned > 0) return 'race_started';
  if (entry.packCollectedAt) return 'pack_collected';
  // A challenge takes entries after its start, and what can be entered can be left.
  const lastMoment = Math.max(
    Date.parse(event.startsAt),
    Date.parse(event.registrationClosesAt),
    refundsCloseAt(event),
  );
  return now >= lastMoment ? 'race_started' : null;
}

const refundableShare = (event, entry, now) =>
  entry.status === 'confirmed' && now < refundsCloseAt(event)
    ? Math.floor((entry.feeIdr * event.refundPercent) / 100)
    : 0;

/** The fares of its free rides come off an entry's refund, so that nobody rides free and takes the fee back. */
export const keptForFreeRides = (event, entry, now) =>
  offersFullRefund(event, now) ? 0 : Math.min(entry.riddenFreeIdr ?? 0, refundableShare(event, entry, now));

/** What cancelling now gives back, by the event's terms. */
export const refundOnCancelling = (event, entry, now) =>
  refundableShare(event, entry, now) - keptForFreeRides(event, entry, now);

/**
 * The dates for which an entry should hold day tickets. One that has begun stays, whatever becomes of the
 * event, since its runner may have a ride home to take.
 */
export function freeRideDatesOf(entry, now) {
  const { event } = entry;
  if (!holdsBib(entry) && entry.cancelReason !== 'event_cancelled') return [];
  const begun = entry.rideDates.filter((date) => date <= localDate(now, zoneOfPlace(event)));
  const areDue = event.freeRides && !event.cancelledAt && now >= freeRidesIssuedAt(event);
  return [...new Set([...begun, ...(areDue ? freeRideDates(event) : [])])].sort();
}

export function whyNotEdit(event, entry, now) {
  if (entry.status === 'cancelled') return 'entry_cancelled';
  if (event.cancelledAt) return 'event_cancelled';
  if (entry.packCollectedAt) return 'pack_collected';
  return now >= Date.parse(event.registrationClosesAt) ? 'registration_closed' : null;
}

/** Why this entry cannot pass a desk, `pack` or `start`, as a refusal code, or null if it can. */
export function whyNotCheckIn(event, entry, point) {
  if (event.cancelledAt) return 'event_cancelled';
  if (entry.status === 'cancelled') return 'entry_cancelled';
  if (entry.status === 'pending_payment') return 'entry_unpaid';
  if (point === 'pack') return entry.packCollectedAt ? 'pack_collected' : null;
  return entry.checkedInAt ? 'already_checked_in' : null;
}

/** Whole years between two dates written `YYYY-MM-DD`. */
export const ageOn = (birthDate, date) =>
  Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (date.slice(5) < birthDate.slice(5) ? 1 : 0);

/** Field errors for what this event's organiser asks beyond the usual. Age is age on race day. */
export function findDetailProblems(event, details) {
  const problems = Object.fromEntries(
    event.asks.filter((name) => !details[name]).map((name) => [name, 'required']),
  );
  if (event.asks.includes('birthDate') && details.birthDate) {
    const age = ageOn(details.birthDate, localDate(Date.parse(event.startsAt), zoneOfPlace(event)));
    if (age < 0 || age > OLDEST_RUNNER_YEARS) problems.birthDate = 'date';
    else if (age < (event.minAge ?? 0)) problems.birthDate = 'too_young';
  }
  if (event.waiverText && !details.waiverAccepted) problems.waiverAccepted = 'waiver';
  return problems;
}
