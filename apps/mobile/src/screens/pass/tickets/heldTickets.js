import { bookingPhase, ticketPhase } from '@bus-ticket-running/rules';
import BookingCard from '../../explore/BookingCard';
import TicketCard from './TicketCard';

/** Bus tickets, then attraction bookings, that the clock puts in this phase. */
export const heldInPhase = ({ tickets = [], bookings = [] }, phase, now) => [
  ...tickets.filter((ticket) => ticketPhase(ticket, now) === phase),
  ...bookings.filter((booking) => bookingPhase(booking, now) === phase),
];

export const HeldCard = ({ held, now }) =>
  held.visitDate ? <BookingCard booking={held} now={now} /> : <TicketCard ticket={held} now={now} />;
