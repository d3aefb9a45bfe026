import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as contract from '@bus-ticket-running/contract';
import { parseIdr, readBib, readRaceTime, readResult, unpackFixes } from '@bus-ticket-running/rules';
import fc from 'fast-check';
import { readIdentifier } from '../../src/features/account/identifiers.js';
import { Refusal } from '../../src/platform/errors/refusal.js';

const { FUZZ_SEED = '1', FUZZ_ROUNDS = '3' } = process.env;
const RUNS = { seed: Number(FUZZ_SEED), numRuns: 3000 * FUZZ_ROUNDS };
// The longest text that reaches any of them is a line of a CSV file.
const LONGEST = 10_000;
const SLOW_MS = 500;

// A busy machine does not stretch it.
const processorMs = () => process.cpuUsage().user / 1000;

const SAMPLES = [
  'BTR:V:jogja_bus:1A:abcDEF:Bus%207',
  'BTR:Q:device:123:seal:key:BTR%3AV:0:1:1800000000000:signature',
  ...['ABCD-1234', 'Rp 1.250.000,00', '50,000', '2:24:31,5', '1j 20m 3d', '10K-0001', '+62 812-3456-7890'],
  ...['2027-02-28T23:59:59.999+07:00', '2027-02-28', 'k3x1a,-4mk2,1sd9q,9,5;rs,1,2'],
];
const piece = fc.oneof(
  fc.constantFrom(...'0123456789:;.,-+% \tTZ', '%E0', '%00', '\0', '\ud800', '9'.repeat(20), '1e400', '٣'),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const edit = (text, [at, cut, added]) => {
  const start = at % (text.length + 1);
  return text.slice(0, start) + added + text.slice(start + cut);
};
const nearMiss = fc
  .tuple(fc.constantFrom(...SAMPLES), fc.array(fc.tuple(fc.nat(80), fc.nat(4), piece), { maxLength: 4 }))
  .map(([sample, edits]) => edits.reduce(edit, sample));
const anyText = fc.oneof({ arbitrary: nearMiss, weight: 4 }, fc.string({ unit: piece }));

const isWhole = (number) => Number.isSafeInteger(number) && number >= 0;
const isInstant = (text) => Number.isFinite(Date.parse(text));
const by = (schema) => (text) => schema.safeParse(text).data;

function readTypedIdentifier(text) {
  try {
    return readIdentifier(text);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Each is `[read, isSound]`. It may turn a text down, but what it accepts must be sound. */
const PARSERS = {
  'a QR': [contract.readQr, ({ fields }) => fields.every((field) => !field.includes('\0'))],
  "a validator's QR": [contract.readValidatorQr, ({ validatorId }) => validatorId.length > 0],
  'a proof': [
    (text) => contract.readQr(text) && contract.readProof(contract.readQr(text)),
    ({ body }) => !body?.scannedAt || isInstant(body.scannedAt),
  ],
  'a short code': [contract.readShortCode, (code) => contract.readShortCode(code) === code],
  'an amount': [parseIdr, isWhole],
  'a top-up': [by(contract.TopUpAmount), (idr) => isWhole(idr) && idr >= 10_000 && idr <= 1_000_000],
  'an instant': [by(contract.InstantInput), isInstant],
  'a date': [by(contract.DateInput), (date) => new Date(date).toISOString().startsWith(date)],
  'a race time': [readRaceTime, (seconds) => isWhole(Math.ceil(seconds))],
  'a result': [
    (time) => readResult({ time, status: '' }, 10_000),
    ({ code, resultSec }) => Boolean(code) || resultSec === null || isWhole(resultSec),
  ],
  'a BIB': [(text) => readBib(text, [{ code: '10K' }]), ({ number }) => isWhole(number)],
  'packed fixes': [unpackFixes, (fixes) => fixes.every(({ t, lat, lng }) => Number.isFinite(t + lat + lng))],
  'a phone number': [readTypedIdentifier, ({ column, value }) => column === 'email' || /^\+\d+$/.test(value)],
};

for (const [name, [read, isSound]] of Object.entries(PARSERS)) {
  test(`reading ${name} never throws, accepts only what is sound, and is quick on long text`, () => {
    let accepted = 0;
    const holds = (text) => {
      const value = read(text) ?? null;
      if (value !== null) accepted += 1;
      return value === null || isSound(value);
    };
    fc.assert(fc.property(anyText, holds), RUNS);
    assert.ok(accepted > 0);

    for (const sample of SAMPLES) {
      for (const filler of ['1', ' ', '.000', ':', '%', ',']) {
        const start = processorMs();
        assert.ok(holds(`${sample.slice(0, 3).padEnd(LONGEST, filler)}!`));
        assert.ok(processorMs() - start < SLOW_MS, `${sample} and "${filler}"`);
      }
    }
  });
}
