import { serveMedia } from './files.js';
import { uploadMedia } from './media.js';
import { erasePictures, exportPictures, unusedPictureSweep } from './uses.js';

export { mediaUrl } from './files.js';
export { requireMediaName, storeImage } from './media.js';
export { attachPictures, releasePictures, removeUnusedPictures } from './uses.js';

export const mediaFeature = ({ settings }) => ({
  routes: { uploadMedia },
  sweeps: [unusedPictureSweep],
  eraseUser: erasePictures,
  exportUser: exportPictures,
  plugins: [(app) => serveMedia(app, settings)],
});
