import { saveRuns, useRuns } from '../../../context/runs';
import VisibilityChoice from '../VisibilityChoice';

export default function BeforeStart() {
  const visibility = useRuns((runs) => runs.visibility);
  return <VisibilityChoice value={visibility} onChange={(value) => saveRuns({ visibility: value })} />;
}
