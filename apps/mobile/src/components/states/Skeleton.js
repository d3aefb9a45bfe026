import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

// React Native's own animation keeps Reanimated out of what a browser must load before its first screen.
const FADE = { duration: 800, isInteraction: false, useNativeDriver: Platform.OS !== 'web' };

/** Pulsing blocks, as tall as the cards that are on their way. */
export default function Skeleton({ heights = [76, 76, 76] }) {
  const { t } = useTranslation();
  const [glow] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fades = [0.45, 1].map((toValue) => Animated.timing(glow, { ...FADE, toValue }));
    const pulse = Animated.loop(Animated.sequence(fades));
    // Like Reanimated's animations, it rests where the phone asks for less motion.
    let isShown = true;
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => isShown && !isReduced && pulse.start());
    return () => {
      isShown = false;
      pulse.stop();
    };
  }, [glow]);

  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={{ gap: 12, opacity: glow }}>
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: radii.card, backgroundColor: colors.card }} />
      ))}
    </Animated.View>
  );
}
