import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets && assets[0].file;
}
