const EARTH_RADIUS_M = 6_371_008.8;
const SMOOTHING_M = 50;
const MIN_CLIMB_M = 2;
const MIN_COURSE_M = 100;
// Some devices write a huge number where they have no altitude.
const MAX_ALTITUDE_M = 9000;
const POINTS_DRAWN = { path: 600, profile: 150 };

/** The great-circle distance between two `{lat, lng}`. */
export function distanceBetweenM(from, to) {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const arc =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, arc)));
}

/** Each point's altitude averaged over the 50 m of path around it. */
function smooth(points) {
  let [first, next, totalM] = [0, 0, 0];
  return points.map(({ atM }) => {
    while (next < points.length && points[next].atM <= atM + SMOOTHING_M / 2) totalM += points[next++].altM;
    while (points[first].atM < atM - SMOOTHING_M / 2) totalM -= points[first++].altM;
    return { atM, altM: totalM / (next - first) };
  });
}

/** A climb counts whole once it is over 2 m, and ends with a drop of over 2 m. */
function sumClimbs(points) {
  let [gainM, turnM, isClimbing] = [0, points[0].altM, false];
  for (const { altM } of points) {
    const riseM = altM - turnM;
    if (riseM > (isClimbing ? 0 : MIN_CLIMB_M)) [gainM, turnM, isClimbing] = [gainM + riseM, altM, true];
    else if (riseM < (isClimbing ? -MIN_CLIMB_M : 0)) [turnM, isClimbing] = [altM, false];
  }
  return gainM;
}

/** About `count` points, evenly spread along the path, with both its ends. */
function thin(points, count) {
  const stepOf = (point) => Math.floor((point.atM / points.at(-1).atM) * count);
  const isEnd = (index) => index === 0 || index === points.length - 1;
  return points.filter((point, index) => isEnd(index) || stepOf(point) > stepOf(points[index - 1]));
}

/** What is shown of a course, from its `{lat, lng, altM}` points; null if they are not one. */
export function describeCourse(points) {
  if (!points.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) return null;
  let distanceM = 0;
  const along = points.map((point, index) => {
    if (index > 0) distanceM += distanceBetweenM(points[index - 1], point);
    return { ...point, atM: distanceM };
  });
  if (distanceM < MIN_COURSE_M) return null;

  const heights = smooth(
    along.filter((point) => Number.isFinite(point.altM) && Math.abs(point.altM) <= MAX_ALTITUDE_M),
  );
  const hasHeights = heights.length > 1;
  const rounded = (number, digits) => Number(number.toFixed(digits));
  return {
    distanceM: Math.round(distanceM),
    elevGainM: hasHeights ? Math.round(sumClimbs(heights)) : null,
    path: thin(along, POINTS_DRAWN.path).map(({ lat, lng }) => [rounded(lat, 5), rounded(lng, 5)]),
    profile: hasHeights
      ? thin(heights, POINTS_DRAWN.profile).map(({ atM, altM }) => [Math.round(atM), rounded(altM, 1)])
      : [],
  };
}
