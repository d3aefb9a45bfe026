import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { settings } from '../../config/settings';
import { colors, inks } from '../../styles/colors';
import { boundsOf } from '../../utils/mapFrame';
import DrawnMap from './DrawnMap';

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const withMargin = (span) => Math.max(span * 1.3, 0.01);

/** A map that `follows` keeps the whole route in view as it grows. */
export default function MapCanvas({ legs, pins, chosenPin, height, follows }) {
  // Apple's map needs no key; Google's crashes without one.
  if (Platform.OS === 'android' && !settings.hasGoogleMapsKey) {
    return <DrawnMap {...{ legs, pins, chosenPin, height }} />;
  }
  const bounds = boundsOf([...legs.flat(), ...pins]);
  const region = {
    ...toCoordinate(bounds),
    latitudeDelta: withMargin(bounds.latSpan),
    longitudeDelta: withMargin(bounds.lngSpan),
  };
  return (
    <MapView
      style={{ height }}
      userInterfaceStyle="dark"
      toolbarEnabled={false}
      initialRegion={region}
      region={follows ? region : undefined}
    >
      {legs.map((leg, index) => (
        <Polyline
          key={index}
          coordinates={leg.map(toCoordinate)}
          strokeColor={colors.accent}
          strokeWidth={4}
        />
      ))}
      {pins
        .filter((pin) => pin.major)
        .map((pin, index) => (
          <Marker key={index} coordinate={toCoordinate(pin)} title={pin.name} pinColor={colors.accent} />
        ))}
      {chosenPin && (
        <Marker coordinate={toCoordinate(chosenPin)} title={chosenPin.name} pinColor={inks.info} />
      )}
    </MapView>
  );
}
