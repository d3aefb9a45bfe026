import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  feedOf,
  idsOf,
  isOnDisk,
  namedRider,
  riders,
  takeRide,
  uploadPicture,
  write,
} from '../support/community.js';
import { inboxOf, readAllPages, refused, startSuiteServer } from '../support/suite.js';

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

test('a new follower is told of once while the message is unread, and can be removed', async () => {
  const [rider, fan] = await riders(server, 2);
  for (const act of [fan.follow, fan.unfollow, fan.follow]) await act({ id: rider.id });
  assert.deepEqual(await inboxOf(rider), ['new_follower']);
  assert.deepEqual(idsOf(await fan.listUserFollowers({ id: rider.id })), [fan.id]);
  assert.deepEqual(idsOf(await rider.listUserFollowing({ id: fan.id })), [rider.id]);

  await write(rider, 'For my followers');
  await rider.removeFollower({ id: fan.id });
  assert.deepEqual(await feedOf(fan), []);
  assert.equal((await rider.getProfile({ id: rider.id })).followerCount, 0);
});

test('following again and again does not fill the inbox of a rider who muted it', async () => {
  const [rider, pest] = [await server.rider(), await server.rider()];
  await rider.updateMe({ mutedKinds: ['community'] });
  for (const call of ['follow', 'unfollow', 'follow']) await pest[call]({ id: rider.id });
  assert.deepEqual(await inboxOf(rider), ['new_follower']);
});

test('a profile holds no contact, balance or trip', async () => {
  const [rider, fan] = await riders(server, 2);
  await takeRide(server, rider);
  await fan.follow({ id: rider.id });
  assert.deepEqual(await fan.getProfile({ id: rider.id }), {
    id: rider.id,
    userId: rider.id,
    displayName: 'Sample Rider',
    avatarUrl: null,
    city: 'jogja',
    level: 1,
    followerCount: 1,
    followingCount: 0,
    isFollowed: true,
    followsYou: false,
    awaitsAcceptance: false,
    isBlocked: false,
  });
});

test('people are found by the start of any word of their name, never by contact', async () => {
  const rider = await namedRider(server, 'Sample Seeker');
  const found = async (name) =>
    (await readAllPages(rider.searchPeople, { name, limit: 1 })).map(({ id }) => id);
  const first = await namedRider(server, "Sample.Lantern O'Kite 🪁");
  const second = await namedRider(server, 'LANTERN');
  assert.deepEqual(await found('lant'), [second.id, first.id]);
  for (const name of ['kite lantern', "O'Kite", 'sample.lantern'])
    assert.deepEqual(await found(name), [first.id]);
  for (const name of ['antern', '%', "'&|!:*\\", '🪁', 'seeker', first.identifier]) {
    assert.deepEqual(await found(name), [], name);
  }
  const { id } = await server.operator('staff');
  assert.ok(!(await found('sample staff')).includes(id));
});

test('suggestions put writers first, and leave out oneself, the followed and the blocked', async () => {
  const [rider, writer, followed, blocker] = await riders(server, 4);
  for (const author of [writer, followed, blocker, rider]) await write(author, 'Hello');
  const newcomer = await server.rider();
  await rider.follow({ id: followed.id });
  await blocker.block({ id: rider.id });
  const suggested = idsOf(await rider.suggestPeople());
  assert.equal(suggested[0], writer.id);
  assert.deepEqual(
    [newcomer, rider, followed, blocker].map(({ id }) => suggested.includes(id)),
    [true, false, false, false],
  );
});

test('a block ends follows both ways and hides each from the other, until it is lifted', async () => {
  const [rider, pest] = [await namedRider(server, 'Sample Quiet'), await namedRider(server, 'Sample Loud')];
  const third = await server.rider();
  const [own, theirs, shared] = [await write(rider, 'A'), await write(pest, 'B'), await write(third, 'C')];
  for (const [one, other] of [
    [rider, pest],
    [pest, rider],
  ]) {
    await one.follow({ id: other.id });
    await one.follow({ id: third.id });
    await one.addComment({ id: shared.id, text: one.id });
  }
  for (const { id } of [pest, pest]) await rider.block({ id });

  assert.deepEqual(
    [await feedOf(rider), await feedOf(pest)],
    [
      ['C', 'A'],
      ['C', 'B'],
    ],
  );
  for (const name of ['getProfile', 'listUserPosts', 'listUserFollowers', 'listUserFollowing', 'follow']) {
    await refused(pest[name]({ id: rider.id }), 'not_found');
  }
  for (const [viewer, { id }, name] of [
    [pest, own, 'quiet'],
    [rider, theirs, 'loud'],
  ]) {
    for (const call of ['getPost', 'like', 'listComments', 'addComment', 'reportPost']) {
      await refused(viewer[call]({ id, text: 'Hi', reason: 'spam' }), 'not_found');
    }
    assert.deepEqual(
      (await viewer.listComments({ id: shared.id })).items.map(({ text }) => text),
      [viewer.id],
    );
    assert.deepEqual(idsOf(await viewer.listUserFollowers({ id: third.id })), [viewer.id]);
    assert.deepEqual(idsOf(await viewer.searchPeople({ name })), []);
  }
  await refused(rider.follow({ id: pest.id }), 'unblock_first');
  await refused(rider.block({ id: rider.id }), 'block_self');
  assert.deepEqual(idsOf(await rider.listUserPosts({ id: pest.id })), []);
  assert.deepEqual([idsOf(await rider.listBlocked()), idsOf(await pest.listBlocked())], [[pest.id], []]);

  await pest.unblock({ id: rider.id });
  await refused(pest.getProfile({ id: rider.id }), 'not_found');
  await rider.unblock({ id: pest.id });
  assert.equal((await pest.getProfile({ id: rider.id })).isFollowed, false);
});

test('nobody reads a comment under a post whose author cannot, whichever of the two blocked', async () => {
  const [author, pest, reader] = [await server.rider(), await server.rider(), await server.rider()];
  const { id } = await write(author, 'A');
  const comment = await pest.addComment({ id, text: 'B' });
  for (const [blocker, blocked] of [
    [author, pest],
    [pest, author],
  ]) {
    await blocker.block({ id: blocked.id });
    for (const viewer of [author, reader]) assert.deepEqual(idsOf(await viewer.listComments({ id })), []);
    await blocker.unblock({ id: blocked.id });
    assert.deepEqual(idsOf(await reader.listComments({ id })), [comment.id]);
  }
});

test('a follow that races a block never survives it', async () => {
  for (let round = 0; round < 5; round += 1) {
    const [rider, pest] = await riders(server, 2);
    await Promise.allSettled([pest.follow({ id: rider.id }), rider.block({ id: pest.id })]);
    assert.equal((await rider.getProfile({ id: rider.id })).followerCount, 0);
  }
});

test("an avatar is one's own upload, and the one before it is deleted", async () => {
  const [rider, other] = await riders(server, 2);
  const [first, second] = [await uploadPicture(rider), await uploadPicture(rider)];
  await refused(other.setAvatar({ avatarUrl: first }), 'invalid_input');
  await refused(rider.setAvatar({ avatarUrl: '' }), 'invalid_input');
  for (const avatarUrl of [first, second, second]) await rider.setAvatar({ avatarUrl });
  assert.equal((await rider.getMe()).avatarUrl, second);
  assert.equal((await other.getProfile({ id: rider.id })).avatarUrl, second);
  assert.deepEqual([await isOnDisk(server, first), await isOnDisk(server, second)], [false, true]);

  assert.equal((await rider.setAvatar({ avatarUrl: null })).avatarUrl, null);
  assert.equal(await isOnDisk(server, second), false);
});
