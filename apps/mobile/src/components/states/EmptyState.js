import { StyleSheet, View } from 'react-native';
import Button from '../buttons/Button';
import IconDisc from '../basics/IconDisc';
import Text from '../basics/Text';

/** Says why there is nothing here and, with `action` ({ label, onPress }), what to do next. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} tone={tone} size={72} />
      <Text variant="heading" centered style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="soft" centered>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: 12, paddingVertical: 40, gap: 8 },
  title: { marginTop: 8 },
  action: { marginTop: 12, minWidth: 180, maxWidth: '100%' },
});
