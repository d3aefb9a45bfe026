import {
  MAX_TOP_UP_IDR,
  MIN_TOP_UP_IDR,
  NETWORK_CODES,
  parseIdr,
  parseWholeNumber,
} from '@bus-ticket-running/rules';
import { z } from 'zod';
import { MAX_PAGE_SIZE } from './limits.js';

// A schema's own error messages are keys of `fields` in packages/text, so forms can translate them.

export const OPERATOR_ROLES = ['admin', 'organiser', 'staff', 'crew', 'gate', 'cashier', 'finance'];
export const ADMINS = ['admin'];
export const ORGANISERS = ['admin', 'organiser'];
export const FINANCE = ['admin', 'finance'];
// Staff are crew and cashier in one.
export const CREW = ['admin', 'staff', 'crew'];
export const CASHIERS = ['admin', 'staff', 'cashier'];
export const CASHIERS_AND_FINANCE = [...CASHIERS, 'finance'];
export const GATES = [...CREW, 'gate'];
export const RACE_DESKS = [...CREW, 'organiser'];
export const CHECKERS = [...CREW, 'gate', 'organiser'];

const MAX_AMOUNT_IDR = 100_000_000;

export const Id = z.guid().toLowerCase();
export const ById = z.object({ id: Id });
export const NetworkCode = z.enum(NETWORK_CODES, {
  error: ({ input }) => (input === null ? 'required' : undefined),
});

/** An instant in a reply. The server wrote it, so only OpenAPI needs to know the format. */
export const Instant = z.string().meta({ format: 'date-time' });

const isInOurTime = (text) => text >= '2000' && text < '2200';
/** An ISO time, with or without seconds. With `local`, it may also leave out its offset. */
export function isoTime({ local }) {
  const form = { offset: true, local, error: 'date' };
  const toTheMinute = z.iso.datetime({ ...form, precision: z.TimePrecision.Minute });
  return z.union([z.iso.datetime(form), toTheMinute], 'date').refine(isInOurTime, 'date');
}
export const InstantInput = isoTime({ local: false });
export const DateInput = z.iso.date('date').refine(isInOurTime, 'date');
export const MonthInput = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'date')
  .refine(isInOurTime, 'date');

// PostgreSQL stores neither NUL nor half a surrogate pair.
const isStorable = (text) => !/[\0\p{Cs}]/u.test(text);

const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Trimmed text that a person typed. Where some is needed, invisible characters alone will not do. */
export const typedText = (min, max) =>
  z
    .string('required')
    .trim()
    .min(min, min === 1 ? 'required' : 'too_short')
    .max(max, 'too_long')
    .refine(isStorable, 'characters')
    .refine((text) => min === 0 || VISIBLE.test(text), 'required');

/** May be left out; null or a blank field means none. */
export const blankable = (schema) =>
  z.preprocess((value) => (value === '' ? null : value), schema.nullable()).optional();

/**
 * A number, or one as typed: `4000`, `4.000` and `4,000` are the same. Only operators type these, so the
 * problem is a sentence in their English, which can give the range.
 */
export function wholeNumber(min, max) {
  const error = `Enter a whole number from ${min} to ${max}.`;
  const read = (value) => (typeof value === 'string' ? parseWholeNumber(value) : value);
  return z.preprocess(read, z.int(error).min(min, error).max(max, error));
}

/** Whole rupiah, as a number or as typed: `50000`, `50.000`, `50,000` and `Rp 50000` are the same. */
export const rupiah = ({ min = 0, max = MAX_AMOUNT_IDR, rangeError = 'amount_range' } = {}) =>
  z
    .union([z.number('amount'), z.string('amount').max(30, 'amount')], 'amount')
    .transform((amount) => (typeof amount === 'string' ? parseIdr(amount) : amount))
    .pipe(z.int('amount').min(min, rangeError).max(max, rangeError));

export const TopUpAmount = rupiah({ min: MIN_TOP_UP_IDR, max: MAX_TOP_UP_IDR, rangeError: 'top_up_range' });

/** The body of an edit that must not overwrite a newer one. Its service calls `refuseStaleSave`. */
export const edit = (body) =>
  body.extend({
    basedOn: z
      .record(z.string(), z.unknown())
      .optional()
      .describe('Fields of the record as you last read them. If any has changed, nothing is saved'),
  });

export const Reason = typedText(3, 300);

export const PageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(30),
  cursor: z.string().max(300).optional(),
});

export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const ErrorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});
