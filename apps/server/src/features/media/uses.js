import { MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { rowSweep } from '../../platform/background/index.js';
import { isAnyOf } from '../../platform/database/index.js';
import { distinct } from '../../platform/lists.js';
import { invalidField } from '../../platform/errors/refusal.js';
import { mediaUrl, nameInUrl, removePicture } from './files.js';

const AT_ONCE = toIso(0);

/** Counts one use of each of the caller's own uploads, and gives their `{name, width, height}` in order. */
export async function attachPictures({ db, caller }, urls, field) {
  if (urls.length === 0) return [];
  const names = urls.map(nameInUrl);
  const own = await db
    .updateTable('media')
    .set({ uses: sql`uses + 1` })
    .where(isAnyOf('name', names))
    .where('ownerId', '=', caller.id)
    .returning(['name', 'width', 'height'])
    .execute();
  if (own.length < distinct(names).length) throw invalidField(field, 'unknown_media');
  return names.map((name) => own.find((picture) => picture.name === name));
}

/** Undoes one `attachPictures`. Call `removeUnusedPictures` after the commit. */
export const releasePictures = ({ db }, names) =>
  db
    .updateTable('media')
    .set({ uses: sql`uses - 1`, discardAt: AT_ONCE })
    .where(isAnyOf('name', names))
    .execute();

async function removePictures({ db, settings }, due) {
  // Taking the owner away first means that nothing can attach a picture whose file is about to go.
  const unused = await db
    .updateTable('media')
    .set({ ownerId: null })
    .where('uses', '=', 0)
    .where(
      isAnyOf(
        'name',
        due.map(({ name }) => name),
      ),
    )
    .returning('name')
    .execute();
  const names = unused.map(({ name }) => name);
  await Promise.all(names.map((name) => removePicture(settings, name)));
  await db.deleteFrom('media').where(isAnyOf('name', names)).execute();
}

export const unusedPictureSweep = rowSweep({
  name: 'unused pictures',
  everyMs: MINUTE_MS,
  size: 200,
  key: { picture: 'name' },
  due: ({ db, now }) =>
    db
      .selectFrom('media')
      .select('name')
      .where(sql`personal and uses = 0`)
      .where('discardAt', '<=', toIso(now)),
  handle: removePictures,
});

/** Deletes riders' pictures that nothing shows: let go of, or uploaded a day ago and never used. */
export async function removeUnusedPictures(call) {
  while (await unusedPictureSweep.run(call));
}

export const erasePictures = ({ db }, userId) =>
  db
    .updateTable('media')
    .set({ uses: 0, discardAt: AT_ONCE })
    .where('ownerId', '=', userId)
    .where('personal', '=', true)
    .execute();

export async function exportPictures({ db, origin }, userId) {
  const pictures = await db
    .selectFrom('media')
    .select(['name', 'createdAt'])
    .where('ownerId', '=', userId)
    .orderBy('createdAt')
    .execute();
  return { photos: pictures.map(({ name, createdAt }) => ({ url: mediaUrl(origin, name), createdAt })) };
}
