import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import TaskButton from '../../../components/buttons/TaskButton';
import { ask, toast } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { api } from '../../../services/server/api';
import { shareTextFile } from '../../../services/files/textFiles';
import { fileNameOf, VISIBILITY_ICONS } from '../runWords';

const SYNC_TONES = { none: 'soft', pending: 'info', synced: 'good', failed: 'bad' };

/** What its owner can do with a run. */
export default function RunActions({ run, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useCommand('syncRun');
  const removal = useCommand('deleteRun');
  const { id, visibility, syncStatus, canSync } = run;

  async function remove() {
    const agreed = await ask({
      title: t('runs.remove.title'),
      message: t('runs.remove.message'),
      confirmLabel: t('runs.remove.action'),
      destructive: true,
    });
    if (!agreed || (await removal.run({ id })).error) return;
    navigation.goBack();
    toast(t('runs.remove.done'));
  }

  const exportGpx = async () =>
    shareTextFile({
      text: await api.exportRun({ id }),
      fileName: `${fileNameOf(run)}.gpx`,
      mimeType: 'application/gpx+xml',
      UTI: 'public.xml',
    });

  return (
    <>
      <RowGroup>
        <Row
          icon={VISIBILITY_ICONS[visibility]}
          title={t('runs.visibility.label')}
          subtitle={t(`runs.visibility.${visibility}`)}
          onPress={onEdit}
        />
        <Row
          icon="sync-outline"
          tone={SYNC_TONES[syncStatus]}
          title={t('runs.connections.title')}
          subtitle={t(`runs.sync.${syncStatus}`)}
          onPress={() => navigation.navigate('Connections')}
        />
      </RowGroup>
      <Notice tone="bad" message={sync.problem ?? removal.problem} />
      {canSync && (
        <Button
          kind="secondary"
          icon="sync-outline"
          label={t(syncStatus === 'failed' ? 'runs.sync.retry' : 'runs.sync.action')}
          busy={sync.busy}
          onPress={() => sync.run({ id })}
        />
      )}
      {run.hasRoute !== false && (
        <TaskButton
          kind="secondary"
          icon="download-outline"
          label={t('runs.exportGpx')}
          task={exportGpx}
          failure={t('runs.exportFailed')}
        />
      )}
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('runs.remove.action')}
        busy={removal.busy}
        onPress={remove}
      />
    </>
  );
}
