import { MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';

const SHARE_EVERY_MS = 500;
// Nearly every caller stays under this part of their limit, and so never costs the database anything.
const WORTH_SHARING = 1 / 20;

/**
 * Counts requests by the minute, in memory. Twice a second, one statement adds the busy subjects' counts
 * to those of the other servers and brings back the totals, so no request waits for it.
 */
export function createRateCounter({ db, clock }) {
  let minute;
  let tallies;
  const busy = new Set();

  function turnPage() {
    const current = Math.floor(clock.now() / MINUTE_MS);
    if (current === minute) return;
    [minute, tallies] = [current, new Map()];
    busy.clear();
  }

  async function share() {
    const sent = [...busy].sort().map((subject) => {
      const tally = tallies.get(subject);
      return { subject: `rate ${minute} ${subject}`, tally, count: tally.unshared };
    });
    busy.clear();
    const { rows } = await sql`
      insert into attempts
      select subject, count, ${toIso((minute + 1) * MINUTE_MS)}::timestamptz
      from unnest(${sent.map((item) => item.subject)}::text[], ${sent.map((item) => item.count)}::int[])
        as sent (subject, count)
      on conflict (subject) do update set count = attempts.count + excluded.count
      returning subject, count`.execute(db);
    const totals = new Map(rows.map((row) => [row.subject, row.count]));
    for (const { subject, tally, count } of sent) {
      tally.unshared -= count;
      tally.shared = totals.get(subject);
    }
  }

  let sharing = null;
  const timer = setInterval(() => {
    // Without the database, each server goes by its own counts.
    if (busy.size > 0)
      sharing ??= share()
        .catch(() => {})
        .finally(() => (sharing = null));
  }, SHARE_EVERY_MS).unref();

  return {
    /** Counts one request. Gives how many more `limit` allows, below 0 if it is past, and until when. */
    count(subject, limit) {
      turnPage();
      if (!tallies.has(subject)) tallies.set(subject, { shared: 0, unshared: 0 });
      const tally = tallies.get(subject);
      tally.unshared += 1;
      const total = tally.shared + tally.unshared;
      if (total >= limit * WORTH_SHARING) busy.add(subject);
      return { left: limit - total, resetsAt: (minute + 1) * MINUTE_MS };
    },
    async close() {
      clearInterval(timer);
      await sharing;
    },
  };
}
