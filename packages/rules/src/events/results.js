// Outside these paces a time was written or read wrongly: 1:21 meant as hours, or 45:28 that a
// spreadsheet turned into 45:28:00. Only a slow one can also be true, so the organiser may allow those.
const BELIEVABLE_SEC_PER_KM = { min: 60, max: 40 * 60 };

const TIME_FORMATS = [
  /^(?:(\d{1,3}):(?=[0-5]?\d:))?(\d{1,3}):([0-5]\d)(?:[.,](\d+))?$/,
  // Cut from a fixed-width report, a whole time can trail the first digit of the next column.
  /^(\d{1,2}):([0-5]\d):([0-5]\d) {2,}\d$/,
  // With dots, as Indonesian clocks have it, only all three parts are beyond doubt.
  /^(\d{1,3})\.([0-5]\d)\.([0-5]\d)(?:,(\d+))?$/,
  /^(?:(\d{1,3}) ?[hj] ?)?([0-5]?\d) ?(?:m|min|['′’]) ?([0-5]?\d) ?(?:s|d|sec|["″”]|'')?$/i,
];

const STATUS_WORDS = {
  finished: /^(fin|finis|finish|finished|finisher|ok|selesai|completed?|official)$/,
  dnf: /^(dnf|didnotfinish|tidakfinish?)$/,
  dns: /^(dns|didnotstart|tidakstart)$/,
  disqualified: /^(dq|dsq|disq|disqualified|diskualifikasi)$/,
};

/** Seconds, with any fraction, from `45:28`, `2:24:31` or `00:45:28,03`; null if it is not a time. */
export function readRaceTime(text) {
  for (const format of TIME_FORMATS) {
    const [isTime, hours = 0, minutes, seconds, fraction = 0] = format.exec(text) ?? [];
    if (isTime) return Number(`${hours * 3600 + minutes * 60 + Number(seconds)}.${fraction}`);
  }
  return null;
}

export function readResultStatus(text) {
  const word = text.toLowerCase().replace(/[\s._-]/g, '');
  return Object.keys(STATUS_WORDS).find((status) => STATUS_WORDS[status].test(word)) ?? null;
}

/**
 * `{status, resultSec, exactSec}` from a time and a status as written, or a problem's `{code, value}`.
 * A road time goes up to the next whole second, as World Athletics has it.
 */
export function readResult({ time, status, allowSlow }, distanceM) {
  const [stated, marked] = [readResultStatus(status), readResultStatus(time)];
  if (!stated && /[^\s\p{Pd}]/u.test(status)) return { code: 'status_unreadable', value: status };
  if (stated && marked && stated !== marked) return { code: 'status_conflict', value: `${time}, ${status}` };
  const outcome = stated ?? marked ?? 'finished';
  if (outcome !== 'finished') return { status: outcome, resultSec: null, exactSec: null };

  if (time === '') return { code: 'time_missing', value: null };
  const exactSec = readRaceTime(time);
  if (exactSec === null) return { code: 'time_unreadable', value: time };
  const resultSec = Math.ceil(exactSec);
  const secPerKm = resultSec / (distanceM / 1000);
  const isBelievable =
    secPerKm >= BELIEVABLE_SEC_PER_KM.min && (allowSlow || secPerKm <= BELIEVABLE_SEC_PER_KM.max);
  return isBelievable ? { status: outcome, resultSec, exactSec } : { code: 'time_doubtful', value: time };
}

/** `{number, category}` from `10K-0001` or `10k 1`; a bare number has no category. Null if it is no BIB. */
export function readBib(typed, categories) {
  const text = typed.toUpperCase().replace(/[\p{Pd}−]/gu, '-');
  // A spreadsheet may write 22 as 22.0, and 1092 as 1.092 or 1,092.
  const bare = /^#?(\d{1,9}|[1-9]\d{0,2}[.,\s]\d{3})(?:[.,]00?)?$/.exec(text);
  if (bare) return { number: Number(bare[1].replace(/\D/g, '')) };
  const readings = categories.flatMap((category) => {
    const rest =
      text.startsWith(category.code) && /^[\s_/-]*(\d{1,9})$/.exec(text.slice(category.code.length));
    return rest ? [{ number: Number(rest[1]), category }] : [];
  });
  return readings.length === 1 ? readings[0] : null;
}
