import { placeFrom, SECOND_MS } from '@bus-ticket-running/rules';

const TUGU = { lat: -7.7829, lng: 110.3671 };

/**
 * Positions as expo-location gives them, one a second from `startMs`, of a runner at 6:00/km on a winding,
 * rolling road. `wobbleM` is how far each strays, as a real GPS does.
 */
export function runningPositions({ startMs, seconds, from = TUGU, wobbleM = 0 }) {
  let place = from;
  return Array.from({ length: seconds + 1 }, (_, second) => {
    if (second > 0) place = placeFrom(place, 150 * Math.sin(second / 20), 1000 / 360);
    const { lat, lng } = placeFrom(place, second * 137, wobbleM * Math.abs(Math.sin(second * second)));
    const altitude = 110 + 12 * Math.sin(second / 90) + wobbleM * Math.sin(second * 7);
    return {
      timestamp: startMs + second * SECOND_MS + Math.round(wobbleM * 20 * Math.sin(second * 3)),
      coords: { latitude: lat, longitude: lng, altitude, altitudeAccuracy: 3, accuracy: 4 + (second % 7) },
    };
  });
}
