import { transactional } from '../../platform/http/index.js';
import { runInvariants } from './invariants.js';
import { enterRun, staleEntrySweep, withdrawRun } from './competing.js';
import { linkPlatform, listConnections, retryPlatform, unlinkPlatform } from './connections.js';
import { getRun } from './detail.js';
import { exportRun } from './exporting.js';
import { importRun } from './importing.js';
import { eraseUser, exportUser, inheritEarnings } from './personalData.js';
import { getHeldRun, listHeldRuns, reviewRun } from './review.js';
import { listRuns, listUserRuns } from './runs.js';
import { deleteRun, saveRun, updateRun } from './saving.js';
import { getRunStats } from './stats.js';
import { runSyncQueue, syncRun } from './syncing.js';
import { uncutRunSweep } from './uncutRuns.js';

export { linkedRuns } from './runs.js';

export const runsFeature = () => ({
  routes: {
    saveRun,
    importRun,
    listRuns,
    listUserRuns,
    getRunStats,
    getRun,
    updateRun: transactional(updateRun),
    deleteRun: transactional(deleteRun),
    exportRun,
    enterRun: transactional(enterRun),
    withdrawRun: transactional(withdrawRun),

    listConnections,
    linkPlatform,
    unlinkPlatform,
    retryPlatform,
    syncRun: transactional(syncRun),

    listHeldRuns,
    getHeldRun,
    reviewRun: transactional(reviewRun),
  },
  queues: [runSyncQueue],
  sweeps: [staleEntrySweep, uncutRunSweep],
  invariants: runInvariants,
  heirs: { runPoints: inheritEarnings },
  eraseUser,
  exportUser,
});
