import { useEffect } from 'react';
import { AppState } from 'react-native';
import { steerGps } from '../../context/recorder';
import { useRuns } from '../../context/runs';
import { sendRuns } from '../../context/runUploads';
import { useOnline } from '../../hooks/useOnline';

const RESEND_EVERY_MS = 30_000;

/** Picks up the run under way when the app opens, and sends finished runs as soon as it can. */
export default function KeepRunsGoing() {
  const online = useOnline();
  const dueCount = useRuns((runs) => runs.unsent.filter((run) => !run.refusal).length);

  useEffect(() => {
    const steerInFront = (state) => state === 'active' && steerGps();
    steerInFront(AppState.currentState);
    const listener = AppState.addEventListener('change', steerInFront);
    return () => listener?.remove();
  }, []);

  useEffect(() => {
    if (!online || dueCount === 0) return undefined;
    sendRuns();
    const timer = setInterval(sendRuns, RESEND_EVERY_MS);
    return () => clearInterval(timer);
  }, [online, dueCount]);
  return null;
}
