import { Image, StyleSheet, View } from 'react-native';
import { colors, tints } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import Text from './Text';

const initialsOf = (name) =>
  name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

/** The initials show until the picture at `url` has loaded, and where there is none. */
export default function Avatar({ name, url, size = 36 }) {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text variant={size > 60 ? 'title' : 'bodyStrong'} tone="accent" maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
      {url && <Image source={{ uri: url }} alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: tints.accent,
  },
});
