import {
  isUsableFix,
  liveFiguresOf,
  MAX_RUN_FIXES,
  segmentAt,
  sketchOf,
  takeFixes,
  toFix,
  trackOf,
} from '@bus-ticket-running/rules';

// A recording is { id, status, spans, clockOffsetMs }. Its spans are in the time of its fixes, which is
// the phone's time plus `clockOffsetMs`: a phone that is set by hand can be minutes from the satellites.

export const newRecording = (id) => ({ id, status: 'recording', spans: [{ from: 0 }], clockOffsetMs: 0 });

/** `why` is set when the runner did not ask for it. */
export function pausedAt(recording, phoneMs, why = null) {
  const { spans, clockOffsetMs } = recording;
  const last = { until: phoneMs + clockOffsetMs, ...spans.at(-1) };
  return { ...recording, status: 'paused', why, spans: [...spans.slice(0, -1), last] };
}

export function resumedAt(recording, phoneMs) {
  const spans = [...recording.spans, { from: phoneMs + recording.clockOffsetMs }];
  return { ...recording, status: 'recording', why: null, spans };
}

/** The readings of the `positions` that were made while recording, whenever they are delivered. */
export const readingsOf = (positions, { spans }) =>
  positions
    .map(({ timestamp, coords }) => ({
      t: timestamp,
      lat: coords.latitude,
      lng: coords.longitude,
      altM: coords.altitude,
      accuracyM: coords.accuracy,
      segment: segmentAt(spans, timestamp),
    }))
    .filter(({ segment }) => segment !== null);

/** A run's fixes by their time, with the track that they make. */
export const traceOf = (fixes) => ({
  byTime: new Map(fixes.map((fix) => [fix.t, fix])),
  track: trackOf(fixes),
});

/** Adds readings to a trace, and gives the fixes that are new to it. */
export function extendTrace(trace, readings) {
  const { byTime, track } = trace;
  const latestT = track.lastFix?.t;
  const added = takeFixes(track, readings);
  for (const fix of added) byTime.set(fix.t, fix);

  const inOrderCount = added.length;
  for (const fix of readings.filter((reading) => reading.t < latestT && isUsableFix(reading)).map(toFix)) {
    if (byTime.has(fix.t) || byTime.size === MAX_RUN_FIXES) continue;
    byTime.set(fix.t, fix);
    added.push(fix);
  }
  // A track only goes forward. Left out, a batch that was overtaken would cut the corners that it held.
  if (added.length > inOrderCount) trace.track = { ...trackOf([...byTime.values()]), isFull: track.isFull };
  return added;
}

export const viewOf = ({ track }) => ({ ...liveFiguresOf(track), route: sketchOf(track) });
