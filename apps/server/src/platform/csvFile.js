import { stringify } from 'csv-stringify/sync';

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
