import { SECOND_MS, unpackFixes } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { rowSweep } from '../../platform/background/index.js';
import { measureShown } from './tracks.js';

async function cutRun(db, { runId, packedFixes, hiddenZones }) {
  const { cutSummary, cutAnalysis } = await measureShown(unpackFixes(packedFixes), hiddenZones);
  await db
    .updateTable('runTracks')
    .set({
      cutSummary: JSON.stringify(cutSummary),
      cutAnalysis: JSON.stringify(cutAnalysis),
      analysis: sql`analysis - 'cutRoute'`,
    })
    .where('runId', '=', runId)
    .where('cutSummary', 'is', null)
    .execute();
}

/** Measures what others get of the runs that 0.1.0 stored, which a migration cannot do in SQL. */
export const uncutRunSweep = rowSweep({
  name: 'runs to cut',
  everyMs: 5 * SECOND_MS,
  size: 10,
  key: { runId: 'runId' },
  due: ({ db }) =>
    db
      .selectFrom('runTracks')
      .select(['runId', 'packedFixes', 'hiddenZones'])
      .where('cutSummary', 'is', null)
      .orderBy('runId'),
  async handle({ db }, tracks) {
    for (const track of tracks) await cutRun(db, track);
  },
});
