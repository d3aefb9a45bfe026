import { SERVER_TIME_HEADER } from '@bus-ticket-running/contract';

import rateLimit from '@fastify/rate-limit';
import Fastify, { errorCodes, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { Refusal } from '../refusal.js';
import { version } from '../version.js';
import { registerDocs } from './docs.js';
import { registerEndpoints } from './endpoints.js';
import { sendError } from './errors.js';
import { registerSocket } from './socket.js';
import { registerWebApps } from './webApps.js';

export { batched, transactional } from './endpoints.js';

const MAX_BODY_BYTES = 256 * 1024;
// A mobile carrier puts a whole city behind a few addresses.
const REQUESTS_PER_ADDRESS = { max: 60_000, timeWindow: '1 minute' };
const isLoopback = (address) => /^(::ffff:)?127\.|^::1$/.test(address);

/** Keeps the bytes that a webhook's signature covers, and lets a command go without a body. */
function parseJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('rawBody', '');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    request.rawBody = text;
    return text === '' ? done(null, {}) : parseJson(request, text, done);
  });
  // HTTP libraries label an empty body as text or as a form, unasked.
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, {}) : done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  );
}

export async function createHttpServer(platform) {
  const { settings, clock, log } = platform;
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: settings.logLevel !== 'debug' }),
    // Only a debug log has several lines to tie to one request.
    childLoggerFactory: (logger, bindings) =>
      settings.logLevel === 'debug' ? logger.child(bindings) : logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: settings.trustedProxies ?? false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Parsing drops whatever a reply's schema does not name, in half the time of the provider's encoding.
  app.setSerializerCompiler(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  parseJsonBodies(app);
  app.addHook('onSend', (request, reply, payload, done) => {
    reply.header('x-content-type-options', 'nosniff');
    if (request.routeOptions.config.endpoint) {
      reply.header(SERVER_TIME_HEADER, clock.now()).header('cache-control', 'no-store');
    }
    done();
  });

  await app.register(rateLimit, {
    global: false,
    ...REQUESTS_PER_ADDRESS,
    allowList: (request) => settings.mode === 'demo' && isLoopback(request.ip),
  });
  // The plugin's own hook would come after the sign-in check, and miss every request refused there.
  app.addHook('onRequest', app.rateLimit());

  await registerDocs(app, version);
  await registerSocket(app, platform);
  await registerWebApps(app);
  await registerEndpoints(app, platform);
  return app;
}
