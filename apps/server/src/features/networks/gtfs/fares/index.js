import { Refusal } from '../../../../platform/errors/refusal.js';
import { noteOn } from '../notes.js';
import { flatFareOf } from './flatFare.js';
import { readFaresV1 } from './v1.js';
import { readFaresV2 } from './v2.js';

export const FARE_FILES = [
  'fare_attributes',
  'fare_rules',
  'fare_products',
  'fare_leg_rules',
  'rider_categories',
  'route_networks',
  'stop_areas',
];
const MOST_NOTES = 10;

/** Gives `{byRoute, notes}`: the fare of each route that has one clear fare, and why the others have none. */
export async function readFares(rowsOf, { routes, agencies }) {
  const notes = [];
  const note = (sentence) => notes.length < MOST_NOTES && !notes.includes(sentence) && notes.push(sentence);
  const attempt = (read) =>
    read(rowsOf, { routes, agencies, note }).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      notes.push(`${error.message} The fares that rest on this file are left out.`);
    });

  // The reference recommends that Fares v2 takes precedence.
  const tariff = (await attempt(readFaresV2)) ?? (await attempt(readFaresV1));
  if (!tariff) {
    notes.push(
      `The feed has no ${notes.length > 0 ? 'usable fare' : 'fare in IDR'}, so the network's fares are kept.`,
    );
    return { byRoute: new Map(), notes };
  }
  const byRoute = new Map(routes.map((route) => [route, flatFareOf(route, tariff)]));
  const unclear = routes.filter((route) => byRoute.get(route) === null).map((route) => route.code);
  const why = "The feed gives no one price for every ride on these routes, so the network's fares are kept";
  return { byRoute, notes: [...notes, ...noteOn(unclear, why)] };
}
