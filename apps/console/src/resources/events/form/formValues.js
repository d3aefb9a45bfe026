import { CategoryInput, EventInput } from '@bus-ticket-running/contract';
import { EVENT_TIMES, parseWholeNumber, writeVenueTime, zoneOfPlace } from '@bus-ticket-running/rules';
import { z } from 'zod';
import { count, t } from '../../../kit/index.js';

// The form holds every field as it is typed: times on the venue's clock, and `distanceM` in kilometres.

const FIELDS = Object.keys(EventInput.shape).filter((name) => name !== 'published');
const DISTANCE_PROBLEM = t('eventForm.badDistance');

const each = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));
const asText = (number) => (number === null ? null : String(number));

const readWhole = (text) => parseWholeNumber(text) ?? NaN;
const readDecimal = (text) => (/^\s*-?\d+([.,]\d+)?\s*$/.test(text) ? Number(text.replace(',', '.')) : NaN);
const readKm = (text) => Math.round(readDecimal(text) * 1000);
const typed = (read, schema) => z.preprocess((text) => (text ? read(text) : null), schema);
const typedFields = (read, schema, names) => each(names, (name) => typed(read, schema.shape[name]));

const CategoryForm = CategoryInput.extend({
  ...typedFields(readWhole, CategoryInput, ['quota', 'cutOffMinutes']),
  distanceM: typed(
    readKm,
    z.number(DISTANCE_PROBLEM).positive(DISTANCE_PROBLEM).pipe(CategoryInput.shape.distanceM),
  ),
});

export const EventFormSchema = EventInput.extend({
  ...typedFields(readWhole, EventInput, ['offerHours', 'refundPercent', 'minAge']),
  ...typedFields(readDecimal, EventInput, ['venueLat', 'venueLng']),
  categories: z.array(CategoryForm),
}).transform((input) => ({ ...input, timeZone: zoneOfPlace(input).name }));

export const BLANK_CATEGORY = each(Object.keys(CategoryInput.shape), () => null);

export const BLANK_EVENT = {
  ...each(FIELDS, () => null),
  kind: 'race',
  city: 'jogja',
  timeZone: 'WIB',
  categories: [BLANK_CATEGORY],
  offerHours: '24',
  refundPercent: '100',
  freeRides: false,
  officiallyTimed: true,
  asks: [],
};

export function valuesOf(event) {
  const clock = (instant) => instant && writeVenueTime(instant, zoneOfPlace(event));
  return {
    ...each(FIELDS, (name) => event[name]),
    ...each(EVENT_TIMES, (name) => clock(event[name])),
    ...each(['offerHours', 'refundPercent', 'minAge', 'venueLat', 'venueLng'], (name) => asText(event[name])),
    refundUntil: event.refundUntil === event.registrationClosesAt ? null : clock(event.refundUntil),
    categories: event.categories.map((category) => ({
      code: category.code,
      name: category.name,
      distanceM: asText(category.distanceM / 1000),
      feeIdr: count(category.feeIdr),
      quota: count(category.quota),
      startsAt: clock(category.startsAt),
      cutOffMinutes: asText(category.cutOffMinutes),
    })),
  };
}

/** Another edition has the same details, and dates of its own. */
export function copyOf(event) {
  const values = valuesOf(event);
  return {
    ...values,
    ...each(EVENT_TIMES, () => null),
    categories: values.categories.map((category) => ({ ...category, startsAt: null })),
  };
}

export function changesBetween(before, after) {
  const differs = (name) => JSON.stringify(before[name]) !== JSON.stringify(after[name] ?? null);
  return each(FIELDS.filter(differs), (name) => after[name]);
}

/** Only what was edited is sent, so that a colleague's change to another field is not undone. */
export function patchOf(changes, input) {
  const names = Object.keys(changes);
  // In another zone the same clock times are other instants.
  if ('city' in changes || 'timeZone' in changes) names.push('timeZone', ...EVENT_TIMES, 'categories');
  // An empty refund deadline follows the close of registration.
  if ('registrationClosesAt' in changes && !input.refundUntil) names.push('refundUntil');
  return each(names, (name) => input[name]);
}

export const fieldsOf = (record, names) => each(names, (name) => record[name]);

/** What a save of these fields relies on: their values when the form was opened, and the clock of its times. */
export function basisOf(event, names) {
  const categories = event.categories.map((category) => fieldsOf(category, Object.keys(BLANK_CATEGORY)));
  return fieldsOf({ ...event, categories }, ['city', 'timeZone', ...names]);
}
