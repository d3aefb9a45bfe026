import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bookingPhase,
  nearbyAttractions,
  nextVisitDates,
  stateOfBooking,
  whyNotVisit,
} from '../src/index.js';

const OPEN = { city: 'jogja', closedWeekdays: [], closedDates: [], lastEntry: null };

test("today is the attraction's own: at 23:30 in Jogja, Bali has moved on", () => {
  const now = Date.parse('2031-03-02T23:30:00+07:00');
  assert.equal(whyNotVisit(OPEN, '2031-03-02', now), null);
  assert.equal(whyNotVisit({ ...OPEN, city: 'bali' }, '2031-03-02', now), 'date_in_past');
  assert.deepEqual(
    ['2031-05-31', '2031-06-01'].map((date) => whyNotVisit(OPEN, date, now)),
    [null, 'visit_too_far'],
  );
});

test('the next dates skip a day that is over, closed weekdays and closed dates', () => {
  const sundayEvening = Date.parse('2031-03-02T17:00:00+07:00');
  const palace = { ...OPEN, lastEntry: '14:00', closedWeekdays: [1], closedDates: ['2031-03-05'] };
  assert.deepEqual(nextVisitDates(palace, sundayEvening, 2), ['2031-03-04', '2031-03-06']);
  assert.deepEqual(nextVisitDates({ ...OPEN, closedWeekdays: [1, 2, 3, 4, 5, 6, 7] }, sundayEvening, 2), []);
});

test('the clock alone moves a booking from upcoming to active to past', () => {
  const booking = { status: 'confirmed', visitDate: '2031-03-02', city: 'bali' };
  const times = ['03-01T23:59:59', '03-02T00:00:00', '03-02T23:59:59', '03-03T00:00:00'];
  const instants = times.map((time) => Date.parse(`2031-${time}+08:00`));
  assert.deepEqual(
    instants.map((now) => bookingPhase(booking, now)),
    ['upcoming', 'active', 'active', 'past'],
  );
  assert.equal(stateOfBooking(booking, instants[3]), 'missed');
});

test('nearby goes by a position with something near it, else by the city, else shows all', () => {
  const places = [
    { name: 'Far', city: 'jogja', lat: -7.6, lng: 110.2 },
    { name: 'Near', city: 'jogja', lat: -7.8, lng: 110.36 },
    { name: 'Island', city: 'bali', lat: -8.6, lng: 115.1 },
  ];
  const namesFor = (where) => nearbyAttractions(places, where).places.map(({ name }) => name);
  assert.deepEqual(namesFor({ position: { lat: -7.79, lng: 110.37 }, city: 'bali' }), ['Near', 'Far']);
  assert.deepEqual(namesFor({ position: { lat: -6.2, lng: 106.8 }, city: 'bali' }), ['Island']);
  assert.deepEqual(namesFor({ position: null, city: 'other' }), ['Far', 'Near', 'Island']);
});
