import { hasResult, zoneOfEvent } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';

export const startOfEntry = (entry) => entry.category.startsAt ?? entry.event.startsAt;

/** `Half Marathon · 21.097 km`, or the distance alone for a category with no name. */
export const wordCategory = ({ category }, format) =>
  [category.name, format.distance(category.distanceM)].filter(Boolean).join(' · ');

/** A finisher's rank and pace, as { label, value }. */
export function figuresOfResult({ rank, resultSec, category }, t, format) {
  return [
    rank && {
      label: t('events.result.rank'),
      value: t('events.result.rankOf', {
        rank: format.count(rank),
        finishers: format.count(category.finishers),
      }),
    },
    { label: t('events.result.pace'), value: format.pace(resultSec / (category.distanceM / 1000)) },
  ].filter(Boolean);
}

/** The steps of an entry: { title, detail, state }, where `state` is done, next, later or stopped. */
export function stepsOfEntry(entry, t, format) {
  const { event, status } = entry;
  const at = (instant) => instant && format.dateTime(instant, zoneOfEvent(event));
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
    return [...taken, { ...ending, detail: entry.resultSec && formatDuration(entry.resultSec) }];

  const nextIndex = steps.findLastIndex(({ isDone }) => isDone) + 1;
  return steps.map((each, index) => ({
    ...each,
    state: each.isDone ? 'done' : index === nextIndex ? 'next' : 'later',
  }));
}
