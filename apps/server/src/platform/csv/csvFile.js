import { stringify } from 'csv-stringify/sync';
import { slicesOf } from '../lists.js';
import { mapWithoutBlocking } from '../mapWithoutBlocking.js';

const ROWS_AT_ONCE = 25;
const BYTE_ORDER_MARK = Buffer.from('\ufeff');

// A number is safe as it is, and must stay a number even below zero.
const keepNumber = (number) => ({ value: String(number), escape_formulas: false });
const FORMAT = { record_delimiter: 'windows', escape_formulas: true, cast: { number: keepNumber } };

/** The reply of a `download` endpoint. Text that a spreadsheet would run as a formula is kept as text. */
export async function csvFile(filename, rows) {
  const toBytes = (some) => Buffer.from(stringify(some, FORMAT));
  const parts = await mapWithoutBlocking(slicesOf(rows, ROWS_AT_ONCE), toBytes);
  return { filename, content: Buffer.concat([BYTE_ORDER_MARK, ...parts]) };
}
