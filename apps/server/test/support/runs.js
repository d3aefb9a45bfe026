import { DAY_MS, placeFrom, SECOND_MS, toIso } from '@bus-ticket-running/rules';
import { createRace } from './events.js';

export const TUGU = { lat: -7.7829, lng: 110.3671 };

/**
 * The `points` of a straight run at an even pace, 5 km in 30 minutes unless told otherwise. It ends at
 * `endsAt`, or else starts at `startsAt`, in milliseconds.
 */
export function runPoints({
  distanceM = 5000,
  seconds = distanceM * 0.36,
  everySec = 5,
  from = TUGU,
  bearing = 20,
  ...when
}) {
  const startsAt = when.startsAt ?? when.endsAt - seconds * SECOND_MS;
  const steps = Math.ceil(seconds / everySec);
  return Array.from({ length: steps + 1 }, (_, index) => ({
    t: toIso(startsAt + Math.round((seconds * SECOND_MS * index) / steps)),
    ...placeFrom(from, bearing, (distanceM * index) / steps),
    altM: 110,
    accuracyM: 5,
  }));
}

/** Saves a public run of `runPoints` that has just ended, unless the options say otherwise. */
export const recordRun = (server, rider, { title = 'Sample run', visibility = 'public', ...route } = {}) =>
  rider.saveRun({ title, visibility, points: runPoints({ endsAt: server.clock.now(), ...route }) });

/** A free race that began 2 days ago and takes entries to its end in 5. Its one category is `GOAL`. */
export function createOngoingEvent(server, { distanceM = 5000, feeIdr = 0, ...fields } = {}) {
  const inDays = (days) => toIso(server.clock.now() + days * DAY_MS);
  return createRace(server, {
    startsAt: inDays(-2),
    endsAt: inDays(5),
    registrationClosesAt: inDays(5),
    categories: [{ code: 'GOAL', distanceM, feeIdr, quota: 100 }],
    ...fields,
  });
}

/** Dates a rider's account a week back, so that their runs from before midnight earn points. */
export async function backdateAccount({ db, clock }, rider) {
  const createdAt = toIso(clock.now() - 7 * DAY_MS);
  await db.updateTable('users').set({ createdAt }).where('id', '=', rider.id).execute();
}
