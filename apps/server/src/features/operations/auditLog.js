import { findSubjects, subjectIdOf } from '../../platform/audit/auditSubjects.js';
import { isAnyOf, paginate } from '../../platform/database/index.js';
import { nameOfUser } from '../../platform/database/userRows.js';

/** People's names are looked up as the log is read, so that a deleted account leaves none behind. */
async function nameSubjects(db, lines) {
  const subjects = await findSubjects(
    db,
    lines.flatMap(({ input }) => subjectIdOf(input) ?? []),
  );
  const named = lines.map(({ input: { subject, ...input }, ...line }) => ({
    ...line,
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
  return named.map((line) => ({ ...line, person: people.find(({ id }) => id === line.personId) ?? null }));
}

export async function listAuditLog({ db }, { operatorId, ...page }) {
  const lines = db
    .selectFrom('auditLog')
    .selectAll()
    .select(nameOfUser('operatorId').as('operatorName'))
    .$if(operatorId, (all) => all.where('operatorId', '=', operatorId));
  const { items, nextCursor } = await paginate(lines, page);
  return { items: await nameSubjects(db, items), nextCursor };
}
