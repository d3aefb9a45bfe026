import { isDeepStrictEqual } from 'node:util';
import { distanceBetweenM } from '@bus-ticket-running/rules';
import { formatCount, formatIdr } from '@bus-ticket-running/text';
import { byId } from './layout.js';
import { someOf } from './notes.js';

const quoted = (name) => `"${name}"`;
const idr = (amountIdr) => (amountIdr === null ? 'No fare' : formatIdr(amountIdr, 'en'));
const becomes = (label, from, to, word) => from !== to && `${label}${word(from)} becomes ${word(to)}`;

/** A change in a list to spread; something "changed" with no details is no change. */
function entry(change, name, ...said) {
  const details = said.filter(Boolean);
  return change === 'changed' && details.length === 0 ? [] : [{ change, name, details }];
}

function patternDetails(old, route, stops) {
  const partOf = ({ directions }, part) => directions.map((way) => way[part]);
  const differs = (part) => !isDeepStrictEqual(partOf(old, part), partOf(route, part));
  const namesOn = (line) =>
    new Set(
      partOf(line, 'stopIds')
        .flat()
        .map((id) => stops.get(id)?.name),
    );
  const [oldNames, names] = [namesOn(old), namesOn(route)];
  const gained = [...names].filter((name) => !oldNames.has(name));
  const lost = [...oldNames].filter((name) => !names.has(name));
  const [oldCount, count] = [old.directions.length, route.directions.length];
  const calls = [
    gained.length > 0 && `Gains ${someOf(gained)}`,
    lost.length > 0 && `Loses ${someOf(lost)}`,
    oldCount !== count && `Stop patterns: ${oldCount} become ${count}`,
  ];
  if (calls.some(Boolean)) return calls;
  return [
    differs('stopIds') && 'The order or platforms of its stops change',
    differs('headsign') && `Its destinations become ${someOf(partOf(route, 'headsign'))}`,
    differs('shape') && 'Its line on the map changes',
  ];
}

function routeChanges(before, after) {
  const known = byId(before.routes);
  // A renamed stop goes by its new name on both sides, so no route gains or loses it.
  const stops = byId([...before.stops, ...after.stops]);
  return after.routes.flatMap((route) => {
    const old = known.get(route.id);
    if (!old || old.withdrawn) return route.withdrawn ? [] : entry('added', route.code, route.name);
    if (route.withdrawn) return entry('dropped', route.code, old.name, 'Its validators stop working');
    if (old.inService && !route.inService) return entry('dropped', route.code, old.name, 'Suspended');
    return entry(
      'changed',
      route.code,
      route.inService && !old.inService && 'Back in service',
      becomes('Name: ', old.name, route.name, quoted),
      becomes('Colour: ', old.color, route.color, (color) => color ?? 'none'),
      ...patternDetails(old, route, stops),
    );
  });
}

function stopChanges(before, after) {
  const [known, kept] = [byId(before.stops), byId(after.stops)];
  const dropped = before.stops.flatMap((stop) => (kept.has(stop.id) ? [] : entry('dropped', stop.name)));
  const others = after.stops.flatMap((stop) => {
    const old = known.get(stop.id);
    if (!old) return entry('added', stop.name);
    const movedM = distanceBetweenM(old, stop);
    return entry(
      'changed',
      stop.name,
      becomes('Name: ', old.name, stop.name, quoted),
      movedM > 0 && `Moves ${movedM < 1 ? 'under 1' : formatCount(Math.round(movedM), 'en')} m`,
      old.stationKey !== stop.stationKey && 'Its station changes',
    );
  });
  return [...dropped, ...others].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

function ownFareChange(route, old, before, after) {
  const oldOwnIdr = old?.ownFareIdr ?? null;
  if (route.withdrawn || route.ownFareIdr === oldOwnIdr) return [];
  const fareIdr = route.ownFareIdr ?? after.fareIdr;
  const wasListed = old && !old.withdrawn;
  const price = (wasListed && becomes('', oldOwnIdr ?? before.fareIdr, fareIdr, idr)) || idr(fareIdr);
  if (route.ownFareIdr === null) return entry('dropped', route.code, price, 'Follows the standard fare');
  if (oldOwnIdr !== null) return entry('changed', route.code, price);
  return entry('added', route.code, price, 'Its own fare, which does not follow the standard fare');
}

function fareChanges(before, after) {
  const known = byId(before.routes);
  return [
    ...entry('changed', 'Standard fare', becomes('', before.fareIdr, after.fareIdr, idr)),
    ...after.routes.flatMap((route) => ownFareChange(route, known.get(route.id), before, after)),
  ];
}

/** What differs between two layouts, in words for an admin: lists of `{change, name, details}`. */
export const describeChanges = (before, after) => ({
  routes: routeChanges(before, after),
  stops: stopChanges(before, after),
  fares: fareChanges(before, after),
});
