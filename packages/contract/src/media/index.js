import { z } from 'zod';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export const mediaEndpoints = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary:
      'Store a JPEG, PNG or WebP of up to 10 MB and 50 megapixels (16 if progressive or WebP): upright, resized, with no metadata',
    upload: MAX_IMAGE_BYTES,
    reply: z.object({ url: z.string(), width: z.int(), height: z.int() }),
  },
};
