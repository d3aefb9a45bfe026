import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';

/** Writing them takes a second of CPU and anyone may ask, so it is kept off the thread that answers scans. */
async function writeDocuments() {
  const [{ json, yaml }] = await once(new Worker(new URL('openApiWorker.js', import.meta.url)), 'message');
  return { json: Buffer.from(json), yaml: Buffer.from(yaml) };
}

const DOCUMENTS = {
  '/docs/json': { format: 'json', type: 'application/json; charset=utf-8' },
  '/docs/yaml': { format: 'yaml', type: 'application/x-yaml' },
};

export async function registerDocs(app) {
  let written;
  async function sendDocument(request, reply) {
    const wanted = DOCUMENTS[request.routeOptions.url];
    if (!wanted) return undefined;
    written ??= writeDocuments();
    return reply.type(wanted.type).send((await written)[wanted.format]);
  }
  // The page's plugin insists on this one, though the hook answers in its place.
  await app.register(swagger, { mode: 'static', specification: { document: {} } });
  await app.register(swaggerUi, { routePrefix: '/docs', uiHooks: { preHandler: sendDocument } });
}
