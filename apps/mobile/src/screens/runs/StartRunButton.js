import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import { useRuns } from '../../context/runs';

/** Opens the recorder, to start a run or go back to the one under way. */
export default function StartRunButton({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useRuns((runs) => runs.recording?.status);
  return (
    <Button
      kind={status ? 'primary' : kind}
      icon={{ recording: 'radio-button-on', paused: 'pause' }[status] ?? 'play'}
      label={status ? t(`runs.backTo.${status}`) : t('runs.start')}
      onPress={() => navigation.navigate('Recorder')}
    />
  );
}
