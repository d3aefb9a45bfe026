import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { settings } from '../../../config/settings';
import { colors, inks } from '../../../styles/colors';
import { boundsOf } from '../../../utils/mapFrame';
import DrawnPins from './DrawnPins';

const withMargin = (span) => Math.max(span * 1.4, 0.05);

/** Fills its parent with `places` as pins that can be tapped. */
export default function PinMap({ places, chosenId, onChoose }) {
  // Apple's map needs no key; Google's crashes without one.
  if (Platform.OS === 'android' && !settings.hasGoogleMapsKey) {
    return <DrawnPins {...{ places, chosenId, onChoose }} />;
  }
  const { lat, lng, latSpan, lngSpan } = boundsOf(places);
  return (
    <MapView
      style={{ flex: 1 }}
      userInterfaceStyle="dark"
      toolbarEnabled={false}
      initialRegion={{
        latitude: lat,
        longitude: lng,
        latitudeDelta: withMargin(latSpan),
        longitudeDelta: withMargin(lngSpan),
      }}
    >
      {places.map((place) => (
        <Marker
          // Android keeps a pin's first colour.
          key={`${place.id} ${place.id === chosenId}`}
          coordinate={{ latitude: place.lat, longitude: place.lng }}
          accessibilityLabel={place.name}
          pinColor={place.id === chosenId ? inks.info : colors.accent}
          onPress={() => onChoose(place.id)}
        />
      ))}
    </MapView>
  );
}
