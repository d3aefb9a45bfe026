import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/index.js';
import { issueTickets } from './tickets.js';

// Free day tickets that come with something else, which `grantRefId` names. Lock their holders first.

/** Each is `{userId, grantRefId, networkCode, name, validFrom, validUntil}`, the times in milliseconds. */
export const grantDayTickets = (work, grants) =>
  issueTickets(
    work,
    grants.map((grant) => ({ ...grant, type: 'day', rides: null, priceIdr: 0, paidWith: 'grant' })),
  );

/** Each is `{grantRefId, validFrom}`, as it was granted. */
export async function withdrawGrantedTickets(work, grants) {
  if (grants.length === 0) return;
  const grantRefIds = grants.map((grant) => grant.grantRefId);
  const starts = grants.map((grant) => toIso(grant.validFrom));
  const withdrawn = await work.db
    .updateTable('tickets')
    .set({ status: 'withdrawn' })
    .where(isAnyOf('grantRefId', grantRefIds))
    .where(
      sql`(grant_ref_id, valid_from) in (select * from unnest(${grantRefIds}::uuid[], ${starts}::text[]::timestamptz[]))`,
    )
    .where('status', '=', 'active')
    .returning('userId')
    .execute();
  withdrawn.forEach((ticket) => work.markStale(ticket.userId, 'pass'));
}

/** For a select: what the rides taken on the tickets of the grant in this column would have cost. */
export const faresRiddenOnGrant = (column) => sql`(
  select coalesce(sum(trips.full_fare_idr), 0)::int from tickets
  join trips on (trips.user_id, trips.ticket_id) = (tickets.user_id, tickets.id)
    and trips.boarded_at between tickets.valid_from and tickets.valid_until
  where tickets.grant_ref_id = ${sql.ref(column)} and trips.status <> 'refunded')`;
