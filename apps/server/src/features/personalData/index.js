import { batched } from '../../platform/http/index.js';
import { deleteMe, previewDeletion } from './deletion.js';
import { exportMe } from './download.js';

/** What reaches across every other feature: downloading an account's data, and deleting it. */
export const personalDataFeature = ({ erasers, exporters }) => ({
  routes: {
    exportMe: (call) => exportMe(call, exporters),
    previewDeletion,
    deleteMe: batched((call) => deleteMe(call, erasers)),
  },
});
