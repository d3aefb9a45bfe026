import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const BEAT_MS = 500;
// Beats are counted, not timed, so that a pause of this process is not taken for the database's.
const SILENT_BEATS_ALLOWED = 7;
const RECONNECT_MS = 250;

/** Keeps asking, and cuts a connection that has stopped answering. */
function checkPulse(client) {
  let silentBeats = 0;
  const beats = setInterval(() => {
    if (silentBeats === SILENT_BEATS_ALLOWED) return client.connection.stream.destroy();
    silentBeats += 1;
    if (silentBeats === 1)
      client.query('select').then(
        () => (silentBeats = 0),
        () => {},
      );
  }, BEAT_MS);
  client.once('end', () => clearInterval(beats));
}

/**
 * One connection beside the pool, which listens for notifications and tells a database that is gone or
 * hangs from one that is only busy with a long report. It reconnects by itself.
 *
 * @param onLost called each time the connection is lost
 */
export async function openHeartbeatConnection(connection, { onLost, log }) {
  const channels = new Map();
  let client;
  let isUp = false;
  let isClosed = false;

  async function connect() {
    const next = (client = new pg.Client(connection));
    const cut = () => next.connection.stream.destroy();
    next.on('error', cut);
    next.on('notification', ({ channel, payload }) => channels.get(channel).onMessage(payload));
    try {
      await next.connect();
      checkPulse(next);
      for (const channel of channels.keys()) await next.query(`listen ${channel}`);
    } catch (error) {
      cut();
      throw error;
    }
    next.once('end', recover);
    isUp = true;
  }

  async function recover() {
    if (isClosed) return;
    isUp = false;
    log.error('Lost the database. Calls are answered 503 until it is back');
    onLost();
    while (!isUp && !isClosed) await connect().catch(() => sleep(RECONNECT_MS));
    if (isClosed) return;
    log.warn('The database is back');
    channels.forEach(({ onGap }) => onGap());
  }

  await connect();
  return {
    isUp: () => isUp,
    /** `onGap` says that messages may have been missed. */
    async listen(channel, handlers) {
      channels.set(channel, handlers);
      await client.query(`listen ${channel}`);
    },
    async close() {
      isClosed = true;
      if (isUp) await client.end();
      else client.connection.stream.destroy();
    },
  };
}
