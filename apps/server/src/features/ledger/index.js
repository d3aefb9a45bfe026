import { ledgerInvariants } from './invariants.js';
import { listPoints } from './statements.js';

export { listStatement, listXp, summariseStatement } from './statements.js';
export { progressOf } from './wallet.js';
export { findAccounts, openAccounts, openWallets, saveWallets, withWallet, withWallets } from './wallets.js';

export const ledgerFeature = () => ({
  routes: { listPoints: (call, input) => listPoints(call, call.caller.id, input) },
  invariants: ledgerInvariants,
});
