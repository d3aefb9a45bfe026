/** All that the riders were told, which the database is held to afterwards, and the run's figures. */
export function createJournal() {
  const journal = {
    /** By table, each acknowledged row's id and what was said of it. */
    rows: Object.fromEntries(
      ['trips', 'payments', 'registrations', 'bookings', 'redemptions'].map((table) => [table, new Map()]),
    ),
    /** What fares, moves and refunds did to balances. */
    changes: [],
    /** Each `{id, way}` of a refund that someone was told is paid out. */
    payouts: [],
    /** Riders whose money the server moved between networks, for a debt or a withdrawal. */
    pooledIds: new Set(),
    tallies: { faults: new Map(), mishaps: new Map(), done: new Map(), refused: new Map() },
    problems: new Map(),
    answered: 0,
    unavailableCount: 0,
    slowestUnavailableMs: 0,

    changeBalance: (userId, networkCode, deltaIdr) => journal.changes.push({ userId, networkCode, deltaIdr }),
    count: (tally, name) => journal.tallies[tally].set(name, (journal.tallies[tally].get(name) ?? 0) + 1),
    problem(check, detail) {
      if (!journal.problems.has(check)) journal.problems.set(check, []);
      journal.problems.get(check).push(detail);
    },
    unavailable(ms) {
      journal.unavailableCount += 1;
      journal.slowestUnavailableMs = Math.max(journal.slowestUnavailableMs, ms);
    },
  };
  return journal;
}
