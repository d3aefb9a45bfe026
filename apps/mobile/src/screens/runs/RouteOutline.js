import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Icon from '../../components/basics/Icon';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { fitToFrame, outlineOf } from '../../utils/mapFrame';
import { legsOf } from './runWords';

/** A route's shape on a square tile, with no map under it. A route that is all hidden shows an icon. */
export default function RouteOutline({ route, size, style }) {
  const legs = legsOf(route);
  const frame = { width: size, height: size, margin: size / 8 };
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }, style]}>
      {legs.length === 0 ? (
        <Icon name="walk-outline" tone="accent" size={size / 2.5} />
      ) : (
        <Svg width={size} height={size}>
          <Path
            d={outlineOf(legs, fitToFrame(legs.flat(), frame).place)}
            fill="none"
            stroke={colors.accentBright}
            strokeWidth={Math.max(2, size / 56)}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.page,
  },
});
