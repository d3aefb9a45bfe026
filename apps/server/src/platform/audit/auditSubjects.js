import { Id } from '@bus-ticket-running/contract';
import { sql } from 'kysely';
import { isAnyOf } from '../database/index.js';

const nameIn = (table, column) => `(select name from ${table} where id = ${column})`;
const ofRider = (name) => ({ name, person: 'user_id' });
const NAMED = { name: 'name' };

/** What operators act on: for each table, the SQL for a row's name and for the person whom it concerns. */
const SUBJECTS = {
  users: { person: 'id' },
  routes: { name: `code || ', ' || name` },
  validators: { name: `route_code || ', ' || label`, hasTextIds: true },
  fares: {
    name: `concat_ws(', ', (select name from networks where code = network_code), route_code, 'Rp' || fare_idr)`,
  },
  fareProducts: NAMED,
  fareProductPrices: { name: `${nameIn('fare_products', 'fare_product_id')} || ', Rp' || price_idr` },
  payments: ofRider(`'Payment of Rp' || amount_idr`),
  refunds: ofRider(`'Refund of Rp' || amount_idr`),
  tickets: ofRider('name'),
  trips: ofRider(`'Ride on ' || route_code`),
  tripProblems: { person: '(select user_id from trips where id = trip_id)' },
  refundClaims: ofRider(),
  shifts: { person: 'cashier_id' },
  payoutRequests: ofRider(`'Payout of Rp' || amount_idr`),
  posts: { person: 'author_id' },
  events: NAMED,
  registrations: ofRider(nameIn('events', 'event_id')),
  eventRuns: { person: '(select user_id from registrations where id = registration_id)' },
  attractions: NAMED,
  attractionOffers: { name: `${nameIn('attractions', 'attraction_id')} || ', ' || name` },
  bookings: ofRider(nameIn('attractions', 'attraction_id')),
  rewards: NAMED,
  redemptions: ofRider(nameIn('rewards', 'reward_id')),
  badges: NAMED,
};

/** A line of the log is about the record that its input names, or else the one that it made or found. */
export const subjectIdOf = (input) =>
  input.priceId ?? input.ticketId ?? input.id ?? input.userId ?? input.resultId;

/** `{recordName, personId}` by id. No two tables share an id, so each is asked for all of them. */
export async function findSubjects(db, ids) {
  const uuids = ids.filter((id) => Id.safeParse(id).success);
  const lookups = Object.entries(SUBJECTS).map(
    ([table, { name = 'null', person = 'null', hasTextIds }]) => sql`
      select id::text, (${sql.raw(name)})::text as record_name, (${sql.raw(person)})::uuid as person_id
      from ${sql.table(table)} where ${isAnyOf('id', hasTextIds ? ids : uuids)}`,
  );
  const { rows } = await sql.join(lookups, sql` union all `).execute(db);
  return new Map(rows.map(({ id, ...subject }) => [id, subject]));
}
