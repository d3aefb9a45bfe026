import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Card from '../layout/Card';
import IconDisc from '../basics/IconDisc';
import Text from '../basics/Text';

/** How something ended: a large mark, a title, and its `Fact`s (the children) on a card. */
export default function Confirmation({ icon = 'checkmark', tone = 'good', title, message, children }) {
  const scale = useSharedValue(0.6);
  useEffect(() => scale.set(withSpring(1, { damping: 12, stiffness: 180, mass: 0.8 })), [scale]);
  const popping = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View style={styles.layout}>
      <View role="status" style={styles.verdict}>
        <Animated.View style={[styles.mark, popping]}>
          <IconDisc name={icon} tone={tone} size={96} />
        </Animated.View>
        <Text role="heading" aria-level={2} variant="title" centered>
          {title}
        </Text>
        {Boolean(message) && (
          <Text tone="soft" centered>
            {message}
          </Text>
        )}
      </View>
      {children && <Card>{children}</Card>}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, justifyContent: 'center', gap: 24 },
  verdict: { alignItems: 'center', gap: 8 },
  mark: { marginBottom: 8 },
});
