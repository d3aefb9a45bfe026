import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { NIL as BEFORE_ALL_IDS } from 'uuid';
import { newId } from '../../platform/ids.js';
import { notify } from '../inbox/index.js';
import { entryMessage, isLive, lockEntries } from './entries.js';
import { settleFreeRides } from './freeRides.js';
import { cancelEntries } from './lifeCycle.js';
import { rewardResults } from './results/points.js';

// Work on thousands of entrants goes in short transactions, so that none of them waits long at a bus door.
const CHUNK_SIZE = 200;
const STARTED_AT_ONCE = 10;

const stillLive = (entries) => entries.filter((entry) => entry.status !== 'cancelled');

function tell(work, entries, { kind, ...data }) {
  return notify(
    work,
    stillLive(entries).map((entry) => entryMessage(entry, kind, data)),
  );
}

/** `byCategory` holds the new facts for each category that the change touches. */
function tellOfChange(work, entries, { kind, byCategory, message = null, fullRefundUntil = null }) {
  const isAffected = (entry) =>
    byCategory[entry.categoryId] && !(kind === 'event_pack_changed' && entry.packCollectedAt);
  const toMessage = (entry) =>
    entryMessage(entry, kind, {
      ...byCategory[entry.categoryId],
      message,
      fullRefundUntil: entry.feeIdr > 0 ? fullRefundUntil : null,
    });
  return notify(work, stillLive(entries).filter(isAffected).map(toMessage));
}

async function refundEveryone(work, entries, { message }) {
  const live = stillLive(entries);
  await cancelEntries(work, live, 'event_cancelled', (entry) => entry.feeIdr);
  await notify(
    work,
    live.map((entry) => entryMessage(entry, 'event_cancelled', { refundIdr: entry.refundedIdr, message })),
  );
}

/** `run(work, entries, data)` gets locked entries, which may have changed since `reaches` chose them. */
const KINDS = {
  tell: { reaches: isLive, run: tell },
  change: { reaches: isLive, run: tellOfChange },
  cancel: { reaches: isLive, run: refundEveryone },
  rides: { reaches: isLive, run: settleFreeRides },
  results: { reaches: sql`is_result_new`, run: rewardResults },
};

/** The row is what is owed and how far it has got. A job with the same id works it off. */
export async function queueTask(work, { id: eventId }, kind, { data = {}, dueAt = 0 } = {}) {
  const task = { id: newId(), eventId, kind, data: JSON.stringify(data) };
  await work.db
    .insertInto('eventTasks')
    .values({ ...task, doneThroughId: BEFORE_ALL_IDS, dueAt: toIso(dueAt) })
    .execute();
  await work.enqueue(eventTaskQueue.name, [{ id: task.id, data: { eventId, kind }, dueAt }]);
}

/** Does a task's next chunk, and says whether more may be left. */
async function advance(work, taskId) {
  const { db } = work;
  // Nothing that holds a user's lock waits for a task's, so this one may come first.
  const task = await db
    .selectFrom('eventTasks')
    .selectAll()
    .where('id', '=', taskId)
    .forUpdate()
    .executeTakeFirst();
  if (!task) return false;

  const { reaches, run } = KINDS[task.kind];
  const chunk = await db
    .selectFrom('registrations')
    .select(['id', 'userId', 'eventId'])
    .where('eventId', '=', task.eventId)
    .where('id', '>', task.doneThroughId)
    .where(reaches)
    .orderBy('id')
    .limit(CHUNK_SIZE)
    .execute();
  await run(work, await lockEntries(work, chunk), task.data);

  const isDone = chunk.length < CHUNK_SIZE;
  const progress = isDone
    ? db.deleteFrom('eventTasks')
    : db.updateTable('eventTasks').set({ doneThroughId: chunk.at(-1).id });
  await progress.where('id', '=', taskId).execute();
  return !isDone;
}

export const dueTasks = ({ db, now }) =>
  db.selectFrom('eventTasks').select('id').where('dueAt', '<=', toIso(now)).orderBy('id');

/** After each chunk a task goes to the back of the queue, so a large event holds up no other. */
export const eventTaskQueue = {
  name: 'event-tasks',
  concurrency: 2,
  async run(call, { id }) {
    const hasMore = await call.transact((work) => advance(work, id));
    return hasMore ? { dueAt: call.now } : null;
  },
};

/** Does one chunk of each of an event's due tasks. Whatever is left, or fails, is left to their jobs. */
export async function startTasks(call, eventId) {
  const tasks = await dueTasks(call).where('eventId', '=', eventId).limit(STARTED_AT_ONCE).execute();
  for (const { id } of tasks) {
    await call
      .transact((work) => advance(work, id))
      .catch((err) => call.log.warn({ err, eventId }, 'An event task is left to its job'));
  }
}
