import { once } from 'node:events';
import { createServer } from 'node:http';
import { AggregatorRegistry, prometheusContentType } from 'prom-client';
import { explainListenError } from '../platform/errors/startupError.js';

/** In a worker: answers the first process's scrapes from this registry. */
export function shareMetrics(registry) {
  AggregatorRegistry.setRegistries(registry);
  // Making one is what makes the library listen for them.
  new AggregatorRegistry();
}

/** In the first process: the figures of all its workers together. */
export const readWorkerMetrics = () => new AggregatorRegistry().clusterMetrics();

/** Serves `/metrics` and `/ready` on a port of their own, which the public's proxy never reaches. */
export async function startMonitor(address, readMetrics) {
  async function answer({ url }) {
    const [path] = url.split('?');
    if (path === '/metrics') return [200, await readMetrics()];
    if (path !== '/ready') return [404, 'Ask for /metrics or /ready.\n'];
    return /^btr_ready 1$/m.test(await readMetrics()) ? [200, 'ready\n'] : [503, 'not ready\n'];
  }
  const server = createServer(async (request, response) => {
    const [status, text] = await answer(request).catch(() => [503, 'A process did not answer.\n']);
    response.writeHead(status, { 'content-type': prometheusContentType }).end(text);
  });
  await once(server.listen(address), 'listening').catch(
    explainListenError(address, 'METRICS_HOST or METRICS_PORT'),
  );
  const { address: host, family, port } = server.address();
  return {
    url: `http://${family === 'IPv6' ? `[${host}]` : host}:${port}`,
    close: () => server.close().closeAllConnections(),
  };
}
