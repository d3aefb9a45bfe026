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
const TASKS_AT_ONCE = 10;

const stillLive = (entries) => entries.filter((entry) => entry.status !== 'cancelled');

function tell(work, entries, { kind, ...data }) {
  return notify(
    work,
    stillLive(entries).map((entry) => entryMessage(entry, kind, data)),
  );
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
  cancel: { reaches: isLive, run: refundEveryone },
  rides: { reaches: isLive, run: settleFreeRides },
  results: { reaches: sql`is_result_new`, run: rewardResults },
};

export function queueTask({ db }, event, kind, { data = {}, dueAt = 0 } = {}) {
  const task = { id: newId(), eventId: event.id, kind, data: JSON.stringify(data) };
  return db
    .insertInto('eventTasks')
    .values({ ...task, doneThroughId: BEFORE_ALL_IDS, dueAt: toIso(dueAt) })
    .execute();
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

/** One chunk of each due task, of one event or of all. One that fails is tried again and holds up no other. */
export async function advanceTasks(call, eventId) {
  const tasks = await dueTasks(call)
    .$if(eventId, (all) => all.where('eventId', '=', eventId))
    .limit(TASKS_AT_ONCE)
    .execute();
  let hasMore = false;
  for (const { id } of tasks) {
    try {
      const isUnfinished = await call.transact((work) => advance(work, id));
      hasMore ||= isUnfinished || tasks.length === TASKS_AT_ONCE;
    } catch (err) {
      call.log.error({ err, taskId: id }, 'An event task will be tried again');
    }
  }
  return hasMore;
}
