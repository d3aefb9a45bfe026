import { getDocumentAsync } from 'expo-document-picker';

/** Resolves to the file that the user picks, as an upload takes it, or to null. */
export async function pickFile() {
  // Phones know no type for FIT, GPX or TCX, so a filter would hide them.
  const { assets } = await getDocumentAsync();
  if (!assets) return null;
  const [{ uri, name, size }] = assets;
  return { uri, name, size, type: 'application/octet-stream' };
}
