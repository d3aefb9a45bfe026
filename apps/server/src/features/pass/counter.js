import { dateSpan, toIso, WIB } from '@bus-ticket-running/rules';
import { newId } from '../../platform/ids.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../platform/calls/staleSaves.js';
import { lockUsers } from '../../platform/calls/work.js';
import { findUserByIdentifier, getUser } from '../account/index.js';
import { refuseOwnPass } from '../drawers/index.js';
import { notify } from '../inbox/index.js';
import { withWallet } from '../ledger/index.js';
import { findRunningConcession } from './concessions.js';
import { getPass } from './pass.js';
import { requireRoom } from './topUps.js';

export const getRider = async (call, { userId }) => ({
  user: await getUser(call, userId),
  pass: await getPass(call, userId),
});

export async function findRider(work, { identifier }) {
  const user = orNotFound(await findUserByIdentifier(work.db, identifier));
  return getRider(work, { userId: user.id });
}

export async function adjustBalance(work, { userId, networkCode, direction, amountIdr, reason }) {
  if (direction === 'credit') await requireRoom(work, userId, amountIdr);
  const deltaIdr = direction === 'credit' ? amountIdr : -amountIdr;
  await withWallet(work, userId, (wallet) =>
    wallet.post({ networkCode, kind: 'adjustment', deltaIdr, refId: newId(), note: reason }),
  );
  await notify(work, [
    { userId, kind: 'balance_adjusted', data: { networkCode, amountIdr: deltaIdr, reason } },
  ]);
  return getRider(work, { userId });
}

export async function grantConcession(work, { userId, kind, lastDate }) {
  refuseOwnPass(work, userId);
  // WIB's midnight is the later one, so the last date is whole on both networks.
  const { until } = dateSpan(lastDate, lastDate, WIB);
  if (until <= work.now) throw new Refusal('date_in_past');
  await lockUsers(work, [userId]);
  await refuseStaleSave(work, () => getRider(work, { userId }));
  if ((await getUser(work, userId)).deletedAt) throw new Refusal('account_deleted');
  const running = await findRunningConcession(work, userId);
  const terms = { kind, validFrom: running?.validFrom ?? toIso(work.now), validUntil: toIso(until) };
  await work.db
    .insertInto('concessions')
    .values({ userId, ...terms })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(terms))
    .execute();
  if (running?.kind !== kind || Date.parse(running.validUntil) !== until) {
    await notify(work, [{ userId, kind: 'concession_granted', data: { concession: kind, lastDate } }]);
  }
  work.markStale(userId, 'pass');
  return getRider(work, { userId });
}

export async function endConcession(work, { userId }) {
  await lockUsers(work, [userId]);
  const ended = await work.db
    .updateTable('concessions')
    .set({ validUntil: toIso(work.now) })
    .where('userId', '=', userId)
    .where('validUntil', '>', toIso(work.now))
    .returning('kind')
    .executeTakeFirst();
  if (ended) await notify(work, [{ userId, kind: 'concession_ended', data: { concession: ended.kind } }]);
  work.markStale(userId, 'pass');
  return getRider(work, { userId });
}
