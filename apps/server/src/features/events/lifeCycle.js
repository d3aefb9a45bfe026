import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { compiledOnce } from '../../platform/database/index.js';
import { distinct, groupBy, indexBy } from '../../platform/lists.js';
import { notify } from '../inbox/index.js';
import { settleCancelled } from '../payments/index.js';
import { bibOf, changeEntries, entryMessage, lockEntries } from './entries.js';
import { settleFreeRides } from './freeRides.js';
import { endWaiting, releaseEntries } from './places.js';
import { rankCategories } from './results/leaderboard.js';
import { findWaitingOf } from './standings.js';

const advanceBibCounter = compiledOnce(
  (db, id, count) => sql`
    update event_categories set last_bib_number = last_bib_number + ${count} where id = ${id}
    returning id, last_bib_number - ${count} as last_given`,
);

/** Gives each entry, whose runner is locked, the next BIB of its category. */
export async function confirmEntries(work, entries) {
  const entriesIn = groupBy(entries, (entry) => entry.categoryId);
  const categoryIds = distinct(entries.map((entry) => entry.categoryId)).sort();
  const advanced = await Promise.all(
    categoryIds.map((id) => advanceBibCounter(work.db, id, entriesIn(id).length)),
  );
  const counters = indexBy(advanced.flat(), (counter) => counter.id);
  await changeEntries(work, entries, ({ categoryId, event }) => ({
    status: 'confirmed',
    bibNumber: (counters.get(categoryId).lastGiven += 1),
    holdUntil: null,
    confirmedAt: toIso(work.now),
    // Its runner may already have runs in the window.
    areRunsStale: work.now >= Date.parse(event.startsAt),
  }));
  await notify(
    work,
    entries.map((entry) => entryMessage(entry, 'registration_confirmed', { bib: bibOf(entry) })),
  );
  await settleFreeRides(work, entries);
}

async function endEntries(work, entries, cancelReason, refundOf = () => 0) {
  const ranked = entries.filter((entry) => entry.phoneResult !== null);
  await changeEntries(work, entries, (entry) => ({
    refundedIdr: entry.status === 'pending_payment' ? 0 : refundOf(entry),
    status: 'cancelled',
    holdUntil: null,
    cancelledAt: toIso(work.now),
    cancelReason,
    resultSec: null,
    exactSec: null,
    resultSource: null,
    phoneResult: null,
  }));
  await rankCategories(work, ranked);
  await settleFreeRides(work, entries);
  await releaseEntries(work, entries, { keepsOffers: cancelReason === 'unpaid' });
}

/** Cancels live, locked entries. A paid one gets back `refundOf(entry)`; an unpaid one's payment is closed. */
export async function cancelEntries(work, entries, cancelReason, refundOf) {
  await endEntries(work, entries, cancelReason, refundOf);
  const purchases = entries.map(({ paymentId, refundedIdr }) => ({ paymentId, refundIdr: refundedIdr }));
  await settleCancelled(
    work,
    purchases,
    cancelReason === 'event_cancelled' ? cancelReason : 'entry_cancelled',
  );
}

async function lockHolds(work, payments, options) {
  const known = payments.map(({ refId, userId, terms }) => ({ id: refId, userId, eventId: terms.eventId }));
  return (await lockEntries(work, known, options)).filter((entry) => entry.status === 'pending_payment');
}

async function confirmPaidHolds(work, payments) {
  // The place is already held, so only leaving a waiting list has to queue for the event's lock.
  const endsWaiting = payments.some(({ terms }) => terms.wasWaiting);
  const holds = await lockHolds(work, payments, { locksEvents: endsWaiting });
  await confirmEntries(work, holds);
  if (endsWaiting) await endWaiting(work, await findWaitingOf(work.db, holds));
}

/** A hold and its payment end in one transaction, so money that is in time always finds its place. */
export const eventPayments = {
  onPaid: confirmPaidHolds,
  onFailed: async (work, payments) => endEntries(work, await lockHolds(work, payments), 'unpaid'),
};
