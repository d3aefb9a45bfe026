import { distanceBetweenM } from '../geo.js';

const NEARBY_WITHIN_M = 75_000;

/**
 * `{places, isByPosition}`: those within a day trip of `position`, nearest first and each with `distanceM`.
 * With no position, or none near it, those of `city`; and where it has none, all of them.
 */
export function nearbyAttractions(attractions, { position, city }) {
  const near = (position ? attractions : [])
    .map((place) => ({ ...place, distanceM: Math.round(distanceBetweenM(position, place)) }))
    .filter((place) => place.distanceM <= NEARBY_WITHIN_M)
    .sort((a, b) => a.distanceM - b.distanceM);
  if (near.length > 0) return { places: near, isByPosition: true };
  const inCity = attractions.filter((place) => place.city === city);
  return { places: inCity.length > 0 ? inCity : attractions, isByPosition: false };
}
