import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/**
 * The points, `{lat, lng, altM}`, of a GPX file's tracks, or else of its routes; none if it is not GPX.
 * A long recording takes seconds to parse, so that happens off the thread that answers scans.
 */
export async function readGpxPoints(bytes) {
  const [points] = await once(
    new Worker(new URL('./gpxWorker.js', import.meta.url), { workerData: bytes }),
    'message',
  );
  return points;
}
