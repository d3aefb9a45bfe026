import { isFit, readFit } from './fit.js';
import { readXml } from './xml.js';

const ARCHIVE_OPENINGS = ['504b', '1f8b'];

/**
 * Reads GPX, TCX or FIT, known by its content, while other calls are answered. Gives `tracks`, or a
 * `problem` whose `code` is `packed`, `too_many_points` or `damaged`, perhaps at a `line` and a `value`.
 *
 * A track is `{name, isOtherSport, isPlanned, points, laps}`, and a lap `{time, seconds, distanceM, line}`.
 * A point is `{lat, lng, altM, distanceM, time, hr, line, startsWith}`, with null for what it lacks.
 * `startsWith` says if it is the first of a `lap` or a `segment`.
 */
export async function readTrackFile(bytes, limits) {
  if (ARCHIVE_OPENINGS.includes(bytes.toString('hex', 0, 2))) return { problem: { code: 'packed' } };
  return isFit(bytes) ? readFit(bytes, limits) : readXml(bytes, limits);
}

/** A watch logs time and heart rate indoors and while it looks for satellites, and some write 0, 0 meanwhile. */
export const hasPlace = ({ lat, lng }) => lat !== null && lng !== null && (lat !== 0 || lng !== 0);
