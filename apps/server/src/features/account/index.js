import { HOUR_MS } from '@bus-ticket-running/rules';
import { transactional } from '../../platform/http/index.js';
import { payingCash } from '../drawers/index.js';
import { accountInvariants } from './invariants.js';
import { forgetEndedLimits } from './carryOvers.js';
import { findClaim, listClaims, payClaim } from './claims.js';
import { confirmCode, forgetExpiredCodes, requestCode, verifyCode } from './codes.js';
import { forgetEndedDebts, inheritDebts } from './debts.js';
import { createOperator, getOperator, listOperators, updateOperator } from './operators.js';
import { setPassword, signIn } from './passwords.js';
import { exportAccount, inheritAttempts } from './personalData.js';
import { listPhones, nameThisPhone, signOutPhone } from './phones.js';
import { refreshSession, signOut } from './sessions.js';
import { liftSuspension, listSuspended, suspendRider } from './suspension.js';
import { getUser, updateMe } from './users.js';

export { addHeirs, carryOver } from './carryOvers.js';
export { claimCodeOf, closePass, findClaimByCode, hashOfClaimCode } from './claims.js';
export { readCodeBudgets } from './codeBudget.js';
export { hasJustUsedCode } from './codes.js';
export { answerCallersInBatches, findDevices, recordContact } from './devices.js';
export { normalisePhone } from './identifiers.js';
export { ensureFirstAdmin, hasAdmin, inviteFirstAdmin, makeAdmin } from './operators.js';
export { emptyAccount } from './personalData.js';
export { createAuthenticator } from './sessions.js';
export { createTokens } from './tokens.js';
export { createUser, findUserByIdentifier, getUser } from './users.js';

export const accountFeature = () => ({
  routes: {
    requestCode,
    verifyCode,
    confirmCode,
    signIn,
    refreshSession,
    signOut,
    getMe: (call) => getUser(call, call.caller.id),
    updateMe: transactional(updateMe),
    setPassword,
    listPhones,
    nameThisPhone: transactional(nameThisPhone),
    signOutPhone: transactional(signOutPhone),
    getClaimStatus: findClaim,
    listClaims,
    findClaim: transactional(findClaim),
    payClaim: payingCash(payClaim),
    listSuspended,
    suspendRider: transactional(suspendRider),
    liftSuspension: transactional(liftSuspension),
    listOperators,
    getOperator,
    createOperator,
    updateOperator,
  },
  invariants: accountInvariants,
  exportUser: exportAccount,
  heirs: { attempts: inheritAttempts, owedRides: inheritDebts },
  sweeps: [
    { name: 'expired codes', everyMs: HOUR_MS, run: forgetExpiredCodes },
    { name: 'ended limits', everyMs: HOUR_MS, run: forgetEndedLimits },
    { name: 'ended debts', everyMs: HOUR_MS, run: forgetEndedDebts },
  ],
});
