import { useIsFocused, useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors } from '../../styles/colors';
import { gutters } from '../../styles/metrics';
import DemoMark from './DemoMark';
import Header from './Header';

// In a browser, a page with nothing to press must still scroll from the keyboard.
const KEYBOARD_SCROLLING = Platform.select({ web: { role: 'main', tabIndex: 0 } });

/**
 * The frame of every screen: safe areas, the header (which takes the remaining props), a body that
 * scrolls and pulls to refresh, and a `footer` that stays above the keyboard.
 * A `form` has wider gutters and no pull to refresh; `scroll={false}` hands the body to a list or a map.
 */
export default function Screen({ form, scroll = true, header = true, footer, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  const inTab = useNavigation().getState()?.type === 'tab';
  // In a browser, a hidden tab's buttons would otherwise stay in reach of the keyboard.
  const inFront = useIsFocused();
  const refreshControl = usePullToRefresh();
  const gutter = { paddingHorizontal: form ? gutters.form : gutters.list };

  return (
    <View
      inert={!inFront}
      style={[styles.page, { paddingTop: insets.top, paddingBottom: inTab ? 0 : insets.bottom }]}
    >
      <DemoMark />
      {header && <Header back={!inTab} {...headerProps} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scroll ? (
          <ScrollView
            {...KEYBOARD_SCROLLING}
            keyboardShouldPersistTaps="handled"
            refreshControl={form ? undefined : refreshControl}
            contentContainerStyle={[styles.body, gutter]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[styles.footer, gutter]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  body: { flexGrow: 1, paddingTop: 8, paddingBottom: 24, gap: 16 },
  footer: { paddingVertical: 12, gap: 8 },
});
