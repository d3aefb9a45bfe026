#!/usr/bin/env node
import { program } from 'commander';
import { loadSettings } from './platform/setup/settings.js';
import { StartupError } from './platform/errors/startupError.js';
import { version } from './platform/setup/version.js';

// Loaded when needed: the process that only supervises workers should stay small.
const from =
  (load, name) =>
  async (...input) => {
    const settings = await loadSettings(process.env);
    await (await load())[name](settings, ...input);
  };
const tasks = () => import('./commands/tasks.js');
const backups = () => import('./commands/backups.js');

program
  .name('bus-ticket-running')
  .description('Every command takes its settings from the environment: see docs/server.md.')
  .version(version);
program
  .command('start')
  .description('serve the API, the app and the console')
  .action(from(() => import('./commands/start.js'), 'start'));
program
  .command('migrate')
  .description('bring the database up to date, as start also does')
  .action(from(tasks, 'migrate'));
program
  .command('make-admin <e-mail>')
  .description(
    "make an admin and print a password; for an operator's address, reset their password and authenticator",
  )
  .option('--name <name>', 'the name that the audit log shows')
  .action(from(tasks, 'makeAnAdmin'));
program
  .command('check-books')
  .description('check every ledger, quota and BIB invariant; exits with 2 if one is broken')
  .action(from(tasks, 'reportOnBooks'));
program
  .command('backup <file>')
  .description('write the database and pictures to a .tgz; on PostgreSQL the servers may keep running')
  .action(from(backups, 'backUp'));
program
  .command('restore <file>')
  .description('fill an empty database from a backup, then check the books')
  .action(from(backups, 'restore'));

program.parseAsync().catch((error) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
