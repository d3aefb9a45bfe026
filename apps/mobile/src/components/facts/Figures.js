import { StyleSheet, View } from 'react-native';
import Line from '../layout/Line';
import Text from '../basics/Text';

/** A few `figures` ({ label, value }) side by side. */
export default function Figures({ figures }) {
  return (
    <Line wrap gap={8} style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} style={styles.figure}>
          <Text variant="strong">{value}</Text>
          <Text variant="caption" tone="soft">
            {label}
          </Text>
        </View>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, alignItems: 'center' },
});
