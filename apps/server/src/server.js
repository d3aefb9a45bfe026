import { createLocalGateway } from './adapters/localGateway.js';
import { buildApp } from './app.js';
import { registerDemoPages } from './demo/pages.js';
import { loadSamples } from './demo/samples.js';
import { ensureFirstAdmin } from './features/account/index.js';
import { migrate, openDatabase } from './platform/database/index.js';
import { createLog } from './platform/log.js';
import { StartupError } from './platform/startupError.js';

function listen(http, { host, port }) {
  return http.listen({ host, port }).catch((error) => {
    if (!['listen', 'bind', 'getaddrinfo'].includes(error.syscall)) throw error;
    throw new StartupError(`Cannot listen on ${host}:${port} (${error.code}). Set another HOST or PORT.`);
  });
}

/** Opens and migrates the database, fills an empty demo, and serves. `close()` undoes it all in order. */
export async function startServer(
  settings,
  { clock = Date, log = createLog(settings.logLevel), onProgress } = {},
) {
  const cleanUps = [];
  async function close() {
    while (cleanUps.length > 0) await cleanUps.pop()();
  }

  try {
    onProgress?.('Opening the database');
    const database = await openDatabase(settings, log);
    cleanUps.push(database.close);
    await migrate(database);

    const gateway = createLocalGateway(settings);
    const { http, realtime, sweeper, newCall } = await buildApp({ settings, database, clock, log, gateway });
    cleanUps.push(realtime.close, () => http.close(), sweeper.stop, gateway.close);
    await http.register(gateway.checkoutPages, { newCall });
    await http.register(registerDemoPages, { newCall });

    const adminPasswordWorks = await ensureFirstAdmin(newCall());
    await loadSamples(newCall(), onProgress);

    const url = await listen(http, settings);
    sweeper.start();
    return { url, adminPasswordWorks, database, gateway, newCall, sweepNow: sweeper.sweepNow, close };
  } catch (error) {
    await close();
    throw error;
  }
}
