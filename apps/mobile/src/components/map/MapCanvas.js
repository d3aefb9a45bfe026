import MapView, { Marker, Polyline } from 'react-native-maps';
import { colors, inks } from '../../styles/colors';
import DrawnMap from './DrawnMap';
import { hasSystemMap, regionAround, toCoordinate } from './systemMap';

const FRAMING = { scale: 1.3, leastDegrees: 0.01 };

/** A map that `follows` keeps the whole route in view as it grows. */
export default function MapCanvas({ legs, pins, chosenPin, height, follows }) {
  if (!hasSystemMap()) return <DrawnMap {...{ legs, pins, chosenPin, height }} />;
  const region = regionAround([...legs.flat(), ...pins], FRAMING);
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
