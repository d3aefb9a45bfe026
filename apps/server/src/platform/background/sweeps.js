import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { newId } from '../ids.js';
import { Outage } from '../errors/outage.js';
import { describeError, FIRST_WAIT_MS, logFailure, LONGEST_WAIT_MS } from './failures.js';

const WHOLE_SWEEP = { rowKey: '', subject: {} };
const LOCK_NOT_AVAILABLE = '55P03';

/** Whether other rows may well succeed. When the database is away, none will. */
export const isFaultOfRows = (error) => !(error instanceof Outage) || error.code === LOCK_NOT_AVAILABLE;

function recordFailure({ db, now }, sweep, { rowKey, subject }, error) {
  const waitMs = sql`least(${FIRST_WAIT_MS} * 2 ^ least(sweep_failures.attempts, 16), ${LONGEST_WAIT_MS})`;
  const lastError = describeError(error);
  return db
    .insertInto('sweepFailures')
    .values({
      id: newId(),
      sweep,
      rowKey,
      subject: JSON.stringify(subject),
      attempts: 1,
      lastError,
      firstFailedAt: toIso(now),
      retryAt: toIso(now + FIRST_WAIT_MS),
    })
    .onConflict((conflict) =>
      conflict.columns(['sweep', 'rowKey']).doUpdateSet({
        attempts: sql`sweep_failures.attempts + 1`,
        lastError,
        retryAt: sql`excluded.first_failed_at + ${waitMs} * interval '1 millisecond'`,
      }),
    )
    .execute();
}

/**
 * A sweep over rows, `size` at a time. If they fail together they are tried one by one, and a row that fails
 * alone is set aside for a while, so that it holds up no other.
 *
 * @param due `(call)` gives the query for the rows that are due, in order
 * @param key the columns that identify a row, by the names that an admin is shown: `{paymentId: 'payments.id'}`
 * @param handle `(call, rows)` sees to it that they are no longer due. Another server may have the same rows.
 */
export function rowSweep({ name, everyMs, size, due, key, handle }) {
  const columns = Object.values(key).map((column) => sql.ref(column));
  const rowKey = sql`concat_ws(' ', ${sql.join(columns)})`;
  const subjectOf = (row) =>
    Object.fromEntries(Object.keys(key).map((field, at) => [field, row.rowKey.split(' ')[at]]));

  async function handleOrSetAside(call, rows, tally) {
    try {
      await handle(
        call,
        rows.map((row) => ({ ...row })),
      );
    } catch (error) {
      if (!isFaultOfRows(error)) throw error;
      if (rows.length > 1) {
        for (const row of rows) await handleOrSetAside(call, [row], tally);
        return;
      }
      tally?.failed();
      logFailure(call.log, error, { sweep: name });
      await recordFailure(call, name, { rowKey: rows[0].rowKey, subject: subjectOf(rows[0]) }, error);
    }
  }

  async function run(call, tally) {
    const setAside = sql`select row_key from sweep_failures where sweep = ${name} and retry_at > ${toIso(call.now)}`;
    const rows = await due(call)
      .select(rowKey.as('rowKey'))
      .where(sql`${rowKey} not in (${setAside})`)
      .limit(size)
      .execute();
    if (rows.length > 0) await handleOrSetAside(call, rows, tally);
    return rows.length === size;
  }

  return { name, everyMs, run };
}

/**
 * Runs a sweep, `{name, everyMs, run(call)}`. It finds what is due from the rows and the clock, so nothing is
 * lost in a restart, and says `true` if more may be due at once.
 */
export function createSweepWorker(sweep, { newCall, tally }) {
  const { name, everyMs } = sweep;

  /** What this pass was free to try, and did not fail again, has been done or is no longer due. */
  const forgetMended = ({ db, now }) =>
    db
      .deleteFrom('sweepFailures')
      .where('sweep', '=', name)
      .where((where) => where('retryAt', '<=', toIso(now)).or('rowKey', '=', WHOLE_SWEEP.rowKey))
      .execute();

  async function drain(signal) {
    const atStart = newCall();
    try {
      while (!signal.aborted && (await sweep.run(newCall(), tally)) === true);
      if (signal.aborted) return;
      await forgetMended(atStart);
      tally.succeeded();
    } catch (error) {
      tally.failed();
      if (isFaultOfRows(error)) await recordFailure(atStart, name, WHOLE_SWEEP, error);
      throw error;
    }
  }

  const oneAtATime = pLimit(1);
  return { name, everyMs, drain: (signal) => oneAtATime(() => drain(signal)) };
}
