import { errorCodes } from 'fastify';
import { Refusal } from '../errors/refusal.js';

const MAX_DEPTH = 20;
// A route may be sent as many values as real data of its greatest length would have.
const BYTES_A_VALUE = 20;

/** Parsed, `[[[…` and `[{},{},…` take many times the memory of their text, so they are found unparsed. */
function findExcess(text, maxValues) {
  let [depth, values] = [0, 0];
  for (let at = 0; at < text.length; at += 1) {
    const mark = text[at];
    if (mark === '"') {
      for (at += 1; at < text.length && text[at] !== '"'; at += 1) if (text[at] === '\\') at += 1;
    } else if (mark === ']' || mark === '}') {
      depth -= 1;
    } else if (mark === '[' || mark === '{' || mark === ',') {
      if (mark !== ',' && (depth += 1) > MAX_DEPTH) return `The JSON is more than ${MAX_DEPTH} levels deep.`;
      if ((values += 1) > maxValues) return `The JSON has more than ${maxValues} values.`;
    }
  }
  return null;
}

/** Keeps the bytes that a webhook's signature covers, and lets a command go without a body. */
export function parseJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('rawBody', '');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    request.rawBody = text;
    if (text === '') return done(null, {});
    const message = findExcess(text, Math.floor(request.routeOptions.bodyLimit / BYTES_A_VALUE));
    return message ? done(new Refusal('invalid_input', { message })) : parseJson(request, text, done);
  });
  // HTTP libraries label an empty body as text or as a form, unasked.
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, {}) : done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  );
}
