import assert from 'node:assert/strict';
import { test } from 'node:test';
import { riders, write } from '../support/community.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();
const suspend = ({ id }) => admin.suspendRider({ userId: id, reason: 'Sample reason' });

test("a post's count of comments is what each reader finds under it", async () => {
  const [author, reader, ...commenters] = await riders(server, 6);
  await reader.follow({ id: author.id });
  const { id } = await write(author, 'Say something');
  for (const commenter of [...commenters, commenters[0]]) await commenter.addComment({ id, text: 'Hello' });
  async function expectCount(viewer, count) {
    const counts = [
      (await viewer.listComments({ id })).items.length,
      (await viewer.getPost({ id })).commentCount,
      (await viewer.getFeed()).items[0].commentCount,
      (await viewer.listUserPosts({ id: author.id })).items[0].commentCount,
    ];
    assert.deepEqual(counts, Array(4).fill(count));
  }
  await expectCount(reader, 5);

  await author.block({ id: commenters[0].id });
  await expectCount(reader, 3);
  await commenters[1].block({ id: reader.id });
  await expectCount(reader, 2);
  await expectCount(author, 3);
  // Hidden for two reasons, a comment is still left out once.
  for (const commenter of commenters.slice(0, 3)) await suspend(commenter);
  await expectCount(reader, 1);
  await admin.liftSuspension({ userId: commenters[2].id });
  await expectCount(reader, 2);
});

test("a profile's counts of followers and followed are what each reader finds in its lists", async () => {
  const [person, reader, ...friends] = await riders(server, 5);
  const { id } = person;
  for (const friend of friends) await Promise.all([friend.follow({ id }), person.follow({ id: friend.id })]);
  async function expectCount(viewer, count) {
    const { followerCount, followingCount } = await viewer.getProfile({ id });
    const lists = [await viewer.listUserFollowers({ id }), await viewer.listUserFollowing({ id })];
    const listed = lists.map(({ items }) => items.length);
    assert.deepEqual([followerCount, followingCount, ...listed], Array(4).fill(count));
  }
  await expectCount(reader, 3);

  await suspend(friends[0]);
  await expectCount(person, 2);
  for (const friend of friends.slice(0, 2)) await reader.block({ id: friend.id });
  await expectCount(reader, 1);
  await admin.liftSuspension({ userId: friends[0].id });
  await expectCount(person, 3);
});
