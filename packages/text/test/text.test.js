import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalStatuses } from '@bus-ticket-running/contract';
import { WIB, WITA } from '@bus-ticket-running/rules';
import { checkoutWords } from '../src/checkout.js';
import { consoleWords } from '../src/console/index.js';
import {
  formatDateTime,
  formatDay,
  formatDuration,
  formatIdr,
  formatSignedIdr,
  html,
  messages,
} from '../src/index.js';

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

test('both languages have the same messages with the same blanks', () => {
  const blanksOf = (text) => [...new Set(text.match(/{{\w+/g))].filter((blank) => blank !== '{{count').sort();
  const shapeOf = (tree) => Object.fromEntries(flatten(tree).map(([key, text]) => [key, blanksOf(text)]));
  assert.deepEqual(shapeOf(messages.id), shapeOf(messages.en));
  assert.deepEqual(shapeOf(checkoutWords.id), shapeOf(checkoutWords.en));
  assert.deepEqual(shapeOf(consoleWords.id), shapeOf(consoleWords.en));
});

test('every refusal has wording', () => {
  assert.deepEqual(
    Object.keys(refusalStatuses).filter((code) => !messages.en.refusals[code]),
    [],
  );
});

test("money is whole rupiah with the language's thousands mark", () => {
  assert.deepEqual(
    [0, 999, 50_000, -1_000_000].map((idr) => formatIdr(idr, 'en')),
    ['Rp0', 'Rp999', 'Rp50,000', '−Rp1,000,000'],
  );
  assert.equal(formatSignedIdr(50_000, 'id'), '+Rp50.000');
});

test('a time is shown in its own zone, with its name', () => {
  assert.equal(formatDateTime('2027-05-31T16:42:00Z', WIB, 'en'), '31 May 2027, 23:42 WIB');
  assert.equal(formatDateTime('2027-05-31T16:42:00Z', WITA, 'id'), '1 Jun 2027, 00.42 WITA');
  assert.equal(formatDay('2027-01-06', 'id'), 'Rabu, 6 Jan 2027');
  assert.deepEqual([2728, 8671, 100_000].map(formatDuration), ['45:28', '2:24:31', '27:46:40']);
});

test('values in a page stay text', () => {
  const names = ['<b>', `"a" & 'b'`].map((name) => html`<i>${name}</i>`);
  assert.equal(String(html`${names}${null}${0}`), '<i>&lt;b&gt;</i><i>&quot;a&quot; &amp; &#39;b&#39;</i>0');
});
