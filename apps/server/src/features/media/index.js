import { serveMedia, uploadMedia } from './media.js';

export { findMediaName, mediaUrl, storeImage } from './media.js';

export const mediaFeature = ({ settings }) => ({
  routes: { uploadMedia },
  plugins: [(app) => serveMedia(app, settings)],
});
