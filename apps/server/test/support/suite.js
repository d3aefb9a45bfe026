import assert from 'node:assert/strict';
import { after } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, startOfDay, WITA } from '@bus-ticket-running/rules';
import { startTestServer } from './server.js';

/** A Wednesday afternoon. On the real time, a test that lets an hour pass would sometimes cross midnight. */
export const SUITE_STARTS_AT = '2026-01-07T15:00:00+08:00';

/**
 * One server for a whole test file, with its clock stopped. Whatever the tests did, its books must hold
 * when they end.
 */
export async function startSuiteServer(environment, options) {
  const server = await startTestServer(environment, { startsAt: SUITE_STARTS_AT, ...options });
  server.clock.freeze();
  // This is after the samples were loaded, however long that took.
  server.clock.set(Date.parse(SUITE_STARTS_AT) + 5 * MINUTE_MS);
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
