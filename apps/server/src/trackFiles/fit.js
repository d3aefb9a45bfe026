import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const MAX_HEAP_MB = 128;

export const isFit = (bytes) => bytes.toString('latin1', 8, 12) === '.FIT';

/** The parser takes a file whole, which for a day's run is seconds, so it gets a thread with its own memory. */
export async function readFit(bytes, { maxPoints }) {
  const worker = new Worker(new URL('fitWorker.js', import.meta.url), {
    workerData: { bytes, maxPoints },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    const [outcome] = await once(worker, 'message');
    return outcome;
  } catch (error) {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') return { problem: { code: 'too_many_points' } };
    throw error;
  }
}
