import { transactional } from '../../platform/http/index.js';
import { listStatement, summariseStatement } from '../ledger/index.js';
import { passInvariants } from './invariants.js';
import { adjustBalance, endConcession, findRider, getRider, grantConcession } from './counter.js';
import { getPass, moveMoney } from './pass.js';
import { erasePass, exportPass } from './personalData.js';
import * as products from './products.js';
import { reminderSweep } from './reminders.js';
import { buyTicket, issuePaidTickets, refundOwnTicket, refundRiderTicket } from './ticketSales.js';
import { getTicket, listTickets, moveTicket } from './tickets.js';
import { checkCashTopUp, creditTopUps, refundTopUp, startTopUp, takeCashTopUp } from './topUps.js';

export { findConcessions } from './concessions.js';
export { faresRiddenOnGrant, grantDayTickets, withdrawGrantedTickets } from './grants.js';
export { getPass } from './pass.js';
export { findHeldTickets } from './personalData.js';
export { createFareProduct } from './products.js';
export { findLiveTickets, findTicket, presentTicket, returnTicketRide, takeTicketRides } from './tickets.js';
export { requireRoom, returnTopUp } from './topUps.js';

const forCaller = (service) => (call, input) => service(call, call.caller.id, input);
const forRider = (service) => (call, input) => service(call, input.userId, input);

export const passFeature = () => ({
  routes: {
    getPass: forCaller(getPass),
    startTopUp: transactional(startTopUp),
    moveMoney: transactional(moveMoney),
    listStatement: forCaller(listStatement),
    summariseStatement: forCaller(summariseStatement),
    listFareProducts: products.listFareProducts,
    buyTicket: transactional(buyTicket),
    listTickets: forCaller(listTickets),
    getTicket,
    refundTicket: transactional(refundOwnTicket),
    moveTicket: transactional(moveTicket),

    findRider: transactional(findRider),
    getRider,
    listRiderStatement: forRider(listStatement),
    listRiderTickets: forRider(listTickets),
    refundRiderTicket: transactional(refundRiderTicket),
    checkCashTopUp: transactional(checkCashTopUp),
    takeCashTopUp: transactional(takeCashTopUp),
    refundTopUp: transactional(refundTopUp),
    adjustBalance: transactional(adjustBalance),
    grantConcession: transactional(grantConcession),
    endConcession: transactional(endConcession),

    listAllFareProducts: products.listAllFareProducts,
    getFareProduct: products.getFareProduct,
    createFareProduct: transactional(products.createFareProduct),
    updateFareProduct: transactional(products.updateFareProduct),
    schedulePrice: transactional(products.schedulePrice),
    cancelPrice: transactional(products.cancelPrice),
  },
  paymentPurposes: { topup: { onPaid: creditTopUps }, ticket: { onPaid: issuePaidTickets } },
  sweeps: [reminderSweep],
  invariants: passInvariants,
  eraseUser: erasePass,
  exportUser: exportPass,
});
