export const SERVER_TIME_HEADER = 'server-time';
export const IDEMPOTENCY_KEY_FORMAT = /^[!-~]{1,128}$/;

/** The one shape of every failed call. `code` is a refusal's, `no_connection`, `unavailable` or `server_error`. */
export class ApiError extends Error {
  constructor({ code, message, fields, details }, status = 0) {
    super(message);
    Object.assign(this, { name: 'ApiError', code, status, fields, details });
  }

  /** False if the call may yet have taken effect, or was not looked at: keep its idempotency key. */
  get isAnswer() {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}
