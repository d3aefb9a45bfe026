import { mergeFeed } from './merge.js';
import { readFeed } from './read.js';

/** The whole feed is read and checked before anything is written. */
export async function importGtfs(call, { code, file }) {
  const feed = await readFeed(file);
  return call.transact((work) => mergeFeed(work, code, feed));
}
