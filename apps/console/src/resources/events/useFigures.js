import { useRead } from '../../api/reads.js';

const REFRESH_MS = 5000;

/** An event's counts, kept current while the page is in view. */
export const useFigures = (event) =>
  useRead('getEventFigures', { id: event.id }, { refetchInterval: REFRESH_MS });
