import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import { readCodeBudgets } from '../features/account/index.js';
import { addWorkMetrics, readWorkBacklog } from './workMetrics.js';

// The first process gives the others five seconds to answer a scrape.
const DATABASE_PATIENCE_MS = 2000;
const SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10];

const BACKLOG = {
  pendingPayments: ['btr_pending_payments', 'Payments that wait for the payer or the gateway'],
  openCheckouts: ['btr_open_checkouts', 'Checkouts that the gateway is still asked about'],
  unsentRefunds: ['btr_unsent_refunds', 'Refunds that the gateway has not accepted'],
  refundAgeSec: ['btr_oldest_unsent_refund_seconds', 'How long the oldest of them has waited'],
};

async function readBacklog(db, now, settings) {
  const { rows } = await sql`
    select (select count(*) from payments where status = 'pending') as pending_payments,
      (select count(*) from open_checkouts) as open_checkouts,
      count(*) as unsent_refunds,
      coalesce(extract(epoch from ${toIso(now)}::timestamptz - min(created_at)), 0)::integer as refund_age_sec
    from refunds where settled_at is null and status = 'sending' and sent_at is null`.execute(db);
  return {
    ...rows[0],
    work: await readWorkBacklog(db, now),
    codeBudgets: await readCodeBudgets({ db, now, settings }),
  };
}

/** The gauges of one scrape share one reading, which is null while the database is away. */
function createBacklogReader({ database, clock, settings }) {
  let reading = null;
  return () =>
    (reading ??= Promise.race([
      readBacklog(database.db, clock.now(), settings).catch(() => null),
      sleep(DATABASE_PATIENCE_MS, null, { ref: false }),
    ]).finally(() => (reading = null)));
}

/** Every process reads the same database, so these are not added up across processes. */
function addDatabaseGauges(registers, read) {
  function addGauge([name, help], aggregator, valueOf) {
    async function collect() {
      this.set(valueOf(await read()));
    }
    new Gauge({ name, help, aggregator, registers, collect });
  }
  addGauge(['btr_ready', '1 if every process reaches the database'], 'min', (backlog) => (backlog ? 1 : 0));
  for (const [field, about] of Object.entries(BACKLOG))
    addGauge(about, 'max', (backlog) => backlog?.[field] ?? 0);
  new Gauge({
    name: 'btr_code_budget_used_ratio',
    help: 'How much of a budget for sign-in codes is spent, from 0 to 1',
    labelNames: ['channel', 'period'],
    aggregator: 'max',
    registers,
    async collect() {
      for (const { labels, ratio } of (await read())?.codeBudgets ?? []) this.set(labels, ratio);
    },
  });
}

/** One process's figures. Labels are endpoint names and outcomes only: never a person, place or address. */
export function createMetrics(platform) {
  const registry = new Registry();
  const registers = [registry];
  const read = createBacklogReader(platform);
  addDatabaseGauges(registers, read);
  new Gauge({ name: 'btr_processes', help: 'Server processes that answered', registers }).set(1);
  new Gauge({
    name: 'btr_resident_memory_bytes',
    help: 'Memory held by the server processes',
    registers,
    collect() {
      this.set(process.memoryUsage.rss());
    },
  });
  const requests = new Histogram({
    name: 'btr_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['endpoint', 'status'],
    buckets: SECONDS,
    registers,
  });
  const outgoing = new Counter({
    name: 'btr_outgoing_calls_total',
    help: 'Calls to the gateway, the mail server and the SMS hook',
    labelNames: ['call', 'outcome'],
    registers,
  });

  return {
    registry,
    tallyOf: addWorkMetrics(registers, { clock: platform.clock, readBacklog: read }),
    measure(http) {
      http.addHook('onResponse', (request, reply, done) => {
        const endpoint = request.routeOptions.schema?.operationId ?? 'other';
        requests.observe({ endpoint, status: reply.statusCode }, reply.elapsedTime / SECOND_MS);
        done();
      });
    },
    /** Gives `action` with its outcomes counted. They start at 0, so that an alert sees the first failure. */
    watch(call, action) {
      const [ok, failed] = ['ok', 'failed'].map((outcome) => outgoing.labels(call, outcome));
      [ok, failed].forEach((counter) => counter.inc(0));
      return async (...inputs) => {
        try {
          const result = await action(...inputs);
          ok.inc();
          return result;
        } catch (error) {
          failed.inc();
          throw error;
        }
      };
    },
  };
}
