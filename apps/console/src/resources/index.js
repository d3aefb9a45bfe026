import audit from './audit/index.js';
import books from './books/index.js';
import checking from './checking/index.js';
import { communityResources } from './communityResources.js';
import events from './events/index.js';
import { exploreResources } from './exploreResources.js';
import fares from './fares/index.js';
import finance from './finance/index.js';
import networks from './networks/index.js';
import operators from './operators/index.js';
import owedRides from './owedRides/index.js';
import payments from './payments/index.js';
import problems from './problems/index.js';
import products from './products/index.js';
import { rewardsResources } from './rewardsResources.js';
import riders from './riders/index.js';
import ridership from './ridership/index.js';
import routes from './routes/index.js';
import { runsResources } from './runsResources.js';
import { settingsResources } from './settingsResources.js';
import today from './today/index.js';
import validators from './validators/index.js';

/**
 * The console's pages, in menu order. Each resource gives:
 *
 * - `name`: its address, `#/<name>`, and `pages`: a component for each path under it
 * - `label`, `icon` and `group`: its place in the menu
 * - `needs`: an endpoint; only roles that may call it see the resource
 * - `homeOf`: a role that lands here after signing in
 */
export const resources = [
  today,
  checking,
  riders,
  problems,
  owedRides,
  ...settingsResources,
  networks,
  routes,
  fares,
  products,
  validators,
  events,
  ...runsResources,
  ...exploreResources,
  ...rewardsResources,
  ...communityResources,
  payments,
  finance,
  ridership,
  books,
  operators,
  audit,
];
