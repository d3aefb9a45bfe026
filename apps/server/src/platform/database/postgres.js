import { Socket } from 'node:net';
import pg from 'pg';
import { Outage } from '../errors/outage.js';
import { StartupError } from '../errors/startupError.js';
import { openHeartbeatConnection } from './heartbeatConnection.js';
import { createPipelinedRunner } from './roundTrips.js';
import { createRunner, getTypeParser } from './statements.js';

const CONNECT_WITHIN_MS = 5000;
// The heartbeat ends this wait when the database is away, so it only sheds overload.
const POOL_WAIT_MS = 10_000;
const LOCK_WAIT_MS = 5000;
// Frees the locks of a server that froze or was cut off in the middle of a transaction.
const IDLE_IN_TRANSACTION_MS = 30_000;
// Connection trouble, no resources, a shutdown, failing storage; read-only, idle too long, a lock's wait.
const OUTAGE_CODES = /^(08|53|57|58|25006|25P03|55P03)/;

export async function connectPostgres({ url, poolSize, log }) {
  const connection = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
    lock_timeout: LOCK_WAIT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types: { getTypeParser },
    // Our queries fetch a few rows by key, where compiling or scanning only ever loses.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
  };

  const sockets = new Set();
  function newSocket() {
    const socket = new Socket().once('close', () => sockets.delete(socket));
    sockets.add(socket);
    return socket;
  }
  const onLost = () => sockets.forEach((socket) => socket.destroy());
  const heartbeat = await openHeartbeatConnection(connection, { onLost, log }).catch((error) => {
    throw new StartupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });

  // Idle connections stay, or the first rush after a lull would have to sign in and plan everything again.
  const pool = new pg.Pool({
    ...connection,
    connectionTimeoutMillis: POOL_WAIT_MS,
    stream: newSocket,
    max: poolSize,
    idleTimeoutMillis: 0,
  });
  const broken = new WeakSet();
  const runners = new WeakMap();
  pool.on('connect', (client) => {
    runners.set(client, { ordinary: createRunner(client), pipelined: createPipelinedRunner(client) });
    client.on('error', () => broken.add(client));
  });
  pool.on('error', () => {});

  function runnerOn(client, isPipelined) {
    const run = runners.get(client)[isPipelined ? 'pipelined' : 'ordinary'];
    return (statement) =>
      run(statement).catch((error) => {
        if (client.connection.stream.destroyed || OUTAGE_CODES.test(error.code)) broken.add(client);
        throw broken.has(client) ? new Outage('The database did not finish', error) : error;
      });
  }

  return {
    async withConnection(action, { isPipelined = false } = {}) {
      if (!heartbeat.isUp()) throw new Outage('The database is away');
      const client = await pool.connect().catch((error) => {
        throw new Outage('No database connection is to be had', error);
      });
      try {
        // It may have gone while this call waited its turn.
        if (!heartbeat.isUp()) throw new Outage('The database is away');
        return await action(runnerOn(client, isPipelined));
      } finally {
        client.release(broken.has(client));
      }
    },
    listen: heartbeat.listen,
    /** The server's own autovacuum and checkpointer do this. */
    async maintain() {},
    async close() {
      await pool.end();
      await heartbeat.close();
    },
  };
}
