import { toIso } from '@bus-ticket-running/rules';
import { updateMany } from '../../platform/database/index.js';
import { distinct, indexBy } from '../../platform/lists.js';
import { notify } from '../inbox/index.js';
import { failPayments, findPayments, refundPayments } from '../payments/index.js';
import { bibOf, changeEntries, entryMessage, lockEntries } from './entries.js';
import { settleFreeRides } from './freeRides.js';
import { freePlaces } from './places.js';

/** Gives each locked entry the next BIB of its category. */
export async function confirmEntries(work, entries) {
  await changeEntries(work, entries, ({ category }) => ({
    status: 'confirmed',
    bibNumber: (category.lastBibNumber += 1),
    holdUntil: null,
    confirmedAt: toIso(work.now),
  }));
  const counters = distinct(entries.map((entry) => entry.category)).map(({ id, lastBibNumber }) => ({
    id,
    lastBibNumber,
  }));
  await updateMany(work.db, 'eventCategories', counters);
  await notify(
    work,
    entries.map((entry) => entryMessage(entry, 'registration_confirmed', { bib: bibOf(entry) })),
  );
  await settleFreeRides(work, entries);
}

async function settlePayments(work, entries, reason) {
  const entryOf = indexBy(entries, (entry) => entry.paymentId);
  const payments = await findPayments(work.db, [...entryOf.keys()].filter(Boolean));
  const unpaid = payments.filter((payment) => payment.status === 'pending');
  const refunds = payments
    .map((payment) => ({ payment, amountIdr: entryOf.get(payment.id).refundedIdr, reason }))
    .filter((refund) => refund.amountIdr > 0);
  await failPayments(work, unpaid, 'abandoned');
  await refundPayments(work, refunds);
}

async function endEntries(work, entries, cancelReason, refundOf = () => 0) {
  await changeEntries(work, entries, (entry) => ({
    refundedIdr: entry.status === 'pending_payment' ? 0 : refundOf(entry),
    status: 'cancelled',
    holdUntil: null,
    cancelledAt: toIso(work.now),
    cancelReason,
  }));
  await settleFreeRides(work, entries);
  await freePlaces(work, entries);
}

/** Cancels live, locked entries. A paid one gets back `refundOf(entry)`; an unpaid one's payment is closed. */
export async function cancelEntries(work, entries, cancelReason, refundOf) {
  await endEntries(work, entries, cancelReason, refundOf);
  await settlePayments(work, entries, cancelReason === 'event_cancelled' ? cancelReason : 'entry_cancelled');
}

async function lockHolds(work, payments) {
  const known = payments.map(({ refId, userId, terms }) => ({ id: refId, userId, eventId: terms.eventId }));
  return (await lockEntries(work, known)).filter((entry) => entry.status === 'pending_payment');
}

/** A hold and its payment end in one transaction, so money that is in time always finds its place. */
export const eventPayments = {
  onPaid: async (work, payments) => confirmEntries(work, await lockHolds(work, payments)),
  onFailed: async (work, payments) => endEntries(work, await lockHolds(work, payments), 'unpaid'),
};
