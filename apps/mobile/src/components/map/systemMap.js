import { Platform } from 'react-native';
import { settings } from '../../config/settings';
import { boundsOf } from '../../utils/mapFrame';

/** Apple's map needs no key; Google's crashes without one. */
export const hasSystemMap = () => Platform.OS !== 'android' || settings.hasGoogleMapsKey;

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** A region `scale` times the size of the box around `points`, and at least `leastDegrees` across. */
export function regionAround(points, { scale, leastDegrees }) {
  const bounds = boundsOf(points);
  const widen = (span) => Math.max(span * scale, leastDegrees);
  return {
    ...toCoordinate(bounds),
    latitudeDelta: widen(bounds.latSpan),
    longitudeDelta: widen(bounds.lngSpan),
  };
}
