/** The box around `points` ({ lat, lng }): its middle, and its size in degrees. */
export function boundsOf(points) {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lng } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
  }
  return { lat: (south + north) / 2, lng: (west + east) / 2, latSpan: north - south, lngSpan: east - west };
}

const SMALLEST_SPAN_DEGREES = 0.002;
const METRES_PER_DEGREE = 111_320;

/** Fits `points` into a drawing, north up and true to shape at the scale of a city. */
export function fitToFrame(points, { width, height, margin }) {
  const bounds = boundsOf(points);
  const squeeze = Math.cos((bounds.lat * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * margin) / Math.max(bounds.lngSpan * squeeze, SMALLEST_SPAN_DEGREES),
    (height - 2 * margin) / Math.max(bounds.latSpan, SMALLEST_SPAN_DEGREES),
  );
  return {
    metresPerPoint: METRES_PER_DEGREE / scale,
    place: ({ lat, lng }) => ({
      x: width / 2 + (lng - bounds.lng) * squeeze * scale,
      y: height / 2 - (lat - bounds.lat) * scale,
    }),
  };
}

/** The SVG path that draws each of `legs` by itself, through the `place` of `fitToFrame`. */
export function outlineOf(legs, place) {
  const step = ({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  return legs.flatMap((leg) => leg.map(place).map(step)).join('');
}
