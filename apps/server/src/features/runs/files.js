import { InstantInput, MAX_RUN_TITLE, RunTitle } from '@bus-ticket-running/contract';
import {
  HOUR_MS,
  isOnEarth,
  linesOf,
  localDate,
  MAX_RUN_FIXES,
  SECOND_MS,
  toIso,
  zoneOfCity,
} from '@bus-ticket-running/rules';
import { html, messages } from '@bus-ticket-running/text';
import { Refusal } from '../../platform/refusal.js';
import { readTrackFile } from '../../trackFiles/index.js';
import { findOwnRun } from './runs.js';
import { findFixes } from './tracks.js';

const OTHER_SPORT = /bik(e|ing)|cycl|ride|swim|ski|skat|row|kayak|sail|driv/i;
const MAX_GAP_BETWEEN_TRACKS_MS = 2 * HOUR_MS;
// A watch starts a lap every kilometre without stopping. Only a wait before one marks a pause.
const MAX_GAP_BEFORE_LAP_MS = 30 * SECOND_MS;
const MAX_VALUE_SHOWN = 40;

function refuseAt(code, { line, value }) {
  const shown = value?.slice(0, MAX_VALUE_SHOWN).toWellFormed() ?? null;
  const message = `${messages.en.refusals[code]} See line ${line}${shown === null ? '.' : `: ${shown}`}`;
  return new Refusal(code, { message, details: { line, value: shown } });
}

/** Both formats give UTC where they name no zone. */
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
      const { lat, lng, altM, hr, line, startsWith } = point;
      if (!isOnEarth(point)) throw refuseAt('bad_run_file', { line, value: `${lat}, ${lng}` });
      const t = readTime(point);
      const gapMs = Math.abs(t - (readings.at(-1)?.t ?? t));
      const isFirst = point === timed[0];
      if (isFirst && gapMs > MAX_GAP_BETWEEN_TRACKS_MS) throw new Refusal('run_file_not_one_run');
      const isAfterPause =
        startsWith === 'segment' || (startsWith === 'lap' && gapMs > MAX_GAP_BEFORE_LAP_MS);
      if (isFirst || isAfterPause) segment += 1;
      readings.push({ t, lat, lng, altM, hr, segment });
    }
  }
  return readings;
}

/** A name that is not UTF-8 is left out rather than garbled. */
function readName(written) {
  const name = (written ?? '').replace(/\s+/g, ' ').trim().slice(0, MAX_RUN_TITLE).toWellFormed();
  return name.includes('\uFFFD') ? null : (RunTitle.safeParse(name).data ?? null);
}

/** The `readings` of the one run in a GPX or TCX file, and its `name` if it has one. */
export async function readRunFile(bytes) {
  const { tracks, problem } = await readTrackFile(bytes, { maxPoints: MAX_RUN_FIXES });
  if (problem?.code === 'too_many_points') throw new Refusal('run_too_long');
  if (problem) throw refuseAt('bad_run_file', problem);
  if (tracks.length === 0) throw new Refusal('bad_run_file');
  if (tracks.some(({ sport }) => OTHER_SPORT.test(sport ?? ''))) throw new Refusal('run_file_not_one_run');
  return { name: readName(tracks[0].name), readings: toReadings(tracks) };
}

const GPX_OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Bus Ticket Running" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">`;

function writePoint({ t, lat, lng, altM, hr }) {
  const height = altM === null ? '' : `<ele>${altM}</ele>`;
  const heartRate = hr
    ? `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${hr}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`
    : '';
  const time = `<time>${toIso(t).replace('.000', '')}</time>`;
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">${height}${time}${heartRate}</trkpt>`;
}

export function writeGpx(run, fixes) {
  // XML has no way to write a control character.
  const name = html`${run.title.replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ' ')}`;
  const segments = linesOf(fixes).map((line) => `<trkseg>\n${line.map(writePoint).join('\n')}\n</trkseg>`);
  return `${GPX_OPENING}
<metadata><time>${run.startedAt}</time></metadata>
<trk><name>${name}</name><type>running</type>
${segments.join('\n')}
</trk>
</gpx>
`;
}

export async function exportRun(call, { id }) {
  const run = await findOwnRun(call, id);
  const day = localDate(Date.parse(run.startedAt), zoneOfCity(run.city));
  return { filename: `run-${day}.gpx`, content: writeGpx(run, await findFixes(call.db, id)) };
}
