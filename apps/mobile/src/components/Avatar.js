import { StyleSheet, View } from 'react-native';
import { colors, tints } from '../styles/colors';
import { radii } from '../styles/metrics';
import Text from './Text';

const initialsOf = (name) =>
  name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

export default function Avatar({ name, size = 36 }) {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text variant={size > 60 ? 'title' : 'bodyStrong'} tone="accent" maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: tints.accent,
  },
});
