import { describeCourse } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { insertMany, updateMany } from '../../../platform/database/index.js';
import { newId } from '../../../platform/ids.js';
import { indexBy } from '../../../platform/lists.js';
import { openQuotas, removeQuotas, resizeQuota } from '../../../platform/counting/quota.js';
import { invalidField, Refusal } from '../../../platform/errors/refusal.js';
import { hasPlace, readTrackFile } from '../../../trackFiles/index.js';
import { categoryOf, findOwnEvent, lockOwnEvent } from '../events.js';

const MAX_COURSE_POINTS = 200_000;

/** Those that anyone has ever entered, or is waiting for. */
export async function findEnteredCategories(db, event) {
  const { rows } = await sql`
    select code from event_categories category
    where event_id = ${event.id} and (
      exists (select from registrations where event_id = ${event.id} and category_id = category.id)
      or exists (select from waiting_list where event_id = ${event.id} and category_id = category.id))`.execute(
    db,
  );
  return rows;
}

/** Makes the stored categories those of `event`. One that keeps its code keeps its entries and course. */
export async function saveCategories(db, event, stored) {
  const storedByCode = indexBy(stored, (category) => category.code);
  const [added, kept, quotas] = [[], [], []];
  for (const [position, category] of event.categories.entries()) {
    const { code, name = null, distanceM, feeIdr, startsAt, cutOffMinutes = null, quota } = category;
    const storedId = storedByCode.get(code)?.id;
    const id = storedId ?? newId();
    const row = { id, eventId: event.id, position, code, name, distanceM, feeIdr, startsAt, cutOffMinutes };
    (storedId ? kept : added).push(row);
    if (!storedId) quotas.push({ id, capacity: quota });
    else if (!(await resizeQuota(db, id, quota))) {
      throw invalidField(`categories.${position}.quota`, 'quota_below_taken');
    }
  }
  const dropped = stored.map(({ id }) => id).filter((id) => !kept.some((row) => row.id === id));
  await removeQuotas(db, dropped);
  await openQuotas(db, quotas);
  await insertMany(db, 'eventCategories', added);
  await updateMany(db, 'eventCategories', kept);
}

export async function setCourse(work, { id, categoryCode, course }) {
  const { id: categoryId } = categoryOf(await lockOwnEvent(work, id), categoryCode);
  await work.db.deleteFrom('courses').where('categoryId', '=', categoryId).execute();
  if (course) await insertMany(work.db, 'courses', [{ categoryId, course }]);
  work.broadcast('courses');
  work.broadcast('events', id);
  return course;
}

export async function uploadCourse(call, { id, categoryCode, file }) {
  await findOwnEvent(call, id);
  const { tracks = [] } = await readTrackFile(file, { maxPoints: MAX_COURSE_POINTS });
  const course = describeCourse(tracks.flatMap((track) => track.points).filter(hasPlace));
  if (!course) throw new Refusal('bad_course');
  return call.transact((work) => setCourse(work, { id, categoryCode, course }));
}
