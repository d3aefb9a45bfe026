import { listsOfUser } from '../../platform/database/userRows.js';
import { transactional } from '../../platform/http/index.js';
import { drawerInvariants } from './invariants.js';
import { decidePayout, listPayoutRequests } from './payouts.js';
import { closeShift, getDrawer, listShifts, signOffShift } from './shifts.js';

export { refuseOwnPass, requireDrawerRoom, takeInCash } from './cash.js';
export { dropPayoutRequests, payingCash, payOutCash } from './payouts.js';

export const drawersFeature = () => ({
  routes: {
    getDrawer,
    listShifts,
    closeShift: transactional(closeShift),
    signOffShift: transactional(signOffShift),
    listPayoutRequests,
    decidePayout: transactional(decidePayout),
  },
  invariants: drawerInvariants,
  exportUser: ({ db }, userId) =>
    listsOfUser(db, userId, {
      heldCashPayouts: ['payoutRequests', 'id, amount_idr, cause, status, created_at'],
    }),
});
