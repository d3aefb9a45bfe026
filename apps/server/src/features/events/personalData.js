import { refundOnCancelling, whyNotCancel } from '@bus-ticket-running/rules';
import { listsOfUser } from '../../platform/database/userRows.js';
import { entries, isLive, lockEntries } from './entries.js';
import { lockEvents, placeIn, withEvents } from './events.js';
import { cancelEntries } from './lifeCycle.js';
import { endWaiting } from './places.js';
import { eraseEarnings } from './results/earnings.js';

const liveEntriesOf = (db, userId) => entries(db).where('userId', '=', userId).where(isLive);
const waitingOf = (db, userId) =>
  db.selectFrom('waitingList').selectAll().where('userId', '=', userId).execute();

/** Leaving frees a place even after the pack was collected. A result stays, so that no other rank moves. */
function isFreed(entry, now) {
  const whyNot = whyNotCancel(entry.event, entry, now);
  return !whyNot || (whyNot === 'pack_collected' && now < Date.parse(entry.event.startsAt));
}

const refundOf = (entry, now) =>
  whyNotCancel(entry.event, entry, now) ? 0 : refundOnCancelling(entry.event, entry, now);

/** The entries that a deletion would cancel, each with what it gives back. */
export async function findHeldEntries({ db, now }, userId) {
  const withoutResult = liveEntriesOf(db, userId).where('resultSource', 'is', null);
  const live = await withEvents(db, await withoutResult.execute());
  return live
    .filter((entry) => isFreed(entry, now))
    .map((entry) => ({
      id: entry.id,
      kind: 'entry',
      name: entry.event.name,
      refundIdr: refundOf(entry, now),
      refundTo: 'payment',
    }));
}

export async function eraseEntries(work, userId) {
  const { db, now } = work;
  const [known, waited] = await Promise.all([liveEntriesOf(db, userId).execute(), waitingOf(db, userId)]);
  // All at once, to take them in order. Until then a place may still be offered.
  const events = await lockEvents(
    work,
    [...known, ...waited].map((row) => row.eventId),
  );
  await endWaiting(
    work,
    (await waitingOf(db, userId)).map((row) => placeIn(events.get(row.eventId), row)),
  );
  const freed = (await lockEntries(work, known)).filter((entry) => isFreed(entry, now));
  await cancelEntries(work, freed, 'runner', (entry) => refundOf(entry, now));
  await eraseEarnings(work, userId);

  // The rows stay, so that BIBs keep running without a gap and each fee has its entry.
  await db
    .updateTable('registrations')
    .set({
      runnerName: null,
      cohort: null,
      emergencyName: '',
      emergencyPhone: '',
      bibName: null,
      birthDate: null,
      gender: null,
      bloodType: null,
      packCollectedBy: null,
    })
    .where('userId', '=', userId)
    .execute();
}

const EVENT_AND_CATEGORY = `(select name from events where events.id = event_id) as event_name,
  (select code from event_categories where event_categories.id = category_id) as category_code`;

export const exportEntries = ({ db }, userId) =>
  listsOfUser(db, userId, {
    eventEntries: [
      'registrations',
      `id, ${EVENT_AND_CATEGORY}, status, bib_number, result_sec, phone_result, fee_idr, refunded_idr, shirt_size,
      runner_name, emergency_name, emergency_phone, bib_name, birth_date, gender, blood_type, waiver_accepted_at,
      pack_collected_at, pack_collected_by, checked_in_at, created_at`,
    ],
    waitingLists: ['waitingList', `id, ${EVENT_AND_CATEGORY}, status, offer_until`],
  });
