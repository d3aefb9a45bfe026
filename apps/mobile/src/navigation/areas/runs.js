import ConnectionsScreen from '../../screens/runs/connections/ConnectionsScreen';
import RunsScreen from '../../screens/runs/history/RunsScreen';
import KeepRunsGoing from '../../screens/runs/KeepRunsGoing';
import RecorderScreen from '../../screens/runs/recorder/RecorderScreen';
import RunScreen from '../../screens/runs/run/RunScreen';

export default {
  screens: {
    Recorder: { path: 'record', component: RecorderScreen },
    Runs: { path: 'runs', component: RunsScreen },
    Run: { path: 'runs/:runId', component: RunScreen },
    Connections: { path: 'connections', component: ConnectionsScreen },
  },
  Background: KeepRunsGoing,
};
