import { changeEntries } from '../entries.js';
import { rankCategories } from './leaderboard.js';
import { rewardResults } from './points.js';

function changesOf({ entry, value, isFinish }) {
  const { status, resultSec, resultSource } = entry;
  if (resultSource === 'official') return { phoneResult: value, status, resultSec, resultSource };
  return {
    phoneResult: value,
    status: isFinish ? 'finished' : 'confirmed',
    resultSec: isFinish && entry.event.kind === 'race' ? value : null,
    resultSource: isFinish ? 'phone' : null,
  };
}

/**
 * Saves what the runs of locked entries come to, each `{entry, value, isFinish}`. An official result stands.
 * With `keepsPoints`, as when a runner deletes their own run, a finish that is lost keeps its points.
 */
export async function savePhoneResults(work, results, { keepsPoints }) {
  const changes = new Map();
  for (const result of results) {
    const { entry } = result;
    const fields = changesOf(result);
    if (Object.keys(fields).every((name) => fields[name] === entry[name])) continue;
    const isNews = result.isFinish || !keepsPoints;
    const isResultNew = entry.isResultNew || (fields.status !== entry.status && isNews);
    changes.set(entry, { ...fields, isResultNew });
  }
  const changed = [...changes.keys()];
  if (changed.length > 0) {
    await changeEntries(work, changed, (entry) => changes.get(entry));
    await rankCategories(work, changed);
  }
  // A run that betters no result may still be the first that can earn its points.
  const mayEarn = (entry) => changes.has(entry) || entry.whyNoPoints === 'run_used';
  await rewardResults(work, results.map(({ entry }) => entry).filter(mayEarn));
}
