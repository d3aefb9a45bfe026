import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { asFile } from './events.js';

export const riders = (server, count) => Promise.all(Array.from({ length: count }, () => server.rider()));

export async function namedRider(server, displayName, options) {
  const rider = await server.rider(options);
  await rider.updateMe({ displayName });
  return rider;
}

export const write = (rider, text, more) => rider.createPost({ type: 'diary', text, ...more });

export const feedOf = async (rider, input) => (await rider.getFeed(input)).items.map((post) => post.text);

export const idsOf = ({ items }) => items.map((item) => item.id);

export const plainPicture = (background = 'teal', width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background } }).jpeg();

export const uploadPicture = async (rider, picture = plainPicture()) =>
  (await rider.uploadMedia({ file: asFile(await picture.toBuffer()) })).url;

export const isOnDisk = async ({ settings }, url) =>
  (await readdir(path.join(settings.dataDir, 'media'))).includes(path.basename(url));

export async function takeRide(server, rider) {
  await server.topUp(rider, 'jogja_bus', 10_000);
  const [{ qr }] = await server.validators('jogja_bus');
  return (await rider.scan({ qr })).trip;
}

export async function report(post, reporters, reason = 'spam') {
  for (const reporter of reporters) await reporter.reportPost({ id: post.id, reason });
}
