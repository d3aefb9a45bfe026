import { hasResult, zoneOfPlace } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';

export const startOfEntry = (entry) => entry.category.startsAt ?? entry.event.startsAt;

/** `Half Marathon · 21.097 km`, or the distance alone for a category with no name. */
export const wordCategory = ({ category }, format) =>
  [category.name, format.distance(category.distanceM)].filter(Boolean).join(' · ');

/** What came back of a cancelled entry's fee, if one was paid. */
export function wordRefund({ confirmedAt, feeIdr, refundedIdr }, t, format) {
  if (!confirmedAt || feeIdr === 0) return null;
  const outcome = refundedIdr === feeIdr ? 'refunded' : refundedIdr > 0 ? 'partlyRefunded' : 'notRefunded';
  return t(`events.entry.${outcome}`, { refund: format.idr(refundedIdr), fee: format.idr(feeIdr) });
}

/** An entry's time, or its distance in a challenge, as { label, value }. */
export function mainResultOf({ event, resultSec, resultSource, phoneResult }, t, format) {
  if (event.kind === 'challenge') {
    return { label: t('events.result.distance'), value: format.distance(phoneResult, { decimals: 2 }) };
  }
  const label = t(
    resultSource === 'phone' || resultSec === null ? 'events.result.phoneTime' : 'events.result.time',
  );
  return { label, value: formatDuration(resultSec ?? phoneResult) };
}

/** The main result, then the rank and a race's pace. */
export function figuresOfResult(entry, t, format) {
  const { event, rank, resultSec, phoneResult, category } = entry;
  return [
    mainResultOf(entry, t, format),
    rank && {
      label: t('events.result.rank'),
      value: t('events.result.rankOf', {
        rank: format.count(rank),
        finishers: format.count(category.finishers),
      }),
    },
    event.kind === 'race' && {
      label: t('events.result.pace'),
      value: format.pace((resultSec ?? phoneResult) / (category.distanceM / 1000)),
    },
  ].filter(Boolean);
}

/** The steps of an entry: { title, detail, state }, where `state` is done, next, later or stopped. */
export function stepsOfEntry(entry, t, format) {
  const { event, status } = entry;
  const at = (instant) => instant && format.dateTime(instant, zoneOfPlace(event));
  const step = (name, isDone, detail) => ({
    title: t(`events.steps.${name}.${isDone ? 'done' : 'ahead'}`),
    detail,
    isDone: Boolean(isDone),
  });
  const joined = (...parts) => parts.filter(Boolean).join(' · ');
  const isRace = event.kind === 'race';
  const proxy = entry.packCollectedBy && t('events.steps.byProxy', { name: entry.packCollectedBy });

  const steps = [
    { title: t('events.steps.entered'), detail: at(entry.createdAt), isDone: true },
    step('confirmed', entry.confirmedAt, at(entry.confirmedAt)),
    isRace && step('pack', entry.packCollectedAt, joined(at(entry.packCollectedAt ?? event.packFrom), proxy)),
    step('start', entry.checkedInAt, at(entry.checkedInAt ?? startOfEntry(entry))),
    { title: t('events.steps.finish'), detail: !isRace && at(event.endsAt), isDone: false },
  ].filter(Boolean);

  // Once an entry has ended, a step that was never taken is no longer ahead.
  const taken = steps.filter(({ isDone }) => isDone).map((each) => ({ ...each, state: 'done' }));
  const ending = { title: t(`events.statuses.${status}`), state: status === 'finished' ? 'done' : 'stopped' };
  if (status === 'cancelled') return [...taken, { ...ending, detail: at(entry.cancelledAt) }];
  if (hasResult(entry))
    return [...taken, { ...ending, detail: status === 'finished' && mainResultOf(entry, t, format).value }];

  const nextIndex = steps.findLastIndex(({ isDone }) => isDone) + 1;
  return steps.map((each, index) => ({
    ...each,
    state: each.isDone ? 'done' : index === nextIndex ? 'next' : 'later',
  }));
}
