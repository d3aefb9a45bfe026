import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { colors } from '../../styles/colors';
import AttractionCover from './AttractionCover';
import { wordKind, wordLowestPrices } from './exploreWords';

export const SHELF_CARD_WIDTH = 264;

/** `layout` is 'list', 'shelf' for Home's smaller card, or 'row' for one with its picture at the side. */
export default function AttractionCard({ place, layout = 'list', isChosen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { name, scene, coverUrl, distanceM } = place;
  const isLarge = layout === 'list';

  return (
    <Card
      onPress={() => navigation.navigate('Attraction', { attractionId: place.id })}
      style={[styles.card, styles[layout], isChosen && styles.chosen]}
    >
      <AttractionCover {...{ name, scene, coverUrl }} style={layout === 'row' ? styles.side : styles.top} />
      <View style={[styles.words, layout === 'row' && styles.beside]}>
        <Text variant={isLarge ? 'heading' : 'strong'} numberOfLines={isLarge ? 3 : 1}>
          {name}
        </Text>
        <Text tone="soft" numberOfLines={1}>
          {distanceM === undefined
            ? wordKind(place, t)
            : `${t(`explore.categories.${place.category}`)} · ${format.distance(distanceM, { decimals: 1 })}`}
        </Text>
        <Text variant="bodyStrong" tone="accent" numberOfLines={2} style={isLarge && styles.price}>
          {wordLowestPrices(place, t, format)}
          {isLarge && place.hasSamplePrices && (
            <Text variant="caption" tone="faint">{`  ${t('explore.sample')}`}</Text>
          )}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  shelf: { width: SHELF_CARD_WIDTH, flexGrow: 1 },
  row: { width: SHELF_CARD_WIDTH, flexGrow: 1, flexDirection: 'row' },
  chosen: { borderColor: colors.accent },
  top: { aspectRatio: 2.3 },
  side: { width: 84 },
  words: { padding: 16, paddingTop: 14, gap: 2 },
  beside: { flex: 1, padding: 12, paddingTop: 12 },
  price: { marginTop: 6 },
});
