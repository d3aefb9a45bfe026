import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

/** Turns a view that is on screen into `<name>.png` and opens the share sheet with it. */
export async function sharePicture({ view, name }) {
  const captured = await captureRef(view, { format: 'png' });
  const picture = new File(Paths.cache, `${name}.png`);
  // iOS answers with a bare path.
  await new File(captured.replace(/^\//, 'file:///')).move(picture, { overwrite: true });
  await Sharing.shareAsync(picture.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: name });
}
