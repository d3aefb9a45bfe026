import { HOUR_MS } from '@bus-ticket-running/rules';
import { transactional } from '../../platform/http/index.js';
import { forgetExpiredCodes, requestCode, verifyCode } from './codes.js';
import { createOperator, getOperator, listOperators, updateOperator } from './operators.js';
import { setPassword, signIn } from './passwords.js';
import { refreshSession, signOut } from './sessions.js';
import { getUser, updateMe } from './users.js';

export { findDevices, recordContact } from './devices.js';
export { normalisePhone } from './identifiers.js';
export { ensureFirstAdmin } from './operators.js';
export { createAuthenticator } from './sessions.js';
export { createTokens } from './tokens.js';
export { createUser, findUserByIdentifier, getUser } from './users.js';

export const accountFeature = () => ({
  routes: {
    requestCode,
    verifyCode,
    signIn,
    refreshSession,
    signOut,
    getMe: (call) => getUser(call, call.caller.id),
    updateMe: transactional(updateMe),
    setPassword,
    listOperators,
    getOperator,
    createOperator,
    updateOperator,
  },
  sweeps: [{ name: 'expired codes', everyMs: HOUR_MS, run: forgetExpiredCodes }],
});
