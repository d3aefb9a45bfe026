import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedOf, idsOf, isOnDisk, report, riders, uploadPicture, write } from '../support/community.js';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

/** A rider who has done one of everything, with a friend and with someone they blocked. */
async function busyRider() {
  const [rider, friend, pest] = await riders(server, 3);
  const pictures = await Promise.all([1, 2, 3].map(() => uploadPicture(rider)));
  await rider.setAvatar({ avatarUrl: pictures[0] });
  const own = await write(rider, '=Own <b>words</b> 🚌', { mediaUrls: pictures.slice(0, 2) });
  const theirs = await write(friend, 'By a friend');
  for (const member of [rider, friend]) {
    await member.follow({ id: member === rider ? friend.id : rider.id });
    for (const { id } of [own, theirs]) {
      await member.like({ id });
      await member.addComment({ id, text: member.id });
    }
  }
  await rider.addComment({ id: theirs.id, text: 'Once more' });
  await report(theirs, [rider]);
  await rider.block({ id: pest.id });
  await pest.block({ id: rider.id });
  return { rider, friend, pest, own, theirs, pictures };
}

test("a download has the rider's own words, ties and photos, and nobody else's words", async () => {
  const { rider, friend, pest, own, pictures } = await busyRider();
  const data = await rider.exportMe();
  assert.deepEqual(
    [data.posts.length, data.posts[0].text, data.posts[0].mediaUrls],
    [1, own.text, own.mediaUrls],
  );
  assert.deepEqual(data.comments.map(({ text }) => text).sort(), [rider.id, rider.id, 'Once more'].sort());
  assert.deepEqual([data.likes.length, data.reports.length], [2, 1]);
  assert.deepEqual(
    [data.following, data.followers, data.blocked].map((list) => list.map(({ userId }) => userId)),
    [[friend.id], [friend.id], [pest.id]],
  );
  assert.deepEqual(data.photos.map(({ url }) => url).sort(), pictures.toSorted());
});

test("a deletion takes the rider's posts, ties and files, and mends the counts of other posts", async () => {
  const { rider, friend, pest, own, theirs, pictures } = await busyRider();
  await rider.deleteMe();

  for (const url of pictures) assert.equal(await isOnDisk(server, url), false);
  await refused(friend.getPost({ id: own.id }), 'not_found');
  await refused(friend.follow({ id: rider.id }), 'not_found');
  assert.deepEqual(await feedOf(friend), ['By a friend']);
  const { likeCount, commentCount } = await friend.getPost({ id: theirs.id });
  const { followerCount, followingCount } = await friend.getProfile({ id: friend.id });
  assert.deepEqual([likeCount, commentCount, followerCount, followingCount], [1, 1, 0, 0]);
  assert.deepEqual(idsOf(await pest.listBlocked()), []);
  for (const table of ['posts', 'likes', 'comments', 'reports', 'follows', 'blocks', 'media']) {
    const rows = await server.db.selectFrom(table).selectAll().execute();
    assert.ok(!JSON.stringify(rows).includes(rider.id), table);
  }
});
