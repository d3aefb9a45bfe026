import { isAnyOf } from '../../platform/database/index.js';
import { issueTickets } from './tickets.js';

// Free day tickets that come with something else, which `grantRefId` names. Lock their holders first.

/** Each is `{userId, grantRefId, networkCode, name, validFrom, validUntil}`, the times in milliseconds. */
export const grantDayTickets = (work, grants) =>
  issueTickets(
    work,
    grants.map((grant) => ({ ...grant, type: 'day', rides: null, priceIdr: 0, paidWith: 'grant' })),
  );

export async function withdrawGrantedTickets(work, grantRefIds) {
  const withdrawn = await work.db
    .updateTable('tickets')
    .set({ status: 'withdrawn' })
    .where(isAnyOf('grantRefId', grantRefIds))
    .where('status', '=', 'active')
    .returning('userId')
    .execute();
  withdrawn.forEach((ticket) => work.announce(ticket.userId, 'pass'));
}
