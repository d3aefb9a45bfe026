import { otherNetwork } from '@bus-ticket-running/rules';
import { idr, NETWORK_NAMES } from '../../kit/index.js';

export const MOVEMENT_NAMES = {
  topUpsIdr: 'Top-ups',
  counterTopUpsIdr: 'Cash top-ups',
  movedInIdr: 'Moved in',
  movedOutIdr: 'Moved out',
  faresIdr: 'Fares',
  ticketsIdr: 'Tickets',
  refundsInIdr: 'Refunds to balances',
  refundsOutIdr: 'Top-ups refunded',
  adjustmentsIdr: 'Adjustments',
  claimsIdr: 'Moved to refund claims',
};

export const toppedUpIdr = (row) => row.topUpsIdr + row.counterTopUpsIdr;

export function describeSettlement(networkCode, { owedToOtherNetworkIdr: owedIdr }) {
  const names = [networkCode, otherNetwork(networkCode)].map((code) => NETWORK_NAMES[code]);
  const [debtor, creditor] = owedIdr < 0 ? names.toReversed() : names;
  return {
    label: owedIdr === 0 ? 'Between networks' : `${debtor} owes ${creditor}`,
    value: idr(Math.abs(owedIdr)),
  };
}
