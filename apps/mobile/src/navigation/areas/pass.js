export default {
  tab: { name: 'Pass', path: 'pass', icon: 'wallet', label: 'pass.title' },
  screens: {
    TopUp: { path: 'top-up' },
    MoveMoney: { path: 'move' },
    Checkout: { path: 'checkout/:paymentId' },
    BuyTicket: { path: 'buy-ticket' },
    MyTickets: { path: 'tickets' },
    Ticket: { path: 'tickets/:ticketId' },
    Statement: { path: 'statement' },
    Payments: { path: 'payments' },
    Payment: { path: 'payments/:paymentId' },
    PassHelp: { path: 'fares' },
    Routes: { path: 'routes' },
    Route: { path: 'routes/:networkCode/:routeId' },
  },
};
