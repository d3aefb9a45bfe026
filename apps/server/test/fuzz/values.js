import { DAY_MS, toIso } from '@bus-ticket-running/rules';

const NASTY_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '😀'.repeat(30), '\u202eevil', 'İß', '\n\r\t', 'x'.repeat(5000)],
  ...["'; select 1 --", '%', '_\\', '$1', '<script>', '=1+1', '../../x', '%E0', '{}', '{"a"', 'null'],
  ...['__proto__', 'constructor', 'toString', '-1', '1e309', 'NaN', '99999999999999999999', '0x10', '١٢٣'],
  ...['0000-00-00', '2027-02-30', '9999-12-31', '2199-12-31', '2000-01-01T00:00:00+23:59', '24:00'],
  ...[
    '2199-12-31T23:59:59.999999999Z',
    'BTR:P:::',
    'BTR:Q:%',
    'WyJ4IiwieCJd',
    'WzFlOTk5XQ',
    'WyJcdTAwMDAiXQ',
  ],
  '00000000-0000-0000-0000-000000000000',
];
const NASTY_NUMBERS = [0, -1, 0.5, 1e-300, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308, -1e308];
const NASTY_OTHERS = [null, undefined, true, [], {}, [null], [[]], { toString: 1 }];
const WORDS = ['Sample words', 'A1', '10K', '1A', 'Jl. Contoh 1, Yogyakarta 55111', '0812-3456-7890'];

const nastyValue = (dice) => dice.pick(dice.pick([NASTY_TEXTS, NASTY_TEXTS, NASTY_NUMBERS, NASTY_OTHERS]));

function numberFor(schema, dice) {
  const min = schema.minimum ?? (schema.exclusiveMinimum ?? -1) + 1;
  const max = schema.maximum ?? 1e9;
  const modest = Math.min(max, Math.max(min, dice.pick([1, 2, 100, 10_000])));
  return dice.pick([min, max, modest, modest, modest, modest]);
}

function textFor(schema, name, dice, now) {
  const instant = toIso(now + dice.pick([-400, -1, 0, 1, 3, 9, 20, 400]) * DAY_MS);
  const candidates = [
    ...[instant, instant.slice(0, 10), instant.slice(0, 7), instant.slice(0, 16), instant.slice(11, 16)],
    ...[`${dice.between(0, 999)}@example.test`, '123456', '#0072b2', 'a'.repeat(32), ...WORDS],
  ];
  if (schema.pattern) {
    const pattern = new RegExp(schema.pattern, 'u');
    return dice.shuffled(candidates).find((text) => pattern.test(text)) ?? '';
  }
  if (/phone/i.test(name)) return WORDS.at(-1);
  if (/identifier|email/i.test(name)) return candidates[5];
  if (/totp|^code$/.test(name) && dice.chance(0.5)) return '123456';
  // A yes or no in a query is described as any text.
  if (!schema.maxLength && dice.chance(0.8)) return dice.pick(['true', 'false']);
  const longest = 'ü'.repeat(Math.min(schema.maxLength ?? 100, 20_000));
  const fits = (text) =>
    text.length >= (schema.minLength ?? 0) && text.length <= (schema.maxLength ?? Infinity);
  return dice.pick([...WORDS, longest].filter(fits));
}

/** A value that fits a JSON Schema. `recall(name)` may offer a real one, which gets further than any made up. */
export function valueFor(schema, name, world) {
  const { dice, recall, now } = world;
  const options = schema.anyOf ?? schema.oneOf ?? (Array.isArray(schema.type) && schema.type);
  if (options) {
    const option = dice.chance(0.6) ? options[0] : dice.pick(options);
    return valueFor(typeof option === 'string' ? { ...schema, type: option } : option, name, world);
  }
  if (schema.enum) return dice.pick(schema.enum);
  if ('const' in schema) return schema.const;
  if (schema.type === 'object') {
    const isSent = ([field]) => schema.required?.includes(field) || dice.chance(world.optionalShare);
    const fields = Object.entries(schema.properties ?? {}).filter(isSent);
    return Object.fromEntries(fields.map(([field, own]) => [field, valueFor(own, field, world)]));
  }
  const known = recall(name, schema);
  if (known !== undefined) return known;
  if (schema.type === 'array') {
    const length = Math.min(schema.maxItems ?? 3, (schema.minItems ?? 0) + dice.between(0, 2));
    return Array.from({ length }, () => valueFor(schema.items ?? {}, name.replace(/s$/, ''), world));
  }
  if (schema.type === 'string') return textFor(schema, name, dice, now);
  if (schema.type === 'boolean') return dice.chance(0.7);
  return schema.type === 'null' ? null : numberFor(schema, dice);
}

/** A copy with one part, at any depth, replaced by something nasty. */
export function spoil(value, dice) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 || dice.chance(0.05)) return nastyValue(dice);
  const key = dice.pick(keys);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: spoil(value[key], dice) });
}

/** A copy of a file that is cut short, has bytes changed, or has something nasty in place of a word. */
export function spoilFile(bytes, dice) {
  const somewhere = () => dice.between(0, bytes.length - 1);
  const way = dice.pick(['cut', 'bytes', 'word', 'word']);
  if (way === 'cut') return bytes.subarray(0, somewhere());
  if (way === 'bytes') {
    const copy = Buffer.from(bytes);
    for (let count = dice.between(1, 8); count > 0; count -= 1) copy[somewhere()] = dice.between(0, 255);
    return copy;
  }
  const [text, at] = [bytes.toString('latin1'), somewhere()];
  const nasty = Buffer.from(String(dice.pick([...NASTY_TEXTS, ...NASTY_NUMBERS]))).toString('latin1');
  return Buffer.from(
    text.slice(0, at) + text.slice(at).replace(/(?<=[">,\n])[\w.:-]+/, () => nasty),
    'latin1',
  );
}
