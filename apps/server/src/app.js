import { HOUR_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { accountFeature, addHeirs, createAuthenticator, createTokens } from './features/account/index.js';
import { boardingFeature } from './features/boarding/index.js';
import { communityFeature, findLinkedRunsWith } from './features/community/index.js';
import { drawersFeature } from './features/drawers/index.js';
import { eventsFeature } from './features/events/index.js';
import { exploreFeature } from './features/explore/index.js';
import { inboxFeature } from './features/inbox/index.js';
import { intentsFeature } from './features/intents/index.js';
import { ledgerFeature } from './features/ledger/index.js';
import { mediaFeature } from './features/media/index.js';
import { networksFeature } from './features/networks/index.js';
import { operationsFeature } from './features/operations/index.js';
import { passFeature } from './features/pass/index.js';
import { addPaymentPurposes, paymentsFeature } from './features/payments/index.js';
import { refundsFeature } from './features/refunds/index.js';
import { rewardsFeature } from './features/rewards/index.js';
import { linkedRuns, runsFeature } from './features/runs/index.js';
import { personalDataFeature } from './features/personalData/index.js';
import { forgetOldAttempts } from './platform/counting/attempts.js';
import { createJobStore } from './platform/background/index.js';
import { createHttpServer } from './platform/http/index.js';
import { sweepOfOldAnswers } from './platform/calls/oldAnswers.js';
import { createRealtime } from './platform/calls/realtime.js';
import { createCalls } from './platform/calls/work.js';

const FEATURES = [
  accountFeature,
  intentsFeature,
  ledgerFeature,
  inboxFeature,
  networksFeature,
  paymentsFeature,
  passFeature,
  drawersFeature,
  refundsFeature,
  boardingFeature,
  mediaFeature,
  communityFeature,
  eventsFeature,
  runsFeature,
  exploreFeature,
  rewardsFeature,
];

/**
 * Wires the features together without listening. A feature gives its `routes`, and any of `queues`, `sweeps`,
 * `invariants`, `paymentPurposes`, `qrCheckers`, `crowdFigures`, `eraseUser`, `exportUser`, `heirs` and
 * `plugins` (Fastify routes outside the endpoint table).
 */
export async function buildApp({ settings, database, clock, log, gateway, codeSenders }) {
  // These two are filled once the features exist.
  const [crowdFigures, queues] = [{}, new Map()];
  const realtime = await createRealtime({ database, log, crowdFigures });
  const jobStore = createJobStore({ database, clock, queues });
  const tokens = createTokens(settings.tokenSecret);
  const shared = { settings, log, tokens, gateway, codeSenders };
  const { newCall, transact } = createCalls({ database, clock, realtime, jobStore, shared });

  const features = FEATURES.map((createFeature) => createFeature({ settings, transact }));
  const merged = (part) => Object.assign({}, ...features.map((feature) => feature[part]));
  const listed = (part) => features.flatMap((feature) => feature[part] ?? []);
  const invariants = merged('invariants');
  features.push(
    personalDataFeature({ erasers: listed('eraseUser'), exporters: listed('exportUser') }),
    operationsFeature({ invariants, qrCheckers: merged('qrCheckers') }),
  );
  for (const queue of listed('queues')) queues.set(queue.name, queue);
  Object.assign(crowdFigures, merged('crowdFigures'));
  addPaymentPurposes(merged('paymentPurposes'));
  addHeirs(merged('heirs'));
  findLinkedRunsWith(linkedRuns);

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
  return { http, realtime, newCall, sweeps, queues, jobStore, invariants };
}
