import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@bus-ticket-running/rules';
import { step } from '../support/run.js';
import { CHECKS, MONEY_AGREES } from './checks.js';
import { createDice } from '../../apps/server/test/support/dice.js';
import { INJECTIONS, planInjections } from './injections.js';
import { createJournal } from './journal.js';
import { createNetwork } from './network.js';
import { PLANTS } from './plants.js';
import { liveAsRider } from './rider.js';
import { openShops, OPERATIONS_A_SHOP } from './shops.js';
import { openSite } from './site.js';

const RIDERS_AT_ONCE = 48;
// A refund whose sender was killed is sent again after a minute.
const SETTLES_WITHIN_MS = 150 * SECOND_MS;
const EXAMPLES_SHOWN = 3;

async function until(isSo, everyMs = 5) {
  while (!(await isSo())) await sleep(everyMs);
}

/** A long run outlasts an access token. A renewal that meets a fault is made up for by the next. */
async function keepAdminSignedIn(site) {
  const { session } = await site.admin();
  const renew = async () => Object.assign(session, (await site.admin().catch(() => null))?.session);
  setInterval(renew, MINUTE_MS).unref();
  return session;
}

/** Each fault gets an equal share of the operations, and strikes while that share is under way. */
async function runLoad(site, journal, { seed, faults, operations, plant }) {
  const { shops, buses } = await openShops(site, operations);
  for (const statement of plant?.statements ?? []) await site.query(statement);
  const adminSession = await keepAdminSignedIn(site);
  let [allowed, begun, riders] = [0, 0, 0];
  const shop = () => shops[Math.floor((begun - 1) / OPERATIONS_A_SHOP)];
  const world = { site, journal, buses, shop, adminSession, network: createNetwork(site, journal) };

  async function takeTurn() {
    while (begun === allowed && begun < operations) await sleep(20);
    return begun < operations && ++begun > 0;
  }
  async function ride() {
    while (await liveAsRider(world, createDice(seed, 'rider', riders++), takeTurn));
  }
  async function inject() {
    for (const [index, name] of planInjections(createDice(seed, 'plan'), faults).entries()) {
      const [dice, before] = [createDice(seed, 'fault', index), allowed];
      allowed = Math.ceil(((index + 1) * operations) / faults);
      const strikeAt = before + ((allowed - before) * dice.between(20, 70)) / 100;
      await until(() => journal.answered >= strikeAt);
      await INJECTIONS[name].run(site, dice);
      journal.count('faults', name);
      if ((index + 1) % 10 === 0) console.error(`  ${index + 1} faults, ${journal.answered} operations`);
    }
  }
  await Promise.all([inject(), ...Array.from({ length: RIDERS_AT_ONCE }, ride)]);
}

/** Waits for the servers to find lost webhooks and send refunds, by their own timers. */
function settle(site, withinMs) {
  const deadline = Date.now() + withinMs;
  return until(
    async () => (await CHECKS[MONEY_AGREES](site).next()).done || Date.now() > deadline,
    SECOND_MS,
  );
}

function report({ tallies, answered, unavailableCount, slowestUnavailableMs, problems }) {
  const total = (tally) => [...tally.values()].reduce((sum, count) => sum + count, 0);
  console.log(`\n${answered} operations were answered`);
  for (const [title, tally] of Object.entries(tallies)) {
    const parts = [...tally].sort((a, b) => b[1] - a[1]).map(([name, count]) => `${name} ${count}`);
    console.log(`${title}: ${total(tally)} (${parts.join(', ')})`);
  }
  console.log(`503s: ${unavailableCount}, the slowest after ${Math.round(slowestUnavailableMs)} ms\n`);
  for (const check of new Set([...Object.keys(CHECKS), ...problems.keys()])) {
    const found = problems.get(check);
    console.log(found ? `✗ ${check}: ${found.length} problems` : `✓ ${check}`);
    found?.slice(0, EXAMPLES_SHOWN).forEach((detail) => console.log(`    ${detail}`));
  }
}

async function judge({ plant, ...options }) {
  const site = await step('Starting PostgreSQL, a gateway and two servers', openSite);
  const journal = createJournal();
  await step('Load and faults', () => runLoad(site, journal, { plant, ...options }), { live: true });
  await step('Letting payments settle', () => settle(site, plant ? 10 * SECOND_MS : SETTLES_WITHIN_MS));
  for (const [check, findProblems] of Object.entries(CHECKS)) {
    for await (const detail of findProblems(site, journal)) journal.problem(check, detail);
  }
  await Promise.all(site.servers.map((server) => server.kill()));
  report(journal);
  return journal.problems;
}

/** Throws unless every check holds or, with a `plant`, unless its check fails. */
export async function runTrial({ minutes, ...options }) {
  const { seed } = options;
  const plant = PLANTS[options.plant];
  if (options.plant && !plant) throw new Error(`Choose a --plant from: ${Object.keys(PLANTS).join(', ')}.`);
  console.log(`Seed ${seed}`);
  const problems = await Promise.race([judge({ ...options, plant }), sleep(minutes * MINUTE_MS)]);
  if (!problems) throw new Error(`Seed ${seed} did not end in ${minutes} minutes.`);
  if (!plant && problems.size > 0) throw new Error(`Seed ${seed} broke ${problems.size} checks.`);
  if (plant && !problems.has(plant.caughtBy)) throw new Error('The planted defect went unnoticed.');
  if (plant) console.log('\nThe planted defect was caught, as it must be.');
}
