import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import Line from '../../../components/layout/Line';
import TaskButton from '../../../components/buttons/TaskButton';
import { pauseRun, resumeRun, startRun } from '../../../context/recorder';
import { useFinishing } from './useFinishing';

export default function RecorderControls({ status, canRecord }) {
  const { t } = useTranslation();
  const { finish, discard } = useFinishing();

  if (!status) {
    return (
      <TaskButton
        size="tall"
        icon="play"
        label={t('runs.recorder.start')}
        task={startRun}
        failure={t('runs.recorder.startFailed')}
      />
    );
  }
  const isPaused = status === 'paused';
  return (
    <Line wrap gap={8} style={styles.controls}>
      <Button
        size="tall"
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'runs.recorder.resume' : 'runs.recorder.pause')}
        disabled={isPaused && !canRecord}
        onPress={isPaused ? resumeRun : pauseRun}
        style={styles.half}
      />
      <Button
        size="tall"
        kind="secondary"
        icon="stop"
        label={t('runs.recorder.finish')}
        onPress={finish}
        style={styles.half}
      />
      {isPaused && (
        <Button
          kind="quiet"
          size="small"
          label={t('runs.recorder.discard')}
          onPress={discard}
          style={styles.whole}
        />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  controls: { rowGap: 8 },
  half: { flexGrow: 1, minWidth: '46%' },
  whole: { width: '100%' },
});
