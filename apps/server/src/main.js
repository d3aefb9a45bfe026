#!/usr/bin/env node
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

async function start() {
  const settings = await loadSettings(process.env);
  const { startServer } = await import('./server.js');
  const server = await startServer(settings, { onProgress: (step) => console.log(`${step}…`) });
  console.log(describe(server, settings));

  // A terminal and npm each pass on the same Ctrl-C.
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= server.close()));
}

program.name('bus-ticket-running').version(version);
program
  .command('start')
  .description('serve the API, the app and the console; settings come from the environment')
  .action(start);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
