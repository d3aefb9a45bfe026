import { DAY_MS, HOUR_MS, ticketStatus, toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { notify } from '../inbox/index.js';

const SWEEP_SIZE = 500;

/** A day's warning for a ticket that runs for days; an hour, or less, for a short one. */
export function reminderTime({ validFrom, validUntil }) {
  const lengthMs = validUntil - validFrom;
  return validUntil - (lengthMs > 2 * DAY_MS ? DAY_MS : Math.min(HOUR_MS, lengthMs / 4));
}

export const remindOfExpiry = (call) =>
  call.transact(async (work) => {
    const { rows: due } = await sql`
      update tickets set remind_at = null
      where id in (
        select id from tickets where remind_at <= ${toIso(work.now)} limit ${SWEEP_SIZE} for no key update skip locked)
      returning *`.execute(work.db);
    const messages = due
      .filter((ticket) => ticketStatus(ticket, work.now) === 'active')
      .map(({ id, userId, name, networkCode, validUntil, ridesLeft }) => ({
        userId,
        kind: 'ticket_expiring',
        data: { ticketId: id, name, networkCode, validUntil, ridesLeft },
      }));
    await notify(work, messages);
    return due.length === SWEEP_SIZE;
  });
