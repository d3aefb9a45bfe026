import { MAX_RESULT_ROWS } from '@bus-ticket-running/contract';
import { readCsv, tidyCell } from '../../../platform/csv/csvReader.js';

/** A problem that stops a file being read any further. */
export class SheetProblem extends Error {
  constructor(code, line = 1, value = null) {
    super(code);
    this.problem = { line, code, value };
  }
}

/** Every column gets a name of its own, so that any can be chosen. */
const nameColumns = (headings) =>
  headings.map((heading, index) =>
    heading && headings.indexOf(heading) === index ? heading : `${heading} (${index + 1})`.trim(),
  );

/** A CSV file as `{line, headings, columns, rows}`, each row `{line, cells}`, under any title lines. */
export async function readSheet(bytes, scoreOf) {
  const rows = [];
  for await (const row of readCsv(bytes, { scoreOf, tidy: tidyCell })) {
    if (row.isBroken) throw new SheetProblem('file_unreadable', row.line);
    if (rows.length > MAX_RESULT_ROWS) throw new SheetProblem('file_too_long', row.line);
    rows.push(row);
  }
  const [top, ...below] = rows;
  if (top && /[^\P{Cc}\s]/u.test(top.cells.join())) throw new SheetProblem('file_unreadable');
  if (below.length === 0) throw new SheetProblem('file_empty');

  const headings = top.cells.map((heading) => heading.replace(/\s+/g, ' '));
  const isRepeatedHeading = (row) => row.cells.every((cell, column) => cell === (top.cells[column] ?? ''));
  return {
    line: top.line,
    headings,
    columns: nameColumns(headings),
    rows: below.filter((row) => !isRepeatedHeading(row)),
  };
}
