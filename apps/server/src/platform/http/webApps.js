import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../errors/refusal.js';

const BUILDS = { '/app': '../../../../mobile/dist', '/console': '../../../../console/dist' };
const HASHED_FOLDERS = /[\\/]dist[\\/](_expo|assets)[\\/]/;

function setHeaders(response, file) {
  const lasting = 'public, max-age=31536000, immutable';
  response.setHeader('cache-control', HASHED_FOLDERS.test(file) ? lasting : 'no-cache');
  // Home's address is /app, which lies just outside the worker's own folder.
  if (file.includes('service-worker.js')) response.setHeader('service-worker-allowed', '/app');
}

/** Serves the built app and console. Any path under them that is not a file is one of their screens. */
export async function registerWebApps(app) {
  for (const [prefix, folder] of Object.entries(BUILDS)) {
    const root = fileURLToPath(new URL(folder, import.meta.url));
    app.get(prefix, (request, reply) => reply.redirect(`${prefix}/`));
    await app.register(
      async (scope) => {
        await scope.register(fastifyStatic, { root, setHeaders, cacheControl: false, preCompressed: true });
        scope.setNotFoundHandler((request, reply) => {
          const isScreen = request.method === 'GET' && !path.extname(request.url.split('?')[0]);
          if (!isScreen) throw new Refusal('not_found');
          return reply.sendFile('index.html');
        });
      },
      { prefix },
    );
  }
  app.get('/', (request, reply) => reply.redirect('/app/'));
}
