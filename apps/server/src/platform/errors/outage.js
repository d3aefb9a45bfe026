/**
 * The server cannot do this now, but may in a moment: a 503. Unlike a `Refusal` it is no answer, and the
 * call may even have taken effect, so the caller repeats it under the same idempotency key.
 */
export class Outage extends Error {
  name = 'Outage';
  // Or Fastify would take one from a body's stream for a bad request.
  statusCode = 503;

  constructor(reason, cause) {
    super(cause ? `${reason}: ${cause.message}` : reason, { cause });
    this.code = cause?.code;
  }
}
