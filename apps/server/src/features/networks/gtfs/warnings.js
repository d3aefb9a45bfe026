import { distanceBetweenM } from '@bus-ticket-running/rules';

const CENTRES = {
  bali_bus: { name: 'the middle of Bali', lat: -8.45, lng: 115.15 },
  jogja_bus: { name: 'Jogja', lat: -7.8, lng: 110.37 },
};
const FAR_KM = 100;

export function warnOfFarStops(networkCode, stops) {
  const centre = CENTRES[networkCode];
  const far = stops.filter((stop) => distanceBetweenM(centre, stop) > FAR_KM * 1000);
  if (far.length === 0) return [];
  const which = `${far.length} of ${stops.length}, such as ${far[0].name}`;
  return [
    `Stops lie more than ${FAR_KM} km from ${centre.name}: ${which}. Check their positions, and that this feed is for this network.`,
  ];
}
