import { SECOND_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { Counter, Gauge } from 'prom-client';
import { unfinishedWork } from '../platform/background/index.js';

const BACKLOG = {
  waiting: ['btr_work_waiting', 'Jobs that are due and not done, or rows that a sweep has set aside'],
  failing: ['btr_work_failing', 'Those of them whose last attempt failed'],
  oldestSec: ['btr_work_oldest_seconds', 'How long the oldest of them has waited'],
};

export const readWorkBacklog = (db, now) =>
  unfinishedWork(db)
    .select([
      'kind',
      'name',
      sql`count(*)`.as('waiting'),
      sql`count(last_error)`.as('failing'),
      sql`extract(epoch from ${toIso(now)}::timestamptz - min(due_at))::integer`.as('oldestSec'),
    ])
    .where('dueAt', '<=', toIso(now))
    .groupBy(['kind', 'name'])
    .execute();

/** Adds the figures of each sweep and queue, and gives the `tallyOf(kind, name)` that they report to. */
export function addWorkMetrics(registers, { clock, readBacklog }) {
  const shared = { labelNames: ['kind', 'name'], registers };
  const everyWork = [];

  for (const [field, [name, help]] of Object.entries(BACKLOG)) {
    async function collect() {
      const rows = (await readBacklog())?.work ?? [];
      for (const labels of everyWork) this.set(labels, 0);
      for (const row of rows) this.set({ kind: row.kind, name: row.name }, row[field]);
    }
    new Gauge({ name, help, aggregator: 'max', collect, ...shared });
  }
  const lastSuccess = new Gauge({
    name: 'btr_work_last_success_timestamp_seconds',
    help: 'When a job was last done, or a sweep last got to its end',
    aggregator: 'max',
    ...shared,
  });
  const failures = new Counter({ name: 'btr_work_failures_total', help: 'Attempts that failed', ...shared });

  return function tallyOf(kind, name) {
    const labels = { kind, name };
    everyWork.push(labels);
    failures.inc(labels, 0);
    return {
      succeeded: () => lastSuccess.set(labels, clock.now() / SECOND_MS),
      failed: () => failures.inc(labels),
    };
  };
}
