import { setTimeout as sleep } from 'node:timers/promises';
import { byWeight } from '../../apps/server/test/support/dice.js';

async function restart(server) {
  await server.kill();
  await server.start();
}

/** Each breaks something and mends it, as a supervisor would. Nothing helps a running server recover. */
export const INJECTIONS = {
  'server killed': { weight: 11, run: ({ servers }, dice) => restart(dice.pick(servers)) },
  'PostgreSQL crashed': {
    weight: 3,
    async run({ postgres }) {
      await postgres.crash();
      await postgres.start();
    },
  },
  'everything killed': {
    weight: 1,
    async run({ postgres, servers }) {
      await Promise.all([postgres.crash(), ...servers.map((server) => server.kill())]);
      await postgres.start();
      await Promise.all(servers.map((server) => server.start()));
    },
  },
  'PostgreSQL hung': {
    weight: 1,
    async run({ postgres }) {
      postgres.freeze();
      await sleep(5000);
      postgres.thaw();
    },
  },
  'connections cut': {
    weight: 2,
    run: ({ query }) =>
      query(`select pg_terminate_backend(pid) from pg_stat_activity
             where backend_type = 'client backend' and pid <> pg_backend_pid() and state <> 'idle'`),
  },
  'server paused': {
    weight: 1,
    async run({ servers }, dice) {
      const server = dice.pick(servers);
      server.pause();
      await sleep(dice.between(500, 6000));
      server.resume();
    },
  },
  'gateway failing': {
    weight: 1,
    async run({ gateway }, dice) {
      gateway.interfere = () => dice.pick([503, 'drop']);
      await sleep(1500);
      gateway.interfere = () => null;
    },
  },
};

/** `count` names in a random order: one of each kind first, and then by weight. */
export function planInjections(dice, count) {
  const weights = Object.entries(INJECTIONS).map(([name, { weight }]) => [name, weight]);
  const [kinds, deck] = [Object.keys(INJECTIONS), byWeight(Object.fromEntries(weights))];
  const names = Array.from({ length: count }, (_, index) => kinds[index] ?? deck[index % deck.length]);
  return dice.shuffled(names);
}
