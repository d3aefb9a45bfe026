import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { endpoints, SOCKET_SIGN_IN_NEEDED, SocketRequest } from '@bus-ticket-running/contract';
import { HOUR_MS } from '@bus-ticket-running/rules';
import { distinct } from '../../src/platform/lists.js';
import { bookAndPay, publishAttraction } from '../support/attractions.js';
import { write } from '../support/community.js';
import { createRace, enterRace } from '../support/events.js';
import { createOpenRace, runForAnHour } from '../support/everyFeature.js';
import { publishReward, redeem } from '../support/rewards.js';
import { connect, listenAs } from '../support/socket.js';
import { CALLERS } from './outcomes.js';

const LISTENERS = CALLERS.filter((caller) => caller !== 'anonymous');
const OWNER = ['owner'];

/**
 * Who hears that each resource went stale when the owner uses it, or an admin changes what is shared.
 * A message names a resource and at most an id, so whoever hears one must still be allowed to fetch it.
 */
const HEARD_BY = {
  me: OWNER,
  pass: OWNER,
  payments: OWNER,
  inbox: OWNER,
  registrations: OWNER,
  runs: OWNER,
  bookings: OWNER,
  redemptions: OWNER,
  people: ['follower', 'owner'],
  posts: ['follower', 'owner'],
  networks: LISTENERS,
  events: LISTENERS,
  courses: LISTENERS,
  attractions: LISTENERS,
  rewards: LISTENERS,
  badges: LISTENERS,
  // Only because all of them watch it.
  post: LISTENERS,
  leaderboard: LISTENERS,
  visitDays: LISTENERS,
};

async function changeEverything({ server, owner, follower, admin, made }, watched) {
  await server.topUp(owner, 'jogja_bus', 10_000);
  await enterRace(server, owner, watched.leaderboard);
  await runForAnHour(server, owner);
  await bookAndPay(server, owner, watched.visitDays);
  await redeem(owner, made.reward);
  await owner.addComment({ id: watched.post.id, text: 'Sample comment' });
  await write(owner, 'Sample post');
  await follower.unfollow({ id: owner.id });
  await follower.follow({ id: owner.id });
  await admin.removeCourse({ id: (await createRace(server)).id, categoryCode: '10K' });
  await publishAttraction(server);
  await publishReward(server);
  await admin.createBadge({
    name: 'Sample Badge',
    icon: 'bus',
    measure: 'rides',
    threshold: 5000,
    published: true,
  });
}

/** What each socket has heard. Shared news waits longest, so two rounds of it come after all other news. */
async function hearEverything({ admin }, sockets) {
  const heard = sockets.map(() => []);
  for (let round = 0; round < 2; round += 1) {
    await admin.updateNetwork({ code: 'bali_bus', name: 'Sample Lines' });
    for (const [index, socket] of sockets.entries()) {
      heard[index].push(...(await socket.hearUntil((message) => message.resource === 'networks')));
    }
  }
  return heard;
}

export function describeSocket(scene) {
  const { server, owner } = scene;

  describe('the socket', () => {
    test('the table lists every resource that a read names', () => {
      const named = Object.values(endpoints).map((endpoint) => endpoint.resource);
      assert.deepEqual(
        named.filter((resource) => resource && !HEARD_BY[resource]),
        [],
      );
    });

    test('takes no request without a sign-in', async () => {
      for (const { shape } of SocketRequest.options) {
        const socket = await connect(server.url, {
          type: shape.type.value,
          accessToken: '',
          resource: 'pass',
          id: owner.id,
        });
        assert.equal(await socket.closeCode(), SOCKET_SIGN_IN_NEEDED);
      }
    });

    test('tells each event to the stated callers, also when others ask to watch the owner', async () => {
      // Lets the other callers' own unpaid checkouts end first.
      server.clock.advance(HOUR_MS);
      const watched = {
        post: await write(owner, 'Sample post'),
        leaderboard: await createOpenRace(server),
        visitDays: await publishAttraction(server),
      };
      await server.sweep();
      const sockets = [];
      for (const caller of LISTENERS) {
        // Renews a token that has run out.
        await scene[caller].getMe();
        const socket = await listenAs(server.url, scene[caller]);
        for (const resource of Object.keys(HEARD_BY))
          socket.send({ type: 'watch', resource, id: (watched[resource] ?? owner).id });
        sockets.push(socket);
      }
      await hearEverything(scene, sockets);

      await changeEverything(scene, watched);
      const heard = await hearEverything(scene, sockets);
      sockets.forEach((socket) => socket.close());
      assert.deepEqual(distinct(heard.flat().flatMap(Object.keys)).sort(), ['id', 'resource', 'type']);
      for (const resource of distinct([
        ...Object.keys(HEARD_BY),
        ...heard.flat().map((message) => message.resource),
      ])) {
        const hearers = LISTENERS.filter((_, index) =>
          heard[index].some((message) => message.resource === resource),
        );
        assert.deepEqual(hearers, HEARD_BY[resource], `${resource} was heard by ${hearers}`);
      }
    });
  });
}
