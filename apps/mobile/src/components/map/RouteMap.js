import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import MapCanvas from './MapCanvas';

/**
 * A `path` of { lat, lng }, or several `legs` with nothing drawn between them, with `pins`
 * ({ lat, lng, name, major? }) and one `chosenPin` picked out.
 */
export default function RouteMap({ label, path, legs = [path], pins = [], chosenPin, height = 240 }) {
  if (legs.flat().length + pins.length === 0) return null;
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <MapCanvas legs={legs} pins={pins} chosenPin={chosenPin} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
});
