// A thread that writes the OpenAPI document of the endpoint table, posts it and ends.
import { parentPort } from 'node:worker_threads';
import { endpoints } from '@bus-ticket-running/contract';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { version } from '../setup/version.js';
import { routeSchema } from './routeSchema.js';

const idempotencyHeader = ({ idempotent }) => ({
  type: 'object',
  required: idempotent === 'optional' ? [] : ['Idempotency-Key'],
  properties: {
    'Idempotency-Key': { type: 'string', description: 'Made once for each thing the user means to do' },
  },
});
const FILE_UPLOAD = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

function describeRoute(route) {
  const { endpoint } = route.route.config;
  const { schema, url } = jsonSchemaTransform(route);
  const [, area, adminArea] = url.split('/');
  return {
    url,
    schema: {
      ...schema,
      tags: [area === 'admin' ? `admin: ${adminArea}` : area],
      ...(Array.isArray(endpoint.access) && { description: `Roles: ${endpoint.access.join(', ')}.` }),
      ...(endpoint.idempotent && { headers: idempotencyHeader(endpoint) }),
      ...(endpoint.upload && { consumes: ['multipart/form-data'], body: FILE_UPLOAD }),
    },
  };
}

const app = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
await app.register(swagger, {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Bus Ticket Running', version },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
  },
  transform: describeRoute,
});
for (const [name, endpoint] of Object.entries(endpoints)) {
  const { method, path: url } = endpoint;
  app.route({ method, url, schema: routeSchema(name, endpoint), config: { endpoint }, handler() {} });
}
await app.ready();
parentPort.postMessage({ json: JSON.stringify(app.swagger()), yaml: app.swagger({ yaml: true }) });
