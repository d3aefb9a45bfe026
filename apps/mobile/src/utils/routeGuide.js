/** The stops that tell a pattern from others with its headsign: its first, one it passes, or one it leaves out. */
function marksOf({ stops }, namesakes) {
  const callsAt = (calls, name) => calls.some((stop) => stop.name === name);
  let rivals = namesakes.map((way) => way.stops);
  const marks = {};
  function mark(kind, candidates, isAlike) {
    const [best] = candidates
      .map(({ name }) => ({ name, left: rivals.filter((rival) => isAlike(rival, name)) }))
      .sort((a, b) => a.left.length - b.left.length);
    if (!best || best.left.length === rivals.length) return;
    marks[kind] = best.name;
    rivals = best.left;
  }
  mark('from', stops.slice(0, 1), (rival, name) => rival[0].name === name);
  mark('via', stops, callsAt);
  mark(
    'without',
    rivals.flat().filter(({ name }) => !callsAt(stops, name)),
    (rival, name) => !callsAt(rival, name),
  );
  return marks;
}

/** What a route's pattern needs beside its headsign to be told from the others: `{from?, via?, without?}`. */
export const tellApart = (way, directions) =>
  marksOf(
    way,
    directions.filter((other) => other !== way && other.headsign === way.headsign),
  );

/** A route guide with each direction's stops filled in, and at each stop the codes of the routes at its place. */
export function indexGuide({ routes, stops }) {
  // A guide that 0.1.0 stored on the phone has no places.
  const placeOf = (stop) => stop.placeId ?? stop.id;
  const codesByPlace = new Map(stops.map((stop) => [placeOf(stop), new Set()]));
  const stopsById = new Map(
    stops.map((stop) => [stop.id, { ...stop, routeCodes: codesByPlace.get(placeOf(stop)) }]),
  );
  return routes.map((route) => ({
    ...route,
    directions: route.directions.map((direction) => {
      const calls = direction.stopIds.map((id) => stopsById.get(id));
      for (const stop of calls) stop.routeCodes.add(route.code);
      return { ...direction, stops: calls };
    }),
  }));
}
