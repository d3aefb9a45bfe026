import { toIso } from '@bus-ticket-running/rules';

// A wall-clock time is `YYYY-MM-DDTHH:mm` with no zone: what a picker shows, whatever zone the phone is in.

export const toWallClock = (ms, zone) => toIso(ms + zone.offsetMs).slice(0, 16);

/** NaN if the text is not a time. */
export const fromWallClock = (wallClock, zone) =>
  wallClock ? Date.parse(`${wallClock}:00Z`) - zone.offsetMs : NaN;
