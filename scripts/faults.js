import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { ensureDependencies } from './support/dependencies.js';
import { main } from './support/run.js';

const OPTIONS = {
  seed: { type: 'string', default: String(randomInt(1_000_000)) },
  faults: { type: 'string', default: '100' },
  operations: { type: 'string', default: '100000' },
  minutes: { type: 'string', default: '20' },
  plant: { type: 'string' },
};

await main(async () => {
  const { seed, plant, ...sizes } = parseArgs({ options: OPTIONS }).values;
  for (const [name, text] of Object.entries(sizes)) {
    if (!/^[1-9]\d{0,6}$/.test(text)) throw new Error(`--${name} must be a whole number above 0.`);
    sizes[name] = Number(text);
  }
  await ensureDependencies();
  const { runTrial } = await import('./faults/trial.js');
  await runTrial({ seed, plant, ...sizes });
});
// A run that gave up leaves riders retrying.
process.exit();
