import { DAY_MS, HOUR_MS, toIso } from '@bus-ticket-running/rules';
import { countAttempt } from '../../platform/counting/attempts.js';
import { newToken } from '../../platform/ids.js';
import { invalidField } from '../../platform/errors/refusal.js';
import { mediaUrl, nameInUrl, writePicture } from './files.js';
import { cleanImage } from './images.js';

const UPLOADS_ALLOWED = { limit: 100, windowMs: HOUR_MS };
const UNUSED_KEPT_MS = DAY_MS;

/** The stored name of the operator's upload that `field` names. A rider's is theirs alone to use. */
export async function requireMediaName(db, url, field) {
  const picture = await db
    .selectFrom('media')
    .select('name')
    .where('name', '=', nameInUrl(url))
    .where('personal', '=', false)
    .executeTakeFirst();
  if (!picture) throw invalidField(field, 'unknown_media');
  return picture.name;
}

/** Keeps a JPEG under a name that cannot be guessed, and gives the name. */
export async function storeImage({ db, settings, now, caller }, jpeg, { width, height } = {}) {
  const name = `${newToken()}.jpg`;
  const personal = caller.role === 'rider';
  const discardAt = personal ? toIso(now + UNUSED_KEPT_MS) : null;
  // The row comes first, so that a crash cannot leave a file that nothing knows of.
  await db
    .insertInto('media')
    .values({ name, ownerId: caller.id, width, height, personal, discardAt, createdAt: toIso(now) })
    .execute();
  await writePicture(settings, name, jpeg);
  return name;
}

export async function uploadMedia(call, { file }) {
  await countAttempt(call, `upload ${call.caller.id}`, UPLOADS_ALLOWED);
  const { data, info } = await cleanImage(file);
  const name = await storeImage(call, data, info);
  return { url: mediaUrl(call.origin, name), width: info.width, height: info.height };
}
