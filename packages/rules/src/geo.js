const EARTH_RADIUS_M = 6_371_008.8;
// Some devices write a huge number where they have no altitude.
const MAX_ALTITUDE_M = 9000;

const radians = (degrees) => (degrees * Math.PI) / 180;
const degrees = (angle) => (angle * 180) / Math.PI;

export const isOnEarth = ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
export const isAltitude = (altM) => Number.isFinite(altM) && Math.abs(altM) <= MAX_ALTITUDE_M;

/** The great-circle distance between two `{lat, lng}`. */
export function distanceBetweenM(from, to) {
  const haversine = (angle) => Math.sin(radians(angle) / 2) ** 2;
  const arc =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, arc)));
}

/** Where a great circle leads from a place, on a bearing clockwise from north. */
export function placeFrom(from, bearingDeg, distanceM) {
  const [arc, bearing, fromLat] = [distanceM / EARTH_RADIUS_M, radians(bearingDeg), radians(from.lat)];
  const sinLat = Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing);
  const eastward = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat,
  );
  return { lat: degrees(Math.asin(sinLat)), lng: ((from.lng + degrees(eastward) + 540) % 360) - 180 };
}
