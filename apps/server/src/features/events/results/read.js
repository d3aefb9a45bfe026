import { formatBib, readBib, readRaceTime, readResult, readResultStatus } from '@bus-ticket-running/rules';
import { mapWithoutBlocking } from '../../../platform/mapWithoutBlocking.js';
import { createCategoryJudge } from './categoryLabels.js';
import { chooseColumns, scoreHeadings } from './columns.js';
import { readSheet, SheetProblem } from './sheet.js';

const NOTHING_CHOSEN = { bibColumn: null, timeColumn: null, statusColumn: null, categoryColumn: null };

/** A row with a cell too many has shifted. One with too few may have, which matters if a time moved up. */
function createAlignmentCheck({ columns, rows }, timeColumn) {
  const fullRow = rows.find(({ cells }) => cells.length >= columns.length && readRaceTime(cells[timeColumn]));
  const width = columns.length;
  return (cells) => {
    if (cells.slice(width).some(Boolean)) return false;
    const couldHaveMovedUp = fullRow?.cells.slice(
      timeColumn + 1,
      timeColumn + 1 + Math.max(0, width - cells.length),
    );
    return !readRaceTime(cells[timeColumn] ?? '') || !couldHaveMovedUp?.some(readRaceTime);
  };
}

/** A subtitle, a row of units or a footer: nothing in it could be a result, under any separator. */
function isNote(cells) {
  const filled = cells.filter(Boolean);
  const isResultLike = (text) => readRaceTime(text) !== null || readResultStatus(text) !== null;
  const hasResult = filled.flatMap((cell) => cell.split(/[,;\t|]/)).some((part) => isResultLike(part.trim()));
  return !hasResult && (filled.length === 1 || !/\d/.test(filled.join()));
}

/** A result, a `{code, value}` problem, or null for a line that is only a note. */
function readRow(cells, { indexes, isAligned, categories, judgeCategory, allowSlow }) {
  const cell = (role) => cells[indexes[role]] ?? '';
  const bib = readBib(cell('bibColumn'), categories);
  if (!bib && isNote(cells)) return null;
  if (!isAligned(cells)) return { code: 'row_misaligned', value: null };
  if (!bib) return { code: 'bib_unreadable', value: cell('bibColumn') || null };

  const { category, conflict } = judgeCategory(cells, bib.category);
  if (conflict) return { code: 'category_conflict', value: conflict };
  if (!category) return { code: 'category_needed', value: cell('bibColumn') };

  const isMark = (text) => ![null, 'finished'].includes(readResultStatus(text));
  const remark = indexes.remarks.map((index) => cells[index] ?? '').find(isMark);
  const status = isMark(cell('statusColumn')) ? cell('statusColumn') : (remark ?? cell('statusColumn'));
  const result = readResult({ time: cell('timeColumn'), status, allowSlow }, category.distanceM);
  return result.code ? result : { ...result, bib: formatBib(category.code, bib.number) };
}

async function readRows(sheet, context) {
  const [rows, problems, seen] = [[], [], new Set()];
  let needsCategory = false;
  const lines = await mapWithoutBlocking(sheet.rows, ({ line, cells }) => ({
    line,
    read: readRow(cells, context),
  }));
  for (const { line, read } of lines) {
    if (read?.code === 'category_needed') {
      if (!needsCategory) problems.push({ line, ...read });
      needsCategory = true;
    } else if (read?.code) problems.push({ line, ...read });
    else if (seen.has(read?.bib)) problems.push({ line, code: 'bib_repeated', value: read.bib });
    else if (read) {
      seen.add(read.bib);
      rows.push({ line, ...read });
    }
  }
  if (rows.length + problems.length === 0)
    problems.push({ line: sheet.line, code: 'file_empty', value: null });
  return { rows, problems };
}

/** What a file says, before it is matched with entries: `{columns, chosen, rows, problems}`. */
export async function readResultsFile(bytes, { categories, chosenCategory, allowSlow, ...choices }) {
  try {
    const sheet = await readSheet(bytes, (cells) => scoreHeadings(cells, choices));
    const { indexes, chosen, problems } = chooseColumns(sheet, choices);
    if (problems.length > 0) return { columns: sheet.columns, chosen, rows: [], problems };
    const isAligned = createAlignmentCheck(sheet, indexes.timeColumn);
    const judgeCategory = createCategoryJudge(sheet, indexes.categories, { categories, chosenCategory });
    const read = await readRows(sheet, { indexes, isAligned, categories, judgeCategory, allowSlow });
    return { columns: sheet.columns, chosen, ...read };
  } catch (error) {
    if (!(error instanceof SheetProblem)) throw error;
    return { columns: [], chosen: NOTHING_CHOSEN, rows: [], problems: [error.problem] };
  }
}
