import { StyleSheet, View } from 'react-native';
import IconDisc from '../../components/basics/IconDisc';
import Text from '../../components/basics/Text';

/** `Confirmation` without its motion, which a browser has not loaded while nobody is signed in. */
export default function Outcome({ icon, tone, title, message, children }) {
  return (
    <View style={styles.layout}>
      <View style={styles.verdict}>
        <IconDisc name={icon} tone={tone} size={72} />
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        <Text tone="soft" centered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, justifyContent: 'center', gap: 16 },
  verdict: { alignItems: 'center', gap: 10, marginTop: 16, marginBottom: 8 },
});
