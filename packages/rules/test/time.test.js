import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  believedScanTime,
  isProofFresh,
  localDate,
  monthSpan,
  proofStep,
  startOfDay,
  toIso,
  WIB,
  WITA,
} from '../src/index.js';

test("Bali's day starts an hour before Jogja's", () => {
  const at = Date.parse('2027-02-28T16:30:00Z');
  assert.equal(localDate(at, WIB), '2027-02-28');
  assert.equal(localDate(at, WITA), '2027-03-01');
  assert.equal(toIso(startOfDay(at, WIB)), '2027-02-27T17:00:00.000Z');
  assert.equal(toIso(startOfDay(at, WITA)), '2027-02-28T16:00:00.000Z');
});

test('a month ends where the next begins, whatever its length', () => {
  const nextOf = { '2027-01': '2027-02', '2027-02': '2027-03', '2028-02': '2028-03', '2027-12': '2028-01' };
  for (const [month, next] of Object.entries(nextOf)) {
    assert.equal(monthSpan(month, WITA).until, Date.parse(`${next}-01T00:00:00+08:00`));
  }
});

test("a phone's time is held between its last contact and the scan's arrival", () => {
  const believe = (claimedAt) => believedScanTime({ claimedAt, lastContactAt: 100, arrivedAt: 200 });
  assert.deepEqual([50, 150, 250].map(believe), [100, 150, 200]);
});

test('a proof lasts a minute from its step', () => {
  const at = Date.parse('2027-01-01T00:00:00Z');
  assert.notEqual(proofStep(at + 20_000), proofStep(at + 19_999));
  assert.equal(isProofFresh(proofStep(at), at + 60_000), true);
  assert.equal(isProofFresh(proofStep(at), at + 60_001), false);
  assert.equal(isProofFresh(proofStep(at), at - 60_001), false);
});
