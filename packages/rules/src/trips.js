/**
 * What became of a trip. A refund gives money back (`refunded`), ends a debt (`written_off`), only puts
 * a ride back on its ticket (`returned`), or undoes a ride that was free (`cancelled`).
 */
export function tripOutcome({ status, writtenOff, fareIdr, basis }) {
  if (status !== 'refunded') return status;
  if (writtenOff) return 'written_off';
  if (fareIdr > 0) return 'refunded';
  return basis === 'ticket' ? 'returned' : 'cancelled';
}
