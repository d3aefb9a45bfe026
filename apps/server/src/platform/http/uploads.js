import { invalidField, Refusal } from '../refusal.js';

const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 1000 };

/** Sets `request.upload`. A script may send its options beside the file, so those join the query. */
export async function readUpload(request, maxBytes) {
  try {
    for await (const part of request.parts({ limits: { ...FORM_LIMITS, fileSize: maxBytes } })) {
      if (part.type === 'field') request.query[part.fieldname] ??= part.value;
      else if (part.fieldname === 'file') request.upload = await part.toBuffer();
      else break;
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new Refusal('too_large', {
        message: `The file is over ${maxBytes / 2 ** 20} MB.`,
        details: { maxBytes },
      });
    }
    // Any other failure is a body that is not a whole multipart form.
    request.upload = null;
  }
  if (!request.upload) throw invalidField('file', 'required');
}
