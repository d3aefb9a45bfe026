import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Line from '../../components/Line';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export default function ProgressCard({ me: { points, xp, level, levelStartXp, nextLevelXp } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const toNextLevel = t('account.home.toNextLevel', { xp: format.count(nextLevelXp - xp), level: level + 1 });

  return (
    <Card onPress={() => navigation.navigate('Points')}>
      <Line gap={8}>
        <Icon name="star" tone="accent" size={20} />
        <Text variant="heading" style={styles.points}>
          {t('account.home.points', { count: points, points: format.count(points) })}
        </Text>
        <Text variant="bodyStrong" tone="accent">
          {t('account.home.level', { level })}
        </Text>
        <Icon name="chevron-forward" tone="faint" size={18} />
      </Line>
      <View style={styles.bar}>
        <ProgressBar share={(xp - levelStartXp) / (nextLevelXp - levelStartXp)} label={toNextLevel} />
        <Line spread wrap>
          <Text variant="caption" tone="soft">
            {format.count(xp)} XP
          </Text>
          <Text variant="caption" tone="soft">
            {toNextLevel}
          </Text>
        </Line>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  points: { flex: 1 },
  bar: { gap: 8 },
});
