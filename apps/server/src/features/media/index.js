import { MINUTE_MS } from '@bus-ticket-running/rules';
import { serveMedia } from './files.js';
import { uploadMedia } from './media.js';
import { erasePictures, exportPictures, removeUnusedPictures } from './uses.js';

export { mediaUrl } from './files.js';
export { requireMediaName, storeImage } from './media.js';
export { attachPictures, releasePictures, removeUnusedPictures } from './uses.js';

export const mediaFeature = ({ settings }) => ({
  routes: { uploadMedia },
  sweeps: [{ name: 'unused pictures', everyMs: MINUTE_MS, run: removeUnusedPictures }],
  eraseUser: erasePictures,
  exportUser: exportPictures,
  plugins: [(app) => serveMedia(app, settings)],
});
