import { retryNow, unfinishedWork } from '../../platform/background/index.js';
import { paginate } from '../../platform/database/index.js';
import { orNotFound } from '../../platform/errors/refusal.js';

const LONGEST_DUE_FIRST = { by: ['dueAt', 'id'], direction: 'asc' };

const failedWork = (db) => unfinishedWork(db).selectAll().where('lastError', 'is not', null);

export const listFailedWork = ({ db }, page) => paginate(failedWork(db), page, { order: LONGEST_DUE_FIRST });

export async function retryFailedWork(work, { id }) {
  await retryNow(work, id);
  return orNotFound(await failedWork(work.db).where('id', '=', id).executeTakeFirst());
}
