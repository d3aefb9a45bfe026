import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { gutters, radii, TOUCH_TARGET } from '../../styles/metrics';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

/**
 * One choice among `options` ({ value, label, disabled? }). The chips wrap, unless `layout` is
 * 'fill' (they share the width) or 'scroll' (one line that slides to the screen's edge, past the gutter).
 */
export default function Chips({ label, options, value, onChange, layout = 'wrap' }) {
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, layout !== 'scroll' && styles.wrap]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.chip, layout === 'fill' && styles.share, chosen && styles.chosen]}
          >
            <Text
              variant="bodyStrong"
              centered
              tone={chosen ? 'onAccent' : option.disabled ? 'soft' : 'plain'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (layout !== 'scroll') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.slider}
      contentContainerStyle={styles.slid}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 8 },
  wrap: { flexWrap: 'wrap' },
  slider: { flexGrow: 0, marginHorizontal: -gutters.list },
  slid: { paddingHorizontal: gutters.list },
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.sheet,
    backgroundColor: colors.control,
  },
  share: { flexGrow: 1, flexBasis: 'auto', minWidth: '30%', paddingHorizontal: 10 },
  chosen: { backgroundColor: colors.accent },
});
