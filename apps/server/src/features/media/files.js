import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';

const folderOf = (settings) => path.join(settings.dataDir, 'media');

export const mediaUrl = (origin, name) => name && `${origin}/media/${name}`;

/** The stored name that a URL ends in, or one that no picture has. */
export const nameInUrl = (url) => /\/media\/([\w-]+\.jpg)$/.exec(url)?.[1] ?? '';

export const writePicture = (settings, name, jpeg) =>
  writeFile(path.join(folderOf(settings), name), jpeg, { flush: true });

export const removePicture = (settings, name) => rm(path.join(folderOf(settings), name), { force: true });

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
