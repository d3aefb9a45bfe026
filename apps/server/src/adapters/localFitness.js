/**
 * A `FitnessSync` has a `name`, `link(userId)`, `unlink(userId)` and `push(run, signal)`, where the run has its
 * `userId`, its figures and its `gpx`. A push must reject when the signal aborts. One that rejects is tried again,
 * so a run's `id` must let the platform spot a repeat. This one accepts everything and sends nothing anywhere.
 */
const localFitness = {
  name: 'Sample platform',
  isSample: true,
  async link() {},
  async unlink() {},
  async push() {},
};

/** The platforms, by the code that is stored with a link. */
export const fitnessPlatforms = new Map([['local', localFitness]]);

/** Production leaves out a sample, which would tell runners that their runs were sent somewhere. */
export const platformsOffered = ({ mode }) =>
  new Map([...fitnessPlatforms].filter(([, { isSample }]) => mode === 'demo' || !isSample));
