import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../styles/metrics';
import Line from './Line';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

/** A label in spaced capitals over its content, with an optional `action` ({ label, onPress }). */
export default function Section({ title, action, children }) {
  return (
    <View>
      <Line spread wrap style={styles.head}>
        <Text role="heading" aria-level={2} variant="label" tone="soft" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable aria-label={`${title}: ${action.label}`} onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong" tone="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Line>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { marginTop: -4, paddingHorizontal: 4, rowGap: 0 },
  title: { flexShrink: 1, paddingVertical: 13 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
  content: { gap: 10 },
});
