import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';

// pg-boss 10 has no call that lists jobs or brings a retry forward, so these read its documented job table.

const UNFINISHED = sql`(
  select id, 'queue' as kind, name, data - 'dueAt' as subject,
    retry_count + (state = 'retry')::integer as attempts, output #>> '{value,message}' as last_error,
    (data ->> 'dueAt')::timestamptz as due_at, start_after as retry_at
  from pgboss.job
  union all
  select id, 'sweep', sweep, subject, attempts, last_error, first_failed_at,
    case when row_key <> '' then retry_at end
  from sweep_failures)`;

/**
 * Every job, and all that sweeps have failed at. What has failed has a `lastError`. A sweep that failed as a
 * whole has no `retryAt`: it runs again on its own timer.
 */
export const unfinishedWork = (db) => db.selectFrom(UNFINISHED.as('unfinished'));

/** Ends the wait of a failed job or of a row that was set aside. */
export const retryNow = ({ db, now }, id) =>
  sql`
    with job as (update pgboss.job set start_after = ${toIso(now)} where id = ${id} and state = 'retry')
    update sweep_failures set retry_at = ${toIso(now)} where id = ${id}`.execute(db);
