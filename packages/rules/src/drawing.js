export const roundTo = (number, digits) => Math.round(number * 10 ** digits) / 10 ** digits;

/** A place as a map takes it, to about a metre. */
export const toPair = ({ lat, lng }) => [roundTo(lat, 5), roundTo(lng, 5)];

/** One of the `{atM}` points for every `stepM` of path, with both its ends. */
export function thin(points, stepM) {
  const stepOf = (point) => Math.floor(point.atM / stepM);
  const isEnd = (index) => index === 0 || index === points.length - 1;
  return points.filter((point, index) => isEnd(index) || stepOf(point) > stepOf(points[index - 1]));
}
