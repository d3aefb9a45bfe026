import { WIB, WITA } from '@bus-ticket-running/rules';
import { createFormat } from '../src/hooks/useFormat';
import { monthsFrom, NO_FILTERS, queryOf, withFilter } from '../src/screens/events/discover/filters';
import { stepsOfEntry } from '../src/screens/events/entry/entryWords';
import { wordPeriod } from '../src/screens/events/eventWords';
import { eventKinds } from '../src/screens/events/notificationKinds';
import { readBirthDate, showBirthDate } from '../src/screens/events/register/birthDates';
import { presentNotification } from '../src/screens/inbox/kinds';
import { i18n } from '../src/services/wording/language';

const wordsIn = (language) => {
  const t = i18n.getFixedT(language);
  return [t, createFormat(t, language)];
};

test.each([
  ['17081990', '1990-08-17', '17/08/1990'],
  ['7/8/1990', '1990-08-07', '07/08/1990'],
  ['17-08-1990', '1990-08-17', '17/08/1990'],
  ['1990-08-17', '1990-08-17', '17/08/1990'],
  ['17/08/19901', '1990-08-17', '17/08/1990'],
  ['17/08/199', '1708199', '17/08/199'],
  ['17/', '17', '17'],
  ['', '', ''],
])('a birth date typed as "%s" is held as "%s"', (typed, held, shown) => {
  expect(readBirthDate(typed)).toBe(held);
  expect(showBirthDate(held)).toBe(shown);
});

test('the months on offer cross the year both ways, and a month is dropped when they turn', () => {
  const newYearInJogja = Date.parse('2059-01-01T00:30:00+07:00');
  expect(monthsFrom(newYearInJogja, { backwards: true }).slice(0, 2)).toEqual(['2059-01', '2058-12']);
  expect(monthsFrom(newYearInJogja, { backwards: false }).at(-1)).toBe('2059-12');

  const inMay = { ...NO_FILTERS, month: '2059-05' };
  expect(queryOf('', withFilter(inMay, 'when', 'open'))).toEqual({ month: '2059-05', openNow: true });
  expect(queryOf('', withFilter(inMay, 'when', 'past'))).toEqual({ past: true });
});

test("a period is one day or several by the venue's clock", () => {
  const period = (zone) => wordPeriod('2058-12-31T16:30:00Z', '2058-12-31T22:00:00Z', zone, ...wordsIn('en'));
  expect(period(WITA)).toEqual({ days: 'Wednesday, 1 Jan 2059', hours: '00:30–06:00 WITA' });
  expect(period(WIB).days).toBe('31 Dec 2058 – 1 Jan 2059');
});

test('a distance keeps every metre, with the marks of each language', () => {
  const distances = (language) => [450, 10_000, 42_195, 1_500_500].map(wordsIn(language)[1].distance);
  expect(distances('en')).toEqual(['450 m', '10 km', '42.195 km', '1,500.5 km']);
  expect(distances('id')).toEqual(['450 m', '10 km', '42,195 km', '1.500,5 km']);
});

describe("an entry's timeline", () => {
  const AT = '2059-03-10T02:00:00Z';
  const stepsOf = (fields) => {
    const entry = {
      event: { kind: 'race', city: 'jogja', startsAt: AT },
      category: {},
      createdAt: AT,
      ...fields,
    };
    return stepsOfEntry(entry, ...wordsIn('en')).map(({ title, state }) => `${state}: ${title}`);
  };

  test('points at the first step after the last one taken', () => {
    expect(stepsOf({ status: 'pending_payment' })[1]).toBe('next: Waiting for payment');
    expect(stepsOf({ status: 'confirmed', confirmedAt: AT, checkedInAt: AT }).slice(2)).toEqual([
      'later: Collect your race pack',
      'done: Checked in at the start',
      'next: Finish',
    ]);
  });

  test('ends with what happened, without the steps that never did', () => {
    expect(stepsOf({ status: 'cancelled', cancelledAt: AT })).toEqual([
      'done: Form received',
      'stopped: Cancelled',
    ]);
    expect(stepsOf({ status: 'dnf', confirmedAt: AT, packCollectedAt: AT }).slice(2)).toEqual([
      'done: Race pack collected',
      'stopped: DNF',
    ]);
  });
});

test.each(['en', 'id'])('every kind of event news is worded in %s, with no blank left', (language) => {
  const AT = '2059-03-10T02:00:00Z';
  const data = {
    ...{
      eventName: 'Sample Run',
      city: 'bali',
      bib: '10K-0001',
      categoryCode: '10K',
      networkCode: 'bali_bus',
    },
    ...{
      title: 'Parking',
      message: 'Storm.',
      refundIdr: 5000,
      startsAt: AT,
      offerUntil: AT,
      dates: ['2059-03-10'],
    },
    ...{ status: 'finished', resultSec: 2728, points: 100 },
    ...{ endsAt: AT, distanceM: 5000, cutOffMinutes: null },
  };
  const variants = [
    {},
    { refundIdr: 0, points: 0, pointsLost: 100 },
    { venueName: 'Sample Field', packFrom: AT, packUntil: AT, fullRefundUntil: AT, cutOffMinutes: 90 },
    ...['dnf', 'dns', 'disqualified'].map((status) => ({ status })),
  ];

  for (const kind of Object.keys(eventKinds)) {
    for (const variant of variants) {
      const { title, body } = presentNotification(
        { kind, data: { ...data, ...variant } },
        ...wordsIn(language),
      );
      expect(`${title} ${body}`).toContain('Sample Run');
      expect(`${title} ${body}`).not.toMatch(/{{|events\.|undefined|NaN|Invalid/);
    }
  }
});
