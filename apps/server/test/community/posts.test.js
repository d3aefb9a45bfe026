import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@bus-ticket-running/rules';
import { feedOf, idsOf, isOnDisk, riders, takeRide, uploadPicture, write } from '../support/community.js';
import { recordRun } from '../support/runs.js';
import { inboxOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const refusedField = (call, fields) => assert.rejects(call, { code: 'invalid_input', fields });

test('a post takes 2,000 characters and 6 photos, and gives back its text as typed', async () => {
  const rider = await server.rider();
  for (const text of ['=1+1 <b>bold</b>\n{{name}} $t(x) 🚌', '🏃'.repeat(2000)]) {
    assert.equal((await write(rider, text)).text, text);
  }
  await refusedField(write(rider, 'a'.repeat(2001)), { text: 'too_long' });
  await refusedField(write(rider, ' \n '), { text: 'empty_post' });
  await refusedField(write(rider, 'a\0'), { text: 'characters' });

  const mediaUrls = await Promise.all(Array.from({ length: 7 }, () => uploadPicture(rider)));
  await refusedField(write(rider, '', { mediaUrls }), { mediaUrls: 'too_many_photos' });
  const post = await write(rider, '', { mediaUrls: mediaUrls.slice(1) });
  assert.deepEqual(post.mediaUrls, mediaUrls.slice(1));
  assert.deepEqual(post.photos[0], { url: mediaUrls[1], width: 64, height: 48 });
});

test('a draft is posted once, however often it is sent', async () => {
  const [rider, other] = await riders(server, 2);
  const draft = { draftId: randomUUID(), mediaUrls: [await uploadPicture(rider)] };
  const replies = await Promise.all([1, 2, 3, 4].map(() => write(rider, 'Once', draft)));
  assert.deepEqual(idsOf(await rider.getFeed()), [...new Set(replies.map(({ id }) => id))]);
  assert.deepEqual(await feedOf(rider), ['Once']);
  assert.equal((await write(other, 'Mine', { draftId: draft.draftId })).text, 'Mine');

  await rider.deletePost({ id: replies[0].id });
  assert.equal(await isOnDisk(server, draft.mediaUrls[0]), false);
});

test("nobody can attach another person's photo, run or trip", async () => {
  const [owner, thief] = await riders(server, 2);
  const url = await uploadPicture(owner);
  const run = await recordRun(server, owner);
  const trip = await takeRide(server, owner);
  for (const wrong of [url, 'https://example.test/photo.jpg']) {
    await refusedField(write(thief, 'Mine', { mediaUrls: [wrong] }), { mediaUrls: 'unknown_media' });
  }
  await refusedField(write(thief, 'Mine', { runId: run.id }), { runId: 'unknown_run' });
  await refusedField(write(thief, 'Mine', { tripId: trip.id }), { tripId: 'unknown_trip' });
  assert.deepEqual(await feedOf(thief), []);

  const elsewhere = url.replace(server.url, 'https://example.test');
  const post = await write(owner, '', { type: 'journey', tripId: trip.id, mediaUrls: [elsewhere] });
  const seen = await thief.getPost({ id: post.id });
  assert.deepEqual([seen.mediaUrls, Object.keys(seen.trip)], [[url], ['networkCode', 'routeCode', 'date']]);
  await refused(thief.deletePost({ id: post.id }), 'forbidden');
});

test('a private run is refused, and a run shows in a post only while its reader may see it', async () => {
  const [runner, fan, stranger] = await riders(server, 3);
  await fan.follow({ id: runner.id });
  const { id } = await recordRun(server, runner, { visibility: 'private' });
  await refused(write(runner, '', { type: 'run', runId: id }), 'run_is_private');

  await runner.updateRun({ id, visibility: 'public' });
  const post = await write(runner, '', { type: 'run', runId: id });
  async function whoSeesIt() {
    const views = await Promise.all([runner, fan, stranger].map((reader) => reader.getPost({ id: post.id })));
    return views.map((view) => JSON.stringify(view).includes(id));
  }
  assert.deepEqual(await whoSeesIt(), [true, true, true]);
  await runner.updateRun({ id, visibility: 'followers' });
  await runner.acceptFollower({ id: fan.id });
  assert.deepEqual(await whoSeesIt(), [true, true, false]);
  await runner.updateRun({ id, visibility: 'private' });
  assert.deepEqual(await whoSeesIt(), [false, false, false]);
  assert.equal((await fan.getFeed()).items[0].run, null);
  await runner.updateRun({ id, visibility: 'public' });
  await runner.deleteRun({ id });
  assert.deepEqual(await whoSeesIt(), [false, false, false]);
});

test('likes count each person once, also when they come together', async () => {
  const [author, ...fans] = await riders(server, 5);
  const { id } = await write(author, 'Like me');
  await Promise.all([...fans, ...fans].map((fan) => fan.like({ id })));
  assert.deepEqual(await fans[1].like({ id }), { likeCount: 4, isLiked: true });
  await Promise.all([fans[0].unlike({ id }), fans[0].unlike({ id }), author.unlike({ id })]);
  const views = await Promise.all([fans[0].getPost({ id }), fans[1].getPost({ id })]);
  assert.deepEqual(
    views.map(({ likeCount, isLiked }) => [likeCount, isLiked]),
    [
      [3, false],
      [3, true],
    ],
  );
});

test("a comment has 1 to 500 characters, and its author or the post's can delete it", async () => {
  const [author, fan, stranger] = await riders(server, 3);
  const { id } = await write(author, 'Talk to me');
  await refusedField(fan.addComment({ id, text: ' ' }), { text: 'required' });
  await refusedField(fan.addComment({ id, text: 'a'.repeat(501) }), { text: 'too_long' });
  const draft = { id, text: 'a'.repeat(500), draftId: randomUUID() };
  const [first] = await Promise.all([fan.addComment(draft), fan.addComment(draft)]);
  const second = await fan.addComment({ id, text: '<i>Again</i>' });
  assert.deepEqual(idsOf(await stranger.listComments({ id })), [second.id, first.id]);
  assert.equal((await stranger.getPost({ id })).commentCount, 2);
  assert.deepEqual(await inboxOf(author), ['post_commented']);

  await refused(stranger.deleteComment({ id: first.id }), 'forbidden');
  await fan.block({ id: stranger.id });
  await refused(stranger.deleteComment({ id: first.id }), 'not_found');
  await fan.unblock({ id: stranger.id });
  await Promise.allSettled([fan.deleteComment({ id: first.id }), author.deleteComment({ id: first.id })]);
  assert.equal((await stranger.getPost({ id })).commentCount, 1);
  await author.deleteComment({ id: second.id });
  assert.deepEqual(idsOf(await stranger.listComments({ id })), []);
});

test('an account that does too much is told to wait', async () => {
  const rider = await server.rider();
  await Promise.all(
    Array.from({ length: 50 }, () =>
      refused(rider.reportPost({ id: randomUUID(), reason: 'spam' }), 'not_found'),
    ),
  );
  await refused(rider.reportPost({ id: randomUUID(), reason: 'spam' }), 'too_many_attempts');
});

test("a picture's file goes with its last post, or a day after an upload that was never used", async () => {
  const [rider, admin] = [await server.rider(), await server.admin()];
  const [twice, kept, abandoned] = await Promise.all([1, 2, 3].map(() => uploadPicture(rider)));
  const cover = await uploadPicture(admin);
  const onDisk = () => Promise.all([twice, kept, abandoned, cover].map((url) => isOnDisk(server, url)));
  const first = await write(rider, '', { mediaUrls: [twice, twice] });
  const second = await write(rider, '', { mediaUrls: [twice] });
  await write(rider, '', { mediaUrls: [kept] });

  await rider.deletePost({ id: first.id });
  assert.deepEqual(await onDisk(), [true, true, true, true]);
  await rider.deletePost({ id: second.id });
  server.clock.advance(DAY_MS - 1);
  await server.sweep();
  assert.deepEqual(await onDisk(), [false, true, true, true]);
  server.clock.advance(1);
  await server.sweep();
  assert.deepEqual(await onDisk(), [false, true, false, true]);
  await refusedField(write(rider, '', { mediaUrls: [abandoned] }), { mediaUrls: 'unknown_media' });
});
