import { FareAmount } from '@bus-ticket-running/contract';

/** A row's price as `{isIdr, fareIdr}`. An amount that we cannot charge is null, and noted. */
export function readPrice({ values, fail }, amountColumn, currencyColumn, note) {
  if (values[currencyColumn].toUpperCase() !== 'IDR') return { isIdr: false };
  const text = values[amountColumn] ?? '';
  // GTFS reads 4.000 as four rupiah, and its author surely meant four thousand.
  const isPlain = /^\d+(\.0*)?$/.test(text) && !/^[1-9]\d{0,2}\.000$/.test(text);
  if (isPlain && FareAmount.safeParse(Number(text)).success) return { isIdr: true, fareIdr: Number(text) };
  const rule = `${amountColumn} must be whole rupiah up to a million with no thousands mark, such as 3500`;
  note(fail(`${rule}, not "${text}". This fare is left out.`).message);
  return { isIdr: true, fareIdr: null };
}

/** The rides along these stops that zones can tell apart, as `{from, to, passed}`. */
function* ridesAlong(stops, zoneOf) {
  // A stretch within one zone needs only its two ends.
  const zones = stops.map(zoneOf).filter((zone, at, all) => zone !== all[at - 1] || zone !== all[at + 1]);
  for (const [start, from] of zones.entries()) {
    const passed = new Set([from]);
    for (const to of zones.slice(start + 1)) yield { from, to, passed: passed.add(to) };
  }
}

function* ridesOn({ directions }, zoneOf) {
  for (const { stops } of directions) yield* ridesAlong(stops, zoneOf);
  if (directions.length === 0) yield* ridesAlong([{}, {}], zoneOf);
}

/**
 * A scan does not tell where its rider gets off, so a route has a fare only if every ride on it has the
 * same one. Otherwise this is null.
 *
 * @param tariff `zoneOf(stop)`, and `pricesOf(route, ride)` for the prices that apply to a ride
 */
export function flatFareOf(route, { zoneOf, pricesOf }) {
  let flatIdr = null;
  for (const ride of ridesOn(route, zoneOf)) {
    const prices = pricesOf(route, ride).filter((price) => price.isIdr);
    flatIdr ??= prices[0]?.fareIdr ?? null;
    if (flatIdr === null || prices.length === 0 || prices.some(({ fareIdr }) => fareIdr !== flatIdr))
      return null;
  }
  return flatIdr;
}
