import { FINANCE } from '@bus-ticket-running/contract';
import { Refusal } from '../../platform/errors/refusal.js';

export const isFinance = (caller) => FINANCE.includes(caller.role);

/** Narrows a query of shifts or payout requests: finance reaches everyone's, and a cashier their own. */
export const withinReach = (query, caller) =>
  query.$if(!isFinance(caller), (all) => all.where('cashierId', '=', caller.id));

/** A second person checks cash. An admin needs none, since they could make that account themselves. */
export function refuseOwnCash(caller, concernedIds) {
  if (caller.role !== 'admin' && concernedIds.includes(caller.id)) throw new Refusal('own_cash');
}
