export { readTrackFile } from './xml.js';
