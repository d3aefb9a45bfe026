import { DAY_MS, HOUR_MS } from './time.js';

export const MAX_START_AHEAD_DAYS = 30;

const isCancelled = (ticket) => ticket.status === 'refunded' || ticket.status === 'withdrawn';

/** Expiry is worked out from the time, never stored: a queued scan is judged at an earlier moment. */
export function ticketStatus(ticket, at) {
  if (isCancelled(ticket)) return ticket.status;
  if (ticket.ridesLeft === 0) return 'used';
  return at >= Date.parse(ticket.validUntil) ? 'expired' : 'active';
}

/** It covers rides at this time, or will once it starts. */
export const isTicketLive = (ticket, at) => ticketStatus(ticket, at) === 'active';

export function ticketPhase(ticket, at) {
  if (!isTicketLive(ticket, at)) return 'past';
  return at < Date.parse(ticket.validFrom) ? 'upcoming' : 'active';
}

/** A chosen start that has passed by the time the money arrives becomes the moment of payment. */
export function ticketValidity({ validHours, startsAt }, paidAt) {
  const validFrom = Math.max(paidAt, startsAt ? Date.parse(startsAt) : paidAt);
  return { validFrom, validUntil: validFrom + validHours * HOUR_MS };
}

/** A held day ticket that runs during part of this time. Tickets cover only their holder, so it is paid twice. */
export const findOverlappingDayTicket = (tickets, networkCode, { validFrom, validUntil }) =>
  tickets.find(
    (held) =>
      held.type === 'day' &&
      held.networkCode === networkCode &&
      Date.parse(held.validFrom) < validUntil &&
      validFrom < Date.parse(held.validUntil),
  );

export const isStartTooFar = (startsAt, now) => Date.parse(startsAt) > now + MAX_START_AHEAD_DAYS * DAY_MS;

/** Why a rider cannot refund this ticket, as a refusal code, or null if they can. */
export function whyNotRefundable(ticket, now) {
  if (isCancelled(ticket)) return 'already_refunded';
  if (ticket.paidWith === 'grant') return 'ticket_was_free';
  if (ticket.ridesTaken > 0) return 'ticket_used';
  return ticketStatus(ticket, now) === 'expired' ? 'ticket_expired' : null;
}

export const isOnOtherPhone = (ticket, deviceId) => ticket.deviceId !== null && ticket.deviceId !== deviceId;

/** When a day ticket may next change phones; null if it never has. */
export const nextMoveAt = (ticket) => (ticket.movedAt ? Date.parse(ticket.movedAt) + DAY_MS : null);

export function whyNotMovable(ticket, deviceId, now) {
  if (!isTicketLive(ticket, now)) return 'ticket_expired';
  if (!isOnOtherPhone(ticket, deviceId)) return 'ticket_already_here';
  return now < (nextMoveAt(ticket) ?? 0) ? 'ticket_moved_today' : null;
}
