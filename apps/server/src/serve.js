import { withBusyPage } from './adapters/busyCheckout.js';
import { createCodeSenders } from './adapters/codeSenders.js';
import { createHttpGateway } from './adapters/httpGateway.js';
import { createLocalGateway } from './adapters/localGateway.js';
import { buildApp } from './app.js';
import { registerDemoPages } from './demo/pages.js';
import { loadSamples } from './demo/samples.js';
import { ensureFirstAdmin, hasAdmin, inviteFirstAdmin } from './features/account/index.js';
import { createMetrics } from './monitoring/metrics.js';
import { createBackground } from './platform/background/index.js';
import { addSecurityHeaders } from './platform/http/securityHeaders.js';
import { explainListenError } from './platform/errors/startupError.js';

function chooseGateway(settings, watch) {
  if (settings.gateway) return createHttpGateway(settings.gateway, watch);
  return settings.mode === 'demo' ? createLocalGateway(settings) : null;
}

/** Serves from an open database, and adds to `cleanUps` whatever must be undone. */
export async function serve({ settings, database, clock, log, onProgress, cleanUps }) {
  const metrics = createMetrics({ settings, database, clock });
  const gateway = chooseGateway(settings, metrics.watch);
  const codeSenders = createCodeSenders(settings, metrics.watch);
  const parts = { settings, database, clock, log, gateway, codeSenders };
  const { http, realtime, newCall, sweeps, queues, jobStore } = await buildApp(parts);
  const background = createBackground({ sweeps, queues, jobStore, newCall, log, tallyOf: metrics.tallyOf });
  cleanUps.push(realtime.close, () => http.close(), background.stop, gateway?.close);
  await jobStore.open();
  addSecurityHeaders(http, settings);
  if (settings.monitor) metrics.measure(http);
  if (gateway) await http.register(withBusyPage(gateway.checkoutPages), { newCall });

  const adminPasswordWorks = Boolean(settings.admin) && (await ensureFirstAdmin(newCall()));
  const invitation = adminPasswordWorks && (await inviteFirstAdmin(newCall()));
  const needsAdmin = !(await hasAdmin(newCall()));
  if (settings.mode === 'demo') {
    await http.register(registerDemoPages, { newCall });
    await loadSamples(newCall(), onProgress);
  }

  const { host, port } = settings;
  const url = await http.listen({ host, port }).catch(explainListenError(settings, 'HOST or PORT'));
  background.start();
  return {
    url,
    adminPasswordWorks,
    needsAdmin,
    invitation,
    registry: metrics.registry,
    database,
    gateway,
    newCall,
    sweepNow: background.runNow,
  };
}
