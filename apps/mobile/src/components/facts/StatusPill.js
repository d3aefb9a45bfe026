import { StyleSheet, View } from 'react-native';
import { tints } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import Text from '../basics/Text';

export default function StatusPill({ label, tone = 'soft', style }) {
  return (
    <View style={[styles.pill, { backgroundColor: tints[tone] }, style]}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: 5 },
});
