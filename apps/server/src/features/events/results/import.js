import { setImmediate as nextTurn } from 'node:timers/promises';
import { formatBib, holdsBib, readResult } from '@bus-ticket-running/rules';
import { messages } from '@bus-ticket-running/text';
import { updateMany } from '../../../platform/database/index.js';
import { slicesOf } from '../../../platform/lists.js';
import { invalidField, Refusal } from '../../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../../platform/calls/staleSaves.js';
import { mapWithoutBlocking } from '../../../platform/mapWithoutBlocking.js';
import { inOrderOfBib } from '../entries.js';
import { categoryOf, findOwnEvent, lockOwnEvent, placeIn } from '../events.js';
import { getEntrant, lockEntrant } from '../organiser/entrants.js';
import { queueTask } from '../tasks.js';
import { rankCategories } from './leaderboard.js';
import { readResultsFile } from './read.js';

const MAX_PROBLEMS_LISTED = 1000;
const MAX_VALUE_SHOWN = 80;
const ROWS_AT_ONCE = 500;

function checkTakesResults(event) {
  if (event.cancelledAt) throw new Refusal('event_cancelled');
  if (event.kind !== 'race') throw new Refusal('not_a_race');
  return event;
}

/** Saves `{entry, status, resultSec, exactSec}` results in a locked event. Points and messages follow as a task. */
async function saveResults(work, event, results) {
  if (results.length === 0) return;
  const toRow = ({ entry, status, resultSec, exactSec }) => ({
    id: entry.id,
    status,
    resultSec,
    exactSec,
    resultSource: status === 'confirmed' ? null : 'official',
    isResultNew: true,
    // With its official result removed, an entry falls back on its runs.
    areRunsStale: status === 'confirmed',
  });
  for (const some of slicesOf(results, ROWS_AT_ONCE)) {
    await updateMany(work.db, 'registrations', some.map(toRow));
    await nextTurn();
  }
  await rankCategories(
    work,
    results.map(({ entry }) => entry),
  );
  await queueTask(work, event, 'results');
}

async function findEntriesByBib(db, event) {
  const entries = db
    .selectFrom('registrations')
    .select(['id', 'userId', 'eventId', 'categoryId', 'bibNumber', 'status', 'resultSec', 'resultSource'])
    .select(['exactSec', 'runnerName']);
  const entryOf = new Map();
  for await (const { category, some } of inOrderOfBib(entries, event.categories, ROWS_AT_ONCE)) {
    for (const entry of some) entryOf.set(formatBib(category.code, entry.bibNumber), placeIn(event, entry));
  }
  return entryOf;
}

function changeOf(entry, { status, resultSec, exactSec }) {
  if (!entry || !holdsBib(entry)) return 'unmatched';
  if (entry.resultSource !== 'official') return status === 'confirmed' ? 'same' : 'new';
  // A sheet of whole seconds, such as our own export, does not wipe the fractions that order them.
  const isSameTime = entry.resultSec === resultSec && [resultSec, entry.exactSec].includes(exactSec);
  return entry.status === status && isSameTime ? 'same' : 'changed';
}

function wordProblem({ line, code, value }) {
  const shown = value?.slice(0, MAX_VALUE_SHOWN).toWellFormed() ?? null;
  return { line, code, value: shown, message: [shown, messages.en.fields[code]].filter(Boolean).join(': ') };
}

async function matchWithEntries(db, event, file, { skipUnmatched }) {
  const entryOf = await findEntriesByBib(db, event);
  const rows = await mapWithoutBlocking(file.rows, (row) => {
    const entry = entryOf.get(row.bib);
    return { ...row, entry, runnerName: entry?.runnerName ?? null, change: changeOf(entry, row) };
  });
  const unmatched = rows
    .filter((row) => row.change === 'unmatched' && !skipUnmatched)
    .map(({ line, entry, bib }) => ({ line, code: entry ? 'bib_cancelled' : 'bib_unknown', value: bib }));
  const problems = [...file.problems, ...unmatched].sort((a, b) => a.line - b.line);
  const listed = problems.slice(0, MAX_PROBLEMS_LISTED).map(wordProblem);
  return { ...file, saved: false, rows, problems: listed, problemCount: problems.length };
}

export async function importResults(call, { id, file: bytes, preview, categoryCode, ...choices }) {
  const event = checkTakesResults(await findOwnEvent(call, id));
  const { categories } = event;
  const onlyCategory = categories.length === 1 ? categories[0] : undefined;
  const chosenCategory = categoryCode ? categoryOf(event, categoryCode) : onlyCategory;
  const file = await readResultsFile(bytes, { ...choices, categories, chosenCategory });
  if (preview) return matchWithEntries(call.db, event, file, choices);

  return call.transact(async (work) => {
    const locked = checkTakesResults(await lockOwnEvent(work, id));
    const report = await matchWithEntries(work.db, locked, file, choices);
    const { rows, problems, problemCount } = report;
    if (problemCount > 0) {
      const message = `${messages.en.refusals.results_have_problems} Line ${problems[0].line}: ${problems[0].message}`;
      throw new Refusal('results_have_problems', { message, details: { problems, problemCount } });
    }
    await saveResults(
      work,
      locked,
      rows.filter(({ change }) => change === 'new' || change === 'changed'),
    );
    return { ...report, saved: true };
  });
}

export async function setResult(work, { id, status, time, allowSlow }) {
  const entry = await lockEntrant(work, id);
  await refuseStaleSave(work, () => getEntrant(work, { id }));
  checkTakesResults(entry.event);
  if (!holdsBib(entry)) throw new Refusal(entry.status === 'cancelled' ? 'entry_cancelled' : 'entry_unpaid');
  const result =
    status === 'finished'
      ? readResult({ time: time ?? '', status, allowSlow }, entry.category.distanceM)
      : { status, resultSec: null, exactSec: null };
  if (result.code) throw invalidField('time', result.code === 'time_missing' ? 'required' : result.code);
  if (changeOf(entry, result) !== 'same') await saveResults(work, entry.event, [{ entry, ...result }]);
  return getEntrant(work, { id });
}
