import { randomUUID } from 'node:crypto';
import { DAY_MS, localDate, toIso, zoneOfPlace } from '@bus-ticket-running/rules';
import { sql } from 'kysely';

/** Publishes an attraction with one offer, and gives it with that `offer`. */
export async function publishAttraction(server, { offer, ...fields } = {}) {
  const attraction = await (
    await server.admin()
  ).createAttraction({
    name: 'Sample Garden',
    city: 'jogja',
    category: 'activity',
    description: 'A garden that exists only in tests.',
    lat: -7.79,
    lng: 110.37,
    hours: 'All day',
    published: true,
    offers: [{ name: 'Entry', priceIdr: 20_000, pricePoints: 100, dailyQuota: 10, ...offer }],
    ...fields,
  });
  return { ...attraction, offer: attraction.offers[0] };
}

/** The date at the attraction, `days` from the server's today. */
export const dateIn = (server, days, attraction = {}) =>
  localDate(server.clock.now() + days * DAY_MS, zoneOfPlace(attraction));

/** A new rider who has earned `points`, written as one ledger row to spare the rides. */
export async function riderWithPoints(server, points) {
  const rider = await server.rider();
  await sql`
    with earner as (update users set points = ${points}, xp = ${points} where id = ${rider.id} returning id, points)
    insert into points_ledger (user_id, delta, xp_delta, balance_after, reason, ref_id, created_at)
    select id, points, points, points, 'sample', ${randomUUID()}, ${toIso(server.clock.now())} from earner`.execute(
    server.db,
  );
  return rider;
}

/** Books one place three days ahead with points, unless told otherwise. */
export const book = (server, rider, attraction, choices) =>
  rider.createBooking({
    offerId: attraction.offer.id,
    visitDate: dateIn(server, 3, attraction),
    qty: 1,
    paidWith: 'points',
    ...choices,
  });

/** Books with money, has the provider confirm, and gives the confirmed booking. */
export async function bookAndPay(server, rider, attraction, choices) {
  const { booking, payment } = await book(server, rider, attraction, { paidWith: 'money', ...choices });
  await server.webhook(payment);
  return rider.getBooking({ id: booking.id });
}

export async function placesLeft(rider, attraction, visitDate) {
  return (await rider.getVisitDay({ id: attraction.id, visitDate })).offers[0].placesLeft;
}
