import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedOf, riders, write } from '../support/community.js';
import { recordRun } from '../support/runs.js';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

async function followedRunner() {
  const [owner, fan] = await riders(server, 2);
  const run = await recordRun(server, owner, { visibility: 'followers' });
  const post = await write(owner, 'Morning loop', { type: 'run', runId: run.id });
  await fan.follow({ id: owner.id });
  async function expectShown(isShown) {
    const sightings = [
      await fan.getRun({ id: run.id }).then(Boolean, () => false),
      (await fan.listUserRuns({ id: owner.id })).items.length > 0,
      (await fan.getPost({ id: post.id })).run !== null,
    ];
    assert.deepEqual(sightings, Array(3).fill(isShown));
    const [listed] = (await owner.listUserFollowers({ id: owner.id })).items;
    const profile = await owner.getProfile({ id: fan.id });
    assert.deepEqual([listed.awaitsAcceptance, profile.awaitsAcceptance], [!isShown, !isShown]);
  }
  return { owner, fan, expectShown };
}

test('a new follower gets posts at once, and runs for followers only once accepted', async () => {
  const { owner, fan, expectShown } = await followedRunner();
  assert.equal((await feedOf(fan)).length, 1);
  await expectShown(false);
  await refused(fan.acceptFollower({ id: owner.id }), 'not_found');
  await expectShown(false);

  for (const { id } of [fan, fan]) await owner.acceptFollower({ id });
  await expectShown(true);

  await owner.removeFollower({ id: fan.id });
  await refused(owner.acceptFollower({ id: fan.id }), 'not_found');
  await fan.follow({ id: owner.id });
  await expectShown(false);
});

test('a follower sees runs for followers while followed back', async () => {
  const { owner, fan, expectShown } = await followedRunner();
  await owner.follow({ id: fan.id });
  await expectShown(true);
  await owner.unfollow({ id: fan.id });
  await expectShown(false);
});
