import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, localDate, MINUTE_MS, startOfDate, toIso, WIB } from '@bus-ticket-running/rules';
import { balancesOf, buy, inboxOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
const buses = await server.validators('jogja_bus');

const fundedRider = () => server.rider({ balances: { jogja_bus: 100_000 } });
const jogjaIdr = async (rider) => (await balancesOf(rider)).jogja_bus;
const idsIn = async (rider, phase) => (await rider.listTickets({ phase })).items.map((ticket) => ticket.id);

describe('buying', () => {
  test('products say from how many rides they pay off', async () => {
    const { items } = await (await server.rider()).listFareProducts({ networkCode: 'jogja_bus' });
    assert.deepEqual(
      items.map((item) => [item.type, item.priceIdr, item.paysOffFromRides]),
      [
        ['single', 3500, 1],
        ['day', 12_000, 4],
        ['multi', 27_000, 8],
      ],
    );
  });

  test("from the balance needs that network's money", async () => {
    const rider = await fundedRider();
    await refused(buy(rider, 'bali_bus', 'day'), 'insufficient_balance');
    const { ticket } = await buy(rider, 'jogja_bus', 'day');
    assert.deepEqual([ticket.validFrom, ticket.validUntil], [clock.now(), clock.now() + DAY_MS].map(toIso));
    assert.deepEqual([await idsIn(rider), await jogjaIdr(rider)], [[ticket.id], 88_000]);
  });

  test('by checkout gives the ticket when paid, running from then', async () => {
    const rider = await server.rider();
    const { payment } = await buy(rider, 'jogja_bus', 'multi', { paidWith: 'checkout' });
    assert.deepEqual(await idsIn(rider), []);
    clock.advance(10 * MINUTE_MS);
    await server.webhook(payment);
    const ticket = await rider.getTicket({ id: payment.refId });
    assert.deepEqual(
      [ticket.validFrom, ticket.ridesLeft, await jogjaIdr(rider)],
      [toIso(clock.now()), 10, 0],
    );
  });

  test('a chosen start is at most 30 days ahead, and the ticket waits for it', async () => {
    const rider = await fundedRider();
    const startingIn = (ms) => buy(rider, 'jogja_bus', 'day', { startsAt: toIso(clock.now() + ms) });
    await refused(startingIn(30 * DAY_MS + 1), 'start_too_far');
    const { ticket } = await startingIn(30 * DAY_MS);
    assert.deepEqual([await idsIn(rider, 'upcoming'), await idsIn(rider, 'active')], [[ticket.id], []]);
    assert.equal((await rider.scan(buses[0])).trip.source, 'balance');
    assert.equal((await startingIn(-DAY_MS)).ticket.validFrom, toIso(clock.now()));
  });

  test('the price charged is the price shown', async () => {
    const [admin, rider] = [await server.admin(), await fundedRider()];
    const product = await admin.createFareProduct({
      networkCode: 'jogja_bus',
      name: 'Sample week',
      type: 'day',
      priceIdr: '40.000',
      validHours: 168,
    });
    const order = { fareProductId: product.id, expectedPriceIdr: 40_000, paidWith: 'checkout' };
    const tomorrow = localDate(clock.now() + DAY_MS, WIB);
    await admin.schedulePrice({ id: product.id, priceIdr: 45_000, startsOn: tomorrow });

    clock.set(startOfDate(tomorrow, WIB) - 1);
    const { payment } = await rider.buyTicket(order);
    clock.advance(1);
    await assert.rejects(rider.buyTicket(order), { code: 'price_changed', details: { priceIdr: 45_000 } });
    await server.webhook(payment);
    assert.equal((await rider.getTicket({ id: payment.refId })).priceIdr, 40_000);

    await (await server.admin()).updateFareProduct({ id: product.id, onSale: false });
    await refused(rider.buyTicket({ ...order, expectedPriceIdr: 45_000 }), 'not_on_sale');
  });
});

describe('using', () => {
  test('a ticket goes before the balance, and is used at 0 rides', async () => {
    const rider = await fundedRider();
    const { ticket } = await buy(rider, 'jogja_bus', 'multi');
    const results = [];
    for (const bus of buses.slice(0, 11)) results.push(await rider.scan(bus));
    assert.deepEqual(
      results.map((result) => result.ticket?.ridesLeft),
      [9, 8, 7, 6, 5, 4, 3, 2, 1, 0, undefined],
    );
    assert.equal((await rider.getTicket(ticket)).status, 'used');
    assert.deepEqual(
      [await idsIn(rider, 'past'), await jogjaIdr(rider)],
      [[ticket.id], 100_000 - 27_000 - 3500],
    );
  });

  test('a ticket expires at its last instant, with one reminder before', async () => {
    const rider = await fundedRider();
    const { ticket } = await buy(rider, 'jogja_bus', 'day');
    for (const step of [23 * HOUR_MS - 1, 1, HOUR_MS - 1]) {
      clock.advance(step);
      await server.sweep();
    }
    assert.deepEqual(await inboxOf(rider), ['payment_paid', 'ticket_expiring']);
    assert.equal((await rider.scan(buses[0])).trip.basis, 'day_ticket');
    clock.advance(1);
    assert.equal((await rider.scan(buses[1])).trip.basis, 'fare');
    assert.equal((await rider.getTicket(ticket)).status, 'expired');
  });

  test('a day ticket boards from one phone, and moves once in 24 hours', async () => {
    const first = await fundedRider();
    const second = await server.rider({ identifier: first.identifier });
    const { ticket } = await buy(first, 'jogja_bus', 'day');
    await first.scan(buses[0]);
    await assert.rejects(second.scan(buses[1]), {
      code: 'ticket_on_other_phone',
      details: { ticketId: ticket.id },
    });
    assert.equal((await second.getTicket(ticket)).canMove, true);
    await second.moveTicket(ticket);
    assert.equal((await second.scan(buses[1])).trip.basis, 'day_ticket');
    await refused(first.moveTicket(ticket), 'ticket_moved_today');
    assert.equal((await first.scan({ qr: buses[2].qr, payFare: true })).trip.fareIdr, 3500);
  });
});

describe('refunding', () => {
  test('returns the money to where it came from, once', async () => {
    const rider = await fundedRider();
    const { ticket } = await buy(rider, 'jogja_bus', 'day');
    const { payment } = await buy(rider, 'jogja_bus', 'multi', { paidWith: 'checkout' });
    await server.webhook(payment);
    for (const id of [ticket.id, payment.refId]) {
      const tries = await Promise.allSettled([rider.refundTicket({ id }), rider.refundTicket({ id })]);
      assert.deepEqual(tries.map((result) => result.reason?.code ?? result.value.status).sort(), [
        'already_refunded',
        'refunded',
      ]);
    }
    assert.deepEqual(
      [await jogjaIdr(rider), (await rider.getPayment(payment)).refundedIdr],
      [100_000, 27_000],
    );
    assert.equal((await rider.scan(buses[0])).trip.source, 'balance');
  });

  test("is refused for a used, expired or someone else's ticket; an admin may refund an expired one", async () => {
    const rider = await fundedRider();
    const { ticket: used } = await buy(rider, 'jogja_bus', 'multi');
    await rider.scan(buses[0]);
    const { ticket: unused } = await buy(rider, 'jogja_bus', 'day');
    await refused((await server.rider()).refundTicket(unused), 'not_found');
    clock.advance(DAY_MS);
    await refused(rider.refundTicket(used), 'ticket_used');
    await refused(rider.refundTicket(unused), 'ticket_expired');

    const admin = await server.admin();
    await refused(admin.refundRiderTicket({ id: used.id, reason: 'Strike' }), 'ticket_used');
    await admin.refundRiderTicket({ id: unused.id, reason: 'Strike' });
    assert.equal(await jogjaIdr(rider), 73_000);
  });

  test('and scanning at the same moment never gives both', async () => {
    const rider = await fundedRider();
    const { ticket } = await buy(rider, 'jogja_bus', 'single');
    const [scan, refund] = await Promise.allSettled([rider.scan(buses[0]), rider.refundTicket(ticket)]);
    assert.equal(scan.value.trip.source === 'ticket', refund.status === 'rejected');
    assert.equal(await jogjaIdr(rider), 96_500);
  });
});
