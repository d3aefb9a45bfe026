import { finished } from 'node:stream';
import pLimit from 'p-limit';
import { Outage } from '../outage.js';
import { invalidField, Refusal } from '../refusal.js';
import { createShares } from '../shares.js';

const MEGABYTE = 2 ** 20;
const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 1000 };
const FORM_OVERHEAD_BYTES = 64 * 1024;
const HELD_BYTES = { total: 96 * MEGABYTE, byOneUser: 64 * MEGABYTE };
// Decoding a picture or a feed takes many times its size.
const DECODED_AT_ONCE = 2;

const tooLarge = (maxBytes) =>
  new Refusal('too_large', { message: `The file is over ${maxBytes / MEGABYTE} MB.`, details: { maxBytes } });

/** Reads uploads into memory, of which all of them together get only so much. */
export function createUploads() {
  const memory = createShares(HELD_BYTES.total);
  const decoding = pLimit(DECODED_AT_ONCE);

  async function readFile(request, file, maxBytes, held) {
    const chunks = [];
    for await (const chunk of file) {
      const giveBack = memory.take(request.caller.id, chunk.length, HELD_BYTES.byOneUser);
      if (!giveBack) throw new Outage('Too many uploads are under way');
      held.push(giveBack);
      chunks.push(chunk);
      if (file.truncated) break;
    }
    if (file.truncated) throw tooLarge(maxBytes);
    return Buffer.concat(chunks);
  }

  /** Sets `request.upload`. A script may send its options beside the file, so those join the query. */
  async function read(request, reply, maxBytes) {
    if (request.headers['content-length'] > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge(maxBytes);
    const held = [];
    try {
      for await (const part of request.parts({ limits: { ...FORM_LIMITS, fileSize: maxBytes } })) {
        if (part.type === 'field') request.query[part.fieldname] ??= part.value;
        else if (part.fieldname === 'file')
          request.upload = await readFile(request, part.file, maxBytes, held);
        else break;
      }
    } catch (error) {
      if (error instanceof Refusal || error instanceof Outage) throw error;
      // Any other failure is a body that is not a whole multipart form.
      request.upload = null;
    } finally {
      // A browser reads no reply until it has sent everything.
      request.raw.unpipe().resume();
      finished(reply.raw, () => held.forEach((giveBack) => giveBack()));
    }
    if (!request.upload) throw invalidField('file', 'required');
  }

  /** Runs an upload's handler when its turn comes, unless the sender has hung up by then. */
  const inTurn = (reply, handle) =>
    decoding(() => (reply.raw.destroyed ? Promise.reject(new Outage('The sender has gone')) : handle()));

  return { read, inTurn };
}
