import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors } from '../styles/colors';
import { radii } from '../styles/metrics';

/** Pulsing blocks, as tall as the cards that are on their way. */
export default function Skeleton({ heights = [76, 76, 76] }) {
  const { t } = useTranslation();
  const glow = useSharedValue(1);
  useEffect(() => glow.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [glow]);
  const pulsing = useAnimatedStyle(() => ({ opacity: glow.get() }));

  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={[{ gap: 12 }, pulsing]}>
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: radii.card, backgroundColor: colors.card }} />
      ))}
    </Animated.View>
  );
}
