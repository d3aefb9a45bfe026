import { freeRideDates, freeRidesIssuedAt, networkOfCity } from '@bus-ticket-running/rules';
import { queueTask } from '../tasks.js';

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));
const differ = (one, other) => JSON.stringify(one) !== JSON.stringify(other);
const startOf = (event, category) => category.startsAt ?? event.startsAt;

/**
 * What a runner plans around, by the kind of message that tells of a change in it.
 * Each gives the facts for one category, or null if they are of no use to its runners.
 */
const FACTS = {
  event_postponed: (event, category) => ({ startsAt: startOf(event, category) }),
  event_end_changed: (event) => (event.officiallyTimed ? null : pick(event, ['endsAt'])),
  event_venue_changed: (event) => pick(event, ['venueName', 'venueLat', 'venueLng']),
  event_pack_changed: (event) => pick(event, ['packFrom', 'packUntil', 'packDetails']),
  event_distance_changed: (event, category) => pick(category, ['distanceM', 'cutOffMinutes']),
};

/** Once tickets are out, withdrawing them tells their holders. */
async function tellOfRidesCalledOff(work, before, event) {
  const werePromised = freeRideDates(before).length > 0;
  if (!werePromised || event.freeRides || work.now >= freeRidesIssuedAt(before)) return;
  const data = {
    kind: 'free_rides_cancelled',
    networkCode: networkOfCity(event.city),
    dates: freeRideDates(before),
  };
  await queueTask(work, event, 'tell', { data });
}

/** Tells each category's runners what changed for them. A `postponement` moves every time, in one message. */
export async function tellOfChanges(work, before, event, postponement) {
  await tellOfRidesCalledOff(work, before, event);
  for (const kind of postponement ? ['event_postponed'] : Object.keys(FACTS)) {
    const byCategory = {};
    for (const category of event.categories) {
      const old = before.categories.find(({ id }) => id === category.id);
      const facts = FACTS[kind](event, category);
      if (old && facts && differ(facts, FACTS[kind](before, old))) byCategory[category.id] = facts;
    }
    if (Object.keys(byCategory).length === 0) continue;
    await queueTask(work, event, 'change', { data: { kind, byCategory, ...postponement } });
  }
}
