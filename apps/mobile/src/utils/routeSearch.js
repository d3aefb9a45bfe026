import { holdsWords, nameKey } from '@bus-ticket-running/rules';

/**
 * The routes whose code or name, or one of whose stops, holds every typed word, as { route, stop? }.
 * An exact code comes first, then names, then stops.
 */
export function searchRoutes(routes, typed) {
  const wanted = nameKey(typed);
  const holdsAll = holdsWords(typed);
  if (wanted === '' && typed.trim() !== '') return [];

  const found = routes.flatMap((route) => {
    const stop = route.directions.flatMap((direction) => direction.stops).find(({ name }) => holdsAll(name));
    if (wanted === '' || nameKey(route.code) === wanted) return { route, rank: 0 };
    if (holdsAll(`${route.code} ${route.name}`)) return { route, stop, rank: 1 };
    return stop ? { route, stop, rank: 2 } : [];
  });
  return found.sort((a, b) => a.rank - b.rank);
}
