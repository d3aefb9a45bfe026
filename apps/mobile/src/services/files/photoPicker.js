import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// The server keeps no more than this, so more would only cost the rider's data.
const LONGEST_SIDE = 1600;
const QUALITY = 0.85;

/** A new JPEG, whatever the camera wrote, with none of its metadata. */
async function shrink({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  context.release();
  image.release();
  return saved.uri;
}

/**
 * Opens the system's picker, which needs no permission, for up to `limit` photos. Gives their temporary
 * `uris`, how many were `unreadable`, and how many were `surplus`, as a browser lets any number be chosen.
 */
export async function pickPhotos(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  const chosen = assets ?? [];
  const results = [];
  // One at a time: a decoded photo takes some 50 MB.
  for (const asset of chosen.slice(0, limit)) results.push(await shrink(asset).catch(() => null));
  const uris = results.filter(Boolean);
  return { uris, unreadable: results.length - uris.length, surplus: chosen.length - results.length };
}
