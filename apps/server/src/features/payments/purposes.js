import { distinct } from '../../platform/lists.js';

const purposes = {};

/**
 * A feature sells something by naming a purpose in its `paymentPurposes`: `{onPaid, onFailed?}`, each
 * `(work, payments)`, called with the payers locked and inside the transaction that changes the status.
 * A webhook's transaction is pipelined, so they must not count on catching a failed write.
 */
export const addPaymentPurposes = (byName) => Object.assign(purposes, byName);

export async function tellPurposes(work, changed, event) {
  for (const purpose of distinct(changed.map((payment) => payment.purpose)).sort()) {
    await purposes[purpose][event]?.(
      work,
      changed.filter((payment) => payment.purpose === purpose),
    );
  }
}
