import { HOUR_MS, toIso } from '@bus-ticket-running/rules';
import { countAttempt } from '../../platform/counting/attempts.js';
import { paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { listsOfUser } from '../../platform/database/userRows.js';
import { settingThatMutes } from './mutedKinds.js';

const MAX_UNREAD_COUNTED = 100;
const TESTS_ALLOWED = { limit: 20, windowMs: HOUR_MS };

const DELIVER = `
  insert into notifications (id, user_id, kind, data, created_at, read_at)
  select sent.id, users.id, kind, data, $2::timestamptz, case when setting = any(muted_kinds) then $2::timestamptz end
  from json_to_recordset($1) as sent (id uuid, "userId" uuid, kind text, data jsonb, setting text)
  join users on users.id = "userId"
  where users.id = any($3) and deleted_at is null`;

/**
 * Puts `{userId, kind, data}` messages in inboxes. The app words them in its reader's language.
 * A muted one arrives already read, and a deleted account gets none.
 */
export async function notify(work, messages) {
  if (messages.length === 0) return;
  const userIds = messages.map(({ userId }) => userId);
  userIds.forEach((userId) => work.markStale(userId, 'inbox'));
  const rows = messages.map(({ userId, kind, data }) => ({
    id: newId(),
    userId,
    kind,
    data,
    setting: settingThatMutes(kind),
  }));
  await work.db.send(DELIVER, [JSON.stringify(rows), toIso(work.now), userIds]);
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
  work.markStale(work.caller.id, 'inbox');
}

export async function sendTestNotification(call) {
  await countAttempt(call, `test notification ${call.caller.id}`, TESTS_ALLOWED);
  await call.transact((work) => notify(work, [{ userId: call.caller.id, kind: 'test', data: {} }]));
}

export const eraseInbox = ({ db }, userId) =>
  db.deleteFrom('notifications').where('userId', '=', userId).execute();

export const exportInbox = ({ db }, userId) =>
  listsOfUser(db, userId, { notifications: ['notifications', 'id, kind, data, read_at, created_at'] });
