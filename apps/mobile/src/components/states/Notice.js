import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { tints } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import Icon from '../basics/Icon';
import Text from '../basics/Text';

const ICONS = {
  info: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  accent: 'time-outline',
  bad: 'alert-circle-outline',
};

/** A tinted message in the flow of a page, with its buttons as children. Without a message it is nothing. */
export default function Notice({ tone = 'info', icon = ICONS[tone], title, message, children }) {
  const isLarge = useLargeText();
  if (!message) return null;
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tints[tone] }]}
    >
      <View style={styles.line}>
        {!isLarge && <Icon name={icon} tone={tone} size={20} />}
        <View style={styles.words}>
          {title && <Text variant="bodyStrong">{title}</Text>}
          <Text>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.field, padding: 14, gap: 12 },
  line: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 2 },
});
