import { DAY_MS, HOUR_MS, isTicketLive, MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { rowSweep } from '../../platform/background/index.js';
import { notify } from '../inbox/index.js';

/** A day's warning for a ticket that runs for days; an hour, or less, for a short one. */
export function reminderTime({ validFrom, validUntil }) {
  const lengthMs = validUntil - validFrom;
  return validUntil - (lengthMs > 2 * DAY_MS ? DAY_MS : Math.min(HOUR_MS, lengthMs / 4));
}

async function remindOfExpiry(work, ids) {
  const { rows: due } = await sql`
    update tickets set remind_at = null
    where id in (
      select id from tickets where id = any(${ids}) and remind_at <= ${toIso(work.now)} for no key update skip locked)
    returning *`.execute(work.db);
  const messages = due
    .filter((ticket) => isTicketLive(ticket, work.now))
    .map(({ id, userId, name, networkCode, validUntil, ridesLeft }) => ({
      userId,
      kind: 'ticket_expiring',
      data: { ticketId: id, name, networkCode, validUntil, ridesLeft },
    }));
  await notify(work, messages);
}

export const reminderSweep = rowSweep({
  name: 'ticket reminders',
  everyMs: MINUTE_MS,
  size: 500,
  key: { ticketId: 'id' },
  due: ({ db, now }) => db.selectFrom('tickets').select('id').where('remindAt', '<=', toIso(now)),
  handle: (call, due) =>
    call.transact((work) =>
      remindOfExpiry(
        work,
        due.map((ticket) => ticket.id),
      ),
    ),
});
