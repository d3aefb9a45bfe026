import { DAY_MS, freeRideDatesOf, networkOfCity, startOfDate, zoneOfPlace } from '@bus-ticket-running/rules';
import { notify } from '../inbox/index.js';
import { grantDayTickets, withdrawGrantedTickets } from '../pass/index.js';
import { changeEntries, entryMessage } from './entries.js';

function ticketFor({ id, userId, event }, date) {
  const validFrom = startOfDate(date, zoneOfPlace(event));
  const networkCode = networkOfCity(event.city);
  return { userId, grantRefId: id, networkCode, name: event.name, validFrom, validUntil: validFrom + DAY_MS };
}

/** Makes the day tickets of locked entries what their events now promise, however that has changed. */
export async function settleFreeRides(work, entries) {
  const { now } = work;
  const changed = entries.filter((entry) => String(entry.rideDates) !== String(freeRideDatesOf(entry, now)));
  if (changed.length === 0) return;

  const [granted, withdrawn, messages] = [[], [], []];
  for (const entry of changed) {
    const due = freeRideDatesOf(entry, now);
    const isToCome = (date) => ticketFor(entry, date).validUntil > now;
    const gained = due.filter((date) => !entry.rideDates.includes(date) && isToCome(date));
    const lost = entry.rideDates.filter((date) => !due.includes(date));
    granted.push(...gained.map((date) => ticketFor(entry, date)));
    withdrawn.push(...lost.map((date) => ticketFor(entry, date)));

    const networkCode = networkOfCity(entry.event.city);
    const tell = (kind, dates) =>
      dates.length > 0 && messages.push(entryMessage(entry, kind, { networkCode, dates }));
    if (entry.cancelReason !== 'runner') tell('free_rides_cancelled', lost.filter(isToCome));
    tell('free_rides_issued', gained);
  }
  await withdrawGrantedTickets(work, withdrawn);
  await changeEntries(work, changed, (entry) => ({ rideDates: freeRideDatesOf(entry, now) }));
  await grantDayTickets(work, granted);
  await notify(work, messages);
}
