import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { parsers, toObjects } from './parsers.js';

const RELISTEN_MS = 1000;

/** Statements sent in one turn leave in one packet: the write costs more than the statement. */
function holdWritesThisTurn(socket) {
  if (socket.writableCorked) return;
  socket.cork();
  // A tick queued from a promise runs once every pending promise has.
  queueMicrotask(() => process.nextTick(() => socket.uncork()));
}

const statementNames = new Map();
function nameOf(text) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

export function connectPostgres({ url, poolSize, log }) {
  const connection = {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    types: { getTypeParser: (oid) => parsers[oid] ?? pg.types.getTypeParser(oid) },
    // Our queries fetch a few rows by key, where compiling or scanning only ever loses.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
  };
  // Pipelining sends a transaction's independent statements in one round trip. Idle connections stay,
  // or the first rush after a lull would have to sign in and plan everything again.
  const pool = new pg.Pool({ ...connection, max: poolSize, pipeline: true, idleTimeoutMillis: 0 });
  const warn = (err) => log.warn({ err }, 'Lost a database connection');
  pool.on('connect', (client) => client.on('error', warn));
  pool.on('error', () => {});

  const closing = new AbortController();
  let listener;

  async function listen(channel, { onMessage, onGap }) {
    const client = new pg.Client(connection);
    listener = client;
    client.on('error', warn);
    client.on('notification', ({ payload }) => onMessage(payload));
    client.once('end', () =>
      sleep(RELISTEN_MS, null, { signal: closing.signal })
        .then(() => listen(channel, { onMessage, onGap }))
        .then(onGap, () => {}),
    );
    await client.connect();
    await client.query(`listen ${channel}`);
  }

  return {
    async withConnection(action) {
      const client = await pool.connect();
      try {
        return await action(async (text, values, isFixed) => {
          holdWritesThisTurn(client.connection.stream);
          const result = await client.query({
            text,
            values,
            rowMode: 'array',
            name: isFixed ? nameOf(text) : undefined,
          });
          return { rows: toObjects(result), count: result.rowCount ?? 0 };
        });
      } finally {
        client.release();
      }
    },
    listen,
    /** The server's own autovacuum and checkpointer do this. */
    async maintain() {},
    async close() {
      closing.abort();
      await Promise.all([pool.end(), listener?.end()]);
    },
  };
}
