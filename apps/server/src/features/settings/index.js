import { batched } from '../../platform/http/index.js';
import { deleteMe, previewDeletion } from './deletion.js';
import { exportMe } from './download.js';

/** What reaches across every other feature: downloading an account's data, and deleting it. */
export const settingsFeature = () => ({
  routes: { exportMe, previewDeletion, deleteMe: batched(deleteMe) },
  eraseUser: ({ db }, userId) => db.deleteFrom('idempotencyKeys').where('userId', '=', userId).execute(),
});
