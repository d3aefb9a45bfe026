import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceBetweenM, HOUR_MS, placeFrom, sumOf } from '@bus-ticket-running/rules';
import { enterRunners } from '../support/events.js';
import { createOngoingEvent, recordRun, runPoints, TUGU } from '../support/runs.js';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
const riders = (count) => Promise.all(Array.from({ length: count }, () => server.rider()));

const placesIn = (route) => route.flat().map(([lat, lng]) => ({ lat, lng }));
const nearestM = (places, end) => Math.min(...places.map((place) => distanceBetweenM(place, end)));

test('a run is seen by everyone, by followers or by its owner alone, and never across a block', async () => {
  const [owner, follower, stranger] = await riders(3);
  await follower.follow({ id: owner.id });
  await owner.acceptFollower({ id: follower.id });
  const runs = [];
  for (const [hours, visibility] of ['public', 'followers', 'private'].entries()) {
    runs.push(await recordRun(server, owner, { visibility, endsAt: clock.now() - hours * HOUR_MS }));
  }
  async function seenBy(viewer) {
    const opened = await Promise.all(
      runs.map(({ id }) => viewer.getRun({ id }).catch((error) => assert.equal(error.code, 'not_found'))),
    );
    const { items = [], code } = await viewer.listUserRuns({ id: owner.id }).catch((error) => error);
    assert.deepEqual(
      items.map((run) => run.id),
      opened.filter(Boolean).map((run) => run.id),
    );
    return code ?? items.map((run) => run.visibility);
  }
  assert.deepEqual(await seenBy(owner), ['public', 'followers', 'private']);
  assert.deepEqual(await seenBy(follower), ['public', 'followers']);
  assert.deepEqual(await seenBy(stranger), ['public']);
  assert.deepEqual(await seenBy(await server.admin()), ['public']);

  const admin = await server.admin();
  await admin.suspendRider({ userId: owner.id, reason: 'Sample reason' });
  assert.deepEqual([await seenBy(follower), await seenBy(stranger)], ['not_found', 'not_found']);
  await admin.liftSuspension({ userId: owner.id });

  await (await server.rider({ identifier: owner.identifier })).block({ id: follower.id });
  await stranger.block({ id: owner.id });
  assert.deepEqual([await seenBy(follower), await seenBy(stranger)], ['not_found', []]);
});

test("nobody else can change, export or sync a run, or learn what is its owner's alone", async () => {
  const [owner, other] = await riders(2);
  const { id } = await recordRun(server, owner);
  await other.linkPlatform({ platform: 'local' });
  for (const call of ['updateRun', 'deleteRun', 'exportRun', 'syncRun'])
    await refused(other[call]({ id }), 'not_found');
  const { isOwn, syncStatus, pointsEarned, bests, entries, canSync } = await other.getRun({ id });
  assert.deepEqual(
    [isOwn, syncStatus, pointsEarned, bests, entries, canSync],
    [false, null, null, [], [], false],
  );
  const post = await owner.createPost({ type: 'run', runId: id });
  const [listed] = (await other.listUserRuns({ id: owner.id })).items;
  for (const run of [listed, (await other.getPost({ id: post.id })).run])
    assert.deepEqual([run.syncStatus, run.pointsEarned], [null, null]);
});

test('others get nothing within 200 m of the ends, by any call, until the owner turns that off', async () => {
  const [owner, viewer] = await riders(2);
  const { id } = await recordRun(server, owner, { everySec: 1 });
  const post = await owner.createPost({ type: 'run', text: 'Sample words', runId: id });
  const ends = [TUGU, placeFrom(TUGU, 20, 5000)];
  async function gapsM() {
    const [theirs, own] = await Promise.all([viewer, owner].map((rider) => rider.getRun({ id })));
    const [listed] = (await viewer.listUserRuns({ id: owner.id })).items;
    const { run: linked } = await viewer.getPost({ id: post.id });
    const routes = [theirs.route, theirs.sharedRoute, own.sharedRoute, listed.outline, linked.outline];
    assert.ok(ends.every((end) => nearestM(own.points, end) < 1 && nearestM(placesIn(own.route), end) < 1));
    return [theirs.points, ...routes.map(placesIn)].flatMap((places) =>
      ends.map((end) => nearestM(places, end)),
    );
  }
  for (const gapM of await gapsM()) assert.ok(gapM > 200 && gapM < 365, `${gapM} m`);
  await owner.updateMe({ hideRunEnds: false });
  for (const gapM of await gapsM()) assert.ok(gapM < 1, `${gapM} m`);
});

test('many runs from one door are cut on one circle, which is not centred on the door', async () => {
  const [owner, viewer] = await riders(2);
  const firstSeen = [];
  for (let bearing = 0; bearing < 360; bearing += 45) {
    const points = runPoints({ endsAt: clock.now(), distanceM: 1000, everySec: 0.5, bearing });
    const { id } = await owner.saveRun({ title: 'Sample run', visibility: 'public', points });
    firstSeen.push((await viewer.getRun({ id })).points[0]);
  }
  const gapsM = firstSeen.map((place) => distanceBetweenM(place, TUGU));
  assert.ok(Math.max(...gapsM) - Math.min(...gapsM) > 30, gapsM.join());
  // On one circle, each pair of opposite cuts is about a diameter apart.
  const acrossM = [0, 1, 2, 3].map((index) => gapsM[index] + gapsM[index + 4]);
  assert.ok(
    acrossM.every((metres) => Math.abs(metres - sumOf(acrossM, Number) / 4) < 12),
    acrossM.join(),
  );
});

test('a run that stays near home shows its figures and no route', async () => {
  const [owner, viewer] = await riders(2);
  const { id } = await recordRun(server, owner, { distanceM: 400 });
  const { distanceM, route, points } = await viewer.getRun({ id });
  assert.deepEqual([distanceM, route, points], [400, [], []]);
});

test('the download holds the runs, and deleting the account removes them and their ranks', async () => {
  const event = await createOngoingEvent(server);
  const [leaver, stayer] = await enterRunners(server, event, 2);
  await leaver.linkPlatform({ platform: 'local' });
  const run = await recordRun(server, leaver);
  await recordRun(server, stayer, { seconds: 2000 });
  const { runs, fitnessLinks } = await leaver.exportMe();
  assert.deepEqual([runs[0].id, runs[0].route.length, fitnessLinks[0].status], [run.id, 1, 'linked']);

  await leaver.deleteMe();
  const { items } = await stayer.getLeaderboard({ id: event.id });
  assert.deepEqual(
    items.map(({ userId, rank }) => [userId, rank]),
    [[stayer.id, 1]],
  );
  for (const table of ['runs', 'runEarnings', 'fitnessLinks', 'runSyncs']) {
    assert.deepEqual(
      await server.db.selectFrom(table).selectAll().where('userId', '=', leaver.id).execute(),
      [],
    );
  }
});
