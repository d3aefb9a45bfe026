import { lockUsers } from '../../platform/calls/work.js';
import { getUser } from '../account/index.js';
import { attachPictures, releasePictures } from '../media/index.js';

export async function setAvatar(work, { avatarUrl }) {
  const { db, caller } = work;
  await lockUsers(work, [caller.id]);
  const before = await db.selectFrom('users').select('avatar').where('id', '=', caller.id).executeTakeFirst();
  const [picture] = await attachPictures(work, avatarUrl === null ? [] : [avatarUrl], 'avatarUrl');
  await db
    .updateTable('users')
    .set({ avatar: picture?.name ?? null })
    .where('id', '=', caller.id)
    .execute();
  if (before.avatar) await releasePictures(work, [before.avatar]);
  work.markStale(caller.id, 'me');
  return getUser(work, caller.id);
}
