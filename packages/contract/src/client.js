import axios from 'axios';
import { ApiError, SERVER_TIME_HEADER } from './answers.js';
import { calls } from './calls.js';

const TIMEOUT_MS = 15_000;
const LONG_TIMEOUT_MS = 120_000;

function splitInput(endpoint, { file, ...input }) {
  const isIn = (fields, name) => fields?.includes(name);
  const pick = (keep) => Object.fromEntries(Object.entries(input).filter(([name]) => keep(name)));
  const rest = pick((name) => !isIn(endpoint.params, name) && !isIn(endpoint.query, name));
  const request = {
    method: endpoint.method,
    url: endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(input[name])),
    params: pick((name) => isIn(endpoint.query, name)),
  };
  if (!endpoint.upload) return { ...request, data: endpoint.method === 'GET' ? undefined : rest };
  const data = new FormData();
  data.append('file', file);
  // React Native's axios would otherwise label the form as URL-encoded.
  return { ...request, data, headers: { 'Content-Type': 'multipart/form-data' } };
}

function readReply(endpoint, { status, data }) {
  // A Wi-Fi portal answers 200 with a page of its own, and a proxy its own errors: neither is our word.
  const isOurs = status < 400 ? !endpoint.hasReply || typeof data === 'object' : Boolean(data?.error?.code);
  if (isOurs && status < 400) return data;
  if (isOurs) throw new ApiError(data.error, status);
  throw new ApiError({ code: 'server_error', message: `The server could not be understood (${status}).` });
}

/**
 * One method per endpoint: `api.startTopUp(input, {idempotencyKey, timeoutMs, signal})`. The input is
 * flat; an upload takes `file`, and a download resolves to its text.
 *
 * @param session where the sign-in is kept: `read()` gives it or null, `write(session)` and `clear()`
 * @param isExpired lets a token be refreshed before it is refused
 * @param onServerTime hears the server's clock, in milliseconds, with every reply
 * @param headers are added to every request
 */
export function createApiClient({
  baseUrl,
  session,
  isExpired = () => false,
  onServerTime = () => {},
  headers,
}) {
  const http = axios.create({ baseURL: baseUrl, headers, validateStatus: () => true });
  const signedOut = () => new ApiError({ code: 'sign_in_needed', message: 'Sign in to continue.' }, 401);
  let refreshing = null;

  async function send(endpoint, input, { idempotencyKey, timeoutMs, signal }, accessToken) {
    const request = splitInput(endpoint, input);
    const response = await http
      .request({
        ...request,
        headers: {
          ...request.headers,
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Idempotency-Key': idempotencyKey,
        },
        timeout: timeoutMs ?? (endpoint.isSlow ? LONG_TIMEOUT_MS : TIMEOUT_MS),
        signal,
      })
      .catch((error) => {
        throw new ApiError({ code: 'no_connection', message: error.message });
      });
    if (response.headers[SERVER_TIME_HEADER]) onServerTime(Number(response.headers[SERVER_TIME_HEADER]));
    return readReply(endpoint, response);
  }

  async function refresh(stale) {
    const isStillCurrent = async () => (await session.read())?.refreshToken === stale.refreshToken;
    if (!(await isStillCurrent())) return;
    try {
      const tokens = await send(calls.refreshSession, { refreshToken: stale.refreshToken }, {});
      if (await isStillCurrent()) await session.write({ ...stale, ...tokens });
    } catch (error) {
      // Only a refusal signs out. With no signal the same token is good for another try.
      if (error.status === 401 && (await isStillCurrent())) await session.clear();
      throw error;
    }
  }

  /** The sign-in that follows `stale`, from one refresh however many callers wait for it. */
  async function renewSession(stale) {
    refreshing ??= refresh(stale).finally(() => (refreshing = null));
    await refreshing;
    const renewed = await session.read();
    if (renewed?.userId !== stale.userId) throw signedOut();
    return renewed;
  }

  async function call(endpoint, input = {}, options = {}) {
    if (endpoint.idempotent === true && !options.idempotencyKey) {
      throw new TypeError(`${endpoint.path} needs an idempotency key`);
    }
    if (endpoint.access === 'public') return send(endpoint, input, options);

    const current = await session.read();
    if (!current) throw signedOut();
    if (!isExpired(current.accessToken)) {
      try {
        return await send(endpoint, input, options, current.accessToken);
      } catch (error) {
        if (error.code !== 'sign_in_needed') throw error;
      }
    }
    return send(endpoint, input, options, (await renewSession(current)).accessToken);
  }

  const methods = Object.entries(calls).map(([name, endpoint]) => [name, call.bind(null, endpoint)]);
  return { ...Object.fromEntries(methods), renewSession };
}
