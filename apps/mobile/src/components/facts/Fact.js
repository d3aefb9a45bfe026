import { StyleSheet } from 'react-native';
import Line from '../layout/Line';
import Text from '../basics/Text';

/** A labelled value on a summary card. `total` sets it large and gold. */
export default function Fact({ label, value, tone, total, ...rest }) {
  return (
    <Line spread wrap {...rest}>
      <Text tone="soft" style={styles.words}>
        {label}
      </Text>
      <Text
        variant={total ? 'heading' : 'bodyStrong'}
        tone={tone ?? (total ? 'accent' : 'plain')}
        style={styles.words}
      >
        {value}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  words: { maxWidth: '100%' },
});
