import { endpoints } from './endpoints.js';

const fieldsOf = (schema) => schema && Object.keys(schema.shape);

function callOf({ method, path, access, idempotent, upload, download, slow, resource, ...schemas }) {
  return {
    method,
    path,
    access,
    idempotent,
    resource,
    upload,
    isSlow: Boolean(upload || download || slow),
    params: fieldsOf(schemas.params),
    query: fieldsOf(schemas.query),
    hasReply: Boolean(schemas.reply),
  };
}

/**
 * What a client needs of each endpoint, as plain data. A release of the app carries this value as text,
 * so that it starts without building a schema.
 */
export const calls = Object.fromEntries(
  Object.entries(endpoints).map(([name, entry]) => [name, callOf(entry)]),
);
