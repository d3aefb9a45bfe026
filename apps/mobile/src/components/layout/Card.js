import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, fades } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

/** `solid` fills the card with the accent; what is inside then takes the `onAccent` tones. */
export default function Card({ label, solid, onPress, children, style, ...rest }) {
  const face = (
    <LinearGradient
      colors={solid ? fades.accent : fades.card}
      start={{ x: 0, y: 0 }}
      end={{ x: solid ? 1 : 0, y: 1 }}
      style={[styles.card, style]}
      {...(!onPress && rest)}
    >
      {label && (
        <Text variant="label" tone={solid ? 'onAccentSoft' : 'soft'}>
          {label}
        </Text>
      )}
      {children}
    </LinearGradient>
  );
  if (!onPress) return face;
  return (
    <Touchable onPress={onPress} style={styles.outline} {...rest}>
      {face}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.card },
  card: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.hairline, padding: 16, gap: 12 },
});
