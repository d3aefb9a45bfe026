import { SERVER_TIME_HEADER } from '@bus-ticket-running/contract';
import Fastify, { LogController } from 'fastify';
import { Refusal } from '../errors/refusal.js';
import { registerDocs } from './docs.js';
import { registerEndpoints } from './endpoints.js';
import { sendError } from './errors.js';
import { parseJsonBodies } from './json.js';
import { limitRates } from './rates.js';
import { registerSocket } from './socket.js';
import { checkInput, writeReply } from './validation.js';
import { registerWebApps } from './webApps.js';

export { batched, transactional } from './endpoints.js';

const MAX_BODY_BYTES = 256 * 1024;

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
  app.setValidatorCompiler(checkInput({ abortEarly: false }));
  app.setSerializerCompiler(writeReply);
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

  const rates = limitRates(app, platform);

  await registerDocs(app);
  await registerSocket(app, platform);
  await registerWebApps(app);
  await registerEndpoints(app, { ...platform, rates });
  return app;
}
