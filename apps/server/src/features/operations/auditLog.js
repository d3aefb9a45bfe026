import { findSubjects, subjectIdOf } from '../../platform/auditSubjects.js';
import { isAnyOf, paginate } from '../../platform/database/index.js';
import { nameOfUser } from '../../platform/userRows.js';

/** People's names are looked up as the log is read, so that a deleted account leaves none behind. */
async function nameSubjects(db, entries) {
  const subjects = await findSubjects(
    db,
    entries.flatMap(({ input }) => subjectIdOf(input) ?? []),
  );
  const named = entries.map(({ input: { subject, ...input }, ...entry }) => ({
    ...entry,
    input,
    recordName: null,
    ...(subject ?? subjects.get(subjectIdOf(input))),
  }));
  const personIds = named.flatMap(({ personId }) => personId ?? []);
  const people = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'role'])
    .where(isAnyOf('id', personIds))
    .execute();
  return named.map((entry) => ({ ...entry, person: people.find(({ id }) => id === entry.personId) ?? null }));
}

export async function listAuditLog({ db }, { operatorId, ...page }) {
  const entries = db
    .selectFrom('auditLog')
    .selectAll()
    .select(nameOfUser('operatorId').as('operatorName'))
    .$if(operatorId, (all) => all.where('operatorId', '=', operatorId));
  const { items, nextCursor } = await paginate(entries, page);
  return { items: await nameSubjects(db, items), nextCursor };
}
