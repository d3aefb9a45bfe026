import { finished, Transform } from 'node:stream';
import pLimit from 'p-limit';
import { Outage } from '../errors/outage.js';
import { invalidField, Refusal } from '../errors/refusal.js';
import { createPerHolderLimit } from './perHolderLimit.js';

const MEGABYTE = 2 ** 20;
const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 1000 };
const FORM_OVERHEAD_BYTES = 64 * 1024;
const HELD_BYTES = { total: 96 * MEGABYTE, byOneUser: 64 * MEGABYTE };
// Decoding a picture or a feed takes many times its size.
const DECODED_AT_ONCE = 2;
const JSON_GROWTH = 3;

const tooLarge = (maxBytes) =>
  new Refusal('too_large', { message: `The file is over ${maxBytes / MEGABYTE} MB.`, details: { maxBytes } });

/** Reads uploads and large bodies into memory, of which all of them together get only so much. */
export function createUploads() {
  const memory = createPerHolderLimit(HELD_BYTES.total);
  const decoding = pLimit(DECODED_AT_ONCE);

  /** Gives `hold(bytes)`, which counts them against the caller until the reply has gone. */
  function openTab(request, reply) {
    const held = [];
    let isClosed = false;
    finished(reply.raw, () => {
      isClosed = true;
      held.forEach((giveBack) => giveBack());
    });
    return (bytes) => {
      const giveBack = !isClosed && memory.take(request.caller.id, bytes, HELD_BYTES.byOneUser);
      if (giveBack) held.push(giveBack);
      return giveBack ? null : new Outage('Too many uploads are under way');
    };
  }

  /** A `preParsing` hook for a JSON body that may be large. */
  async function meter(request, reply, body) {
    const hold = openTab(request, reply);
    const transform = (chunk, encoding, done) => done(hold(chunk.length * JSON_GROWTH), chunk);
    const metered = new Transform({ transform }).on('error', () => body.unpipe().resume());
    return body.pipe(metered);
  }

  async function readFile(file, maxBytes, hold) {
    const chunks = [];
    for await (const chunk of file) {
      const outage = hold(chunk.length);
      if (outage) throw outage;
      chunks.push(chunk);
      if (file.truncated) break;
    }
    if (file.truncated) throw tooLarge(maxBytes);
    return Buffer.concat(chunks);
  }

  /** Sets `request.upload`. A script may send its options beside the file, so those join the query. */
  async function read(request, reply, maxBytes) {
    if (request.headers['content-length'] > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge(maxBytes);
    const hold = openTab(request, reply);
    try {
      for await (const part of request.parts({ limits: { ...FORM_LIMITS, fileSize: maxBytes } })) {
        if (part.type === 'field') request.query[part.fieldname] ??= part.value;
        else if (part.fieldname === 'file') request.upload = await readFile(part.file, maxBytes, hold);
        else break;
      }
    } catch (error) {
      if (error instanceof Refusal || error instanceof Outage) throw error;
      // Any other failure is a body that is not a whole multipart form.
      request.upload = null;
    } finally {
      // A browser reads no reply until it has sent everything.
      request.raw.unpipe().resume();
    }
    if (!request.upload) throw invalidField('file', 'required');
  }

  /** Runs an upload's handler when its turn comes, unless the sender has hung up by then. */
  const inTurn = (reply, handle) =>
    decoding(() => (reply.raw.destroyed ? Promise.reject(new Outage('The sender has gone')) : handle()));

  return { read, meter, inTurn };
}
