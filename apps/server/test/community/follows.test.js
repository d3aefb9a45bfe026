import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readAllPages, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

test('following is one-way, safe to repeat, and never of oneself', async () => {
  const [rider, first, second] = await Promise.all([server.rider(), server.rider(), server.rider()]);
  const followedBy = async (user) =>
    (await readAllPages(user.listFollowing, { limit: 1 })).map((row) => row.userId);
  for (const { id } of [first, second, first]) await rider.follow({ id });
  assert.deepEqual([await followedBy(rider), await followedBy(first)], [[second.id, first.id], []]);

  for (const { id } of [second, second]) await rider.unfollow({ id });
  assert.deepEqual(await followedBy(rider), [first.id]);
  await refused(rider.follow({ id: rider.id }), 'follow_self');
  await refused(rider.follow({ id: randomUUID() }), 'not_found');
});
