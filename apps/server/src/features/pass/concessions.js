import { compiledOnce, isAnyOf } from '../../platform/database/index.js';
import { indexBy } from '../../platform/lists.js';

const selectConcessions = compiledOnce((db, userIds) =>
  db.selectFrom('concessions').selectAll().where(isAnyOf('userId', userIds)),
);

/** By user id, running or not: a queued scan is judged at its own time. */
export const findConcessions = async (db, userIds) =>
  indexBy(await selectConcessions(db, userIds), (concession) => concession.userId);

export async function findRunningConcession({ db, now }, userId) {
  const concession = (await findConcessions(db, [userId])).get(userId);
  return concession && Date.parse(concession.validUntil) > now ? concession : null;
}
