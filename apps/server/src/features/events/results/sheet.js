import { Readable } from 'node:stream';
import { MAX_RESULT_ROWS } from '@bus-ticket-running/contract';
import { CsvError, parse } from 'csv-parse';
import { inChunks } from '../../../platform/csv.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADINGS = 30;
const MAX_LINE_BYTES = 10_000;

/** A problem that stops a file being read any further. */
export class SheetProblem extends Error {
  constructor(code, line = 1, value = null) {
    super(code);
    this.problem = { line, code, value };
  }
}

async function readRows(bytes, delimiter, limit) {
  const parser = parse({
    delimiter,
    to: limit,
    bom: true,
    info: true,
    relax_quotes: true,
    relax_column_count: true,
    // After a UTF-16 mark the parser re-encodes these too.
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_records_with_empty_values: true,
    max_record_size: MAX_LINE_BYTES,
  });
  const rows = [];
  try {
    for await (const { record, info } of Readable.from(inChunks(bytes)).pipe(parser)) {
      rows.push({ line: info.lines, cells: record.map(tidy) });
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, brokenAt: (rows.at(-1)?.line ?? 0) + 1 };
  }
  return { rows };
}

/** Without padding, the quotes that padding hid from the parser, or a spreadsheet's `="007"` and `'007`. */
const tidy = (cell) =>
  cell
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^=?"(.*)"$|^'(.*)$/s, '$1$2')
    .trim();

const widthOf = (row) => row.cells.findLastIndex(Boolean) + 1;

/** The row of headings is the one that `scoreOf` knows best, or else the first of the widest. */
async function findHeadings(bytes, scoreOf) {
  const candidates = [];
  for (const delimiter of DELIMITERS) {
    const { rows } = await readRows(bytes, delimiter, MAX_LINES_ABOVE_HEADINGS);
    rows.forEach((row, index) =>
      candidates.push({ delimiter, index, score: scoreOf(row.cells), width: widthOf(row) }),
    );
  }
  const byScore = (a, b) => b.score - a.score || (a.score > 0 ? a.index - b.index : b.width - a.width);
  return candidates.sort(byScore)[0] ?? { delimiter: ',', index: 0 };
}

/** Every column gets a name of its own, so that any can be chosen. */
const nameColumns = (headings) =>
  headings.map((heading, index) =>
    heading && headings.indexOf(heading) === index ? heading : `${heading} (${index + 1})`.trim(),
  );

/** A CSV file as `{line, headings, columns, rows}`, each row `{line, cells}`, under any title lines. */
export async function readSheet(bytes, scoreOf) {
  const { delimiter, index } = await findHeadings(bytes, scoreOf);
  const { rows, brokenAt } = await readRows(bytes, delimiter, index + MAX_RESULT_ROWS + 2);
  if (brokenAt) throw new SheetProblem('file_unreadable', brokenAt);
  const [top, ...below] = rows.slice(index);
  if (top && /[^\P{Cc}\s]/u.test(top.cells.join())) throw new SheetProblem('file_unreadable');
  if (below.length === 0) throw new SheetProblem('file_empty');
  if (below.length > MAX_RESULT_ROWS) throw new SheetProblem('file_too_long', below.at(-1).line);

  const headings = top.cells.map((heading) => heading.replace(/\s+/g, ' '));
  const isRepeatedHeading = (row) => row.cells.every((cell, column) => cell === (top.cells[column] ?? ''));
  return {
    line: top.line,
    headings,
    columns: nameColumns(headings),
    rows: below.filter((row) => !isRepeatedHeading(row)),
  };
}
