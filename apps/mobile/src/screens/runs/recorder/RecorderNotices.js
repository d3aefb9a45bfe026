import { MAX_RUN_FIXES, MAX_RUN_HOURS } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import { useRuns } from '../../../context/runs';
import { useFormat } from '../../../hooks/useFormat';

/** Why a run was paused for its runner, and what may cost them part of it. */
export default function RecorderNotices({ location: { access, askForAlways } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasStarted = useRuns((runs) => runs.recording !== null);
  const why = useRuns((runs) => runs.recording?.why);
  const isUnsaved = useRuns((runs) => runs.isUnsaved);

  return (
    <>
      {why && (
        <Notice
          tone={why === 'interrupted' ? 'good' : 'bad'}
          message={t(`runs.recorder.pausedBecause.${why}`, {
            hours: MAX_RUN_HOURS,
            fixes: format.count(MAX_RUN_FIXES),
          })}
        />
      )}
      {isUnsaved && <Notice tone="bad" message={t('runs.recorder.unsaved')} />}
      {!hasStarted && access.isWhileUsingOnly && (
        <Notice
          tone="accent"
          icon="warning-outline"
          message={t(askForAlways ? 'runs.location.whileUsing' : 'runs.location.inBrowser')}
        >
          {askForAlways && (
            <Button
              kind="secondary"
              size="small"
              label={t('runs.location.allowAlways')}
              onPress={askForAlways}
            />
          )}
        </Notice>
      )}
    </>
  );
}
