import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

/** Opens the share sheet with `text` as a file. `UTI` is its type as iOS names it. */
export async function shareTextFile({ text, fileName, mimeType, UTI }) {
  const file = new File(Paths.cache, fileName);
  await file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType, UTI, dialogTitle: fileName });
}

/** Removes the copies that sharing left in the cache: downloads, receipts, BIBs and pictures. */
export function eraseSharedFiles() {
  for (const entry of Paths.cache.list()) if (entry instanceof File) entry.delete();
}
