import { KEEP_CURRENT, useRead } from '../../api/reads.js';

export const useFigures = (event) => useRead('getEventFigures', { id: event.id }, KEEP_CURRENT);
