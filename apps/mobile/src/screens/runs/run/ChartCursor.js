import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { inks } from '../../../styles/colors';

const SLACK = 6;
const FADE = { duration: 150 };

/** A line that follows a sideways drag over a chart. `onPoint` gets the share of the width, and null at the end. */
export default function ChartCursor({ onPoint, children }) {
  const width = useSharedValue(1);
  const left = useSharedValue(0);
  const opacity = useSharedValue(0);

  function follow({ x }) {
    'worklet';
    left.set(Math.min(Math.max(x, 0), width.get()));
    scheduleOnRN(onPoint, left.get() / width.get());
  }

  // A drag up or down is left to the page.
  const drag = Gesture.Pan()
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-2 * SLACK, 2 * SLACK])
    .onStart((event) => {
      opacity.set(withTiming(1, FADE));
      follow(event);
    })
    .onUpdate(follow)
    .onEnd(() => {
      opacity.set(withTiming(0, FADE));
      scheduleOnRN(onPoint, null);
    });
  const following = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: left.get() }],
  }));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} onLayout={(event) => width.set(event.nativeEvent.layout.width)}>
        {children}
        <Animated.View style={[styles.line, following]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2, backgroundColor: inks.plain },
});
