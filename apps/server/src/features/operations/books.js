import { sql } from 'kysely';

const MAX_PROBLEMS_PER_CHECK = 20;

/**
 * Runs every feature's `bookChecks`: queries, by the sentence that they prove, for the ids of rows that
 * break it. Each is one statement, so it sees one moment however busy the server is.
 */
export async function checkBooks({ db, bookChecks }) {
  const problems = [];
  for (const [check, brokenRows] of Object.entries(bookChecks)) {
    // Materialized, or the planner bets on finding problems early and takes for ever to find none.
    const { rows } = await sql`
      with broken as materialized (${brokenRows})
      select id::text from broken limit ${MAX_PROBLEMS_PER_CHECK}`.execute(db);
    problems.push(...rows.map(({ id }) => ({ check, id })));
  }
  return { balanced: problems.length === 0, checks: Object.keys(bookChecks), problems };
}
