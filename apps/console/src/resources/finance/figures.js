import { otherNetwork } from '@bus-ticket-running/rules';
import { idr, NETWORK_NAMES, t } from '../../kit/index.js';

export const MOVEMENT_NAMES = {
  topUpsIdr: t('common.topUps'),
  counterTopUpsIdr: t('finance.cashTopUps'),
  movedInIdr: t('common.movedIn'),
  movedOutIdr: t('common.movedOut'),
  faresIdr: t('common.fares'),
  ticketsIdr: t('common.tickets'),
  refundsInIdr: t('finance.refundsToBalances'),
  refundsOutIdr: t('finance.topUpsRefunded'),
  adjustmentsIdr: t('finance.adjustments'),
  claimsIdr: t('finance.movedToRefundClaims'),
  owedRefundsInIdr: t('refunds.takenToBalances'),
  withdrawalsIdr: t('refunds.withdrawals'),
};

export const toppedUpIdr = (row) => row.topUpsIdr + row.counterTopUpsIdr;

export function describeSettlement(networkCode, { owedToOtherNetworkIdr: owedIdr }) {
  const names = [networkCode, otherNetwork(networkCode)].map((code) => NETWORK_NAMES[code]);
  const [debtor, creditor] = owedIdr < 0 ? names.toReversed() : names;
  return {
    label:
      owedIdr === 0 ? t('finance.betweenNetworks') : t('finance.debtorOwesCreditor', { debtor, creditor }),
    value: idr(Math.abs(owedIdr)),
  };
}
