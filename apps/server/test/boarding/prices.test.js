import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { writePendingProofQr } from '@bus-ticket-running/contract';
import { MINUTE_MS } from '@bus-ticket-running/rules';
import fc from 'fast-check';
import { balancesOf, refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
const [jogja, bali] = [await server.validators('jogja_bus'), await server.validators('bali_bus')];

const fundedRider = () => server.rider({ balances: { bali_bus: 20_000 } });

beforeEach(() => startNewDay(server));

describe('the fare that was shown', () => {
  test('is the most that a scan takes: once the transfer has ended, the rider is asked again', async () => {
    const rider = await fundedRider();
    await rider.scan(bali[0]);
    clock.advance(91 * MINUTE_MS);
    const asTwo = { qr: bali[1].qr, companions: 1 };
    await assert.rejects(rider.scan({ ...asTwo, expectedFareIdr: 4400 }), {
      status: 409,
      code: 'price_changed',
      details: { priceIdr: 8800, networkCode: 'bali_bus' },
    });
    await refused(rider.scan({ ...asTwo, expectedFareIdr: 8799 }), 'price_changed');
    assert.equal((await balancesOf(rider)).bali_bus, 15_600);

    assert.equal((await rider.scan({ ...asTwo, expectedFareIdr: 8800 })).balanceIdr, 6800);
    assert.equal((await rider.scan({ ...asTwo, expectedFareIdr: 0 })).status, 'duplicate');
    assert.equal((await rider.scan({ qr: bali[2].qr, expectedFareIdr: 4400 })).trip.fareIdr, 0);
  });

  test('does not let off a rider who boarded without hearing the refusal, whoever settles the ride', async () => {
    const [rider, staff] = [await fundedRider(), await server.operator('staff')];
    const scan = rider.signScan({ qr: bali[0].qr, expectedFareIdr: 0 }, clock.now());
    await refused(rider.scan(scan.body, scan), 'price_changed');
    const checked = await staff.checkCode({ qr: writePendingProofQr(rider.session, scan, clock.now()) });
    const { trip, balanceIdr } = await rider.scan({ ...scan.body, queued: true }, scan);
    assert.deepEqual([checked.verdict, checked.trip.id, balanceIdr], ['boarded', trip.id, 15_600]);
  });
});

describe('a shortfall', () => {
  const move = (rider, { moveFromNetworkCode: fromNetworkCode, networkCode: toNetworkCode, amountIdr }) =>
    rider.moveMoney({ fromNetworkCode, toNetworkCode, amountIdr });

  test('includes the owed ride that the money would pay first', async () => {
    const rider = await fundedRider();
    await rider.scan({ qr: jogja[0].qr, queued: true });
    const { shortfall } = await rider.scan(jogja[1]);
    assert.deepEqual([shortfall.fareIdr, shortfall.owedIdr, shortfall.amountIdr], [3500, 3500, 7000]);
    await move(rider, shortfall);
    assert.equal((await rider.scan(jogja[1])).status, 'ok');
    assert.deepEqual(await balancesOf(rider), { jogja_bus: 0, bali_bus: 13_000 });
  });

  test('is exactly enough to board, whatever is held and owed on either network', async () => {
    const admin = await server.admin();
    const account = fc.record({ heldIdr: fc.integer({ min: 1, max: 20_000 }), companions: fc.nat(5) });
    const property = fc.asyncProperty(account, account, async (here, there) => {
      const rider = await server.rider();
      const credit = (networkCode, amountIdr) =>
        admin.adjustBalance({
          userId: rider.id,
          networkCode,
          direction: 'credit',
          amountIdr,
          reason: 'Test',
        });
      await credit('jogja_bus', here.heldIdr);
      await credit('bali_bus', 2 * there.heldIdr);
      await rider.scan({ qr: jogja[0].qr, companions: here.companions, queued: true });
      await rider.scan({ qr: bali[0].qr, companions: there.companions, queued: true });

      const asSix = { qr: jogja[1].qr, companions: 5 };
      const { shortfall } = await rider.scan(asSix);
      await (shortfall.moveFromNetworkCode
        ? move(rider, shortfall)
        : credit('jogja_bus', shortfall.amountIdr));
      const { status, balanceIdr } = await rider.scan(asSix);
      assert.deepEqual([status, balanceIdr, (await rider.getPass()).owedIdr], ['ok', 0, 0]);
    });
    await fc.assert(property, { seed: 20270106, numRuns: 25, endOnFailure: true });
  });
});
