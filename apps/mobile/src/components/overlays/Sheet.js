import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { holdSheetOpen } from '../../context/overlays';
import { colors } from '../../styles/colors';
import { gutters, radii } from '../../styles/metrics';
import IconButton from '../buttons/IconButton';
import Line from '../layout/Line';
import Text from '../basics/Text';

const TRAVEL = 480;
const CLOSING_DRAG = 100;
const CLOSING_SPEED = 900;
const SLIDE = { duration: 220 };

/** A panel that rises over the screen for as long as it is rendered. Drag it down or tap outside to close. */
export default function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(TRAVEL);

  useEffect(holdSheetOpen, []);
  useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);
  // A keyboard that is already open would cover the sheet, which avoids only one that opens later.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // Android tells the newest listener first, so listening anew would take Back from a question over the sheet.
  const close = useEffectEvent(() => onClose());
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, []);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      drop.set(withTiming(0, SLIDE));
    });
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const fading = useAnimatedStyle(() => ({ opacity: 1 - drop.get() / TRAVEL }));

  return (
    <Portal>
      <Animated.View style={[styles.scrim, fading]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.place, { paddingTop: insets.top + 24 }]}>
        <Animated.View role="dialog" aria-modal aria-label={title} style={[styles.sheet, sliding]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={styles.grabber} />
              <Line style={styles.head}>
                <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" tone="soft" label={t('common.close')} onPress={onClose} />
              </Line>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + gutters.form }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  place: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.panel,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.hairlineStrong,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colors.fieldEdge,
  },
  head: { paddingLeft: gutters.form, paddingRight: 8, paddingVertical: 4 },
  title: { flex: 1 },
  content: { paddingHorizontal: gutters.form, paddingTop: 4, gap: 16 },
});
