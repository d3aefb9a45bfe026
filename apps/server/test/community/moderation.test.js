import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedOf, idsOf, isOnDisk, report, riders, uploadPicture, write } from '../support/community.js';
import { inboxOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const admin = await server.admin();

async function queueOf({ id }) {
  for (const status of ['hidden', 'reported']) {
    if (idsOf(await admin.listReportedPosts({ status })).includes(id)) return status;
  }
  return null;
}

test('the third account to report a post hides it from all but its author, who is told', async () => {
  const [author, reader, first, second, third] = await riders(server, 5);
  const post = await write(author, 'Doubtful');
  await reader.follow({ id: author.id });
  await refused(author.reportPost({ id: post.id, reason: 'spam' }), 'own_post');
  await report(post, [first, first, first, second]);
  assert.deepEqual([await feedOf(reader), await queueOf(post)], [['Doubtful'], 'reported']);
  assert.equal((await first.getPost({ id: post.id })).isReported, true);

  await report(post, [third], 'abuse');
  assert.deepEqual([await feedOf(reader), await queueOf(post)], [[], 'hidden']);
  assert.deepEqual(idsOf(await reader.listUserPosts({ id: author.id })), []);
  for (const call of ['getPost', 'like', 'listComments'])
    await refused(reader[call]({ id: post.id }), 'not_found');
  assert.equal((await author.getFeed()).items[0].hidden, true);
  assert.deepEqual(await inboxOf(author), ['new_follower', 'post_hidden']);
  assert.deepEqual((await admin.listReportedPosts()).items[0].reasons, ['spam', 'spam', 'abuse']);
});

test('a cleared post is not hidden again by the same accounts, but is by three others', async () => {
  const [author, ...readers] = await riders(server, 7);
  const [early, late] = [readers.slice(0, 3), readers.slice(3)];
  const post = await write(author, 'Harmless');
  await Promise.all(early.map((reader) => report(post, [reader])));
  for (const { id } of [post, post]) await admin.restorePost({ id });
  await report(post, early);
  assert.equal(await queueOf(post), null);
  await report(post, late.slice(1));
  assert.equal(await queueOf(post), 'reported');
  await report(post, late.slice(0, 1));
  assert.deepEqual(await inboxOf(author), ['post_hidden', 'post_restored', 'post_hidden']);
});

test("a suspended rider's posts and comments leave every feed, and come back with them", async () => {
  const [author, reader] = await riders(server, 2);
  await reader.follow({ id: author.id });
  const own = await write(reader, 'Own');
  await author.addComment({ id: own.id, text: 'Rude' });
  const post = await write(author, 'Rude');
  await admin.suspendRider({ userId: author.id, reason: 'Abuse' });
  assert.deepEqual(
    [await feedOf(reader, { limit: 1 }), idsOf(await reader.listComments({ id: own.id }))],
    [['Own'], []],
  );
  await refused(reader.getPost({ id: post.id }), 'not_found');
  await refused(reader.getProfile({ id: author.id }), 'not_found');

  await admin.liftSuspension({ userId: author.id });
  assert.deepEqual(await feedOf(reader), ['Rude', 'Own']);
});

test('a removed post is gone with its photo, and only an admin removes one', async () => {
  const [author, reader] = await riders(server, 2);
  const post = await write(author, 'Unwanted words', { mediaUrls: [await uploadPicture(author)] });
  await report(post, [reader]);
  const removal = { id: post.id, ground: 'spam' };
  for (const caller of [reader, await server.operator('staff')])
    await refused(caller.removePost(removal), 'forbidden');

  await admin.removePost(removal);
  await refused(author.getPost({ id: post.id }), 'not_found');
  assert.equal(await isOnDisk(server, post.mediaUrls[0]), false);
  const [{ kind, data }] = (await author.listNotifications()).items;
  assert.deepEqual([kind, data], ['post_removed', { ground: 'spam' }]);
});
