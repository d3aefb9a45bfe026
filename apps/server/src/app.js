import { HOUR_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { accountFeature, createAuthenticator, createTokens, findDevices } from './features/account/index.js';
import { boardingFeature, collectOwedRides } from './features/boarding/index.js';
import { communityFeature } from './features/community/index.js';
import { eventsFeature } from './features/events/index.js';
import { exploreFeature } from './features/explore/index.js';
import { inboxFeature } from './features/inbox/index.js';
import { ledgerFeature } from './features/ledger/index.js';
import { mediaFeature } from './features/media/index.js';
import { networksFeature } from './features/networks/index.js';
import { operationsFeature } from './features/operations/index.js';
import { passFeature } from './features/pass/index.js';
import { paymentsFeature } from './features/payments/index.js';
import { rewardsFeature } from './features/rewards/index.js';
import { linkedRuns, runsFeature } from './features/runs/index.js';
import { settingsFeature } from './features/settings/index.js';
import { forgetOldAttempts } from './platform/attempts.js';
import { createJobStore } from './platform/background/index.js';
import { createHttpServer } from './platform/http/index.js';
import { sweepOfOldAnswers } from './platform/oldAnswers.js';
import { createRealtime } from './platform/realtime.js';
import { createTransact } from './platform/work.js';

const FEATURES = [
  accountFeature,
  ledgerFeature,
  inboxFeature,
  networksFeature,
  paymentsFeature,
  passFeature,
  boardingFeature,
  mediaFeature,
  communityFeature,
  eventsFeature,
  runsFeature,
  exploreFeature,
  rewardsFeature,
  settingsFeature,
  operationsFeature,
];

/**
 * Wires the features together without listening. A feature gives its `routes`, and any of `sweeps`,
 * `bookChecks`, `paymentPurposes`, `qrCheckers`, `glimpses`, `eraseUser`, `exportUser` and `plugins` (Fastify
 * routes outside the endpoint table).
 */
export async function buildApp({ settings, database, clock, log, gateway, codeSenders }) {
  const glimpses = {};
  const realtime = await createRealtime({ database, log, glimpses });
  const tokens = createTokens(settings.tokenSecret);
  // What every service finds on its `call` or `work`. Handlers passed this way keep imports from circling.
  const context = {
    settings,
    log,
    tokens,
    gateway,
    codeSenders,
    findDevices,
    linkedRuns,
    collectDebt: collectOwedRides,
  };
  const queues = new Map();
  const jobStore = createJobStore({ database, clock, queues });
  const transact = createTransact({ database, clock, realtime, jobStore, context });
  const newCall = (extras) => ({
    db: database.db,
    now: clock.now(),
    transact: (action) => transact(action, extras),
    ...context,
    ...extras,
  });

  const features = FEATURES.map((createFeature) => createFeature({ settings, transact }));
  const merged = (part) => Object.assign({}, ...features.map((feature) => feature[part]));
  const listed = (part) => features.flatMap((feature) => feature[part] ?? []);
  for (const queue of listed('queues')) queues.set(queue.name, queue);
  Object.assign(glimpses, merged('glimpses'));
  Object.assign(context, {
    paymentPurposes: merged('paymentPurposes'),
    qrCheckers: merged('qrCheckers'),
    bookChecks: merged('bookChecks'),
    // A feature may stand on those before it, so it lets go of a user first.
    erasers: listed('eraseUser').reverse(),
    exporters: listed('exportUser').reverse(),
  });

  const authenticate = createAuthenticator({ database, clock, tokens });
  const http = await createHttpServer({
    settings,
    clock,
    log,
    realtime,
    tokens,
    authenticate,
    newCall,
    handlers: merged('routes'),
  });
  for (const plugin of listed('plugins')) await http.register(plugin);

  const sweeps = [
    ...listed('sweeps'),
    { name: 'old attempts', everyMs: HOUR_MS, run: forgetOldAttempts },
    sweepOfOldAnswers(),
    { name: 'database upkeep', everyMs: 5 * MINUTE_MS, run: database.maintain },
  ];
  return { http, realtime, newCall, sweeps, queues, jobStore };
}
