import { useCallback, useEffect, useRef, useState } from 'react';
import { useRides } from '../context/rides';
import { board } from '../context/scanQueue';
import { buzzNo, buzzYes } from '../services/device/haptics';
import { markOwnDataStale } from '../services/server/reads';
import { holdNews } from '../services/realtime';
import { afterPaint } from '../utils/afterPaint';
import { isValidatorQr } from '../utils/rides';

/** A code that was dealt with counts again once it has been out of view for this long. */
const OUT_OF_VIEW_MS = 2000;
/** An answer this quick would only be held up by drawing a spinner. */
const INSTANT_MS = 200;

const hasBoarded = ({ status }) => status === 'ok' || status === 'queued';

/** Keeps reads from holding up the proof. Call the returned function when the scan has ended. */
function putOffReads() {
  const releaseNews = holdNews();
  function read() {
    releaseNews();
    // A scan cuts short a renewal of the phone's copy, and a ride changes the rest.
    markOwnDataStale();
  }
  // The next frame may come before the proof is drawn, so the reads wait for the one after.
  return () => afterPaint(() => afterPaint(read));
}

const QUESTIONS = ['ticket_on_other_phone', 'price_changed'];

/** A refusal that asks nothing leaves the camera scanning; anything else waits for the rider's choice. */
export const needsChoice = (outcome) =>
  outcome !== null && (outcome.status !== 'refused' || QUESTIONS.includes(outcome.code));

/**
 * Turns what a camera reports, many times a second, into one scan at a time.
 * `outcome` is how the last one ended, with its `request`, unless that was on board.
 */
export function useScanner({ companions, expectedFareIdr, paused, onBoarded }) {
  const [{ busy, outcome }, setState] = useState({ busy: false, outcome: null });
  const isTaken = useRef(false);
  const lastSeen = useRef(new Map());
  // A code that was refused for four riders is worth another scan for one.
  useEffect(() => lastSeen.current.clear(), [companions]);

  async function scan(request, retried) {
    if (isTaken.current) return;
    isTaken.current = true;
    const spinner = setTimeout(() => setState({ busy: true, outcome: null }), INSTANT_MS);
    const ending = await board(request, retried).finally(putOffReads());
    clearTimeout(spinner);
    if (hasBoarded(ending)) {
      buzzYes();
      onBoarded(ending.trip);
    } else {
      buzzNo();
      lastSeen.current.set(request.qr, performance.now());
      isTaken.current = false;
      const knownAt = useRides.getState().snapshot?.takenAt;
      setState({ busy: false, outcome: { ...ending, request, knownAt } });
    }
  }

  function see(text) {
    const seenAt = lastSeen.current.get(text) ?? -Infinity;
    const isStillInView = performance.now() - seenAt < OUT_OF_VIEW_MS;
    const isWaiting = paused || isTaken.current || needsChoice(outcome);
    if (isStillInView || !isWaiting) lastSeen.current.set(text, performance.now());
    if (isStillInView || isWaiting) return;
    if (isValidatorQr(text)) scan({ qr: text, companions, expectedFareIdr });
    else {
      buzzNo();
      setState({ busy: false, outcome: { status: 'refused', code: 'unknown_validator' } });
    }
  }

  // In a browser, the camera keeps the first handler that it is given.
  const latestSee = useRef(see);
  useEffect(() => {
    latestSee.current = see;
  });
  // On Android, `data` is a form for display, which may leave out part of the text.
  const onCode = useCallback(({ raw, data }) => latestSee.current(raw ?? data), []);

  function dismiss() {
    // Saying no to a code must not scan it again while the camera is still on it.
    if (outcome?.request) lastSeen.current.set(outcome.request.qr, performance.now());
    setState({ busy: false, outcome: null });
  }

  // Decoding rests during a slow scan, and leaves the processor to the proof.
  return { busy, outcome, onCode: busy ? undefined : onCode, scan, dismiss };
}
