import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Figures from '../../../components/facts/Figures';
import Notice from '../../../components/states/Notice';
import Row from '../../../components/layout/Row';
import Text from '../../../components/basics/Text';
import { ask } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';
import { useHomeZone } from '../../../hooks/useMe';

export default function PlatformCard({ link }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const { platform, name, lastSyncAt } = link;
  const isLinked = link.status === 'linked';
  const linking = useCommand(isLinked ? 'unlinkPlatform' : 'linkPlatform');
  const retry = useCommand('retryPlatform');
  const lastSync = lastSyncAt
    ? t('runs.connections.lastSync', { time: format.dateTime(lastSyncAt, zone) })
    : t('runs.connections.neverSynced');

  async function unlink() {
    const agreed = await ask({
      title: t('runs.connections.unlinkTitle', { name }),
      message: t('runs.connections.unlinkMessage'),
      confirmLabel: t('runs.connections.unlink'),
      destructive: true,
    });
    if (agreed) linking.run({ platform });
  }

  return (
    <Card testID="platform" style={{ paddingTop: 8 }}>
      <Row
        icon={isLinked ? 'checkmark' : 'link-outline'}
        tone={isLinked ? 'good' : 'soft'}
        title={name}
        subtitle={`${t(isLinked ? 'runs.connections.linked' : 'runs.connections.notLinked')} · ${lastSync}`}
      />
      {isLinked ? (
        <Figures
          figures={['synced', 'pending', 'failed'].map((status) => ({
            label: t(`runs.connections.${status}`),
            value: format.count(link[status]),
          }))}
        />
      ) : (
        <Text tone="soft">{t('runs.connections.linkHelp')}</Text>
      )}
      <Notice tone="bad" message={linking.problem ?? retry.problem} />
      {isLinked && link.failed > 0 && (
        <Button
          size="small"
          label={t('runs.sync.retry')}
          busy={retry.busy}
          onPress={() => retry.run({ platform })}
        />
      )}
      <Button
        size="small"
        kind={isLinked ? 'secondary' : 'primary'}
        label={t(isLinked ? 'runs.connections.unlink' : 'runs.connections.link')}
        busy={linking.busy}
        onPress={isLinked ? unlink : () => linking.run({ platform })}
      />
    </Card>
  );
}
