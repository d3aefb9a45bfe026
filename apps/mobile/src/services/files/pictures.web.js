import { saveDownload } from './download';

export async function sharePicture({ view, name }) {
  const { default: draw } = await import('html2canvas');
  const canvas = await draw(view, { scale: 3, backgroundColor: null, useCORS: true, logging: false });
  saveDownload(canvas.toDataURL('image/png'), `${name}.png`);
}
