import { parentPort, workerData } from 'node:worker_threads';
import { gpx } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';

function parseXml(bytes) {
  try {
    const text = new TextDecoder().decode(bytes).trim();
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  } catch {
    return null;
  }
}

function readPoints(bytes) {
  const document = parseXml(bytes);
  const features = document ? gpx(document).features : [];
  const pointsOf = (type) =>
    features
      .filter((feature) => feature.properties._gpxType === type)
      .flatMap(({ geometry }) => geometry.coordinates.flat(geometry.type === 'MultiLineString' ? 1 : 0))
      .map(([lng, lat, altM = null]) => ({ lat, lng, altM }));
  const tracks = pointsOf('trk');
  return tracks.length > 0 ? tracks : pointsOf('rte');
}

parentPort.postMessage(readPoints(workerData));
