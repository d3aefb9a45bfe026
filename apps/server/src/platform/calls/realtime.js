import { sql } from 'kysely';
import { Outage } from '../errors/outage.js';

const CHANNEL = 'stale';
const EVERYONE = '*';
// NOTIFY takes 8,000 bytes, and a line is under 150.
const LINES_PER_NOTIFY = 50;
const PERSONAL_DELAY_MS = 50;
// Thousands may watch one event: they hear of it once in this time, however often it changes.
const SHARED_DELAY_MS = 1000;
const RETRY_MS = 1000;
// A crowd is told at once, and asked to come back for the news at 100 phones a second for each process.
const CROWD = 100;
const REFETCH_GAP_MS = 10;

export const watchersOf = (resource, id) => `${resource}/${id}`;

/**
 * Carries "this went stale" through the database to the sockets of every server.
 *
 * @param crowdFigures by resource, `(db, id)` for the few figures that a crowd should not have to wait for
 */
export async function createRealtime({ database, log, crowdFigures }) {
  const listeners = new Map();

  async function forCrowd(news, size) {
    const figures = await crowdFigures[news.resource]?.(database.db, news.id).catch((err) => {
      log.warn({ err }, 'A crowd was told of a change without its figures');
    });
    return { ...news, ...figures, withinMs: size * REFETCH_GAP_MS };
  }

  async function tell(audience, news) {
    const hearers = listeners.get(audience);
    const message = hearers?.size > CROWD ? await forCrowd(news, hearers.size) : news;
    hearers?.forEach((listener) => listener(message));
  }

  await database.listen(CHANNEL, {
    onMessage(payload) {
      for (const line of payload.split('\n')) {
        const [audience, resource, id] = line.split(' ');
        tell(audience, { type: 'stale', resource, id });
      }
    },
    onGap: () => tell(EVERYONE, { type: 'ready' }),
  });

  // Sent after the commit, as NOTIFY inside it would make all commits queue. A crash between the two
  // loses only the hint: a phone also refetches when it reconnects or comes to the front.
  function createOutbox(delayMs) {
    const lines = new Set();
    let timer = null;
    let isClosed = false;
    function flush() {
      const all = [...lines];
      lines.clear();
      timer = null;
      const payloads = [];
      for (let start = 0; start < all.length; start += LINES_PER_NOTIFY)
        payloads.push(all.slice(start, start + LINES_PER_NOTIFY).join('\n'));
      sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`
        .execute(database.db)
        .catch((err) => {
          if (!(err instanceof Outage)) return log.warn({ err }, 'Could not say what went stale');
          all.forEach((line) => lines.add(line));
          if (!isClosed) timer ??= setTimeout(flush, RETRY_MS);
        });
    }
    return {
      add(...words) {
        lines.add(words.filter(Boolean).join(' '));
        timer ??= setTimeout(flush, delayMs);
      },
      close() {
        isClosed = true;
        clearTimeout(timer);
      },
    };
  }
  const personal = createOutbox(PERSONAL_DELAY_MS);
  const shared = createOutbox(SHARED_DELAY_MS);

  return {
    publish(news) {
      for (const { userId, resource, id } of news) {
        if (userId) personal.add(userId, resource, id);
        else shared.add(id ? watchersOf(resource, id) : EVERYONE, resource, id);
      }
    },
    /** The audience is a user's id, `watchersOf(…)` or, left out, everyone. Gives a way to stop. */
    subscribe(listener, audience = EVERYONE) {
      if (!listeners.has(audience)) listeners.set(audience, new Set());
      listeners.get(audience).add(listener);
      return () => {
        listeners.get(audience).delete(listener);
        if (listeners.get(audience).size === 0) listeners.delete(audience);
      };
    },
    close() {
      personal.close();
      shared.close();
    },
  };
}
