import { toIso } from '@bus-ticket-running/rules';
import { findSubjects, subjectIdOf } from './auditSubjects.js';
import { newId } from '../ids.js';

// The log is kept for good, so it names people by id only and holds no secret.
const UNLOGGED = new Set(['password', 'identifier', 'email', 'proxyName', 'qr', 'claimCode', 'file']);

/** For an action that deletes its record, which the log could not look up afterwards. */
export async function withSubject({ db }, input) {
  const id = subjectIdOf(input);
  return id ? { ...input, subject: (await findSubjects(db, [id])).get(id) } : input;
}

export function recordOperatorAction(work, action, input, reply) {
  const logged = Object.fromEntries(Object.entries(input).filter(([name]) => !UNLOGGED.has(name)));
  if (input.password) logged.passwordSet = true;
  return work.db
    .insertInto('auditLog')
    .values({
      id: newId(),
      operatorId: work.caller.id,
      action,
      input: JSON.stringify({ ...logged, resultId: reply?.id ?? reply?.user?.id }),
      createdAt: toIso(work.now),
    })
    .execute();
}
