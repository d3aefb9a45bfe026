import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as contract from '@bus-ticket-running/contract';
import { consoleWords } from '../src/console/index.js';

const CONSOLE = new URL('../../../apps/console/src/', import.meta.url);
const source = readdirSync(CONSOLE, { recursive: true })
  .filter((name) => /\.jsx?$/.test(name))
  .map((name) => readFileSync(new URL(name, CONSOLE), 'utf8'))
  .join('\n');
const foundInSource = (pattern) => [...new Set([...source.matchAll(pattern)].map(([, found]) => found))];

const { actions, codes, counted, menuGroups, ...pages } = consoleWords.en;
const assertWorded = (keys, words) =>
  assert.deepEqual(
    keys.filter((key) => !words[key]),
    [],
  );

test("the console's pages ask for exactly the wording that they have", () => {
  const written = Object.entries(pages).flatMap(([page, words]) =>
    Object.keys(words)
      .filter((key) => typeof words[key] === 'string')
      .map((key) => `${page}.${key}`),
  );
  const asked = foundInSource(
    new RegExp(`(?<!useStore\\(|olor: )'((?:${Object.keys(pages).join('|')})\\.\\w+)'`, 'g'),
  );
  assert.deepEqual(asked.sort(), written.sort());
  assertWorded(foundInSource(/counted\((?:[^()]|\([^()]*\))*'(\w+)',?\s*\)/g), counted);
  assertWorded(foundInSource(/group: '(\w+)'/g), menuGroups);
});

test('every audited action and every listed code has a name', () => {
  const audited = Object.entries(contract.endpoints).filter(
    ([, { access, method, audited = true }]) => audited && Array.isArray(access) && method !== 'GET',
  );
  assertWorded(
    audited.map(([name]) => name),
    actions,
  );

  const { AttractionScene, BookingStatus, Payment, PaymentStatus, ProblemKind, Trip } = contract;
  const enums = [
    AttractionScene,
    BookingStatus,
    PaymentStatus,
    ProblemKind,
    Trip.shape.status,
    Payment.shape.failure.unwrap(),
  ];
  const lists = [contract.BADGE_ICONS, contract.GENDERS, contract.POST_TYPES];
  assertWorded([...enums.flatMap(({ options }) => options), ...lists.flat()], codes);
});
