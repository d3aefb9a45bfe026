import { useEffect } from 'react';
import { useRuns } from '../../../context/runs';
import SavedRun from './SavedRun';
import UnsentRun from './UnsentRun';

/** A run's summary: the phone's own until the run is sent, and the server's from then on. */
export default function RunScreen({ navigation, route: { params } }) {
  const sentId = useRuns((runs) => runs.sentAs[params.runId]);
  const unsent = useRuns((runs) => runs.unsent.find(({ id }) => id === params.runId));
  useEffect(() => {
    if (sentId) navigation.setParams({ runId: sentId });
  }, [sentId, navigation]);

  return unsent && !sentId ? <UnsentRun run={unsent} /> : <SavedRun runId={sentId ?? params.runId} />;
}
