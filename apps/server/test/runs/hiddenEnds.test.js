import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceBetweenM, HOUR_MS, MINUTE_MS, SECOND_MS, sumOf, toIso } from '@bus-ticket-running/rules';
import fc from 'fast-check';
import { enterRunners } from '../support/events.js';
import { createOngoingEvent, recordRun, runPoints, TUGU } from '../support/runs.js';
import { startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const onTheHour = (Math.floor(server.clock.now() / HOUR_MS) - 3) * HOUR_MS;

/** From the door and back to it on each leg in turn. Near the door, every leg has its own hill and effort. */
function outAndBack(startsAt, legsM) {
  const points = [];
  for (const distanceM of legsM) {
    const out = runPoints({ startsAt: 0, from: TUGU, distanceM, seconds: distanceM / 2.5, everySec: 4 });
    for (const point of [...out, ...out.toReversed()]) {
      const fromDoorM = distanceBetweenM(TUGU, point);
      const effort = fromDoorM < 190 ? (fromDoorM * distanceM) % 50 : 0;
      points.push({
        ...point,
        t: toIso(startsAt + points.length * 4 * SECOND_MS),
        altM: 110 + effort,
        hr: 140 + effort,
      });
    }
  }
  return points;
}

test('others get the very same of two runs that differ only where they are hidden', async () => {
  const [owner, viewer] = await Promise.all([server.rider(), server.rider()]);
  await recordRun(server, owner, { endsAt: onTheHour - HOUR_MS });
  async function seenOf([lateMinutes, before, between, after]) {
    const points = outAndBack(onTheHour + lateMinutes * MINUTE_MS, [before, 1200, between, 900, after]);
    const { id } = await owner.saveRun({ title: 'Sample run', visibility: 'public', points });
    const post = await owner.createPost({ type: 'run', runId: id });
    const { items, nextCursor } = await viewer.listUserRuns({ id: owner.id, limit: 1 });
    const { sharedRoute, sharedFigures } = await owner.getRun({ id });
    const cursor = Buffer.from(nextCursor, 'base64url').toString();
    const seen = [
      await viewer.getRun({ id }),
      items,
      cursor,
      (await viewer.getPost({ id: post.id })).run,
      sharedRoute,
      sharedFigures,
    ];
    await owner.deleteRun({ id });
    return JSON.parse(JSON.stringify(seen).replaceAll(id, 'id'));
  }
  const nearDoorM = fc.integer({ min: 1, max: 18 }).map((tens) => tens * 10);
  const plain = await seenOf([0, 10, 10, 10]);
  await fc.assert(
    fc.asyncProperty(fc.tuple(fc.nat(14), nearDoorM, nearDoorM, nearDoorM), async (hidden) =>
      assert.deepEqual(await seenOf(hidden), plain),
    ),
    { seed: 20270301, numRuns: 8, endOnFailure: true },
  );
});

test("the figures that others get are those of the route that they see, and the owner's stay whole", async () => {
  const [owner, viewer] = await Promise.all([server.rider(), server.rider()]);
  const { id } = await recordRun(server, owner);
  const [seen, own] = await Promise.all([viewer, owner].map((rider) => rider.getRun({ id })));
  const drawnM = Math.round(distanceBetweenM(seen.points[0], seen.points.at(-1)));
  assert.deepEqual(
    [
      seen.distanceM,
      sumOf(seen.splits, (split) => split.distanceM),
      seen.profile.at(-1).distanceM,
      own.sharedFigures.distanceM,
    ],
    [drawnM, drawnM, drawnM, drawnM],
  );
  assert.deepEqual([seen.isCut, own.isCut, own.distanceM], [true, false, 5000]);
  await owner.updateMe({ hideRunEnds: false });
  const { isCut, distanceM, startedAt } = await viewer.getRun({ id });
  assert.deepEqual([isCut, distanceM, startedAt], [false, 5000, own.startedAt]);
});

test("a challenge's board gives others only the whole kilometres of a runner who hides their ends", async () => {
  const event = await createOngoingEvent(server, { kind: 'challenge', distanceM: 6200 });
  const [owner, viewer] = await enterRunners(server, event, 2);
  await recordRun(server, owner, { distanceM: 5678 });
  const seenBy = async (rider) => (await rider.getLeaderboard({ id: event.id })).items[0].value;
  assert.deepEqual([await seenBy(owner), await seenBy(viewer)], [5678, 5000]);
  await recordRun(server, owner, { distanceM: 1000, endsAt: onTheHour });
  assert.equal(await seenBy(viewer), 6200, 'the goal, once it is reached');
  await owner.updateMe({ hideRunEnds: false });
  assert.equal(await seenBy(viewer), 6678);
});
