import { sumOf } from '@bus-ticket-running/rules';
import { findAccounts, listStatement, withWallet } from '../ledger/index.js';
import { findOpenRefunds, findPendingPayments, presentPayment } from '../payments/index.js';
import { findRunningConcession } from './concessions.js';
import { findLiveTickets, presentTicket } from './tickets.js';

const RECENT_LINES = 8;

export function topUpRoomIdr({ settings }, accounts, pendingPayments) {
  const pendingTopUps = pendingPayments.filter((payment) => payment.purpose === 'topup');
  const heldIdr =
    sumOf(accounts, (account) => account.balanceIdr) + sumOf(pendingTopUps, (payment) => payment.amountIdr);
  return Math.max(0, settings.passLimitIdr - heldIdr);
}

export async function getPass(call, userId) {
  const [accounts, concession, tickets, pendingPayments, openRefunds, recent] = await Promise.all([
    findAccounts(call.db, userId),
    findRunningConcession(call, userId),
    findLiveTickets(call.db, [userId], call.now),
    findPendingPayments(call, userId),
    findOpenRefunds(call.db, userId),
    listStatement(call, userId, { limit: RECENT_LINES }),
  ]);
  return {
    totalIdr: sumOf(accounts, (account) => account.balanceIdr),
    accounts,
    limitIdr: call.settings.passLimitIdr,
    topUpRoomIdr: topUpRoomIdr(call, accounts, pendingPayments),
    owedIdr: sumOf(accounts, (account) => account.owedIdr),
    concession,
    tickets: tickets.map((ticket) => presentTicket(call, ticket)),
    pendingPayments: pendingPayments.map((payment) => presentPayment(call, payment)),
    openRefunds,
    recentEntries: recent.items,
  };
}

export async function moveMoney(work, move) {
  await withWallet(work, work.caller.id, (wallet) => wallet.move(move));
  return getPass(work, work.caller.id);
}
