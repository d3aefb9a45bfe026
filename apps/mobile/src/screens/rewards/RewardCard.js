import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/layout/Card';
import Line from '../../components/layout/Line';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { useMe } from '../../hooks/useMe';
import RewardPicture from './RewardPicture';

const FEW_LEFT = 5;

export default function RewardCard({ reward }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, type, name, costPoints, stock } = reward;
  const isLarge = useLargeText();
  const missing = costPoints - useMe().points;

  return (
    <Card onPress={() => navigation.navigate('Reward', { rewardId: id })} style={styles.card}>
      <RewardPicture reward={reward} size={isLarge ? 48 : 84} />
      <View style={styles.words}>
        <Text variant="caption" tone="soft">
          {t(`rewards.type.${type}`)}
          {stock > 0 && stock <= FEW_LEFT && ` · ${t('rewards.catalog.left', { count: stock })}`}
        </Text>
        <Text variant="strong">{name}</Text>
        <Line spread wrap gap={8} style={styles.cost}>
          <Text variant="bodyStrong" tone={stock > 0 ? 'accent' : 'soft'}>
            {format.points(costPoints)}
          </Text>
          {stock === 0 && (
            <Text variant="caption" tone="bad">
              {t('rewards.catalog.outOfStock')}
            </Text>
          )}
          {stock > 0 && missing > 0 && (
            <Text variant="caption" tone="soft">
              {t('rewards.catalog.toGo', { points: format.count(missing) })}
            </Text>
          )}
        </Line>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingRight: 16, gap: 14 },
  words: { flex: 1 },
  cost: { marginTop: 4 },
});
