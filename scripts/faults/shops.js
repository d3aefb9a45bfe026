import { dateIn, publishAttraction } from '../../apps/server/test/support/attractions.js';
import { createRace } from '../../apps/server/test/support/events.js';
import { publishReward } from '../../apps/server/test/support/rewards.js';

// Less than riders ask for in that many operations, so the last places are fought over all through a run.
export const OPERATIONS_A_SHOP = 2000;
export const STOCK = { places: 20, visits: 100, rewards: 35 };
// So that a rider seldom meets one twice.
const EXTRA_BUSES = 30;

/** The buses, and for each stretch of the run a race, an attraction and a reward. */
export async function openShops(site, operations) {
  const admin = await site.admin();
  const server = { admin: () => admin, clock: Date };
  const shops = [];
  while (shops.length * OPERATIONS_A_SHOP < operations) {
    const race = await createRace(server, { quota: STOCK.places });
    const { offer } = await publishAttraction(server, {
      offer: { pricePoints: 10, dailyQuota: STOCK.visits },
    });
    const reward = await publishReward(server, { costPoints: 20, stock: STOCK.rewards });
    shops.push({ eventId: race.id, offerId: offer.id, rewardId: reward.id, visitDate: dateIn(server, 5) });
  }
  for (let number = 0; number < EXTRA_BUSES; number += 1)
    await admin.createValidator({ networkCode: 'bali_bus', routeCode: 'K1B', label: `Sample ${number}` });
  return { shops, buses: (await admin.listValidators({ limit: 100 })).items };
}
