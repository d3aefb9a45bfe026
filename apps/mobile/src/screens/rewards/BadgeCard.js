import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/layout/Card';
import ProgressBar from '../../components/facts/ProgressBar';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { useHomeZone } from '../../hooks/useMe';
import Medal from './Medal';
import { wordFigure, wordRule } from './rewardWords';

export default function BadgeCard({ badge }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const { name, icon, earnedAt, progress, threshold } = badge;
  const [done, goal] = [progress, threshold].map((figure) => wordFigure(badge, figure, format));

  return (
    <Card testID="badge" style={styles.card}>
      <Medal icon={icon} isLocked={!earnedAt} />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" tone="soft">
          {wordRule(badge, t, format)}
        </Text>
        {earnedAt ? (
          <Text variant="caption" tone="accent">
            {t('rewards.achievements.earnedOn', { date: format.date(earnedAt, zone) })}
          </Text>
        ) : (
          <View style={styles.progress}>
            <ProgressBar share={progress / threshold} label={name} />
            <Text variant="caption" tone="soft">
              {t('rewards.achievements.progress', { done, goal })}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12, gap: 14 },
  words: { flex: 1, gap: 2 },
  progress: { marginTop: 6, gap: 4 },
});
