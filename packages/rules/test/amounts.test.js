import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseIdr } from '../src/index.js';

test('an amount is the same however it is typed', () => {
  const spellings = [
    '50000',
    '50.000',
    '50,000',
    '50 000',
    'Rp 50000',
    'Rp50.000',
    'rp. 50.000,-',
    'Rp50.000,00',
    '50,000.00',
    'IDR 50,000',
    ' 50000 IDR ',
  ];
  for (const typed of spellings) assert.equal(parseIdr(typed), 50_000, typed);
  assert.equal(parseIdr('1.000.000'), 1_000_000);
});

test('an amount that could mean something else is not guessed', () => {
  for (const typed of [
    '',
    'Rp',
    '50.5',
    '50,50',
    '5.0000',
    '1.000,000',
    '0.500',
    '-50000',
    '5e4',
    '50rb',
    '9'.repeat(20),
  ]) {
    assert.equal(parseIdr(typed), null, typed);
  }
});
