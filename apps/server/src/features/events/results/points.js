import { hasResult, POINTS_PER_FINISH } from '@bus-ticket-running/rules';
import { notify } from '../../inbox/index.js';
import { withWallets } from '../../ledger/index.js';
import { changeEntries, entryMessage } from '../entries.js';

/** Makes an entry's points match its result, and gives what it now holds. */
function settlePoints(wallet, { id, status, pointsEarned }) {
  if (status === 'finished') {
    wallet.earn(POINTS_PER_FINISH - pointsEarned, 'event', id);
    return POINTS_PER_FINISH;
  }
  // Spent points stay counted as earned, so that no later correction pays them again.
  if (wallet.points < pointsEarned) return pointsEarned;
  wallet.takeBack(pointsEarned, id);
  return 0;
}

/** Brings points and inboxes into line with the results of locked entries. */
export async function rewardResults(work, entries) {
  const changed = entries.filter((entry) => entry.isResultNew);
  const messages = changed.filter(hasResult).map((entry) => {
    const { status, resultSec, resultSource } = entry;
    const points = status === 'finished' ? POINTS_PER_FINISH - entry.pointsEarned : 0;
    return entryMessage(entry, 'result_published', { status, resultSec, resultSource, points });
  });
  const userIds = changed.map((entry) => entry.userId);
  await withWallets(work, userIds, (wallets) =>
    changeEntries(work, changed, (entry) => ({
      isResultNew: false,
      pointsEarned: settlePoints(wallets.get(entry.userId), entry),
    })),
  );
  await notify(work, messages);
}
