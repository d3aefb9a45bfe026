import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { asFile } from './events.js';

// Files as watches write them, made from `runPoints`. Every point has a heart rate of 150.

const gpxPoint = ({ t, lat, lng }) =>
  `<trkpt lat="${lat}" lon="${lng}"><ele>110.5</ele><time>${t}</time><extensions>` +
  `<ns3:TrackPointExtension><ns3:hr>150</ns3:hr><ns3:cad>88</ns3:cad></ns3:TrackPointExtension></extensions></trkpt>`;
export const gpxTrack = (...segments) =>
  `<trk><name> Pagi &amp; <![CDATA[<kopi>]]> </name><type>running</type>
${segments.map((points) => `<trkseg>${points.map(gpxPoint).join('\n')}</trkseg>`).join('')}</trk>`;
export const gpx = (...tracks) =>
  `<?xml version="1.0"?>\n<gpx xmlns:ns3="urn:sample"><metadata><name>Sample file</name></metadata>${tracks.join('')}</gpx>`;

const tcxPlace = ({ lat, lng, distanceM }) =>
  lat === undefined
    ? distanceM === undefined
      ? ''
      : `<DistanceMeters>${distanceM}</DistanceMeters>`
    : `<Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lng}</LongitudeDegrees></Position>`;
const tcxPoint = (point) =>
  `<Trackpoint><Time>${point.t}</Time>${tcxPlace(point)}
<HeartRateBpm>\n<Value>150</Value>\n</HeartRateBpm></Trackpoint>`;
export const tcxLap = (...tracks) =>
  `<Lap>${tracks.map((points) => `<Track>${points.map(tcxPoint).join('')}</Track>`).join('')}</Lap>`;
export const tcx = (...laps) =>
  `<TrainingCenterDatabase><Activities><Activity Sport="Running">${laps.join('')}
<Creator><Name>Sample watch</Name></Creator></Activity></Activities></TrainingCenterDatabase>`;

const { Enum, Uint8, Uint16, Sint32, Uint32 } = FitBaseType;
const SIZES = { [Enum]: 1, [Uint8]: 1, [Uint16]: 2, [Sint32]: 4, [Uint32]: 4 };
const MESSAGES = { fileId: 0, session: 18, record: 20, event: 21 };
const TIMER = { start: 0, stopAll: 4 };
export const FIT = { activity: 4, course: 6, running: 1, cycling: 2, treadmill: 1 };

const field = (number, baseType, value) => ({
  number,
  baseType,
  size: SIZES[baseType],
  value: Math.round(value),
});
const timeField = (number, { t }) => field(number, Uint32, FitEncoder.toFitTimestamp(new Date(t)));
const semicircles = (degrees) => (degrees * 2 ** 31) / 180;

/** The timer is stopped between the `stretches`, while the watch logs `whileStopped` all the same. */
export function fit(
  stretches,
  { type = FIT.activity, sport = FIT.running, subSport = 0, totalM, whileStopped = [] } = {},
) {
  const encoder = new FitEncoder();
  const write = (name, ...fields) =>
    encoder.writeMessage(
      MESSAGES[name],
      fields.filter(({ value }) => !Number.isNaN(value)),
    );
  const timer = (point, eventType) =>
    write('event', timeField(253, point), field(0, Enum, 0), field(1, Enum, eventType));
  const record = (point) =>
    write(
      'record',
      timeField(253, point),
      field(0, Sint32, semicircles(point.lat)),
      field(1, Sint32, semicircles(point.lng)),
      field(2, Uint16, (point.altM + 500) * 5),
      field(3, Uint8, 150),
      field(5, Uint32, point.distanceM * 100),
    );
  write('fileId', field(0, Enum, type));
  for (const points of stretches) {
    timer(points[0], TIMER.start);
    points.forEach(record);
    timer(points.at(-1), TIMER.stopAll);
    if (points === stretches[0]) whileStopped.forEach(record);
  }
  write(
    'session',
    timeField(2, stretches[0][0]),
    field(5, Enum, sport),
    field(6, Enum, subSport),
    field(8, Uint32, Date.parse(stretches.at(-1).at(-1).t) - Date.parse(stretches[0][0].t)),
    field(9, Uint32, totalM * 100),
  );
  return Buffer.from(encoder.close());
}

export const importAs = (rider, content, options) =>
  rider.importRun({ file: asFile(content), ...options }, { timeoutMs: 60_000 });
