import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { inheritedWasmFlags } from './wasm.js';

const MAIN = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/**
 * Runs `bus-ticket-running start` as a process of its own, with only these settings. Resolves when it is
 * ready; if it exits first, rejects with its output and `exitCode`.
 */
export async function spawnServer(environment, nodeOptions = inheritedWasmFlags) {
  const child = spawn(process.execPath, [...nodeOptions, MAIN, 'start'], {
    env: { PORT: '0', ...environment },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        output += text;
        if (/Data +\S/.test(output)) resolve(/(http:\S+)\/app\//.exec(output)[1]);
      });
    }
    exited.then(([exitCode]) => reject(Object.assign(new Error(output), { exitCode })));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
