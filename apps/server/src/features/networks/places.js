import { distanceBetweenM, nameKey } from '@bus-ticket-running/rules';

const SAME_SPOT_M = 30;
const SAME_NAME_M = 150;
// A cell of the grid is wider than SAME_NAME_M wherever buses run.
const CELLS_A_DEGREE = 200;
const STEPS = [0, -1, 1];

const cellOf = ({ lat, lng }, north = 0, east = 0) =>
  `${Math.floor(lat * CELLS_A_DEGREE) + north} ${Math.floor(lng * CELLS_A_DEGREE) + east}`;
const cellsAround = (stop) => STEPS.flatMap((north) => STEPS.map((east) => cellOf(stop, north, east)));

function belongsTo(place, stop) {
  // Measured from its first stop, so that a place cannot creep along a road.
  if (distanceBetweenM(place[0], stop) > SAME_NAME_M) return false;
  return place.some(
    (other) => distanceBetweenM(other, stop) <= SAME_SPOT_M || nameKey(other.name) === nameKey(stop.name),
  );
}

/** Gives the same `placeId` to the stops of one station, at one spot, or of one name across a road. */
export function withPlaces(stops) {
  const [placesByCell, placeByStation] = [new Map(), new Map()];
  const placesIn = (cell) => placesByCell.get(cell) ?? [];
  return stops.map((stop) => {
    const place =
      placeByStation.get(stop.stationKey) ??
      cellsAround(stop)
        .flatMap(placesIn)
        .find((near) => belongsTo(near, stop)) ??
      [];
    if (place.length === 0) placesByCell.set(cellOf(stop), [...placesIn(cellOf(stop)), place]);
    if (stop.stationKey) placeByStation.set(stop.stationKey, place);
    place.push(stop);
    return { ...stop, placeId: place[0].id };
  });
}
