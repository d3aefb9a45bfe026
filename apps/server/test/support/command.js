import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { inheritedWasmFlags } from './wasm.js';

const MAIN = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** Runs `bus-ticket-running` to its end with only these settings: `{exitCode, output}`. */
export const runCommand = (environment, ...words) =>
  new Promise((resolve) => {
    const env = { PATH: process.env.PATH, ...environment };
    execFile(process.execPath, [...inheritedWasmFlags, MAIN, ...words], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
