/**
 * What the one checkout needs to know of each purpose. An area that takes payments adds its line.
 *
 * - `words`: the wording's key that holds `name`, `paidTitle`, `paidMessage` and, with `paidTarget`, `paidAction`
 * - `holdsPlace(payment)`: giving up the payment frees a place for someone else
 * - `paidTarget(payment)`, `retryTarget(payment)`: the arguments of `navigate` once it is paid, or to start over.
 *   Without one, the checkout closes to the screen that led to it.
 */
const PURPOSES = {
  topup: {
    icon: 'add-circle-outline',
    words: 'pass.purposes.topup',
    retryTarget: ({ networkCode, amountIdr }) => ['TopUp', { networkCode, amountIdr }],
  },
  ticket: {
    icon: 'ticket-outline',
    words: 'pass.purposes.ticket',
    paidTarget: ({ refId }) => ['Ticket', { ticketId: refId }],
    retryTarget: ({ networkCode, terms }) => [
      'BuyTicket',
      { networkCode, fareProductId: terms?.fareProductId },
    ],
  },
  attraction: {
    icon: 'compass-outline',
    words: 'explore.purpose',
    holdsPlace: () => true,
    paidTarget: ({ refId }) => ['MyTickets', { bookingId: refId }],
    retryTarget: ({ terms }) => terms && ['BookVisit', terms],
  },
  event: {
    icon: 'ribbon-outline',
    words: 'events.purpose',
    holdsPlace: ({ terms }) => !terms?.usesOffer,
    paidTarget: ({ refId }) => ['Entry', { registrationId: refId }],
    retryTarget: ({ terms }) =>
      terms && ['Register', { eventId: terms.eventId, categoryCode: terms.categoryCode }],
  },
};

const OTHER = { icon: 'card-outline', words: 'pass.purposes.other' };

export const purposeOf = (payment) => PURPOSES[payment.purpose] ?? OTHER;
