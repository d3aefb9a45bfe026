import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { messages } from '@bus-ticket-running/text';
import { i18n } from '../src/services/wording/language';

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const blanksIn = (language) =>
  Object.fromEntries(
    flatten(messages[language]).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );

test('both languages have the same keys, with the same blanks to fill', () => {
  expect(blanksIn('id')).toEqual(blanksIn('en'));
});

test('every key that the app spells out has wording', () => {
  const source = join(__dirname, '../src');
  const keyPattern = new RegExp(`'((?:${Object.keys(messages.en).join('|')})\\.[\\w.]+)'`, 'g');
  const keys = readdirSync(source, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) =>
      [...readFileSync(join(source, file), 'utf8').matchAll(keyPattern)].map((match) => match[1]),
    );

  expect(keys.length).toBeGreaterThan(100);
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.replaceProperty(global, 'Intl', Object.create(Intl, { PluralRules: { value: undefined } }));
  i18n.services.pluralResolver.pluralRulesCache = {};
  const ridesLeft = (lng) => [1, 2].map((count) => i18n.t('pass.tickets.ridesLeft', { count, lng }));
  expect(ridesLeft('en')).toEqual(['1 ride left', '2 rides left']);
  expect(ridesLeft('id')).toEqual(['Sisa 1 kali naik', 'Sisa 2 kali naik']);
});
