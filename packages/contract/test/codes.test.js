import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  readProof,
  readQr,
  readShortCode,
  readValidatorQr,
  signScan,
  writePendingProofQr,
  writeValidatorQr,
} from '../src/index.js';

const PHONE = { deviceId: 'phone', scanKey: 'ab'.repeat(32) };

test("a validator's QR gives back any route code and label", () => {
  const text = fc.string({ unit: 'grapheme' }).filter((value) => !value.includes('\0'));
  fc.assert(
    fc.property(text, text, (routeCode, label) => {
      const qr = writeValidatorQr({ networkCode: 'bali_bus', routeCode, id: 'id', label });
      assert.deepEqual(readValidatorQr(qr), { networkCode: 'bali_bus', routeCode, validatorId: 'id', label });
    }),
    { seed: 1 },
  );
});

test('a QR that is not a validator of ours is not taken for one', () => {
  for (const text of [
    '',
    'https://example.test',
    'BTR',
    'BTR:V:mars_bus:1:id',
    'BTR:V:bali_bus:%E0:id',
    'BTR:V:bali_bus:1:%00',
    'BTR:T:token',
  ]) {
    assert.equal(readValidatorQr(text), null, text);
  }
});

test('a short code forgives case, spacing and look-alike letters', () => {
  for (const typed of ['AB01-1XYZ', 'ab011xyz', ' abOl IXYZ '])
    assert.equal(readShortCode(typed), 'AB01-1XYZ');
  for (const typed of ['AB01-1XY', 'AB01-1XYZZ', 'AB01-1XY?']) assert.equal(readShortCode(typed), null);
});

test("a scan's signature covers its key and every field", () => {
  const scan = { qr: 'qr', companions: 1, payFare: false, scannedAt: '2027-01-01T00:00:00.000Z' };
  const changes = [
    {},
    { qr: 'other' },
    { companions: 2 },
    { payFare: true },
    { scannedAt: '2027-01-01T00:00:01.000Z' },
  ];
  const signatures = changes.map((change) => signScan(PHONE.scanKey, 'key', { ...scan, ...change }));
  signatures.push(signScan(PHONE.scanKey, 'other key', scan), signScan('cd'.repeat(32), 'key', scan));
  assert.equal(new Set(signatures).size, 7);
});

test('a pending proof carries its whole scan', () => {
  const body = {
    qr: 'BTR:V:bali_bus:K1B:id:Bus%201',
    companions: 2,
    payFare: true,
    scannedAt: '2027-01-01T00:00:00.123Z',
    signature: 'f00d',
  };
  const proof = readProof(readQr(writePendingProofQr(PHONE, { idempotencyKey: 'key', body }, 0)));
  assert.deepEqual([proof.idempotencyKey, proof.body], ['key', body]);
});
