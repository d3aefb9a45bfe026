import pLimit from 'p-limit';
import { Refusal } from '../../platform/errors/refusal.js';

const FORMATS = ['jpeg', 'png', 'webp'];
// A camera sold as 64 or 16 megapixels has a few more.
const MAX_PIXELS = 65_000_000;
// These cannot be decoded strip by strip, and take up to 8 bytes a pixel.
const MAX_PIXELS_HELD_WHOLE = 17_000_000;
const MAX_SIDE = 1600;

const oneAtATime = pLimit(1);

/** Loaded by the first picture, as it slows the start and takes memory. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // No picture is read twice, and the cache would keep the last ones decoded.
  sharp.cache(false);
  return sharp;
}

function refuseImage() {
  throw new Refusal('bad_image');
}

/** Gives `{data, info}` of a new JPEG. Nothing but pixels is carried over, so no place or camera is. */
export async function cleanImage(bytes) {
  if (bytes.length === 0) refuseImage();
  const sharp = await loadSharp();
  // Only the header is read here; the limit is ours to word.
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height, isProgressive } = await image.metadata().catch(refuseImage);
  if (!FORMATS.includes(format)) refuseImage();
  const isHeldWhole = isProgressive || format === 'webp';
  const maxPixels = isHeldWhole ? MAX_PIXELS_HELD_WHOLE : MAX_PIXELS;
  if (width * height > maxPixels) throw new Refusal('image_too_large');
  const encode = () =>
    image
      .autoOrient()
      .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true })
      .catch(refuseImage);
  return isHeldWhole ? oneAtATime(encode) : encode();
}
