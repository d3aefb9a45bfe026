import { transactional } from '../../platform/http/index.js';
import { listXp } from '../ledger/index.js';
import { badgeSweeps } from './badges/awards.js';
import { createBadge, listAllBadges, listBadges, listUserBadges, updateBadge } from './badges/badges.js';
import { rewardInvariants } from './invariants.js';
import * as catalog from './catalog.js';
import { importCodes } from './codeImport.js';
import { cancelRedemption, redeem, refundRedemption, shipRedemption } from './lifeCycle.js';
import { eraseUser, exportUser } from './personalData.js';
import { getRedemption, listAllRedemptions, listRedemptions } from './redemptions.js';

export { createReward } from './catalog.js';
export { findHeldRewards } from './personalData.js';

export const rewardsFeature = () => ({
  routes: {
    listRewards: catalog.listRewards,
    getReward: catalog.getReward,
    redeem: transactional(redeem),
    listRedemptions,
    getRedemption,
    cancelRedemption: transactional(cancelRedemption),
    listBadges,
    listUserBadges,
    listXp: (call, page) => listXp(call, call.caller.id, page),

    listAllRewards: catalog.listAllRewards,
    getManagedReward: catalog.getManagedReward,
    createReward: transactional(catalog.createReward),
    updateReward: transactional(catalog.updateReward),
    changeStock: transactional(catalog.changeStock),
    importCodes,
    listAllRedemptions,
    shipRedemption: transactional(shipRedemption),
    refundRedemption: transactional(refundRedemption),
    listAllBadges,
    createBadge: transactional(createBadge),
    updateBadge: transactional(updateBadge),
  },
  sweeps: badgeSweeps,
  invariants: rewardInvariants,
  eraseUser,
  exportUser,
});
