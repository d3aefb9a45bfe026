import { saveDownload } from './download';

export async function sharePicture({ view, name }) {
  const { captureRef } = await import('react-native-view-shot');
  saveDownload(await captureRef(view, { format: 'png', result: 'data-uri' }), `${name}.png`);
}
