import { hasResult, holdsBib, POINTS_PER_FINISH } from '@bus-ticket-running/rules';
import { isAnyOf } from '../../../platform/database/index.js';
import { groupBy } from '../../../platform/lists.js';
import { notify } from '../../inbox/index.js';
import { withWallets } from '../../ledger/index.js';
import { changeEntries, entryMessage } from '../entries.js';

/** Gives `prizeOf(entry)`: nothing where its runner's cancelled entry in the same event has kept the points. */
async function findPrizes(db, userIds) {
  const paid = await db
    .selectFrom('registrations')
    .select(['userId', 'eventId'])
    .where(isAnyOf('userId', userIds))
    .where('status', '=', 'cancelled')
    .where('pointsEarned', '>', 0)
    .execute();
  const paidTo = groupBy(paid, (row) => row.userId);
  return ({ userId, eventId }) =>
    paidTo(userId).some((row) => row.eventId === eventId) ? 0 : POINTS_PER_FINISH;
}

/** Makes an entry's points match its result, and gives what it now holds. */
function settlePoints(wallet, { id, status, pointsEarned }, prize) {
  if (status === 'finished') {
    wallet.earn(prize - pointsEarned, 'event', id);
    return prize;
  }
  // Spent points stay counted as earned, so that no later correction pays them again.
  if (wallet.points < pointsEarned) return pointsEarned;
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
  const changed = entries.filter((entry) => entry.isResultNew);
  if (changed.length === 0) return;
  const userIds = changed.map((entry) => entry.userId);
  const prizeOf = await findPrizes(work.db, userIds);
  const pointsBefore = new Map(changed.map((entry) => [entry, entry.pointsEarned]));
  await withWallets(work, userIds, (wallets) =>
    changeEntries(work, changed, (entry) => ({
      isResultNew: false,
      pointsEarned: settlePoints(wallets.get(entry.userId), entry, prizeOf(entry)),
    })),
  );
  await notify(
    work,
    changed
      .filter(holdsBib)
      .map((entry) => resultMessage(entry, entry.pointsEarned - pointsBefore.get(entry))),
  );
}
