import { hasResult, holdsBib, POINTS_PER_FINISH, SECOND_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { rowSweep } from '../../../platform/background/index.js';
import { notify } from '../../inbox/index.js';
import { withWallets } from '../../ledger/index.js';
import { changeEntries, entryMessage, lockEntries } from '../entries.js';
import { claimEarnings, releaseEarnings } from './earnings.js';

const isUnpaidFinish = (entry) => entry.status === 'finished' && entry.pointsEarned === 0;

/** Makes an entry's points match its result, and gives what it now holds. */
function settlePoints(wallet, entry, whyNoPoints) {
  const { id, status, pointsEarned } = entry;
  if (isUnpaidFinish(entry) && !whyNoPoints) {
    wallet.earn(POINTS_PER_FINISH, 'event', id);
    return POINTS_PER_FINISH;
  }
  // Spent points stay counted as earned, so that no later correction pays them again.
  if (status === 'finished' || wallet.points < pointsEarned) return pointsEarned;
  wallet.takeBack(pointsEarned, id);
  return 0;
}

function resultMessage(entry, pointsGained) {
  const { status, resultSec, resultSource } = entry;
  const [points, pointsLost] = [Math.max(0, pointsGained), Math.max(0, -pointsGained)];
  return hasResult(entry)
    ? entryMessage(entry, 'result_published', { status, resultSec, resultSource, points, pointsLost })
    : entryMessage(entry, 'result_removed', { pointsLost });
}

/** Brings points and inboxes into line with the results of locked entries. */
export async function rewardResults(work, entries) {
  const open = entries.filter((entry) => entry.isResultNew || isUnpaidFinish(entry));
  if (open.length === 0) return;
  const before = new Map(open.map((entry) => [entry, { ...entry }]));
  const verdicts = await claimEarnings(work, open.filter(isUnpaidFinish));
  const userIds = open.map((entry) => entry.userId);
  await withWallets(work, userIds, (wallets) =>
    changeEntries(work, open, (entry) => ({
      isResultNew: false,
      whyNoPoints: verdicts.get(entry) ?? null,
      pointsEarned: settlePoints(wallets.get(entry.userId), entry, verdicts.get(entry)),
    })),
  );

  const gainOf = (entry) => entry.pointsEarned - before.get(entry).pointsEarned;
  const hasNews = (entry) => holdsBib(entry) && (before.get(entry).isResultNew || gainOf(entry) > 0);
  await releaseEarnings(
    work,
    open.filter((entry) => gainOf(entry) < 0),
  );
  await notify(
    work,
    open.filter(hasNews).map((entry) => resultMessage(entry, gainOf(entry))),
  );
}

/** Finishes from before their event started or was approved. */
export const waitingPointsSweep = rowSweep({
  name: 'points to give',
  everyMs: 5 * SECOND_MS,
  size: 200,
  key: { eventId: 'eventId', registrationId: 'id' },
  due: ({ db, now }) =>
    db
      .selectFrom('registrations')
      .select(['id', 'userId', 'eventId'])
      .where(sql`why_no_points = 'waiting' and status = 'finished'`)
      .where(sql`event_id in (select id from events where is_approved and starts_at <= ${toIso(now)})`)
      .orderBy('eventId')
      .orderBy('id'),
  handle: (call, known) => call.transact(async (work) => rewardResults(work, await lockEntries(work, known))),
});
