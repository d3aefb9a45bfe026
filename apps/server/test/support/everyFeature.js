import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { bookAndPay, dateIn, publishAttraction } from './attractions.js';
import { uploadPicture, write } from './community.js';
import { createRace, enterRace } from './events.js';
import { publishReward, redeem } from './rewards.js';
import { recordRun } from './runs.js';
import { buy } from './suite.js';

/** Where every run of `useEveryFeature` starts. */
export const HOME = { lat: -7.123456, lng: 110.654321 };
export const EMERGENCY_PHONE = '+6281255500999';

/** A free race that anyone can still enter, and that counts a run of the last few hours. */
export const createOpenRace = (server, fields) =>
  createRace(server, {
    startsAt: toIso(server.clock.now() + MINUTE_MS),
    registrationClosesAt: toIso(server.clock.now() + MINUTE_MS),
    endsAt: toIso(server.clock.now() + 20 * DAY_MS),
    categories: [{ code: '5K', distanceM: 5000, feeIdr: 0, quota: 100 }],
    ...fields,
  });

/** Lets an hour pass, and saves the run that ended it. */
export function runForAnHour(server, rider, options) {
  server.clock.advance(HOUR_MS);
  return recordRun(server, rider, { from: HOME, ...options });
}

/** Tops up, lets the duplicate window pass, and gives the trip. */
export async function ride(server, rider) {
  await server.topUp(rider, 'bali_bus', 10_000);
  server.clock.advance(6 * MINUTE_MS);
  const [{ qr }] = await server.validators('bali_bus');
  return (await rider.scan({ qr })).trip;
}

async function usePass({ server, rider, admin, words }) {
  const about = { userId: rider.id, networkCode: 'jogja_bus' };
  const payment = await server.topUp(rider, 'jogja_bus', 200_000);
  const cash = await admin.takeCashTopUp({ ...about, amountIdr: 11_000 });
  await admin.refundTopUp({ id: cash.id, amountIdr: 1000, reason: words('cash refund') });
  await admin.adjustBalance({ ...about, direction: 'credit', amountIdr: 500, reason: words('adjustment') });
  await admin.refundTopUp({ id: payment.id, amountIdr: 500, reason: words('top-up refund') });
  await admin.grantConcession({ ...about, kind: 'student', lastDate: dateIn(server, 300) });

  const { payment: forTicket } = await buy(rider, 'jogja_bus', 'single', { paidWith: 'checkout' });
  await server.webhook(forTicket);
  await admin.refundRiderTicket({ id: forTicket.refId, reason: words('ticket refund') });
  const { ticket } = await buy(rider, 'jogja_bus', 'multi');

  const trip = await ride(server, rider);
  const { problem } = await rider.reportProblem({
    id: trip.id,
    kind: 'did_not_ride',
    text: words('problem'),
  });
  await admin.answerProblem({ id: problem.id, reply: words('answer') });
  await admin.refundTrip({ id: (await ride(server, rider)).id, reason: words('trip refund') });
  return { payment, ticket, trip };
}

async function useEvents({ server, rider, admin, words, organiser }) {
  const details = {
    emergencyName: words('emergency'),
    emergencyPhone: EMERGENCY_PHONE,
    bibName: words('').trim(),
    birthDate: '1987-06-05',
    gender: 'female',
    bloodType: 'AB',
  };
  const race = (fields) =>
    createRace(server, { organiser, asks: ['bibName', 'birthDate', 'gender', 'bloodType'], ...fields });
  const event = await race();
  const entry = await enterRace(server, rider, event, details);
  await admin.checkIn({ id: entry.id, point: 'pack', proxyName: words('proxy') });
  const removed = await enterRace(server, rider, await race(), details);
  await admin.renameEntrant({ id: removed.id, runnerName: words('runner') });
  await admin.cancelEntrant({ id: removed.id, reason: words('removal') });
  await rider.joinWaitingList({ id: (await race({ quota: 0 })).id, categoryCode: '10K' });

  const openRace = await createOpenRace(server, { organiser });
  const openEntry = await enterRace(server, rider, openRace, details);
  return { event, entry, openRace, openEntry };
}

async function useRuns({ server, rider, words }) {
  await rider.linkPlatform({ platform: 'local' });
  const runs = {};
  for (const visibility of ['private', 'followers', 'public']) {
    runs[visibility] = await runForAnHour(server, rider, { visibility, title: words(`${visibility} run`) });
  }
  // The event's points come with its next task.
  await server.sweep();
  return { runs };
}

async function useExplore({ server, rider, admin, words }) {
  const attraction = await publishAttraction(server, { offer: { dailyQuota: 100 } });
  const cancelled = await bookAndPay(server, rider, attraction);
  await admin.cancelAnyBooking({ id: cancelled.id, reason: words('booking cancelled') });
  return {
    attraction,
    booking: await bookAndPay(server, rider, attraction, { visitDate: dateIn(server, 20) }),
  };
}

async function useRewards({ server, rider, admin, words }) {
  const reward = await publishReward(server, { costPoints: 1, stock: 100 });
  const order = () =>
    redeem(rider, reward, { shippingAddress: `${words('address')}, Jl. Contoh 1, Yogyakarta` });
  await admin.shipRedemption({ id: (await order()).id, note: words('parcel') });
  await admin.refundRedemption({ id: (await order()).id, reason: words('parcel refund') });
  await redeem(
    rider,
    await publishReward(server, { type: 'voucher', name: 'Sample Voucher', costPoints: 1 }),
  );
  await rider.listBadges();
  return { reward, redemption: await order() };
}

async function useCommunity({ server, rider, words, friend, foe }, { runs }) {
  const [avatarUrl, photoUrl] = [await uploadPicture(rider), await uploadPicture(rider)];
  await rider.setAvatar({ avatarUrl });
  await friend.follow({ id: rider.id });
  await rider.follow({ id: friend.id });
  await rider.block({ id: foe.id });

  const post = await write(rider, words('post'), {
    type: 'run',
    runId: runs.public.id,
    mediaUrls: [photoUrl],
  });
  await write(rider, words('journey'), { type: 'journey', tripId: (await ride(server, rider)).id });
  await friend.like(post);
  await friend.addComment({ id: post.id, text: 'Well run' });
  const { id } = await write(friend, 'A quiet morning');
  await rider.like({ id });
  await rider.addComment({ id, text: words('comment') });
  await rider.reportPost({ id, reason: 'spam' });
  return { post, pictureUrls: [avatarUrl, photoUrl, await uploadPicture(rider)] };
}

/**
 * Has a `rider` use every feature, and operators act on them in every way, and gives what that made.
 * All that anyone types comes from `words(label)`. The `friend` follows the rider, who blocks the `foe`.
 */
export async function useEveryFeature(server, { rider, friend, foe, organiser, words }) {
  const scene = { server, rider, friend, foe, organiser, words, admin: await server.admin() };
  await rider.updateMe({ displayName: words('name') });
  await rider.nameThisPhone({ name: words('phone') });
  const made = {};
  for (const use of [usePass, useEvents, useRuns, useExplore, useRewards, useCommunity]) {
    Object.assign(made, await use(scene, made));
  }
  await server.sweep();
  return made;
}
