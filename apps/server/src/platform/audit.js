import { toIso } from '@bus-ticket-running/rules';
import { newId } from './ids.js';

// The log is kept for good, so it names people by id only and holds no secret.
const UNLOGGED = new Set(['password', 'identifier', 'email', 'proxyName', 'qr', 'claimCode', 'file']);

export function recordOperatorAction(work, action, input, reply) {
  const logged = Object.fromEntries(Object.entries(input).filter(([name]) => !UNLOGGED.has(name)));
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
