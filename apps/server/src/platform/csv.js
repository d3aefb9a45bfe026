import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';

const CHUNK_BYTES = 64 * 1024;

/** Hands a parser a little at a time, so that scans are answered during a large import. */
export async function* inChunks(bytes) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await nextTurn();
  }
}

// A number is safe as it is, and must stay a number even below zero.
const keepNumber = (number) => ({ value: String(number), escape_formulas: false });

/** The reply of a `download` endpoint. Text that a spreadsheet would run as a formula is kept as text. */
export const csvFile = (filename, rows) => ({
  filename,
  content: stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: { number: keepNumber },
  }),
});
