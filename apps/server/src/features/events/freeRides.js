import {
  DAY_MS,
  freeRideDatesDue,
  holdsBib,
  networkOfCity,
  startOfDate,
  zoneOfEvent,
} from '@bus-ticket-running/rules';
import { notify } from '../inbox/index.js';
import { grantDayTickets, withdrawGrantedTickets } from '../pass/index.js';
import { changeEntries, entryMessage } from './entries.js';

const datesDue = (entry, now) => (holdsBib(entry) ? freeRideDatesDue(entry.event, now) : []);

/** Makes the day tickets of locked entries what their events now promise, however that has changed. */
export async function settleFreeRides(work, entries) {
  const { now } = work;
  const changed = entries.filter((entry) => String(entry.rideDates) !== String(datesDue(entry, now)));
  const outdated = changed.filter((entry) => entry.rideDates.length > 0).map((entry) => entry.id);
  if (outdated.length > 0) await withdrawGrantedTickets(work, outdated);
  await changeEntries(work, changed, (entry) => ({ rideDates: datesDue(entry, now) }));

  const [grants, messages] = [[], []];
  for (const entry of changed) {
    const { event, userId } = entry;
    const networkCode = networkOfCity(event.city);
    const startOf = (date) => startOfDate(date, zoneOfEvent(event));
    const dates = entry.rideDates.filter((date) => startOf(date) + DAY_MS > now);
    for (const validFrom of dates.map(startOf)) {
      const validUntil = validFrom + DAY_MS;
      grants.push({ userId, grantRefId: entry.id, networkCode, name: event.name, validFrom, validUntil });
    }
    if (dates.length > 0) messages.push(entryMessage(entry, 'free_rides_issued', { networkCode, dates }));
  }
  await Promise.all([grantDayTickets(work, grants), notify(work, messages)]);
}
