import { plantFailure } from '../../support/backgroundWork.js';
import { ADMIN, ALONE, ANYONE, CALLERS, CASHIERS, FINANCE, outcomes, OWNER, SIGNED_IN } from '../outcomes.js';

const password = 'sample operator password';
const newIdentifier = ({ unique }) => ({ identifier: `${unique()}@example.test` });
const aSession = async ({ server }) => (await server.rider()).session;
const RIDERS_ONLY = outcomes('operator_account', {
  stranger: 'ok',
  follower: 'ok',
  blocked: 'ok',
  owner: 'ok',
});
const AFTER_TEN_GUESSES = Object.fromEntries(
  CALLERS.slice(10).map((caller) => [caller, 'too_many_attempts']),
);

async function aClaim({ server }) {
  return (await (await server.rider({ balances: { bali_bus: 10_000 } })).deleteMe()).refund;
}

const aRider = async ({ server }) => ({ userId: (await server.rider()).id, reason: 'Sample reason' });

// A public call asks for a proof of its own, whoever else is signed in.
export const accountRows = {
  getHealth: [ANYONE],
  requestCode: [ANYONE, newIdentifier],
  verifyCode: [
    ANYONE,
    async (scene) => {
      const who = newIdentifier(scene);
      return { ...who, code: (await scene.anonymous.requestCode(who)).demoCode };
    },
  ],
  confirmCode: [
    outcomes('operator_account', {
      stranger: 'wrong_code',
      follower: 'wrong_code',
      blocked: 'wrong_code',
      owner: 'ok',
    }),
    async ({ anonymous, owner }) => ({
      code: (await anonymous.requestCode({ identifier: owner.identifier })).demoCode,
    }),
    ALONE,
  ],
  signIn: [ANYONE, ({ staff }) => staff.credentials],
  'signIn as the owner': [
    outcomes('wrong_password', { anonymous: 'wrong_password', ...AFTER_TEN_GUESSES }),
    ({ owner }) => ({ identifier: owner.identifier, password }),
    ALONE,
  ],
  refreshSession: [ANYONE, aSession],
  signOut: [ANYONE, aSession],

  getMe: [SIGNED_IN],
  updateMe: [SIGNED_IN, () => ({ city: 'jogja' })],
  setPassword: [
    outcomes('ok', { admin: 'current_password_needed' }),
    () => ({ password, currentPassword: password }),
    ALONE,
  ],
  listPoints: [SIGNED_IN],
  listNotifications: [SIGNED_IN],
  countUnread: [SIGNED_IN],
  markRead: [SIGNED_IN, async ({ owner }) => ({ throughId: (await owner.listNotifications()).items[0].id })],
  sendTestNotification: [SIGNED_IN],

  listPhones: [SIGNED_IN],
  nameThisPhone: [SIGNED_IN, () => ({ name: 'Sample phone' }), ALONE],
  signOutPhone: [OWNER, ({ owner }) => ({ id: owner.session.deviceId }), ALONE],
  exportMe: [SIGNED_IN],
  previewDeletion: [RIDERS_ONLY],
  deleteMe: [RIDERS_ONLY, undefined, ALONE],
  getClaimStatus: [ANYONE, aClaim],
  listClaims: [FINANCE],
  findClaim: [CASHIERS, aClaim],
  payClaim: [CASHIERS, aClaim],
  listSuspended: [ADMIN],
  suspendRider: [ADMIN, aRider],
  liftSuspension: [
    ADMIN,
    async (scene) => ({ userId: (await scene.admin.suspendRider(await aRider(scene))).id }),
  ],

  listOperators: [ADMIN],
  getOperator: [ADMIN, ({ staff }) => ({ id: staff.id })],
  createOperator: [
    ADMIN,
    (scene) => ({ email: newIdentifier(scene).identifier, displayName: 'Sample', role: 'admin', password }),
  ],
  updateOperator: [ADMIN, ({ staff }) => ({ id: staff.id, role: 'staff' })],
  listAuditLog: [ADMIN],
  listFailedWork: [ADMIN],
  retryFailedWork: [ADMIN, ({ server }) => plantFailure(server)],
  checkBooks: [FINANCE],
};
