export default {
  screens: {
    Recorder: { path: 'record' },
    Runs: { path: 'runs' },
    Run: { path: 'runs/:runId' },
    Connections: { path: 'connections' },
  },
};
