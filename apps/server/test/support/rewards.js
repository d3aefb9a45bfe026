import assert from 'node:assert/strict';
import { MINUTE_MS } from '@bus-ticket-running/rules';

export const ADDRESS = 'Sample Rider\n0812-3456-7890\nJl. Contoh 1\nYogyakarta 55111';

/** Publishes merchandise that costs 100 points, with 10 in stock, unless told otherwise. */
export const publishReward = async (server, fields) =>
  (await server.admin()).createReward({
    type: 'merch',
    name: 'Sample Cap',
    costPoints: 100,
    stock: 10,
    published: true,
    ...fields,
  });

export const redeem = (rider, reward, details, options) =>
  rider.redeem({ rewardId: reward.id, shippingAddress: ADDRESS, ...details }, options);

/** Takes full-fare rides, 10 points each, moving the clock on between them. Gives the trips. */
export async function takeRides(server, rider, count, networkCode = 'jogja_bus') {
  const [{ qr, fareIdr }] = await server.validators(networkCode);
  await server.topUp(rider, networkCode, Math.max(10_000, count * fareIdr));
  const trips = [];
  while (trips.length < count) {
    const { status, trip } = await rider.scan({ qr });
    assert.equal(status, 'ok');
    trips.push(trip);
    server.clock.advance(6 * MINUTE_MS);
  }
  return trips;
}
