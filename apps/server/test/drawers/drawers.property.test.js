import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '@bus-ticket-running/rules';
import fc from 'fast-check';
import { claimOf, closeOwnShift, outcomeOf, takeCash } from '../support/drawers.js';
import { refused, startNewDay, startSuiteServer } from '../support/suite.js';

const [LIMIT_IDR, PAYOUT_LIMIT_IDR] = [100_000, 30_000];
const server = await startSuiteServer({
  DRAWER_LIMIT_IDR: String(LIMIT_IDR),
  CASH_PAYOUT_LIMIT_IDR: String(PAYOUT_LIMIT_IDR),
  CASH_PAYOUT_WAIT_HOURS: '0',
});

/** Each step gives the cash that it moved into the cashier's hands. */
const STEPS = {
  async take({ cashier, rider }, amountIdr) {
    const outcome = await outcomeOf(takeCash(cashier, rider, amountIdr));
    assert.match(outcome, /^(ok|drawer_full)$/);
    return outcome === 'ok' ? amountIdr : 0;
  },
  async close({ cashier }, countedIdr) {
    if ((await cashier.getDrawer()).shift) {
      const shift = await closeOwnShift(cashier, { countedIdr });
      assert.equal(shift.differenceIdr, countedIdr - shift.takenIdr + shift.paidOutIdr);
    }
    return 0;
  },
  async takeWhileClosing(counter, amountIdr) {
    const racing = [STEPS.close, STEPS.take, STEPS.take, STEPS.take].map((step) => step(counter, amountIdr));
    return sumOf(await Promise.all(racing), Number);
  },
  async payOut({ cashier, finance }, amountIdr) {
    const claim = await claimOf(server, amountIdr);
    if (amountIdr > PAYOUT_LIMIT_IDR) {
      await refused(cashier.payClaim(claim), 'approval_needed');
      const [{ id }] = (await cashier.listPayoutRequests({ status: 'waiting' })).items;
      await finance.decidePayout({ id, status: 'approved' });
    }
    const outcomes = await Promise.all([1, 2].map(() => outcomeOf(cashier.payClaim(claim))));
    assert.deepEqual(outcomes.sort(), ['claim_paid', 'ok']);
    return -amountIdr;
  },
  async signOff({ cashier, finance }) {
    const [shift] = (await cashier.listShifts({ status: 'closed' })).items;
    if (shift) await finance.signOffShift({ id: shift.id, receivedIdr: shift.countedIdr, note: 'Sample' });
    return 0;
  },
};

const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.integer({ min: 10_000, max: 60_000 }));

test('whatever a cashier does, their shifts hold all their cash, and no more than the limit is unchecked', async () => {
  async function work(steps) {
    startNewDay(server);
    const [cashier, finance] = [await server.operator('cashier'), await server.operator('finance')];
    const counter = { cashier, finance, rider: await server.rider() };
    const netOf = (shifts) => sumOf(shifts, (shift) => shift.takenIdr - shift.paidOutIdr);
    let movedIdr = 0;
    for (const [name, amountIdr] of steps) {
      movedIdr += await STEPS[name](counter, amountIdr);
      const { items: shifts } = await cashier.listShifts();
      assert.equal(netOf(shifts), movedIdr);
      assert.ok(netOf(shifts.filter(({ status }) => status !== 'signed_off')) <= LIMIT_IDR);
    }
    assert.deepEqual((await finance.checkBooks()).problems, []);
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 16 }), work), {
    seed: Number(process.env.TEST_SEED ?? 20270106),
    numRuns: 8,
  });
});
