import { linesOf, localDate, toIso, zoneOfCity } from '@bus-ticket-running/rules';
import { html } from '@bus-ticket-running/text';
import { findOwnRun, withRoute } from './runs.js';
import { findFixes } from './tracks.js';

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
  const run = withRoute(await findOwnRun(call, id));
  const day = localDate(Date.parse(run.startedAt), zoneOfCity(run.city));
  return { filename: `run-${day}.gpx`, content: writeGpx(run, await findFixes(call.db, id)) };
}
