import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const projectRoot = fileURLToPath(new URL('../..', import.meta.url));

const PROGRESS_EVERY_MS = 15_000;

/** Runs a program to its end and returns what it printed. `live` shows the output instead. */
export async function run(program, args, { live = false, env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: projectRoot,
    stdio: live ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...env },
    ...options,
  });
  let output = '';
  child.stdout?.on('data', (chunk) => (output += chunk));
  child.stderr?.on('data', (chunk) => (output += chunk));
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(`\`${[program, ...args].join(' ')}\` failed (${signal ?? exitCode})\n${output}`);
  }
  return output;
}

/** Prefers the npm that started this script: on Windows, `npm` is not a program that `spawn` can find. */
export function npm(args, options) {
  const { npm_execpath: npmScript } = process.env;
  return npmScript ? run(process.execPath, [npmScript, ...args], options) : run('npm', args, options);
}

/** Announces a piece of work. Progress goes to stderr, as `npm pack` prints its result on stdout. */
export async function step(label, work, { live = false } = {}) {
  const startedAt = Date.now();
  const elapsed = () => `${Math.round((Date.now() - startedAt) / 1000)} s`;
  console.error(`→ ${label}`);
  const ticker = live
    ? null
    : setInterval(() => console.error(`  ${label}: ${elapsed()}`), PROGRESS_EVERY_MS);
  try {
    const result = await work();
    console.error(`✓ ${label} (${elapsed()})`);
    return result;
  } finally {
    clearInterval(ticker);
  }
}

/** A script's entry: a failure prints its reason, without a stack that points only at these helpers. */
export async function main(script) {
  try {
    await script();
  } catch (error) {
    console.error(`✗ ${error.message}`);
    process.exitCode = 1;
  }
}
