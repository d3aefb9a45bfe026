import BuyTicketScreen from '../../screens/pass/BuyTicketScreen';
import CheckoutScreen from '../../screens/pass/CheckoutScreen';
import KeepRoutesOffline from '../../screens/pass/KeepRoutesOffline';
import MoveMoneyScreen from '../../screens/pass/MoveMoneyScreen';
import MyTicketsScreen from '../../screens/pass/MyTicketsScreen';
import PassScreen from '../../screens/pass/PassScreen';
import PaymentScreen from '../../screens/pass/PaymentScreen';
import PaymentsScreen from '../../screens/pass/PaymentsScreen';
import RouteDetailScreen from '../../screens/pass/RouteDetailScreen';
import RouteSearchScreen from '../../screens/pass/RouteSearchScreen';
import StatementScreen from '../../screens/pass/StatementScreen';
import TicketScreen from '../../screens/pass/TicketScreen';
import TopUpScreen from '../../screens/pass/TopUpScreen';

export default {
  tab: { name: 'Pass', path: 'pass', icon: 'wallet', label: 'pass.title', component: PassScreen },
  screens: {
    TopUp: { path: 'top-up', component: TopUpScreen },
    MoveMoney: { path: 'move', component: MoveMoneyScreen },
    Checkout: { path: 'checkout/:paymentId', component: CheckoutScreen },
    BuyTicket: { path: 'buy-ticket', component: BuyTicketScreen },
    MyTickets: { path: 'tickets', component: MyTicketsScreen },
    Ticket: { path: 'tickets/:ticketId', component: TicketScreen },
    Statement: { path: 'statement', component: StatementScreen },
    Payments: { path: 'payments', component: PaymentsScreen },
    Payment: { path: 'payments/:paymentId', component: PaymentScreen },
    Routes: { path: 'routes', component: RouteSearchScreen },
    Route: { path: 'routes/:networkCode/:routeId', component: RouteDetailScreen },
  },
  Background: KeepRoutesOffline,
};
