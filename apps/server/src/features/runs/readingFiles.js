import { InstantInput, MAX_RUN_TITLE, RunTitle } from '@bus-ticket-running/contract';
import {
  distanceBetweenM,
  HOUR_MS,
  isOnEarth,
  layOnBelt,
  MAX_RUN_FIXES,
  MAX_RUN_MS,
  SECOND_MS,
  sumOf,
  withHeartRate,
} from '@bus-ticket-running/rules';
import { messages } from '@bus-ticket-running/text';
import { Refusal } from '../../platform/errors/refusal.js';
import { hasPlace, readTrackFile } from '../../trackFiles/index.js';

const MAX_GAP_BETWEEN_TRACKS_MS = 2 * HOUR_MS;
// A watch starts a lap every kilometre without stopping. Only a wait before one marks a pause.
const MAX_GAP_BEFORE_LAP_MS = 30 * SECOND_MS;
// Indoors, a watch may repeat its last position, or wander about the room.
const ROOM_M = 50;
const MAX_VALUE_SHOWN = 40;

function refuseAt(code, { line, value }) {
  if (!line) return new Refusal(code);
  const shown = value?.slice(0, MAX_VALUE_SHOWN).toWellFormed() ?? null;
  const message = `${messages.en.refusals[code]} See line ${line}${shown === null ? '.' : `: ${shown}`}`;
  return new Refusal(code, { message, details: { line, value: shown } });
}

/** GPX and TCX give UTC where they name no zone. */
function readTime({ time, line }) {
  const instant = /(Z|[+-]\d\d:\d\d)$/.test(time) ? time : `${time}Z`;
  if (!InstantInput.safeParse(instant).success) throw refuseAt('run_file_untimed', { line, value: time });
  return Date.parse(instant);
}

function toReadings(tracks) {
  const readings = [];
  let segment = -1;
  for (const { points } of tracks) {
    const timed = points.filter((point) => point.time !== null);
    if (timed.length < points.length / 2) throw new Refusal('run_file_untimed');
    for (const point of timed) {
      const { lat, lng, altM, distanceM, hr, line, startsWith } = point;
      if (!isOnEarth(point)) throw refuseAt('bad_run_file', { line, value: `${lat}, ${lng}` });
      const t = readTime(point);
      const gapMs = Math.abs(t - (readings.at(-1)?.t ?? t));
      const isFirst = point === timed[0];
      if (isFirst && gapMs > MAX_GAP_BETWEEN_TRACKS_MS) throw new Refusal('run_file_not_one_run');
      const isAfterPause =
        startsWith === 'segment' || (startsWith === 'lap' && gapMs > MAX_GAP_BEFORE_LAP_MS);
      if (isFirst || isAfterPause) segment += 1;
      readings.push({ t, lat, lng, altM, distanceM, hr, segment });
    }
  }
  return readings.sort((a, b) => a.t - b.t);
}

function toLaps(tracks) {
  const laps = tracks
    .flatMap((track) => track.laps)
    .filter((lap) => lap.time !== null && lap.seconds > 0 && lap.distanceM > 0)
    .map((lap) => ({ ...lap, t: readTime(lap) }))
    .sort((a, b) => a.t - b.t);
  if (sumOf(laps, (lap) => lap.seconds) * SECOND_MS > MAX_RUN_MS) throw new Refusal('run_too_long');
  const waitAfter = (lap, index) => laps[index + 1]?.t - lap.t - lap.seconds * SECOND_MS;
  if (laps.map(waitAfter).some((ms) => ms > MAX_GAP_BETWEEN_TRACKS_MS))
    throw new Refusal('run_file_not_one_run');
  return laps;
}

/** A name that is not UTF-8 is left out rather than garbled. */
function readName(written) {
  const name = (written ?? '').replace(/\s+/g, ' ').trim().slice(0, MAX_RUN_TITLE).toWellFormed();
  return name.includes('\uFFFD') ? null : (RunTitle.safeParse(name).data ?? null);
}

async function readTracks(bytes) {
  const { tracks, problem } = await readTrackFile(bytes, { maxPoints: MAX_RUN_FIXES });
  if (problem?.code === 'too_many_points') throw new Refusal('run_too_long');
  if (problem?.code === 'packed') throw new Refusal('run_file_packed');
  if (problem) throw refuseAt('bad_run_file', problem);
  if (tracks.some((track) => track.isPlanned)) throw new Refusal('run_file_untimed');
  if (tracks.some((track) => track.isOtherSport)) throw new Refusal('run_file_not_one_run');
  return tracks;
}

/** The `readings` of the one run in a file, whether it `hasRoute`, and its `name` if it has one. */
export async function readRunFile(bytes) {
  const tracks = await readTracks(bytes);
  const name = readName(tracks[0]?.name);
  const readings = toReadings(tracks);
  const placed = readings.filter(hasPlace);
  const isIndoors = placed.every((reading) => distanceBetweenM(placed[0], reading) <= ROOM_M);
  const onBelt = isIndoors ? layOnBelt(readings, toLaps(tracks)) : [];
  if (onBelt.length > 0) return { name, hasRoute: false, readings: onBelt };
  if (placed.length === 0) throw new Refusal('bad_run_file');
  // Some watches write heart rate and position as points of their own.
  return {
    name,
    hasRoute: true,
    readings: withHeartRate(
      placed,
      readings.filter((reading) => !hasPlace(reading)),
    ),
  };
}
