import { messages } from '@bus-ticket-running/text';
import { Outage } from '../errors/outage.js';
import { invalidField, Refusal } from '../errors/refusal.js';

const CODE_OF_STATUS = { 404: 'not_found', 413: 'too_large' };
const RETRY_AFTER_SEC = 1;
const UNIQUE_VIOLATION = '23505';
const isDataException = (error) => /^22[0-9A-Z]{3}$/.test(error.code);

function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(CODE_OF_STATUS[error.statusCode] ?? 'invalid_input', { message: error.message });
  }
  // A cursor's values are the only input that the database is first to read.
  if (isDataException(error) && request.query?.cursor) return invalidField('cursor', 'cursor');
  return error.code === UNIQUE_VIOLATION ? new Refusal('already_exists') : null;
}

export function sendError(error, request, reply) {
  const refusal = toRefusal(error, request);
  if (refusal) return reply.code(refusal.status).send({ error: refusal.toJSON() });
  if (error instanceof Outage) {
    request.log.info({ err: error, req: request }, 'A request must be tried again');
    return reply
      .code(503)
      .header('retry-after', RETRY_AFTER_SEC)
      .send({ error: { code: 'unavailable', message: messages.en.refusals.unavailable } });
  }
  request.log.error({ err: error, req: request }, 'A request failed');
  return reply
    .code(500)
    .send({ error: { code: 'server_error', message: 'Something went wrong. Try again.' } });
}
