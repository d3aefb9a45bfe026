import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Touchable from '../../../components/basics/Touchable';
import { colors } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';

// How many photos stand in each row of the grid, by how many there are.
const ROWS = { 1: [1], 2: [2], 3: [3], 4: [2, 2], 5: [2, 3], 6: [3, 3] };
const SHAPES = { cropped: { tallest: 4 / 5, widest: 2 }, whole: { tallest: 1 / 2, widest: 4 } };

const shapeOf = ({ width, height }, { tallest, widest }) =>
  Math.min(widest, Math.max(tallest, width / height || 1));

/** A grid that opens the post, or with no `onPress` each photo in full. */
export default function Photos({ photos, onPress }) {
  const { t } = useTranslation();
  const draw = (index, style, resizeMode) => (
    <Image
      key={index}
      source={{ uri: photos[index].url }}
      accessible
      accessibilityLabel={t('community.photos.label', { number: index + 1, total: photos.length })}
      resizeMode={resizeMode}
      style={[styles.photo, style]}
    />
  );

  if (!onPress) {
    return (
      <View style={styles.frame}>
        {photos.map((photo, index) => draw(index, { aspectRatio: shapeOf(photo, SHAPES.whole) }, 'contain'))}
      </View>
    );
  }

  const aspectRatio = photos.length === 1 ? shapeOf(photos[0], SHAPES.cropped) : 1;
  return (
    <Touchable aria-label={t('community.photos.open')} onPress={onPress} style={styles.frame}>
      {ROWS[photos.length].map((length, row, rows) => (
        <View key={row} style={styles.row}>
          {Array.from({ length }, (_, place) =>
            draw(row * rows[0] + place, { flex: 1, aspectRatio }, 'cover'),
          )}
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 3, borderRadius: radii.field, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: 3 },
  photo: { backgroundColor: colors.control },
});
