import { sumOf, toIso } from '@bus-ticket-running/rules';
import { groupBy } from '../../platform/lists.js';
import { recordContact } from '../account/index.js';
import { findAccounts } from '../ledger/index.js';
import { loadNetworks } from '../networks/index.js';
import { findConcessions, findLiveTickets, presentTicket } from '../pass/index.js';
import { findRecentTrips, latestFirst } from '../trips/index.js';

/** Gives a function from each of these riders to what, besides their balance, decides a scan from `at` on. */
export async function loadPasses(db, userIds, at) {
  const [concessions, tickets, trips] = await Promise.all([
    findConcessions(db, userIds),
    findLiveTickets(db, userIds, at),
    findRecentTrips(db, userIds, at),
  ]);
  const [ticketsOf, tripsOf] = [tickets, trips].map((rows) => groupBy(rows, (row) => row.userId));
  return (userId) => ({
    concession: concessions.get(userId) ?? null,
    tickets: ticketsOf(userId),
    trips: tripsOf(userId),
  });
}

export async function getBoardingSnapshot(call) {
  const { id: userId, deviceId } = call.caller;
  const [passOf, accounts, networks] = await Promise.all([
    loadPasses(call.db, [userId], call.now),
    findAccounts(call.db, userId),
    loadNetworks(call),
    recordContact(call, [deviceId]),
  ]);
  const { concession, tickets, trips } = passOf(userId);
  return {
    deviceId,
    accounts,
    owedIdr: sumOf(accounts, (account) => account.owedIdr),
    concession,
    tickets: tickets.map((ticket) => presentTicket(call, ticket)),
    trips: latestFirst(trips),
    networks: [...networks.values()],
    takenAt: toIso(call.now),
  };
}
