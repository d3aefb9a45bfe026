const toRun = ({ runId }) => ['Run', { runId }];

export const runsKinds = {
  run_reviewed: {
    icon: 'stopwatch-outline',
    tone: 'info',
    words: ({ isApproved }) => (isApproved ? 'runs.inbox.approved' : 'runs.inbox.rejected'),
    target: toRun,
  },
  sync_failed: { icon: 'sync-outline', tone: 'bad', words: 'runs.inbox.syncFailed', target: toRun },
};
