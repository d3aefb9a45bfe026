#!/usr/bin/env node
import cluster from 'node:cluster';
import { once } from 'node:events';
import { program } from 'commander';
import { loadSettings } from './platform/settings.js';
import { StartupError } from './platform/startupError.js';
import { version } from './platform/version.js';

function describe({ url, adminPasswordWorks }, { publicUrl, admin, dataDir }) {
  const base = publicUrl ?? url;
  const password = admin.isPasswordGenerated ? admin.password : '(as set in ADMIN_PASSWORD)';
  return `
Bus Ticket Running is ready, in demo mode: sign-in codes are shown and no money is real.

  App            ${base}/app/
  Codes to scan  ${base}/demo/validators
  API docs       ${base}/docs
  Console        ${base}/console/
${adminPasswordWorks ? `    e-mail       ${admin.email}\n    password     ${password}\n` : ''}
  Data           ${dataDir}
`;
}

const onSignal = (stop) => ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, stop));

async function serve(settings) {
  const { startServer } = await import('./server.js');
  const onProgress = cluster.isPrimary ? (step) => console.log(`${step}…`) : undefined;
  const server = await startServer(settings, { onProgress });
  // A terminal and npm each pass on the same Ctrl-C.
  let closing;
  onSignal(() => (closing ??= server.close().then(() => cluster.worker?.disconnect())));
  return { url: server.url, adminPasswordWorks: server.adminPasswordWorks };
}

/** Several processes share the port. If one ends, all do, for whatever supervises the server to restart. */
async function serveFromWorkers({ processes }) {
  function stopAll() {
    // A second signal could catch a worker halfway out.
    for (const { process: worker } of Object.values(cluster.workers)) if (!worker.killed) worker.kill();
  }
  onSignal(stopAll);
  cluster.on('exit', (worker, exitCode) => {
    if (exitCode !== 0) process.exitCode = 1;
    stopAll();
  });
  // One first, so that a wrong setting is reported once.
  const startWorker = async () => (await once(cluster.fork(), 'message'))[0];
  const first = await startWorker();
  await Promise.all(Array.from({ length: processes - 1 }, startWorker));
  return first;
}

async function start() {
  const settings = await loadSettings(process.env);
  if (cluster.isWorker) return process.send(await serve(settings));
  console.log(describe(await (settings.processes > 1 ? serveFromWorkers : serve)(settings), settings));
}

program.name('bus-ticket-running').version(version);
program
  .command('start')
  .description('serve the API, the app and the console; settings come from the environment')
  .action(start);

program.parseAsync().catch((error) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
