import { BANK_ACCOUNT, enterFreshCode, oweRefund } from '../../support/refunds.js';
import { byId } from '../inputs.js';
import { CASHIERS, FINANCE, outcomes, OWNER, SIGNED_IN } from '../outcomes.js';

const ownRefund = ({ server, owner }) => oweRefund(server, owner);
const withFreshCode = (scene) => enterFreshCode(scene.server, scene.owner).then(() => ownRefund(scene));

async function atCounter({ server }) {
  const rider = await server.rider();
  const { id, claimCode } = await rider.takeRefundAtCounter(await oweRefund(server, rider));
  return { id, claimCode };
}

async function askForTransfer({ server }) {
  const rider = await server.rider();
  return rider.takeRefundToAccount({ ...(await oweRefund(server, rider)), ...BANK_ACCOUNT });
}

async function atBank(scene) {
  const { id } = await askForTransfer(scene);
  return { id, batchId: (await scene.admin.startTransfers()).id, reference: 'Sample reference' };
}

export const refundRows = {
  listRefunds: [SIGNED_IN],
  getRefund: [OWNER, byId(ownRefund)],
  takeRefundToPass: [OWNER, byId(ownRefund, { networkCode: 'jogja_bus' })],
  takeRefundAtCounter: [OWNER, byId(withFreshCode)],
  takeRefundToAccount: [OWNER, byId(withFreshCode, BANK_ACCOUNT)],
  // It is the caller's own balance that must match, and nobody's does.
  withdrawBalance: [outcomes('balance_changed'), () => ({ amountIdr: 1 })],
  findCounterRefunds: [CASHIERS, atCounter],
  payRefundInCash: [CASHIERS, atCounter],
  listAllRefunds: [FINANCE],
  startTransfers: [FINANCE, (scene) => askForTransfer(scene).then(() => ({}))],
  listTransferBatches: [FINANCE],
  exportTransfers: [FINANCE, async (scene) => ({ id: (await atBank(scene)).batchId })],
  markTransferPaid: [FINANCE, atBank],
  markTransferFailed: [FINANCE, atBank],
  // The local gateway leaves no refund to stop.
  stopSendingRefund: [{ ...FINANCE, admin: 'refund_changed', finance: 'refund_changed' }, byId(ownRefund)],
};
