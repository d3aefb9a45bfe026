import { parentPort, workerData } from 'node:worker_threads';
import FitParser from 'fit-file-parser';

// A file defines its own fields, so any of them may be absent or of another type.
const numberIn = (value) => (Number.isFinite(value) ? value : null);
const timeIn = (value) => (value instanceof Date ? value.toJSON() : null);

const toPoint = (record, startsWith) => ({
  lat: numberIn(record.position_lat),
  lng: numberIn(record.position_long),
  altM: numberIn(record.enhanced_altitude ?? record.altitude),
  distanceM: numberIn(record.distance),
  time: timeIn(record.timestamp),
  hr: numberIn(record.heart_rate),
  startsWith,
  line: null,
});

/** The stretches in which the timer stood still, as `{from, until}`. */
function pausesOf(events) {
  const pauses = [];
  for (const { event_type: type, timestamp } of events.filter(({ event }) => event === 'timer')) {
    const isPaused = pauses.at(-1)?.until === Infinity;
    if (isPaused && type === 'start') pauses.at(-1).until = timestamp;
    if (!isPaused && /^stop/.test(type)) pauses.push({ from: timestamp, until: Infinity });
  }
  return pauses;
}

function pointsOf(records, pauses) {
  const points = [];
  let [next, startsWith] = [0, null];
  for (const record of records) {
    for (; record.timestamp >= pauses[next]?.until; next += 1) startsWith = 'segment';
    if (record.timestamp > pauses[next]?.from) continue;
    points.push(toPoint(record, startsWith));
    startsWith = null;
  }
  return points;
}

// A session's total, unlike its laps', has the correction that a runner makes after a treadmill run.
const toLap = (session) => ({
  time: timeIn(session.start_time),
  seconds: numberIn(session.total_timer_time),
  distanceM: numberIn(session.total_distance),
  line: null,
});

const sportOf = ({ sport, sub_sport: kind }) => (kind === 'treadmill' ? 'running' : (sport ?? 'generic'));
const ON_FOOT = ['running', 'walking', 'hiking', 'generic'];

const toTrack = ({ file_ids: [fileId] = [], sessions = [], records = [], events = [] }) => ({
  name: null,
  isOtherSport: sessions.some((session) => !ON_FOOT.includes(sportOf(session))),
  isPlanned: fileId?.type === 'course',
  points: pointsOf(records, pausesOf(events)),
  laps: sessions.map(toLap),
});

async function read({ bytes, maxPoints }) {
  // Unforced, it checks the checksums. Some watches chain their settings or a strap's log to the activity.
  const files = await new FitParser({ force: false }).parseFilesAsync(bytes).catch(() => null);
  if (!files) return { problem: { code: 'damaged' } };
  if (files.flatMap((file) => file.records ?? []).length > maxPoints)
    return { problem: { code: 'too_many_points' } };
  return { tracks: files.map(toTrack).filter(({ points, laps }) => points.length + laps.length > 0) };
}

parentPort.postMessage(await read(workerData));
