import { toIso } from '@bus-ticket-running/rules';
import { isAnyOf, paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { indexBy } from '../../platform/lists.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { notify } from '../inbox/index.js';
import { tripMessage, tripsForOperators } from '../trips/index.js';
import { getTrip } from './history.js';
import { refundTrip } from './refunds.js';

const problems = (db) => db.selectFrom('tripProblems').selectAll();

async function withTrips(db, rows) {
  const found = await tripsForOperators(db)
    .where(
      isAnyOf(
        'id',
        rows.map((row) => row.tripId),
      ),
    )
    .execute();
  const byId = indexBy(found, (trip) => trip.id);
  return rows.map((row) => ({ ...row, trip: byId.get(row.tripId) }));
}

async function getProblem(db, id) {
  return (await withTrips(db, [orNotFound(await problems(db).where('id', '=', id).executeTakeFirst())]))[0];
}

export async function reportProblem(work, { id, kind, text }) {
  if ((await getTrip(work, { id })).problem) throw new Refusal('already_exists');
  const problem = { id: newId(), tripId: id, kind, text, status: 'open', createdAt: toIso(work.now) };
  await work.db.insertInto('tripProblems').values(problem).execute();
  work.markStale(work.caller.id, 'pass');
  return getTrip(work, { id });
}

export async function listProblems({ db }, { status, ...input }) {
  const page = await paginate(
    problems(db).$if(status, (all) => all.where('status', '=', status)),
    input,
  );
  return { ...page, items: await withTrips(db, page.items) };
}

export async function answerProblem(work, { id, reply, refund }) {
  await lockUsers(work, [(await getProblem(work.db, id)).trip.userId]);
  const { status, trip } = await getProblem(work.db, id);
  if (status !== 'open') throw new Refusal('already_answered');

  const wasRefunded = trip.status === 'refunded';
  if (refund && !wasRefunded) await refundTrip(work, { id: trip.id, reason: reply });
  await work.db
    .updateTable('tripProblems')
    .set({ status: refund || wasRefunded ? 'refunded' : 'answered', reply, answeredAt: toIso(work.now) })
    .where('id', '=', id)
    .execute();
  await notify(work, [tripMessage(trip, 'problem_answered', { reply })]);
  work.markStale(trip.userId, 'pass');
  return getProblem(work.db, id);
}
