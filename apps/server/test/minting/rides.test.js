import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { writePendingProofQr } from '@bus-ticket-running/contract';
import { DAY_MS, HOUR_MS } from '@bus-ticket-running/rules';
import { buy, refused, startNewDay, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const { clock } = server;
const buses = await server.validators('jogja_bus');
beforeEach(() => startNewDay(server));

const sendQueued = (rider, { idempotencyKey, body }) =>
  rider.scan({ ...body, queued: true }, { idempotencyKey });
const signed = (rider, { qr }, companions = 0) => rider.signScan({ qr, companions }, clock.now());
const otherPhoneOf = ({ identifier }) => server.rider({ identifier });
const showToCrew = async (rider, scan) =>
  (await server.admin()).checkCode({ qr: writePendingProofQr(rider.session, scan, clock.now()) });

test('an empty pass owes one ride, however many queued scans its phones send at once', async () => {
  const rider = await server.rider();
  const phones = [rider, await otherPhoneOf(rider)];
  const answers = await Promise.all(
    buses.slice(0, 20).map((bus, index) => sendQueued(phones[index % 2], signed(phones[index % 2], bus, 5))),
  );
  assert.deepEqual([(await rider.getPass()).owedIdr, answers.filter(({ trip }) => trip).length], [21_000, 1]);
  assert.ok(answers.every(({ status }) => status === 'top_up_needed'));
});

test('a second pending ride is no proof of boarding until it is paid for', async () => {
  const rider = await server.rider();
  await sendQueued(rider, signed(rider, buses[0]));
  const second = signed(rider, buses[1]);
  const { verdict, reason } = await showToCrew(rider, second);
  assert.deepEqual([verdict, reason, (await rider.getPass()).owedIdr], ['not_boarded', 'not_settled', 3500]);
  await server.topUp(rider, 'jogja_bus', 10_000);
  assert.equal((await showToCrew(rider, second)).verdict, 'boarded');
  assert.equal((await rider.getPass()).totalIdr, 3000);
});

test('a ticket that is refunded before its offline ride arrives leaves the fare to pay', async () => {
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  const { ticket } = await buy(rider, 'jogja_bus', 'day');
  const scan = signed(rider, buses[0]);
  clock.advance(HOUR_MS);
  await (await otherPhoneOf(rider)).refundTicket(ticket);
  assert.equal((await sendQueued(rider, scan)).balanceIdr, 46_500);
});

test('spare phones with false clocks get no good proof from an expired ticket', async () => {
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  await buy(rider, 'jogja_bus', 'day');
  const phones = [await otherPhoneOf(rider), await otherPhoneOf(rider)];
  const scans = phones.map((phone, index) => signed(phone, buses[index]));
  clock.advance(2 * DAY_MS);
  for (const [index, phone] of phones.entries())
    assert.equal((await showToCrew(phone, scans[index])).verdict, 'expired');
  assert.deepEqual((await rider.listTrips()).items.map(({ basis }) => basis).sort(), ['day_ticket', 'fare']);
});

test('a ticket is ridden on or refunded, never both', async () => {
  const rider = await server.rider({ balances: { jogja_bus: 50_000 } });
  const { ticket } = await buy(rider, 'jogja_bus', 'multi');
  const [scan, refund] = await Promise.allSettled([rider.scan(buses[0]), rider.refundTicket(ticket)]);
  assert.equal(scan.value.trip.basis, refund.status === 'fulfilled' ? 'fare' : 'ticket');
  await refused(rider.scan({ qr: buses[1].qr, companions: -1 }), 'invalid_input');
});
