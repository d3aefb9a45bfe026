import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS, toIso } from '@bus-ticket-running/rules';
import fastifyStatic from '@fastify/static';
import { countAttempt } from '../../platform/attempts.js';
import { newToken } from '../../platform/ids.js';
import { cleanImage } from './images.js';

const UPLOADS_ALLOWED = { limit: 100, windowMs: HOUR_MS };
const folderOf = (settings) => path.join(settings.dataDir, 'media');

export const mediaUrl = (origin, name) => name && `${origin}/media/${name}`;

/** The name under which a URL's picture is stored, or undefined if it is not one of ours. */
export async function findMediaName(db, url) {
  const name = /\/media\/([\w-]+\.jpg)$/.exec(url)?.[1] ?? '';
  return (await db.selectFrom('media').select('name').where('name', '=', name).executeTakeFirst())?.name;
}

/** Keeps a JPEG under a name that cannot be guessed, and gives the name. */
export async function storeImage({ db, settings, now, caller }, jpeg) {
  const name = `${newToken()}.jpg`;
  await writeFile(path.join(folderOf(settings), name), jpeg, { flush: true });
  await db
    .insertInto('media')
    .values({ name, ownerId: caller.id, createdAt: toIso(now) })
    .execute();
  return name;
}

export async function uploadMedia(call, { file }) {
  await countAttempt(call, `upload ${call.caller.id}`, UPLOADS_ALLOWED);
  const { data, info } = await cleanImage(file);
  return { url: mediaUrl(call.origin, await storeImage(call, data)), width: info.width, height: info.height };
}

export async function serveMedia(app, settings) {
  const root = folderOf(settings);
  await mkdir(root, { recursive: true });
  await app.register(fastifyStatic, {
    root,
    prefix: '/media/',
    index: false,
    immutable: true,
    maxAge: '365d',
  });
}
