import { sumOf } from '../amounts.js';
import { localDate, zoneOfPlace } from '../time.js';
import { askedRideDates, freeRideDates } from './schedule.js';

// The operator pays for an event's points and free rides, so an admin approves its places and its free days.

export const placesOf = (event) => sumOf(event.categories, (category) => category.quota);

export const fullApprovalOf = (event) => ({
  isApproved: true,
  approvedPlaces: Math.max(event.approvedPlaces ?? 0, placesOf(event)),
  unapprovedRideDates: [],
});

export const awaitsApproval = (event) =>
  !event.cancelledAt && (!event.isApproved || event.unapprovedRideDates.length > 0);

export const arePointsDue = (event, now) => event.isApproved && now >= Date.parse(event.startsAt);

/** An approved day that has not begun may move, to the latest new date first, so that race day keeps its rides. */
function datesLeftToApprove(before, event, now) {
  const [approved, asked] = [freeRideDates(before), askedRideDates(event)];
  const today = localDate(now, zoneOfPlace(event));
  const givenUp = approved.filter((date) => date > today && !asked.includes(date));
  const added = asked.filter((date) => !approved.includes(date));
  return added.slice(0, Math.max(0, added.length - givenUp.length));
}

/** What becomes of an approval when `before` is changed to `event`. What an admin adds to it is approved. */
export function approvalAfterChange(before, event, { isByAdmin, now }) {
  const asked = askedRideDates(event);
  if (!before.isApproved) return { unapprovedRideDates: asked };
  if (!isByAdmin) return { unapprovedRideDates: datesLeftToApprove(before, event, now) };
  return {
    approvedPlaces: before.approvedPlaces === null ? null : fullApprovalOf(event).approvedPlaces,
    unapprovedRideDates: before.unapprovedRideDates.filter((date) => asked.includes(date)),
  };
}
