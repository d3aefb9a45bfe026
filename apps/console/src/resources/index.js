import attractions from './attractions/index.js';
import audit from './audit/index.js';
import badges from './badges/index.js';
import bookingReport from './bookingReport/index.js';
import bookings from './bookings/index.js';
import books from './books/index.js';
import cashPayouts from './cashPayouts/index.js';
import checking from './checking/index.js';
import claims from './claims/index.js';
import drawers from './drawers/index.js';
import events from './events/index.js';
import failedWork from './failedWork/index.js';
import fares from './fares/index.js';
import finance from './finance/index.js';
import heldRuns from './heldRuns/index.js';
import moderation from './moderation/index.js';
import networks from './networks/index.js';
import operators from './operators/index.js';
import owedRides from './owedRides/index.js';
import payments from './payments/index.js';
import problems from './problems/index.js';
import products from './products/index.js';
import redemptions from './redemptions/index.js';
import refunds from './refunds/index.js';
import rewards from './rewards/index.js';
import riders from './riders/index.js';
import ridership from './ridership/index.js';
import routes from './routes/index.js';
import suspensions from './suspensions/index.js';
import takings from './takings/index.js';
import today from './today/index.js';
import validators from './validators/index.js';

/**
 * The console's pages, in menu order. Each resource gives:
 *
 * - `name`: its address, `#/<name>`, and `pages`: a component for each path under it
 * - `label`, `icon` and `group`: its place in the menu
 * - `needs`: an endpoint, or several; only roles that may call one see the resource
 * - `homeOf`: a role that lands here after signing in
 */
export const resources = [
  today,
  checking,
  riders,
  problems,
  owedRides,
  claims,
  suspensions,
  networks,
  routes,
  fares,
  products,
  validators,
  events,
  heldRuns,
  attractions,
  bookings,
  bookingReport,
  rewards,
  redemptions,
  badges,
  moderation,
  payments,
  refunds,
  drawers,
  cashPayouts,
  takings,
  finance,
  ridership,
  books,
  operators,
  failedWork,
  audit,
];
