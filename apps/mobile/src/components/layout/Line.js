import { StyleSheet, View } from 'react-native';

/** Things side by side. `spread` pushes them apart, and `wrap` lets them fall to a new line. */
export default function Line({ gap = 12, spread, wrap, style, ...rest }) {
  return (
    <View
      style={[styles.line, { columnGap: gap }, spread && styles.spread, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: 4 },
});
