import { HOUR_MS, toIso } from '@bus-ticket-running/rules';
import { countAttempt } from '../../platform/attempts.js';
import { insertMany, paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';

const MAX_UNREAD_COUNTED = 100;
const TESTS_ALLOWED = { limit: 20, windowMs: HOUR_MS };

/** Puts `{userId, kind, data}` messages in inboxes. The app words them in its reader's language. */
export function notify(work, messages) {
  const createdAt = toIso(work.now);
  messages.forEach(({ userId }) => work.announce(userId, 'inbox'));
  const rows = messages.map(({ userId, kind, data }) => ({ id: newId(), userId, kind, data, createdAt }));
  return insertMany(work.db, 'notifications', rows);
}

const inboxOf = ({ db, caller }) => db.selectFrom('notifications').where('userId', '=', caller.id);

export const listNotifications = (call, page) => paginate(inboxOf(call).selectAll(), page);

export async function countUnread(call) {
  const unread = await inboxOf(call)
    .select('id')
    .where('readAt', 'is', null)
    .limit(MAX_UNREAD_COUNTED)
    .execute();
  return { count: unread.length };
}

export async function markRead(work, { throughId }) {
  await work.db
    .updateTable('notifications')
    .set({ readAt: toIso(work.now) })
    .where('userId', '=', work.caller.id)
    .where('readAt', 'is', null)
    .where('id', '<=', throughId)
    .execute();
  work.announce(work.caller.id, 'inbox');
}

export async function sendTestNotification(call) {
  await countAttempt(call, `test notification ${call.caller.id}`, TESTS_ALLOWED);
  await call.transact((work) => notify(work, [{ userId: call.caller.id, kind: 'test', data: {} }]));
}
