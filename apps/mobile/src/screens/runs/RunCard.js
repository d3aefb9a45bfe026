import { formatDuration } from '@bus-ticket-running/text';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/layout/Card';
import Icon from '../../components/basics/Icon';
import Line from '../../components/layout/Line';
import StatusPill from '../../components/facts/StatusPill';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import RouteOutline from './RouteOutline';
import { VISIBILITY_ICONS, wordDistance, wordStart } from './runWords';

function findStatus({ fixCount, refusal, syncStatus }) {
  if (refusal) return { words: 'runs.unsent.refused', tone: 'bad' };
  if (fixCount) return { words: 'runs.unsent.waiting', tone: 'info' };
  return syncStatus === 'failed' ? { words: 'runs.sync.failed', tone: 'bad' } : null;
}

/** A run's summary. It opens the run, unless `onPress` does something else or is null. */
export default function RunCard({ run, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLarge = useLargeText();
  const navigation = useNavigation();
  const open = () => navigation.navigate('Run', { runId: run.id });
  const status = findStatus(run);

  return (
    <Card testID="run" onPress={onPress === undefined ? open : onPress} style={styles.card}>
      <Line>
        {!isLarge && <RouteOutline route={run.outline} size={72} />}
        <View style={styles.words}>
          <Line gap={6}>
            <Text variant="bodyStrong" numberOfLines={isLarge ? 3 : 1} style={styles.title}>
              {run.title}
            </Text>
            {run.visibility === 'private' && (
              <View accessible role="img" aria-label={t('runs.visibility.private')}>
                <Icon name={VISIBILITY_ICONS.private} tone="soft" size={14} />
              </View>
            )}
          </Line>
          <Line wrap gap={8} style={styles.figures}>
            <Text variant="heading" tone="accent">
              {wordDistance(run.distanceM, format)}
            </Text>
            <Text tone="soft">
              {formatDuration(run.movingSec)} · {format.pace(run.avgPaceSecPerKm)}
            </Text>
          </Line>
          <Text variant="caption" tone="soft">
            {wordStart(run, format)}
          </Text>
          {run.isCut && (
            <Text variant="caption" tone="soft">
              {t('runs.cutFigures')}
            </Text>
          )}
          {status && <StatusPill label={t(status.words)} tone={status.tone} style={styles.status} />}
        </View>
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  words: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
  figures: { alignItems: 'baseline', rowGap: 0 },
  status: { alignSelf: 'flex-start', marginTop: 4 },
});
