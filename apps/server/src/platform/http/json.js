import { errorCodes } from 'fastify';
import { Refusal } from '../refusal.js';

const MAX_DEPTH = 20;
const MAX_ITEMS = 100_000;
const MAX_CONTAINERS = 110_000;

/** Parsed, `[[[…` and `[{},{},…` take many times the memory of their text, so they are found unparsed. */
function findExcess(text) {
  const itemCounts = [];
  let containers = 0;
  for (let at = 0; at < text.length; at += 1) {
    const mark = text[at];
    if (mark === '"') {
      for (at += 1; at < text.length && text[at] !== '"'; at += 1) if (text[at] === '\\') at += 1;
    } else if (mark === '[' || mark === '{') {
      if (itemCounts.push(1) > MAX_DEPTH) return `The JSON is more than ${MAX_DEPTH} levels deep.`;
      if ((containers += 1) > MAX_CONTAINERS) return 'The JSON has too many lists and objects.';
    } else if (mark === ']' || mark === '}') {
      itemCounts.pop();
    } else if (mark === ',' && (itemCounts[itemCounts.length - 1] += 1) > MAX_ITEMS) {
      return `A list or object has more than ${MAX_ITEMS} items.`;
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
    const message = findExcess(text);
    return message ? done(new Refusal('invalid_input', { message })) : parseJson(request, text, done);
  });
  // HTTP libraries label an empty body as text or as a form, unasked.
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, {}) : done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  );
}
