import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import IconButton from '../../../components/buttons/IconButton';
import Loaded from '../../../components/states/Loaded';
import Screen from '../../../components/frame/Screen';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { wordDistance } from '../runWords';
import EditRunSheet from './EditRunSheet';
import RunActions from './RunActions';
import RunAnalysis from './RunAnalysis';
import RunEntries from './RunEntries';
import RunFigures from './RunFigures';
import RunMap from './RunMap';
import ShareRunSheet from './ShareRunSheet';

function wordHiddenEnds({ isOwn, sharedFigures }, t, format) {
  if (!isOwn) return t('runs.endsHidden');
  const shown =
    sharedFigures?.isCut && t('runs.othersSee', { distance: wordDistance(sharedFigures.distanceM, format) });
  return [t('runs.endsHiddenFromOthers'), shown].filter(Boolean).join(' ');
}

export default function SavedRun({ runId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRead('getRun', { id: runId, points: false });
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  // A run that was deleted or made private must not live on in the phone's copy.
  if (query.error?.isAnswer) {
    return (
      <Screen title={t('runs.run')} bell={false}>
        <EmptyState icon="eye-off-outline" tone="soft" title={t('runs.gone')} message={t('runs.goneHelp')} />
      </Screen>
    );
  }
  const actions = query.data?.isOwn && (
    <>
      <IconButton icon="create-outline" label={t('runs.edit.title')} onPress={() => setSheet('edit')} />
      <IconButton
        icon="share-social-outline"
        label={t('runs.share.title')}
        onPress={() => setSheet('share')}
      />
    </>
  );

  return (
    <Screen title={query.data?.title ?? t('runs.run')} bell={false} actions={actions}>
      <Loaded query={query} skeleton={[190, 240, 200]}>
        {(run) => (
          <>
            <RunFigures run={run} />
            <RunMap
              route={run.route}
              marksEnds={run.isOwn || !run.hidesEnds}
              note={run.hidesEnds && wordHiddenEnds(run, t, format)}
            />
            <RunEntries run={run} />
            <RunAnalysis run={run} />
            {run.isOwn && <RunActions run={run} onEdit={() => setSheet('edit')} />}
            {sheet === 'edit' && <EditRunSheet run={run} onClose={close} />}
            {sheet === 'share' && <ShareRunSheet run={run} onEdit={() => setSheet('edit')} onClose={close} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
