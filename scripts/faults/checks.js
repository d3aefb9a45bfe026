import { STOCK } from './shops.js';

// Each check yields what breaks it. Only the last takes the server's word: the others hold its tables to
// what the riders were told and to the gateway's own books.

// The demo's samples have rows of their own.
const RIDERS = `select id from users where email like 'rider-%'`;

function keptIdr({ gateway }, providerRef) {
  const { status, amountIdr, refundedIdr = 0, refusedIdr = 0 } = gateway.checkouts.get(providerRef) ?? {};
  return status === 'paid' ? amountIdr - refundedIdr - refusedIdr : 0;
}

async function* findStrayRows({ query }, { rows }) {
  for (const [table, acknowledged] of Object.entries(rows)) {
    const stored = new Set(
      (await query(`select id from ${table} where user_id in (${RIDERS})`)).map((row) => row.id),
    );
    for (const id of acknowledged.keys()) if (!stored.has(id)) yield `${table} lost ${id}`;
    for (const id of stored) if (!acknowledged.has(id)) yield `${table} has ${id}, which nobody was told of`;
  }
}

async function* findWrongBalances(site, { rows, changes, pooledIds }) {
  const gapsIdr = new Map();
  function add({ userId, networkCode }, amountIdr) {
    const account = pooledIds.has(userId) ? userId : `${userId} ${networkCode}`;
    gapsIdr.set(account, (gapsIdr.get(account) ?? 0) + amountIdr);
  }
  for (const change of changes) add(change, -change.deltaIdr);
  for (const payment of rows.payments.values())
    if (payment.networkCode) add(payment, -keptIdr(site, payment.providerRef));
  const accounts = await site.query(`
    select user_id as "userId", network_code as "networkCode", balance_idr - owed_idr as net
    from pass_accounts where user_id in (${RIDERS})`);
  for (const account of accounts) add(account, account.net);
  for (const [account, gapIdr] of gapsIdr) if (gapIdr !== 0) yield `${account} is off by ${gapIdr}`;
}

async function* findWrongPoints({ query }, { rows }) {
  const spentBy = new Map();
  for (const { userId, points = 0, isCancelled } of [
    ...rows.bookings.values(),
    ...rows.redemptions.values(),
  ]) {
    if (!isCancelled) spentBy.set(userId, (spentBy.get(userId) ?? 0) + points);
  }
  const riders = await query(`
    select users.id, (coalesce(sum(points_earned), 0) - points)::int as spent
    from users left join trips on user_id = users.id where users.id in (${RIDERS}) group by users.id`);
  for (const { id, spent } of riders) {
    if (spent !== (spentBy.get(id) ?? 0)) yield `${id} is down ${spent} points, not ${spentBy.get(id)}`;
  }
}

async function* findUnfairPurchases(site, { rows }) {
  for (const table of ['registrations', 'bookings', 'redemptions']) {
    for (const { id, status } of await site.query(
      `select id, status from ${table} where user_id in (${RIDERS})`,
    )) {
      const { providerRef, isCancelled } = rows[table].get(id) ?? {};
      const isPaidFor = providerRef ? keptIdr(site, providerRef) > 0 : !isCancelled;
      const isRight = isPaidFor
        ? !isCancelled && ['confirmed', 'requested'].includes(status)
        : status === 'cancelled';
      if (!isRight) yield `${table} ${id} is ${status}, and ${isPaidFor ? 'paid for' : 'not paid for'}`;
    }
  }
}

async function* findOversold({ query }) {
  const sales = [
    ['registrations', 'event_id', 'count(*)', STOCK.places],
    ['bookings', 'offer_id', 'sum(qty)', STOCK.visits],
    ['redemptions', 'reward_id', 'count(*)', STOCK.rewards],
  ];
  for (const [table, of, total, stock] of sales) {
    const over = await query(`
      select ${of} as id, ${total} as sold from ${table}
      where user_id in (${RIDERS}) and status <> 'cancelled' group by 1 having ${total} > ${stock}`);
    for (const { id, sold } of over) yield `${table} of ${id}: ${sold} of ${stock}`;
  }
}

async function* findMoneyInDispute({ query, gateway }) {
  const payments = await query(`
    select payments.*, coalesce(returned, 0) as returned, coalesce(refused, 0) as refused, sending from payments
    left join (
      select payment_id, sum(amount_idr) filter (where status = 'returned') as returned,
        sum(amount_idr) filter (where owed_at is not null) as refused, bool_or(status = 'sending') as sending
      from refunds group by 1) refunded on payment_id = id
    where user_id in (${RIDERS})`);
  const ours = new Map(payments.map((payment) => [payment.provider_ref, payment]));
  for (const ref of new Set([...ours.keys(), ...gateway.checkouts.keys()])) {
    const [payment, checkout] = [ours.get(ref), gateway.checkouts.get(ref)];
    const here = `${payment?.paid_at ? payment.amount_idr : 0} in, ${payment?.returned} back, ${payment?.refused} refused`;
    const there = `${checkout?.status === 'paid' ? checkout.amountIdr : 0} in, ${checkout?.refundedIdr ?? 0} back, ${checkout?.refusedIdr ?? 0} refused`;
    if (here !== there || payment.status === 'pending' || payment.sending)
      yield `${ref}: ${here} here, ${there} at the gateway`;
  }
}

async function* findWrongPayouts({ query }, { payouts }) {
  const told = new Map();
  for (const { id, way } of payouts) told.set(id, [...(told.get(id) ?? []), way]);
  for (const { id, status, way } of await query(`select * from refunds where user_id in (${RIDERS})`)) {
    const ways = (told.get(id) ?? []).join();
    if (ways !== (status === 'paid_out' ? way : '')) yield `${id} is ${status}, and was paid by [${ways}]`;
  }
}

async function* findBrokenBooks(site) {
  for (const { check, id } of (await (await site.admin()).checkBooks()).problems) yield `${check}: ${id}`;
}

export const MONEY_AGREES = "The gateway's money agrees with ours";

export const CHECKS = {
  'Every acknowledged operation is there exactly once': findStrayRows,
  'Each owed refund was paid at most once, in the way acknowledged': findWrongPayouts,
  'Each balance is what was paid, less what was acknowledged': findWrongBalances,
  'Points are what was earned, less what was acknowledged': findWrongPoints,
  'A purchase stands if and only if it is paid for': findUnfairPurchases,
  'Nothing is oversold': findOversold,
  [MONEY_AGREES]: findMoneyInDispute,
  'The books hold': findBrokenBooks,
};
