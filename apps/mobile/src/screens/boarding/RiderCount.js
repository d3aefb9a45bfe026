import { StyleSheet, View } from 'react-native';
import Text from '../../components/basics/Text';
import Touchable from '../../components/basics/Touchable';
import { colors } from '../../styles/colors';
import { radii, TOUCH_TARGET } from '../../styles/metrics';

/** One tap chooses any number from 1 to `most`. `labelOf(count)` words it for a screen reader. */
export default function RiderCount({ label, labelOf, most, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {Array.from({ length: most }, (_, index) => index + 1).map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={labelOf(count)}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={[styles.cell, count === value && styles.chosen]}
        >
          <Text variant="strong" tone={count === value ? 'onAccent' : 'plain'}>
            {count}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.control },
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chosen: { backgroundColor: colors.accent },
});
