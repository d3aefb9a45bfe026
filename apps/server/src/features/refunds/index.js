import { transactional } from '../../platform/http/index.js';
import { payingCash } from '../drawers/index.js';
import * as choices from './choices.js';
import { findCounterRefunds, payRefundInCash } from './counter.js';
import { refundInvariants } from './invariants.js';
import { getRefund, listAllRefunds, listRefunds } from './queries.js';
import { stopSendingRefund } from './steps.js';
import * as transfers from './transfers.js';
import { withdrawBalance } from './withdrawal.js';

/** Pays the refunds that the gateway cannot. `payments` makes refunds and sends them. */
export const refundsFeature = () => ({
  routes: {
    listRefunds,
    getRefund,
    takeRefundToPass: transactional(choices.takeRefundToPass),
    takeRefundAtCounter: transactional(choices.takeRefundAtCounter),
    takeRefundToAccount: transactional(choices.takeRefundToAccount),
    withdrawBalance: transactional(withdrawBalance),

    findCounterRefunds: transactional(findCounterRefunds),
    payRefundInCash: payingCash(payRefundInCash),

    listAllRefunds,
    startTransfers: transactional(transfers.startTransfers),
    listTransferBatches: transfers.listTransferBatches,
    exportTransfers: transfers.exportTransfers,
    markTransferPaid: transactional(transfers.markTransferPaid),
    markTransferFailed: transactional(transfers.markTransferFailed),
    stopSendingRefund: transactional(stopSendingRefund),
  },
  invariants: refundInvariants,
});
