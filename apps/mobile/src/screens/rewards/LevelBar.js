import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Line from '../../components/layout/Line';
import ProgressBar from '../../components/facts/ProgressBar';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';

export default function LevelBar({ progress: { xp, level, levelStartXp, nextLevelXp } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toNextLevel = t('account.home.toNextLevel', { xp: format.count(nextLevelXp - xp), level: level + 1 });

  return (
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
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8 },
});
