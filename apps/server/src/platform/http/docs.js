import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const IDEMPOTENCY_HEADER = {
  type: 'object',
  required: ['Idempotency-Key'],
  properties: {
    'Idempotency-Key': { type: 'string', description: 'Made once for each thing the user means to do' },
  },
};
const FILE_UPLOAD = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

function describeRoute(route) {
  const endpoint = route.route.config?.endpoint;
  if (!endpoint) return { url: route.url, schema: { hide: true } };
  const { schema, url } = jsonSchemaTransform(route);
  const [, area, adminArea] = url.split('/');
  return {
    url,
    schema: {
      ...schema,
      tags: [area === 'admin' ? `admin: ${adminArea}` : area],
      ...(Array.isArray(endpoint.access) && { description: `Roles: ${endpoint.access.join(', ')}.` }),
      ...(endpoint.idempotent && { headers: IDEMPOTENCY_HEADER }),
      ...(endpoint.upload && { consumes: ['multipart/form-data'], body: FILE_UPLOAD }),
    },
  };
}

export async function registerDocs(app, version) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bus Ticket Running', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
}
