import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

/** Opens the share sheet with `text` as a file. `UTI` is its type as iOS names it. */
export async function shareTextFile({ text, fileName, mimeType, UTI }) {
  const file = new File(Paths.cache, fileName);
  await file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType, UTI, dialogTitle: fileName });
}

// Expo's pickers keep a copy of all that is chosen, a photo's position and a track included.
const PICKER_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** Removes the copies that sharing and choosing left in the cache: downloads, receipts, BIBs, photos and tracks. */
export function eraseSharedFiles() {
  for (const entry of Paths.cache.list()) {
    if (entry instanceof File || PICKER_FOLDERS.includes(entry.name)) entry.delete();
  }
}
