import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import Text from '../basics/Text';

/** A route's code. The operator's colour is only its edge, since any colour may be chosen. */
export default function RouteBadge({ code, color }) {
  return (
    <View style={[styles.badge, { borderColor: color ?? colors.accent }]}>
      <Text variant="bodyStrong" centered>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 48,
    maxWidth: 104,
    paddingHorizontal: 6,
    paddingVertical: 6,
    borderRadius: 12,
    borderWidth: 2,
    backgroundColor: colors.control,
  },
});
