import { writeValidatorQr } from '@bus-ticket-running/contract';

export const signInOf = (userId) => ({ userId, deviceId: `${userId}-phone`, scanKey: 'ab'.repeat(32) });

export const busQr = (id) =>
  writeValidatorQr({ networkCode: 'jogja_bus', routeCode: '1A', id, label: 'Bus 7' });

/** A rider's pass as the server gives it, where a ride costs Rp3,500. */
export const snapshotOf = (userId, { balanceIdr = 10_000, ...rest } = {}) => ({
  deviceId: signInOf(userId).deviceId,
  accounts: [
    { networkCode: 'bali_bus', balanceIdr: 0 },
    { networkCode: 'jogja_bus', balanceIdr },
  ],
  owedIdr: 0,
  concession: null,
  tickets: [],
  trips: [],
  networks: [
    {
      code: 'jogja_bus',
      transferMinutes: null,
      dailyCapIdr: null,
      freeRidesEarningPerDay: 20,
      fares: [{ routeCode: null, fareIdr: 3500, startsAt: '2020-01-01T00:00:00Z' }],
    },
  ],
  ...rest,
});
