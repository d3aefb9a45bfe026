const wordsOf = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s.,;:()/–—-]+/)
    .filter(Boolean);

/** A route guide with each direction's stops filled in, and at each stop the codes of the routes that call there. */
export function indexGuide({ routes, stops }) {
  const stopsById = new Map(stops.map((stop) => [stop.id, { ...stop, routeCodes: new Set() }]));
  return routes.map((route) => ({
    ...route,
    directions: route.directions.map((direction) => {
      const calls = direction.stopIds.map((id) => stopsById.get(id));
      for (const stop of calls) stop.routeCodes.add(route.code);
      return { ...direction, stops: calls };
    }),
  }));
}

/**
 * The routes whose code or name, or one of whose stops, holds every typed word, as { route, stop? }.
 * An exact code comes first, then names, then stops.
 */
export function searchRoutes(routes, typed) {
  const wanted = wordsOf(typed);
  const holdsAll = (text) => {
    const joined = wordsOf(text).join('');
    return wanted.every((word) => joined.includes(word));
  };

  const found = routes.flatMap((route) => {
    const stop = route.directions.flatMap((direction) => direction.stops).find(({ name }) => holdsAll(name));
    if (wanted.length === 0 || wordsOf(route.code).join('') === wanted.join('')) return { route, rank: 0 };
    if (holdsAll(`${route.code} ${route.name}`)) return { route, stop, rank: 1 };
    return stop ? { route, stop, rank: 2 } : [];
  });
  return found.sort((a, b) => a.rank - b.rank);
}
