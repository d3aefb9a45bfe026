export default {
  cashPayouts: 'Cash payouts',
  intro:
    'A cash payout waits here for finance when it is large or its money came in recently. Once it is approved, any counter can pay it.',
  why: 'Why it was held',
  large: 'Large amount',
  recent: 'Money came in recently',
  askedBy: 'Asked by',
  waiting: 'Waiting',
  approved: 'Approved',
  declined: 'Declined',
  approve: 'Approve',
  decline: 'Decline',
  approveConfirm:
    'A counter may then hand over {{amount}} in cash. The rider’s statement shows where the money came from.',
  declineConfirm: 'No counter can pay these {{amount}} until you approve. The money stays owed to the rider.',
  empty: 'No payouts here. One appears when a counter tries to pay it.',
};
