import { endpoints } from '@bus-ticket-running/contract';
import multipart from '@fastify/multipart';
import { recordOperatorAction, withSubject } from '../audit/audit.js';
import { answerOnce, createIntent } from '../calls/idempotency.js';
import { Refusal } from '../errors/refusal.js';
import { holdCaller } from '../calls/work.js';
import { routeSchema } from './routeSchema.js';
import { createUploads } from './uploads.js';
import { checkInput } from './validation.js';

/** Makes a handler of a service that takes a `work`. */
export const transactional = (service) => (call, input) => call.transact((work) => service(work, input));

/** Marks a handler that checks its caller's sign-in under their lock, as `answerCallersInBatches` does. */
export const batched = (handler) => Object.assign(handler, { isBatched: true });

const isAudited = ({ access, method, audited = true }) =>
  audited && Array.isArray(access) && method !== 'GET';

/**
 * Serves every entry of the endpoint table with the handler of the same name: `(call, input)`, where
 * the input is path, query and body together. `call.transact` adds the idempotency record and the audit
 * entry that the table asks for to the handler's own transaction, so a feature cannot forget either.
 */
export async function registerEndpoints(app, platform) {
  const { handlers, tokens, authenticate, newCall, settings, clock, rates } = platform;
  const uploads = createUploads();
  app.decorateRequest('caller', null);
  app.decorateRequest('upload', null);

  const checkAccess =
    ({ access }, { isBatched }) =>
    async (request, reply) => {
      const token = request.headers.authorization?.replace(/^bearer /i, '');
      try {
        request.caller = tokens.readAccessToken(token, clock.now());
      } finally {
        rates.admit(request, reply, request.caller?.id);
      }
      if (!isBatched) request.caller = await authenticate(token);
      if (access && !access.includes(request.caller.role)) throw new Refusal('forbidden');
    };

  function callFor(name, endpoint, request, input) {
    const { caller, params, body } = request;
    const origin = settings.publicUrl ?? `${request.protocol}://${request.host}`;
    const call = newCall({ caller, origin });
    const key = request.headers['idempotency-key'];
    const isKeyed = endpoint.idempotent === 'optional' ? key !== undefined : endpoint.idempotent;
    const intent = isKeyed && createIntent({ userId: caller.id, key, endpointName: name, params, body });
    const audited = (action) => async (work) => {
      if (caller?.role === 'rider') await holdCaller(work);
      if (body?.basedOn && endpoint.body) work.edit = { basedOn: body.basedOn, reply: endpoint.reply };
      if (!isAudited(endpoint)) return action(work);
      const logged =
        endpoint.deletes || endpoint.method === 'DELETE' ? await withSubject(work, input) : input;
      const reply = await action(work);
      await recordOperatorAction(work, name, logged, reply);
      return reply;
    };
    const { transact: plain } = call;
    const transact = (action) =>
      intent ? answerOnce(plain, intent, audited(action)) : plain(audited(action));
    return Object.assign(call, { request, intent, transact });
  }

  function addRoute(scope, [name, endpoint]) {
    if (!handlers[name]) throw new Error(`No handler for the endpoint ${name}`);
    scope.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: routeSchema(name, endpoint),
      config: { endpoint, countsItself: endpoint.access !== 'public' },
      bodyLimit: endpoint.maxBodyBytes,
      validatorCompiler: checkInput({ abortEarly: Boolean(endpoint.maxBodyBytes) }),
      onRequest: endpoint.access === 'public' ? [] : [checkAccess(endpoint, handlers[name])],
      preParsing: endpoint.maxBodyBytes ? [uploads.meter] : [],
      preValidation: endpoint.upload
        ? [(request, reply) => uploads.read(request, reply, endpoint.upload)]
        : [],
      async handler(request, reply) {
        // Only what a schema has checked reaches a service.
        const input = Object.assign(
          {},
          endpoint.query && request.query,
          endpoint.body && request.body,
          request.params,
        );
        delete input.basedOn;
        if (endpoint.upload) input.file = request.upload;
        const handle = () => handlers[name](callFor(name, endpoint, request, input), input);
        const result = await (endpoint.upload ? uploads.inTurn(reply, handle) : handle());
        if (endpoint.reply) return result;
        if (!endpoint.download) return reply.code(204).send();
        return reply
          .type(`${endpoint.download}; charset=utf-8`)
          .header(
            'content-disposition',
            `attachment; filename="${result.filename.replace(/[^\w.-]+/g, '-')}"`,
          )
          .send(Buffer.from(result.content));
      },
    });
  }

  const entries = Object.entries(endpoints);
  for (const entry of entries.filter(([, { upload }]) => !upload)) addRoute(app, entry);
  // In a scope of their own, or the multipart plugin's hooks would run for every request.
  await app.register(async (scope) => {
    await scope.register(multipart);
    for (const entry of entries.filter(([, { upload }]) => upload)) addRoute(scope, entry);
  });
}
