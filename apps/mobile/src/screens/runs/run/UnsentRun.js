import { analyseTrack, RUN_ARRIVAL_DAYS, trackOf } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import Screen from '../../../components/frame/Screen';
import TaskButton from '../../../components/buttons/TaskButton';
import { ask } from '../../../context/overlays';
import { useRuns } from '../../../context/runs';
import { removeUnsentRun, retryRun } from '../../../context/runUploads';
import { describeError } from '../../../services/wording/language';
import { readFixes } from '../../../services/storage/runStorage';
import RunAnalysis from './RunAnalysis';
import RunFigures from './RunFigures';
import RunMap from './RunMap';

function useAnalysis(runId) {
  const [analysis, setAnalysis] = useState(null);
  useEffect(() => {
    readFixes(runId)
      .then((fixes) => setAnalysis(analyseTrack(trackOf(fixes))))
      // The figures and the outline are stored with the run, and still show.
      .catch(() => {});
  }, [runId]);
  return analysis;
}

/** A finished run that only this phone has, worked out by the same rules as on the server. */
export default function UnsentRun({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const analysis = useAnalysis(run.id);
  const isUnsaved = useRuns((runs) => runs.isUnsaved);

  async function remove() {
    const agreed = await ask({
      title: t('runs.remove.title'),
      message: t('runs.unsent.removeMessage'),
      confirmLabel: t('runs.remove.action'),
      destructive: true,
    });
    if (!agreed) return;
    navigation.goBack();
    await removeUnsentRun(run.id);
  }

  return (
    <Screen title={run.title} bell={false}>
      <RunFigures run={{ ...run, ...analysis }} />
      <Notice
        tone={run.refusal ? 'bad' : 'info'}
        icon="cloud-upload-outline"
        title={t(run.refusal ? 'runs.unsent.refused' : 'runs.unsent.waiting')}
        message={
          run.refusal
            ? describeError({ code: run.refusal })
            : t(isUnsaved ? 'runs.recorder.unsaved' : 'runs.unsent.help', { days: RUN_ARRIVAL_DAYS })
        }
      >
        <TaskButton
          kind="secondary"
          size="small"
          label={t('runs.unsent.send')}
          task={() => retryRun(run.id)}
          failure={t('runs.unsent.stillWaiting')}
        />
      </Notice>
      <RunMap route={analysis?.route ?? run.outline} />
      {analysis && <RunAnalysis run={{ ...run, ...analysis }} />}
      <Button kind="danger" icon="trash-outline" label={t('runs.remove.action')} onPress={remove} />
    </Screen>
  );
}
