import { HOUR_MS, isTicketLive, ticketPhase, ticketStatus, zoneOfNetwork } from '@bus-ticket-running/rules';

export const TICKET_ICONS = { single: 'ticket-outline', day: 'infinite-outline', multi: 'albums-outline' };

const TONES = {
  active: 'good',
  upcoming: 'info',
  used: 'soft',
  expired: 'soft',
  refunded: 'soft',
  withdrawn: 'bad',
};

/** Worked out from the server's clock, so that a ticket ends on time on a phone that is offline. */
export function stateOfTicket(ticket, now) {
  const state = ticketPhase(ticket, now) === 'upcoming' ? 'upcoming' : ticketStatus(ticket, now);
  return { state, tone: TONES[state], live: isTicketLive(ticket, now) };
}

/** `10 rides · valid 30 days` */
export function wordProduct({ rides, validHours }, t, format) {
  const length =
    validHours <= 24 ? t('common.hours', { count: validHours }) : format.span(validHours * HOUR_MS);
  const allowance = rides === null ? t('pass.tickets.unlimited') : t('pass.buy.rides', { count: rides });
  return `${allowance} · ${t('pass.buy.validFor', { length })}`;
}

export function wordRides(ticket, live, t) {
  if (!live)
    return t(ticket.ridesTaken > 0 ? 'pass.tickets.ridesTaken' : 'pass.tickets.unused', {
      count: ticket.ridesTaken,
    });
  return ticket.ridesLeft === null
    ? t('pass.tickets.unlimited')
    : t('pass.tickets.ridesLeft', { count: ticket.ridesLeft });
}

export function wordTime(ticket, now, t, format) {
  const zone = zoneOfNetwork(ticket.networkCode);
  const { state } = stateOfTicket(ticket, now);
  if (state === 'active')
    return t('pass.tickets.timeLeft', { left: format.span(Date.parse(ticket.validUntil) - now) });
  if (state === 'upcoming')
    return t('pass.tickets.startsAt', { time: format.dateTime(ticket.validFrom, zone) });
  return t('pass.tickets.boughtOn', { date: format.date(ticket.createdAt, zone) });
}
