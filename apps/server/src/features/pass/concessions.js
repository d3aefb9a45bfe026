import { isAnyOf } from '../../platform/database/index.js';
import { indexBy } from '../../platform/lists.js';

/** By user id, running or not: a queued scan is judged at its own time. */
export async function findConcessions(db, userIds) {
  const concessions = await db
    .selectFrom('concessions')
    .selectAll()
    .where(isAnyOf('userId', userIds))
    .execute();
  return indexBy(concessions, (concession) => concession.userId);
}

export async function findRunningConcession({ db, now }, userId) {
  const concession = (await findConcessions(db, [userId])).get(userId);
  return concession && Date.parse(concession.validUntil) > now ? concession : null;
}
