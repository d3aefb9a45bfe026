import { zoneOfNetwork } from '@bus-ticket-running/rules';
import { formatInZone } from '@bus-ticket-running/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import Text from '../../../components/basics/Text';
import { useNow } from '../../../hooks/useNow';
import { colors } from '../../../styles/colors';
import { COLUMN_WIDTH } from '../../../styles/metrics';

const HEIGHT = 56;
const PITCH = 44;
const WIDTH = COLUMN_WIDTH + 2 * PITCH;
const CLOCK = { en: 'HH:mm:ss', id: 'HH.mm.ss' };
const CHEVRONS = Array.from(
  { length: Math.ceil(WIDTH / PITCH) },
  (_, index) => `M${index * PITCH} 0h20l20 ${HEIGHT / 2}l-20 ${HEIGHT / 2}h-20l20 -${HEIGHT / 2}z`,
).join('');

// The motion is the proof, so it runs even where the phone asks for less.
const MARCH = {
  animationName: { from: { transform: [{ translateX: -PITCH }] }, to: { transform: [{ translateX: 0 }] } },
  animationDuration: 550,
  animationTimingFunction: 'linear',
  animationIterationCount: 'infinite',
};

/** What a picture lacks: marching chevrons and a running clock. A tap turns them white, which a video lacks. */
export default function LiveBand({ networkCode }) {
  const { t } = useTranslation();
  const [isTouched, setTouched] = useState(false);
  const [ink, ground] = isTouched ? [colors.paper, colors.print] : [colors.print, colors.paper];
  return (
    <Pressable
      role="switch"
      aria-checked={isTouched}
      accessibilityHint={t('boarding.proof.tapHint')}
      onPress={() => setTouched(!isTouched)}
      style={styles.band}
    >
      <Animated.View testID="proof-motion" style={[styles.chevrons, MARCH]}>
        <Svg aria-hidden width={WIDTH} height={HEIGHT}>
          <Path d={CHEVRONS} fill={ink} />
        </Svg>
      </Animated.View>
      <View style={[styles.clock, { backgroundColor: ink }]}>
        <Clock zone={zoneOfNetwork(networkCode)} color={ground} />
      </View>
    </Pressable>
  );
}

function Clock({ zone, color }) {
  const { i18n } = useTranslation();
  // Well under a second, or a late timer would make the clock skip one.
  const now = useNow(250);
  return (
    <Text testID="proof-clock" variant="hero" maxFontSizeMultiplier={1} style={[styles.digits, { color }]}>
      {formatInZone(now, zone, i18n.language, CLOCK[i18n.language])}
      <Text variant="label" maxFontSizeMultiplier={1} style={{ color }}>
        {` ${zone.name}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  band: { height: HEIGHT, alignItems: 'center', overflow: 'hidden' },
  chevrons: { position: 'absolute', top: 0, left: 0, width: WIDTH },
  clock: { height: HEIGHT, justifyContent: 'center', paddingHorizontal: 12 },
  digits: { fontSize: 30, letterSpacing: 0, fontVariant: ['tabular-nums'] },
});
