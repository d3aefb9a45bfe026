import MapView, { Marker } from 'react-native-maps';
import { hasSystemMap, regionAround, toCoordinate } from '../../../components/map/systemMap';
import { colors, inks } from '../../../styles/colors';
import DrawnPins from './DrawnPins';

const FRAMING = { scale: 1.4, leastDegrees: 0.05 };

/** Fills its parent with `places` as pins that can be tapped. */
export default function PinMap({ places, chosenId, onChoose }) {
  if (!hasSystemMap()) return <DrawnPins {...{ places, chosenId, onChoose }} />;
  return (
    <MapView
      style={{ flex: 1 }}
      userInterfaceStyle="dark"
      toolbarEnabled={false}
      initialRegion={regionAround(places, FRAMING)}
    >
      {places.map((place) => (
        <Marker
          // Android keeps a pin's first colour.
          key={`${place.id} ${place.id === chosenId}`}
          coordinate={toCoordinate(place)}
          accessibilityLabel={place.name}
          pinColor={place.id === chosenId ? inks.info : colors.accent}
          onPress={() => onChoose(place.id)}
        />
      ))}
    </MapView>
  );
}
