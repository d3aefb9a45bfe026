import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/layout/Card';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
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
  const isListed = layout === 'list';
  const isRow = layout === 'row';
  // A row shares the screen with the map, so large text leaves it the name and the price.
  const isBare = useLargeText() && isRow;

  return (
    <Card
      onPress={() => navigation.navigate('Attraction', { attractionId: place.id })}
      style={[styles.card, styles[layout], isChosen && styles.chosen]}
    >
      {!isBare && <AttractionCover {...{ name, scene, coverUrl }} style={isRow ? styles.side : styles.top} />}
      <View style={[styles.words, isRow && styles.beside]}>
        <Text variant={isListed ? 'heading' : 'strong'} numberOfLines={isListed ? 3 : 2}>
          {name}
        </Text>
        {!isBare && (
          <Text tone="soft">
            {distanceM === undefined
              ? wordKind(place, t)
              : `${t(`explore.categories.${place.category}`)} · ${format.distance(distanceM, { decimals: 1 })}`}
          </Text>
        )}
        <Text variant="bodyStrong" tone="accent" style={isListed && styles.price}>
          {wordLowestPrices(place, t, format)}
          {isListed && place.hasSamplePrices && (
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
