import { MAX_CODES_PER_FILE } from '@bus-ticket-running/contract';
import { readCsv, tidyCell } from '../../platform/csv/csvReader.js';
import { Refusal } from '../../platform/errors/refusal.js';

const SURE_HEADING =
  /^((e?vouchers?|coupon|promo|redeem|redemption|gift|unique)codes?|kode(e?voucher|voucer|kupon|promo|unik))$/;
const LIKELY_HEADING = /^(codes?|kode)$/;
const POSSIBLE_HEADING = /^(e?vouchers?|voucer|coupons?|kupon|pin|serial(number)?)$/;
const HEADINGS = [POSSIBLE_HEADING, LIKELY_HEADING, SURE_HEADING];

const CODE = /^[A-Za-z0-9][\w./+#-]{3,63}$/;
const ROUNDED_NUMBER = /^\d+([.,]\d+)?E\+\d+$|^\d+\.0+$|^\d{1,3}([.,]\d{3})+$/i;
const WORD = /^([A-Za-z][a-z]+|TOTAL|JUMLAH)$/;

const ADVICE = {
  unreadable: 'This is not plain text or CSV. In a spreadsheet, save the sheet as CSV.',
  empty: 'There are no codes here.',
  tooMany: `Add ${MAX_CODES_PER_FILE.toLocaleString('en')} codes at most at a time.`,
  noHeading: 'Put one code on each line, or add a first line that names the column of codes “Code”.',
  twoHeadings: 'Two columns could hold the codes. Name only the right one “Voucher code”.',
  misaligned: 'This row has more cells than there are headings.',
  missing: 'This row has no code.',
  notCode: 'A code is 4 to 64 letters, digits or marks such as “-”, with no spaces, on a line of its own.',
  word: 'This looks like a title or a total. Remove it, or change it to “Code” if it is the heading.',
  rounded: 'A spreadsheet has turned this code into a number. Format the column as text and fill it again.',
  lostZeros:
    'This is shorter than the other codes, so a spreadsheet may have dropped its zeros. If it is right, add it apart from them.',
};

function refuse(problem, { line, code } = {}) {
  const place = line ? `Line ${line}${code ? `, “${code.slice(0, 70)}”` : ''}: ` : '';
  throw new Refusal('bad_codes', { message: place + ADVICE[problem], details: { problem, line } });
}

/** From 0, for a cell that is no heading of codes, to 3. */
function rankOf(cell) {
  const letters = /\d/.test(cell) ? '' : cell.toLowerCase().replace(/[^a-z]/g, '');
  return HEADINGS.findIndex((heading) => heading.test(letters)) + 1;
}
const bestRankOf = (cells) => Math.max(0, ...cells.map(rankOf));

async function readRows(bytes) {
  const rows = [];
  // Every line scores, so that a bare list is read from its first.
  for await (const row of readCsv(bytes, { scoreOf: (cells) => 1 + bestRankOf(cells), tidy: tidyCell })) {
    if (row.isBroken || /[^\P{Cc}\s]/u.test(row.cells.join())) refuse('unreadable', row);
    if (rows.length > 2 * MAX_CODES_PER_FILE) refuse('tooMany');
    if (row.cells.some(Boolean)) rows.push(row);
  }
  return rows;
}

function readColumn([top, ...below]) {
  const best = bestRankOf(top.cells);
  const columns = top.cells.flatMap((cell, column) => (rankOf(cell) === best ? [column] : []));
  if (columns.length > 1) refuse('twoHeadings', top);
  const [column] = columns;
  return below
    .filter(({ cells }) => cells[column] !== top.cells[column])
    .map(({ line, cells }) => {
      if (cells.slice(top.cells.length).some(Boolean)) refuse('misaligned', { line });
      return { line, code: cells[column] || refuse('missing', { line }) };
    });
}

/** A code on each line, or one line of them. Several lines of several cells are a table, with no heading. */
function readList(rows) {
  return rows.flatMap(({ line, cells }) => {
    const codes = cells.flatMap((cell) => cell.split(/[;\t|]/).map(tidyCell)).filter(Boolean);
    if (codes.length > 1 && rows.length > 1) refuse('noHeading', { line });
    return codes.map((code) => ({ line, code }));
  });
}

function checkCodes(entries) {
  if (entries.length === 0) refuse('empty');
  if (entries.length > MAX_CODES_PER_FILE) refuse('tooMany');
  for (const entry of entries) {
    if (ROUNDED_NUMBER.test(entry.code)) refuse('rounded', entry);
    if (!CODE.test(entry.code)) refuse('notCode', entry);
  }
  const word = [entries[0], entries.at(-1)].find(({ code }) => WORD.test(code));
  if (word && entries.some(({ code }) => !WORD.test(code))) refuse('word', word);
  if (entries.every(({ code }) => /^\d+$/.test(code))) {
    const longest = Math.max(...entries.map(({ code }) => code.length));
    const short = entries.find(({ code }) => code.length < longest);
    if (short) refuse('lostZeros', short);
  }
}

/** The codes of a pasted list or a CSV file, in order. Anything doubtful is refused with its line. */
export async function readCodeFile(bytes) {
  const rows = await readRows(bytes);
  const entries = rows.length > 0 && bestRankOf(rows[0].cells) > 0 ? readColumn(rows) : readList(rows);
  checkCodes(entries);
  return entries.map(({ code }) => code);
}
