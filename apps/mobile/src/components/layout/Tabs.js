import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

/** Underlined tabs over a list. */
export default function Tabs({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.bar}>
      {options.map((option) => {
        const current = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={current}
            onPress={() => onChange(option.value)}
            style={[styles.tab, current && styles.current]}
          >
            <Text
              variant="bodyStrong"
              tone={current ? 'accent' : 'soft'}
              centered
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderBottomColor: colors.hairline },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    minHeight: 48,
    paddingHorizontal: 4,
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  current: { borderBottomColor: colors.accent },
});
