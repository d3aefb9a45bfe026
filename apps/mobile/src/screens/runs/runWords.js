import { localDate, zoneOfCity } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';

export const NO_FIGURE = '–';

export const VISIBILITY_ICONS = {
  public: 'earth-outline',
  followers: 'people-outline',
  private: 'lock-closed-outline',
};

export const visibilityOptions = (t) =>
  ['private', 'followers', 'public'].map((value) => ({ value, label: t(`runs.visibility.${value}`) }));

export const wordDistance = (distanceM, format) => format.distance(distanceM, { decimals: 2 });

/** A cut run's time of day is only rough. */
export const wordStart = (run, format) =>
  (run.isCut ? format.date : format.dateTime)(run.startedAt, zoneOfCity(run.city));

/** `run-2027-03-01`: a title may hold what a file's name cannot. */
export const fileNameOf = (run) => `run-${localDate(Date.parse(run.startedAt), zoneOfCity(run.city))}`;

/** The three figures that stand under a run's distance. */
export const figuresOfRun = (run, t, format) => [
  { label: t('runs.figures.time'), value: formatDuration(run.movingSec) },
  { label: t('runs.figures.pace'), value: format.pace(run.avgPaceSecPerKm) },
  { label: t('runs.figures.climb'), value: format.height(run.elevGainM) },
];

/** Lines of `[lat, lng]` as a map takes them. */
export const legsOf = (route) => route.map((line) => line.map(([lat, lng]) => ({ lat, lng })));
