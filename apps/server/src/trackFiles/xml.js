import { setImmediate as nextTurn } from 'node:timers/promises';
import sax from 'sax';

const CHUNK_BYTES = 64 * 1024;
const LIMITS = { depth: 30, attributes: 200, tracks: 1000, laps: 10_000 };

// GPX and TCX have one shape under different names. Prefixes vary by exporter, so they are dropped.
const TRACKS = ['trk', 'rte', 'Activity', 'Course'];
const POINTS = ['trkpt', 'rtept', 'Trackpoint'];
const TRACK_TEXTS = new Map(Object.entries({ name: 'name', Name: 'name', type: 'sport' }));
const LAP_NUMBERS = new Map(Object.entries({ TotalTimeSeconds: 'seconds', DistanceMeters: 'distanceM' }));
const POINT_TEXTS = new Map(
  Object.entries({
    time: 'time',
    Time: 'time',
    ele: 'altM',
    AltitudeMeters: 'altM',
    LatitudeDegrees: 'lat',
    LongitudeDegrees: 'lng',
    DistanceMeters: 'distanceM',
    hr: 'hr',
    heartrate: 'hr',
    HeartRateBpm: 'hr',
  }),
);
const OTHER_SPORT = /bik(e|ing)|cycl|ride|swim|ski|skat|row|kayak|sail|driv/i;
// Strava's older exports number their sports. To Garmin, 1 is running.
const STRAVA_RIDE = '1';
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** What is wrong with a file: `damaged`, at a `line` and perhaps a `value`, or `too_many_points`. */
class FileProblem extends Error {}

const localName = (name) => name.slice(name.indexOf(':') + 1);

function listen(parser, tracks, maxPoints) {
  const open = [];
  let [track, point, text, startsWith, pointCount, attributeCount] = [null, null, '', null, 0, 0];
  let creator = '';
  const fail = (code, value = null) => {
    throw Object.assign(new FileProblem(code), { problem: { code, line: parser.line + 1, value } });
  };

  function toNumber(written = '') {
    const value = written.trim();
    // Some devices write this where they have no altitude.
    if (value === '' || value === 'NaN') return null;
    return DECIMAL.test(value) ? Number(value) : fail('damaged', value);
  }

  function endPoint() {
    if ((pointCount += 1) > maxPoints) fail('too_many_points');
    track.points.push(point);
    startsWith = null;
    point = null;
  }

  function startLap({ StartTime: time = null }) {
    const lap = { time, seconds: null, distanceM: null, line: parser.line + 1 };
    if (track.laps.push(lap) > LIMITS.laps) fail('damaged');
    startsWith ??= 'lap';
  }

  parser.onerror = () => fail('damaged');
  parser.onattribute = () => (attributeCount += 1) > LIMITS.attributes && fail('damaged');
  parser.ontext = parser.oncdata = (more) => (text += more);
  parser.onopentag = ({ name: written, attributes }) => {
    const name = localName(written);
    if (open.push(name) > LIMITS.depth || tracks.length > LIMITS.tracks) fail('damaged');
    [text, attributeCount] = ['', 0];
    if (name === 'gpx') creator = attributes.creator ?? '';
    else if (!track && TRACKS.includes(name)) {
      track = { element: name, creator, name: null, sport: attributes.Sport ?? '', points: [], laps: [] };
      tracks.push(track);
    } else if (track && POINTS.includes(name)) {
      const [lat, lng] = [attributes.lat, attributes.lon].map(toNumber);
      point = {
        lat,
        lng,
        altM: null,
        distanceM: null,
        time: null,
        hr: null,
        startsWith,
        line: parser.line + 1,
      };
    } else if (track && name === 'Lap') startLap(attributes);
    else if (name === 'trkseg' || name === 'Track') startsWith ??= 'segment';
  };
  parser.onclosetag = () => {
    const name = open.pop();
    if (point && POINTS.includes(name)) endPoint();
    else if (point && POINT_TEXTS.has(name)) {
      const field = POINT_TEXTS.get(name);
      point[field] = field === 'time' ? text.trim() || null : toNumber(text);
    } else if (name === track?.element) [track, point] = [null, null];
    else if (track && open.at(-1) === track.element && TRACK_TEXTS.has(name)) {
      track[TRACK_TEXTS.get(name)] = text;
    } else if (track && open.at(-1) === 'Lap' && LAP_NUMBERS.has(name)) {
      track.laps.at(-1)[LAP_NUMBERS.get(name)] = toNumber(text);
    }
  };
}

const toTrack = ({ element, creator, sport, ...track }) => ({
  ...track,
  isOtherSport: OTHER_SPORT.test(sport) || (creator.startsWith('Strava') && sport.trim() === STRAVA_RIDE),
  isPlanned: element === 'Course',
});

/** Reads GPX or TCX a little at a time. A file with recorded tracks gives only those, and not its plans. */
export async function readXml(bytes, { maxPoints }) {
  const [parser, decoder, tracks] = [sax.parser(true), new TextDecoder(), []];
  listen(parser, tracks, maxPoints);
  try {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      parser.write(decoder.decode(bytes.subarray(start, start + CHUNK_BYTES), { stream: true }));
      await nextTurn();
    }
    parser.close();
  } catch (error) {
    if (error instanceof FileProblem) return { problem: error.problem };
    throw error;
  }
  const filled = tracks.filter(({ points, laps }) => points.length + laps.length > 0);
  const recorded = filled.filter(({ element }) => element === 'trk' || element === 'Activity');
  return { tracks: (recorded.length > 0 ? recorded : filled).map(toTrack) };
}
