import { QR_KINDS, writeQr } from '@bus-ticket-running/contract';
import {
  isOnOtherPhone,
  isTicketLive,
  nextMoveAt,
  ticketPhase,
  ticketStatus,
  toIso,
  whyNotMovable,
  whyNotRefundable,
} from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { compiledOnce, insertMany, isAnyOf, paginate, updateMany } from '../../platform/database/index.js';
import { newId, newToken } from '../../platform/ids.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { reminderTime } from './reminders.js';

const tickets = (db) => db.selectFrom('tickets').selectAll();

const selectEndingAfter = compiledOnce((db, userIds, at) =>
  tickets(db)
    .where(isAnyOf('userId', userIds))
    .where('validUntil', '>=', at)
    .orderBy('validUntil')
    .orderBy('id'),
);

/** Tickets that could still cover a ride at or after `at`, the first to expire first. */
export const findLiveTickets = async (db, userIds, at) =>
  (await selectEndingAfter(db, userIds, toIso(at))).filter((ticket) => isTicketLive(ticket, at));

/** By `{id}`, `{token}` or either with a `userId`. */
export const findTicket = (db, match) =>
  tickets(db)
    .where((where) => where.and(match))
    .executeTakeFirst();

export function presentTicket({ now, caller }, ticket) {
  const whyNot = whyNotRefundable(ticket, now);
  const isHolder = caller.id === ticket.userId;
  return {
    ...ticket,
    status: ticketStatus(ticket, now),
    phase: ticketPhase(ticket, now),
    qrToken: writeQr(QR_KINDS.ticket, ticket.token),
    onOtherPhone: isHolder && isOnOtherPhone(ticket, caller.deviceId),
    canMove: isHolder && whyNotMovable(ticket, caller.deviceId, now) === null,
    nextMoveAt: nextMoveAt(ticket) && toIso(nextMoveAt(ticket)),
    canRefund: whyNot === null,
    whyNotRefundable: whyNot,
  };
}

async function isInPhase({ db, now }, userId, phase) {
  const live = await findLiveTickets(db, [userId], now);
  const isOneOf = (some) =>
    isAnyOf(
      'id',
      some.map((ticket) => ticket.id),
    );
  if (phase === 'past') return sql`not (${isOneOf(live)})`;
  return isOneOf(live.filter((ticket) => ticketPhase(ticket, now) === phase));
}

export async function listTickets(call, userId, { phase, ...page }) {
  const own = tickets(call.db).where('userId', '=', userId);
  const query = phase ? own.where(await isInPhase(call, userId, phase)) : own;
  return paginate(query, page, { present: (ticket) => presentTicket(call, ticket) });
}

const findOwnTicket = async ({ db, caller }, id) =>
  orNotFound(await findTicket(db, { id, userId: caller.id }));

export const getTicket = async (call, { id }) => presentTicket(call, await findOwnTicket(call, id));

/** Each needs its holder, terms and how it was paid for, with `validFrom` and `validUntil` in milliseconds. */
export async function issueTickets(work, orders) {
  const rows = orders.map((order) => ({
    id: newId(),
    fareProductId: null,
    paymentId: null,
    grantRefId: null,
    ...order,
    status: 'active',
    token: newToken(),
    validFrom: toIso(order.validFrom),
    validUntil: toIso(order.validUntil),
    remindAt: toIso(reminderTime(order)),
    createdAt: toIso(work.now),
  }));
  await insertMany(work.db, 'tickets', rows);
  rows.forEach((ticket) => work.markStale(ticket.userId, 'pass'));
}

export async function moveTicket(work, { id }) {
  await lockUsers(work, [work.caller.id]);
  const whyNot = whyNotMovable(await findOwnTicket(work, id), work.caller.deviceId, work.now);
  if (whyNot) throw new Refusal(whyNot);
  await updateMany(work.db, 'tickets', [{ id, deviceId: work.caller.deviceId, movedAt: toIso(work.now) }]);
  work.markStale(work.caller.id, 'pass');
  return getTicket(work, { id });
}

/** Takes one ride from each `{ticket, deviceId}`. A day ticket stays with the first phone that boards. */
export const takeTicketRides = (db, rides) =>
  updateMany(
    db,
    'tickets',
    rides.map(({ ticket, deviceId }) => ({
      id: ticket.id,
      ridesTaken: ticket.ridesTaken + 1,
      deviceId: ticket.type === 'day' ? (ticket.deviceId ?? deviceId) : null,
    })),
  );

export const returnTicketRide = (db, ticketId) =>
  db
    .updateTable('tickets')
    .set({ ridesTaken: sql`rides_taken - 1` })
    .where('id', '=', ticketId)
    .execute();
