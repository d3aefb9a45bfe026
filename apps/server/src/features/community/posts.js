import { toIso } from '@bus-ticket-running/rules';
import { newId } from '../../platform/ids.js';
import { invalidField, Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { attachPictures, releasePictures } from '../media/index.js';
import { findLinkedRuns } from './linkedRuns.js';
import { markPostStale } from './news.js';
import { getPost, lockReadablePost } from './postViews.js';

/** The row of `table` that the caller's draft already became, if it did. Lock the caller first. */
export const findSentDraft = ({ db, caller }, table, draftId) =>
  draftId &&
  db
    .selectFrom(table)
    .select('id')
    .where('authorId', '=', caller.id)
    .where('draftId', '=', draftId)
    .executeTakeFirst();

async function checkRun(work, runId) {
  const run = (await findLinkedRuns(work, [runId])).get(runId);
  if (run?.userId !== work.caller.id) throw invalidField('runId', 'unknown_run');
  if (run.visibility === 'private') throw new Refusal('run_is_private');
}

async function checkTrip({ db, caller }, tripId) {
  const trip = db.selectFrom('trips').select('id').where('id', '=', tripId).where('userId', '=', caller.id);
  if (!(await trip.executeTakeFirst())) throw invalidField('tripId', 'unknown_trip');
}

export async function createPost(work, { type, text, mediaUrls, runId, tripId, draftId }) {
  const { db, caller, now } = work;
  await lockUsers(work, [caller.id]);
  const sent = await findSentDraft(work, 'posts', draftId);
  if (sent) return getPost(work, sent);

  if (runId) await checkRun(work, runId);
  if (tripId) await checkTrip(work, tripId);
  const photos = JSON.stringify(await attachPictures(work, mediaUrls ?? [], 'mediaUrls'));
  const post = { id: newId(), authorId: caller.id, draftId, type, text, photos, runId, tripId };
  await db
    .insertInto('posts')
    .values({ ...post, createdAt: toIso(now) })
    .execute();
  await markPostStale(work, post);
  return getPost(work, post);
}

/** Deletes a locked post and all that hangs on it. */
export async function destroyPost(work, post) {
  await work.db.deleteFrom('posts').where('id', '=', post.id).execute();
  await releasePictures(
    work,
    post.photos.map(({ name }) => name),
  );
  await markPostStale(work, post);
}

export async function deletePost(work, { id }) {
  await lockUsers(work, [work.caller.id]);
  const post = await lockReadablePost(work, id);
  if (post.authorId !== work.caller.id) throw new Refusal('forbidden');
  await destroyPost(work, post);
}

/** Moves a locked post's `likeCount` or `commentCount`. */
export async function changeCount(work, postId, column, step) {
  await work.db
    .updateTable('posts')
    .set((post) => ({ [column]: post(column, '+', step) }))
    .where('id', '=', postId)
    .execute();
  work.broadcast('post', postId);
}
