import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';

// Written a little at a time, so that scans are answered in between.
const ROWS_AT_ONCE = 100;

// A number is safe as it is, and must stay a number even below zero.
const keepNumber = (number) => ({ value: String(number), escape_formulas: false });
const FORMAT = { record_delimiter: 'windows', escape_formulas: true, cast: { number: keepNumber } };

/** The reply of a `download` endpoint. Text that a spreadsheet would run as a formula is kept as text. */
export async function csvFile(filename, rows) {
  let content = '';
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    content += stringify(rows.slice(start, start + ROWS_AT_ONCE), { ...FORMAT, bom: start === 0 });
    await nextTurn();
  }
  return { filename, content };
}
