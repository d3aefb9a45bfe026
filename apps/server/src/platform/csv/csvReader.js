import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADINGS = 30;
const MAX_LINE_BYTES = 10_000;
const CHUNK_BYTES = 4 * 1024;

/** Without padding, the quotes that padding hid from the parser, or a spreadsheet's `="007"` and `'007`. */
export const tidyCell = (cell) =>
  cell
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^=?"(.*)"$|^'(.*)$/s, '$1$2')
    .trim();

/** Hands the parser a little at a time, so that scans are answered during a large import. */
async function* inChunks(bytes) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await nextTurn();
  }
}

async function* readRows(bytes, delimiter, tidy, limit) {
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
  let line = 0;
  try {
    for await (const { record, info } of Readable.from(inChunks(bytes)).pipe(parser)) {
      line = info.lines;
      yield { line, cells: record.map(tidy) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    yield { line: line + 1, cells: [], isBroken: true };
  }
}

/** The row of headings is the one that `scoreOf` knows best, or else the first of the widest. */
async function findHeadings(bytes, scoreOf, tidy) {
  const candidates = [];
  for (const delimiter of DELIMITERS) {
    for await (const { line, cells } of readRows(bytes, delimiter, tidy, MAX_LINES_ABOVE_HEADINGS)) {
      candidates.push({ delimiter, line, score: scoreOf(cells), width: cells.findLastIndex(Boolean) + 1 });
    }
  }
  const byScore = (a, b) => b.score - a.score || (a.score > 0 ? a.line - b.line : b.width - a.width);
  return candidates.sort(byScore)[0] ?? { delimiter: ',', line: 0 };
}

/**
 * Yields a CSV file's rows as `{line, cells}`, from its headings on, whatever its separator and whatever
 * title stands above them. A line that cannot be parsed comes last, as `{line, isBroken}`.
 */
export async function* readCsv(bytes, { scoreOf, tidy = (cell) => cell.trim() }) {
  const headings = await findHeadings(bytes, scoreOf, tidy);
  for await (const row of readRows(bytes, headings.delimiter, tidy)) {
    if (row.line >= headings.line || row.isBroken) yield row;
  }
}
