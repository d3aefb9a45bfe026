import { measureClimb } from '../climb.js';
import { roundTo, thin, toPair } from '../drawing.js';
import { distanceBetweenM, isAltitude, isOnEarth } from '../geo.js';

const MIN_COURSE_M = 100;
const POINTS_DRAWN = { path: 600, profile: 150 };

/** What is shown of a course, from its `{lat, lng, altM}` points; null if they are not one. */
export function describeCourse(points) {
  if (!points.every(isOnEarth)) return null;
  let distanceM = 0;
  const along = points.map((point, index) => {
    if (index > 0) distanceM += distanceBetweenM(points[index - 1], point);
    return { ...point, atM: distanceM };
  });
  if (distanceM < MIN_COURSE_M) return null;

  const { heights, gainM } = measureClimb(along.filter((point) => isAltitude(point.altM)));
  const hasHeights = heights.length > 1;
  const profile = hasHeights ? thin(heights, distanceM / POINTS_DRAWN.profile) : [];
  return {
    distanceM: Math.round(distanceM),
    elevGainM: hasHeights ? Math.round(gainM) : null,
    path: thin(along, distanceM / POINTS_DRAWN.path).map(toPair),
    profile: profile.map(({ atM, altM }) => [Math.round(atM), roundTo(altM, 1)]),
  };
}
