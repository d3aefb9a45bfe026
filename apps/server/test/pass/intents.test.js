import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const fundedRider = () => server.rider({ balances: { jogja_bus: 100_000 } });
const move = (rider, idempotencyKey) =>
  rider.moveMoney(
    { fromNetworkCode: 'jogja_bus', toNetworkCode: 'bali_bus', amountIdr: 1000 },
    { idempotencyKey },
  );
const inBali = async (rider) =>
  (await rider.getPass()).accounts.find(({ networkCode }) => networkCode === 'bali_bus').balanceIdr;

test('asking after a call changes nothing, and withdrawing an answered one keeps its answer', async () => {
  const rider = await fundedRider();
  const key = 'a/key?with&marks+%';
  assert.deepEqual(await rider.getIntentStatus({ key }), { isAnswered: false });
  const first = await move(rider, key);
  assert.deepEqual(await rider.getIntentStatus({ key }), { isAnswered: true });
  await rider.withdrawIntent({ key });
  assert.deepEqual(await move(rider, key), first);
  assert.equal(await inBali(rider), 1000);
});

test("a withdrawn call is refused when it arrives, and nobody else's is", async () => {
  const [rider, other] = [await fundedRider(), await fundedRider()];
  await rider.withdrawIntent({ key: 'late' });
  await refused(move(rider, 'late'), 'called_off');
  assert.deepEqual(await other.getIntentStatus({ key: 'late' }), { isAnswered: false });
  await move(other, 'late');
  assert.deepEqual([await inBali(rider), await inBali(other)], [0, 1000]);
});

test('when calls race their withdrawals, the answers match the money', async () => {
  const rider = await fundedRider();
  const outcomeOf = (key) =>
    move(rider, key).then(
      () => 'moved',
      (error) => error.code,
    );
  const outcomes = await Promise.all(
    Array.from({ length: 30 }, async (_, number) => {
      const key = `race-${number}`;
      const steps = [() => outcomeOf(key), () => rider.withdrawIntent({ key }).then(() => outcomeOf(key))];
      const [one, another] = await Promise.all((number % 2 ? steps : steps.reverse()).map((step) => step()));
      assert.equal(one, another);
      return one;
    }),
  );
  assert.ok(outcomes.every((outcome) => ['moved', 'called_off'].includes(outcome)));
  assert.equal(await inBali(rider), 1000 * outcomes.filter((outcome) => outcome === 'moved').length);
});
