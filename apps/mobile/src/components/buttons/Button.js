import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ActivityIndicator, Animated, Platform, Pressable, StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { colors, fades, inks, tints } from '../../styles/colors';
import { TOUCH_TARGET } from '../../styles/metrics';
import Icon from '../basics/Icon';
import Text from '../basics/Text';

const flat = (color) => [color, color];

const KINDS = {
  primary: { fill: fades.accent, tone: 'onAccent' },
  secondary: { fill: flat(colors.control), tone: 'plain' },
  quiet: { fill: flat('transparent'), tone: 'accent' },
  danger: { fill: flat(tints.bad), tone: 'bad' },
};
const HEIGHTS = { small: TOUCH_TARGET, regular: 52, tall: 64 };
// React Native's own spring keeps Reanimated out of what a browser must load before it can sign in.
const SPRING = { damping: 18, stiffness: 420, mass: 0.6, useNativeDriver: Platform.OS !== 'web' };

export default function Button({
  label,
  icon,
  kind = 'primary',
  size = 'regular',
  busy = false,
  disabled = false,
  onPress,
  style,
  ...rest
}) {
  const isLarge = useLargeText();
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue) => Animated.spring(scale, { ...SPRING, toValue }).start();
  const fill = KINDS[disabled && kind !== 'quiet' ? 'secondary' : kind].fill;
  const tone = disabled ? 'soft' : KINDS[kind].tone;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      onPressIn={() => springTo(0.96)}
      onPressOut={() => springTo(1)}
      style={[styles.pill, style]}
      {...rest}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <LinearGradient
          colors={fill}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.pill, styles.face, { minHeight: HEIGHTS[size] }]}
        >
          {busy && <ActivityIndicator aria-hidden color={inks[tone]} />}
          {!busy && !isLarge && icon && <Icon name={icon} tone={tone} size={size === 'tall' ? 26 : 20} />}
          <Text
            variant={size === 'small' ? 'bodyStrong' : 'strong'}
            tone={tone}
            centered
            maxFontSizeMultiplier={1.7}
            style={styles.label}
          >
            {label}
          </Text>
        </LinearGradient>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // A pill on one line, whose corners stay clear of a label on two.
  pill: { borderRadius: HEIGHTS.tall / 2 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
