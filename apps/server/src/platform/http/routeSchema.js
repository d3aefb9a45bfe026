import { ErrorReply } from '@bus-ticket-running/contract';
import { z } from 'zod';

/** An entry of the endpoint table as Fastify and OpenAPI take it. */
export function routeSchema(name, endpoint) {
  const { summary, access, params, query, body, reply, download } = endpoint;
  const success = download ? { 200: { content: { [download]: { schema: z.string() } } } } : { 204: z.null() };
  return {
    operationId: name,
    summary,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(reply ? { 200: reply } : success), '4xx': ErrorReply, 503: ErrorReply },
    security: access === 'public' ? [] : [{ accessToken: [] }],
  };
}
