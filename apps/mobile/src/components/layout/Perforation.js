import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors } from '../../styles/colors';

const NOTCH = 16;
// A card's padding and edge, and half a notch more.
const REACH = 17 + NOTCH / 2;

/** The tear line across a ticket's card, with a notch in each edge. */
export default function Perforation() {
  return (
    <View aria-hidden style={styles.tear}>
      <View style={styles.notch} />
      <View style={styles.holes}>
        <Svg width="100%" height={2}>
          <Line
            x1="0"
            y1="1"
            x2="100%"
            y2="1"
            stroke={colors.hairlineStrong}
            strokeWidth={1.5}
            strokeDasharray="4 5"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}

const styles = StyleSheet.create({
  tear: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: -REACH,
    marginVertical: -4,
  },
  notch: { width: NOTCH, height: NOTCH, borderRadius: NOTCH / 2, backgroundColor: colors.page },
  holes: { flex: 1 },
});
