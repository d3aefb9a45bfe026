import { DisplayName, Email, INVITATION_HOURS, invitationLink } from '@bus-ticket-running/contract';
import { buildApp } from '../app.js';
import { makeAdmin } from '../features/account/index.js';
import { checkBooks } from '../features/operations/index.js';
import { openDatabase } from '../platform/database/index.js';
import { checkInstallation, install } from '../platform/setup/installation.js';
import { createLog } from '../platform/setup/log.js';
import { StartupError } from '../platform/errors/startupError.js';

export async function withDatabase(settings, action) {
  const database = await openDatabase(settings, createLog(settings.logLevel));
  return action(database).finally(database.close);
}

export async function requireInstalled(database, { mode }) {
  if (!(await checkInstallation(database, mode)))
    throw new StartupError('This database is empty. Are these the settings that the server runs with?');
}

/** Runs a service as the server would, without listening or sweeping. */
async function runService(settings, database, service) {
  const log = createLog(settings.logLevel);
  const app = await buildApp({ settings, database, clock: Date, log });
  return service(app.newCall(), app).finally(app.realtime.close);
}

export async function migrate(settings) {
  await withDatabase(settings, (database) => install(database, settings.mode));
  console.log(`The ${settings.mode} database is up to date.`);
}

export async function makeAnAdmin(settings, address, { name }) {
  const [email, displayName] = [Email.safeParse(address), DisplayName.optional().safeParse(name)];
  if (!email.success) throw new StartupError(`${address} is not an e-mail address.`);
  if (!displayName.success) throw new StartupError('--name must be 2 to 40 characters.');
  const { password, invitation } = await withDatabase(settings, async (database) => {
    await install(database, settings.mode);
    const admin = { email: email.data, displayName: displayName.data };
    return runService(settings, database, (call) => makeAdmin(call, admin));
  });
  console.log(`Sign in to the console as an admin. The password is shown only now.

  e-mail     ${email.data}
  password   ${password}`);
  if (!invitation) return;
  console.log(`
Sign in first at this link, to set up an authenticator app. It works once, within ${INVITATION_HOURS} hours.

  ${invitationLink(settings.publicUrl ?? `http://localhost:${settings.port}`, invitation)}`);
}

/** Exits with 2 if the books do not hold, so that a timer can tell that from a failure to check. */
export async function reportOnBooks(settings) {
  const { balanced, checks, problems } = await withDatabase(settings, async (database) => {
    await requireInstalled(database, settings);
    return runService(settings, database, (call, { invariants }) => checkBooks(call, invariants));
  });
  if (balanced) return console.log(`The books hold: ${checks.length} checks passed.`);
  console.log(['The books do not hold:', ...problems.map(({ check, id }) => `  ${check}: ${id}`)].join('\n'));
  process.exitCode = 2;
}
