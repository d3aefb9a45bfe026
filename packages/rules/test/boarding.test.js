import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  decideBoarding,
  findShortfallOfNextRide,
  findTransferringParty,
  HOUR_MS,
  MINUTE_MS,
  priceCompanions,
  sumOf,
  toIso,
} from '../src/index.js';

const MIDNIGHT = Date.parse('2027-03-01T00:00:00+08:00');
const FARE_IDR = 4400;
const BALI = {
  code: 'bali_bus',
  transferMinutes: 90,
  dailyCapIdr: 13_200,
  studentFareIdr: 2000,
  seniorFareIdr: null,
  freeRidesEarningPerDay: 20,
  fares: [{ routeCode: null, fareIdr: FARE_IDR, startsAt: toIso(0) }],
};
const minute = (count) => MIDNIGHT + count * MINUTE_MS;

const ticket = (id, type, more) => ({
  id,
  type,
  networkCode: 'bali_bus',
  status: 'active',
  ridesLeft: type === 'day' ? null : 10,
  deviceId: null,
  validFrom: toIso(MIDNIGHT),
  validUntil: toIso(MIDNIGHT + 24 * HOUR_MS),
  ...more,
});
const concession = (kind, until = minute(5000)) => ({ kind, validFrom: toIso(0), validUntil: toIso(until) });

/** A rider whose accepted scans are remembered and charged. */
function createRider({ network = BALI, balanceIdr = 1_000_000, otherIdr = 0, ...more } = {}) {
  const accounts = [
    { networkCode: 'bali_bus', balanceIdr },
    { networkCode: 'jogja_bus', balanceIdr: otherIdr },
  ];
  const pass = { deviceId: 'phone', accounts, concession: null, tickets: [], trips: [], ...more };
  function scan(at, { validatorId = `bus ${pass.trips.length}`, ...options } = {}) {
    const decision = decideBoarding(pass, network, { validatorId, routeCode: 'K1B', at, ...options });
    if (decision.status !== 'ok') return decision;
    const trip = {
      ...decision.ride,
      id: pass.trips.length,
      validatorId,
      networkCode: network.code,
      status: 'paid',
      boardedAt: toIso(at),
    };
    pass.trips.push(trip);
    accounts[0].balanceIdr -= trip.fareIdr;
    return trip;
  }
  return { pass, scan };
}

const fares = (trips) => trips.map((trip) => trip.fareIdr);

test('the duplicate window ends at exactly five minutes, on either side', () => {
  const { scan } = createRider();
  const first = scan(minute(60), { validatorId: 'bus' });
  assert.deepEqual(scan(minute(65) - 1, { validatorId: 'bus' }), { status: 'duplicate', trip: first });
  assert.equal(scan(minute(55) + 1, { validatorId: 'bus' }).status, 'duplicate');
  assert.equal(scan(minute(65), { validatorId: 'bus' }).status, 'paid');
});

test('a balance of exactly the fare boards; one rupiah less names the shortfall', () => {
  assert.equal(createRider({ balanceIdr: FARE_IDR }).scan(minute(0)).fareIdr, FARE_IDR);
  const shortfallWith = (otherIdr) =>
    createRider({ balanceIdr: FARE_IDR - 2, otherIdr }).scan(minute(0)).shortfall;
  assert.deepEqual(shortfallWith(1), {
    networkCode: 'bali_bus',
    fareIdr: FARE_IDR,
    amountIdr: 2,
    moveFromNetworkCode: null,
  });
  assert.equal(shortfallWith(2).moveFromNetworkCode, 'jogja_bus');
});

describe('tickets', () => {
  test('a day ticket comes first, then a transfer, then the ticket that ends soonest', () => {
    const tickets = [
      ticket('later', 'multi'),
      ticket('sooner', 'multi', { validUntil: toIso(minute(600)) }),
      ticket('day', 'day', { validFrom: toIso(minute(30)), validUntil: toIso(minute(40)) }),
    ];
    const { scan } = createRider({ tickets });
    const rides = [0, 30, 40, 600].map((at) => scan(minute(at))).map((trip) => trip.ticketId ?? trip.basis);
    assert.deepEqual(rides, ['sooner', 'day', 'transfer', 'later']);
  });

  test('one that is spent, refunded, not started or for the other network is passed over', () => {
    const unusable = [
      { ridesLeft: 0 },
      { status: 'refunded' },
      { status: 'withdrawn' },
      { validFrom: toIso(minute(1)) },
      { networkCode: 'jogja_bus' },
    ];
    const tickets = unusable.map((more) => ticket('no', 'multi', more));
    assert.equal(createRider({ tickets }).scan(minute(0)).basis, 'fare');
  });

  test('a day ticket on another phone is never silently paid around', () => {
    const { scan } = createRider({ tickets: [ticket('day', 'day', { deviceId: 'other' })] });
    assert.equal(scan(minute(0)).status, 'ticket_on_other_phone');
    assert.equal(scan(minute(0), { payFare: true }).fareIdr, FARE_IDR);
    assert.equal(scan(minute(10)).basis, 'transfer');
  });
});

describe('transfers', () => {
  test('run from the paid ride and are not extended by a free one', () => {
    const { scan } = createRider();
    const trips = [minute(0), minute(90) - 1, minute(90)].map((at) => scan(at));
    assert.deepEqual(fares(trips), [FARE_IDR, 0, FARE_IDR]);
    assert.deepEqual(
      trips.map((trip) => trip.transferUntil),
      [90, 90, 180].map((at) => toIso(minute(at))),
    );
  });

  test('are off unless set, and a refunded or owed ride opens none', () => {
    const off = createRider({ network: { ...BALI, transferMinutes: null } });
    assert.deepEqual(fares([off.scan(minute(0)), off.scan(minute(0))]), [FARE_IDR, FARE_IDR]);
    for (const status of ['refunded', 'owed']) {
      const { scan } = createRider();
      scan(minute(0)).status = status;
      assert.equal(scan(minute(10)).fareIdr, FARE_IDR);
    }
  });

  test('are free for as many as were paid for', () => {
    const { scan } = createRider();
    const trips = [
      [0, 3],
      [30, 3],
      [60, 4],
      [100, 4],
    ].map(([at, companions]) => scan(minute(at), { companions }));
    assert.deepEqual(fares(trips), [4 * FARE_IDR, 0, FARE_IDR, 4 * FARE_IDR]);
    assert.deepEqual(
      trips.map((trip) => trip.pointsEarned),
      [10, 10, 10, 10],
    );
  });
});

describe('the cap and concessions', () => {
  test("the cap takes only what is left of it, and starts again at the network's midnight", () => {
    const { scan } = createRider({ network: { ...BALI, dailyCapIdr: 10_000 } });
    const trips = [0, 100, 200, 300, 24 * 60 - 1, 24 * 60].map((at) => scan(minute(at)));
    assert.deepEqual(fares(trips), [4400, 4400, 1200, 0, 0, 4400]);
  });

  test('companions pay in full, outside the cap and the concession', () => {
    const { scan } = createRider({
      concession: concession('student'),
      network: { ...BALI, dailyCapIdr: 3000 },
    });
    const trips = [0, 100, 200].map((at) => scan(minute(at), { companions: 1 }));
    assert.deepEqual(fares(trips), [2000 + FARE_IDR, 1000 + FARE_IDR, FARE_IDR]);
  });

  test('a concession needs a fare on that network, and ends on time', () => {
    assert.equal(createRider({ concession: concession('senior') }).scan(minute(0)).basis, 'fare');
    const fareAt = (at) => createRider({ concession: concession('student', minute(10)) }).scan(at).fareIdr;
    assert.deepEqual([minute(10) - 1, minute(10)].map(fareAt), [2000, FARE_IDR]);
  });

  test('a concession does not reach back before it was granted, nor cost more than the fare', () => {
    const granted = { ...concession('student'), validFrom: toIso(minute(10)) };
    const fareAt = (at, network) => createRider({ concession: granted, network }).scan(at).fareIdr;
    assert.deepEqual([fareAt(minute(10) - 1), fareAt(minute(10))], [FARE_IDR, 2000]);
    assert.equal(fareAt(minute(10), { ...BALI, studentFareIdr: FARE_IDR + 1 }), FARE_IDR);
  });
});

test('the next ride is short by what the same people would pay, after a ride that is still pending', () => {
  const lacksIdr = ({ companions, status = 'paid', ...rider }) => {
    const { pass } = createRider(rider);
    const { ride } = decideBoarding(pass, BALI, {
      validatorId: 'bus',
      routeCode: 'K1B',
      at: minute(0),
      companions,
    });
    const last = { ...ride, status, networkCode: BALI.code, boardedAt: toIso(minute(0)) };
    return findShortfallOfNextRide(pass, BALI, last, minute(90))?.amountIdr ?? 0;
  };
  const lastRide = [ticket('one', 'single', { ridesLeft: 1 })];
  assert.equal(lacksIdr({ balanceIdr: FARE_IDR }), 0);
  assert.equal(lacksIdr({ balanceIdr: FARE_IDR, status: 'pending' }), FARE_IDR);
  assert.equal(lacksIdr({ balanceIdr: 1500, concession: concession('student') }), 500);
  assert.equal(lacksIdr({ balanceIdr: 0, tickets: [ticket('day', 'day')], companions: 3 }), 3 * FARE_IDR);
  assert.equal(lacksIdr({ balanceIdr: 0, tickets: lastRide }), 0);
  assert.equal(lacksIdr({ balanceIdr: 0, tickets: lastRide, status: 'pending' }), FARE_IDR);
});

test('nothing is short while the next ride is free, on a transfer or under the cap', () => {
  const { pass, scan } = createRider({ balanceIdr: 3 * FARE_IDR + 800 });
  const last = [0, 100, 200].map((at) => scan(minute(at))).at(-1);
  const lacksIdr = (at) => findShortfallOfNextRide(pass, BALI, last, minute(at))?.amountIdr ?? 0;
  assert.deepEqual([201, 1439, 1440].map(lacksIdr), [0, 0, 3600]);

  const offline = createRider({ balanceIdr: FARE_IDR + 800 }).pass;
  const afterPending = (at) =>
    findShortfallOfNextRide(offline, BALI, { ...last, status: 'pending' }, minute(at))?.amountIdr ?? 0;
  assert.deepEqual([289, 290].map(afterPending), [0, 3600]);
});

test('a party is free until the moment named, and costs what was foreseen', () => {
  const rides = fc.array(fc.record({ gapMin: fc.integer({ min: 1, max: 100 }), companions: fc.nat(5) }), {
    minLength: 1,
    maxLength: 5,
  });
  const property = fc.property(rides, fc.nat(100), (taken, waitMin) => {
    const { pass, scan } = createRider();
    let atMin = 0;
    const last = taken
      .map(({ gapMin, companions }) => scan(minute((atMin += gapMin)), { companions }))
      .at(-1);
    const now = minute(atMin + waitMin);
    const rideAt = (at, companions) =>
      decideBoarding(pass, BALI, { validatorId: 'next', routeCode: 'K1B', at, companions }).ride;

    const party = findTransferringParty(pass, BALI, last, now);
    assert.equal(party !== null, last.companions > 0 && rideAt(now, 1).paidCompanions === 0);
    if (!party) return;
    const until = Date.parse(party.until);
    assert.equal(rideAt(now, party.companions).fareIdr, party.fareIdr);
    assert.equal(rideAt(until - 1, party.companions).paidCompanions, 0);
    assert.ok(rideAt(until, party.companions).paidCompanions > 0);
  });
  fc.assert(property, { seed: 20270106, numRuns: 500 });
});

describe('points', () => {
  const pointsForADay = ({ scan }) =>
    sumOf(
      Array.from({ length: 288 }, (_, turn) => scan(minute(turn * 5), { validatorId: 'photo' })),
      (trip) => trip.pointsEarned,
    );
  const plain = { ...BALI, transferMinutes: null, dailyCapIdr: null };

  test('free and concession rides earn for the first 20 of a day', () => {
    assert.equal(pointsForADay(createRider({ tickets: [ticket('day', 'day')] })), 200);
    assert.equal(pointsForADay(createRider({ network: plain, concession: concession('student') })), 200);
    assert.equal(pointsForADay(createRider()), 230);
  });

  test('every full fare earns', () => {
    assert.equal(pointsForADay(createRider({ network: plain, balanceIdr: 2_000_000 })), 2880);
  });
});

describe('any day of scans', () => {
  const day = fc.array(fc.record({ gapMin: fc.nat(100), bus: fc.nat(2), companions: fc.nat(5) }), {
    maxLength: 14,
  });
  const options = { seed: 20270106, numRuns: 300 };

  test('never overdraws, never passes the cap and never costs more than full fares', () => {
    fc.assert(
      fc.property(day, fc.nat(100_000), (scans, balanceIdr) => {
        const { pass, scan } = createRider({ balanceIdr });
        let at = MIDNIGHT;
        for (const { gapMin, bus, companions } of scans)
          scan((at += gapMin * MINUTE_MS), { validatorId: bus, companions });
        assert.ok(pass.accounts[0].balanceIdr >= 0);
        assert.ok(sumOf(pass.trips, (trip) => trip.holderFareIdr) <= BALI.dailyCapIdr);
        for (const trip of pass.trips)
          assert.ok(trip.fareIdr >= 0 && trip.fareIdr <= (1 + trip.companions) * FARE_IDR);
      }),
      options,
    );
  });

  test('costs the same whether companions are named at the scan or added one by one from the proof', () => {
    fc.assert(
      fc.property(day, (scans) => {
        const [atOnce, later] = [createRider(), createRider()];
        let at = MIDNIGHT;
        for (const { gapMin, companions } of scans) {
          at += gapMin * MINUTE_MS;
          const trip = later.scan(at);
          for (let added = 0; added < companions; added += 1) {
            const price = priceCompanions(later.pass, BALI, trip, 1);
            trip.companions += 1;
            trip.paidCompanions += price.paidCompanions;
            trip.fareIdr += price.fareIdr;
          }
          assert.equal(trip.fareIdr, atOnce.scan(at, { companions }).fareIdr);
        }
      }),
      options,
    );
  });
});
