const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname } = require('node:path');

/** Writes a module that stands in for the contract's `calls.js`: the same data, for the calls that a rider may make. */
module.exports = async function writeCalls(file) {
  const { calls } = await import('@bus-ticket-running/contract/client');
  const isForRiders = ([, { access }]) => !Array.isArray(access) || access.includes('rider');
  const kept = Object.fromEntries(Object.entries(calls).filter(isForRiders));
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, `export const calls = ${JSON.stringify(kept)};\n`);
};
