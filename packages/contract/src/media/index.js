import { z } from 'zod';

export const MAX_IMAGE_BYTES = 30 * 1024 * 1024;

export const mediaEndpoints = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary:
      'Store a JPEG, PNG or WebP of up to 30 MB and 65 megapixels (17 if progressive or WebP): upright, resized, with no metadata',
    upload: MAX_IMAGE_BYTES,
    reply: z.object({ url: z.string(), width: z.int(), height: z.int() }),
  },
};
