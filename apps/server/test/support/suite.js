import assert from 'node:assert/strict';
import { after } from 'node:test';
import { DAY_MS, HOUR_MS, startOfDay, WITA } from '@bus-ticket-running/rules';
import { startTestServer } from './server.js';

/**
 * One server for a whole test file, with its clock stopped. Whatever the tests did, its books must hold
 * when they end.
 */
export async function startSuiteServer(environment, options) {
  const server = await startTestServer(environment, options);
  server.clock.freeze();
  after(async () => {
    const { problems } = await (await server.admin()).checkBooks().finally(server.close);
    assert.deepEqual(problems, []);
  });
  return server;
}

/** Moves the clock on to an hour of a day that no earlier test has used. */
export function startNewDay({ clock }, hourInBali = 8) {
  clock.set(startOfDay(clock.now(), WITA) + 2 * DAY_MS + hourInBali * HOUR_MS);
}

export const refused = (call, code) => assert.rejects(call, { code });

export async function balancesOf(rider) {
  const { accounts } = await rider.getPass();
  return Object.fromEntries(accounts.map((account) => [account.networkCode, account.balanceIdr]));
}

/** Without badges, which arrive on a timer of their own. */
export const inboxOf = async (rider) =>
  (await rider.listNotifications()).items
    .map((item) => item.kind)
    .filter((kind) => kind !== 'badge_earned')
    .reverse();

/** Buys the sample ticket of this type, from the balance unless told otherwise. */
export async function buy(rider, networkCode, type, options) {
  const product = (await rider.listFareProducts({ networkCode })).items.find((item) => item.type === type);
  return rider.buyTicket({
    fareProductId: product.id,
    expectedPriceIdr: product.priceIdr,
    paidWith: 'balance',
    ...options,
  });
}

export async function readAllPages(list, input) {
  const items = [];
  let cursor;
  do {
    const page = await list({ ...input, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
