import { z } from 'zod';
import { User } from '../account/schemas.js';
import {
  ADMINS,
  ById,
  CASHIERS,
  edit,
  FINANCE,
  Id,
  pageOf,
  PageQuery,
  Reason,
  rupiah,
  typedText,
} from '../common.js';
import {
  ClaimCode,
  ClaimStatus,
  DeletedUser,
  DeletionPreview,
  MAX_PHONE_NAME_LENGTH,
  RefundClaim,
  SignedInPhone,
} from './schemas.js';

export * from './schemas.js';

const ByClaimCode = z.object({ claimCode: ClaimCode });
const ByRider = z.object({ userId: Id });

export const settingsEndpoints = {
  listPhones: {
    method: 'GET',
    path: '/me/phones',
    summary: 'Where you are signed in, the latest phone first',
    query: PageQuery,
    reply: pageOf(SignedInPhone),
    resource: 'me',
  },
  nameThisPhone: {
    method: 'PUT',
    path: '/me/phones/current',
    summary: 'Say what the calling phone is called in that list',
    body: z.object({ name: typedText(1, MAX_PHONE_NAME_LENGTH) }),
  },
  signOutPhone: {
    method: 'DELETE',
    path: '/me/phones/:id',
    summary: 'Sign one of your phones out',
    params: ById,
  },
  exportMe: {
    method: 'GET',
    path: '/me/export',
    summary: 'What is stored about you, as named lists; five times an hour',
    download: 'application/json',
  },
  previewDeletion: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'What is left in your account, and what deleting it would refund',
    reply: DeletionPreview,
    resource: 'pass',
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary:
      'Delete your account; one that holds money needs a recent code. After a lost reply, the same access token gets the same answer again',
    reply: DeletedUser,
  },
  getClaimStatus: {
    method: 'POST',
    path: '/refund-claims/status',
    summary: 'What a claim code is worth, and whether it has been paid',
    access: 'public',
    body: ByClaimCode,
    reply: ClaimStatus,
  },

  listClaims: {
    method: 'GET',
    path: '/admin/refund-claims',
    summary: 'Refunds owed and paid, newest first and without their codes',
    access: FINANCE,
    query: PageQuery.extend({ status: z.enum(['owed', 'paid']).optional() }),
    reply: pageOf(RefundClaim),
  },
  findClaim: {
    method: 'POST',
    path: '/admin/refund-claims/find',
    summary: 'The claim that a code belongs to',
    access: CASHIERS,
    body: ByClaimCode,
    reply: RefundClaim,
  },
  payClaim: {
    method: 'POST',
    path: '/admin/refund-claims/pay',
    summary: 'Record that a claim is being paid out in cash, once',
    access: CASHIERS,
    idempotent: true,
    body: ByClaimCode.extend({ amountIdr: rupiah({ min: 1 }).describe('The amount that was shown') }),
    reply: RefundClaim,
  },
  listSuspended: {
    method: 'GET',
    path: '/admin/suspensions',
    summary: 'Suspended riders',
    access: ADMINS,
    query: PageQuery,
    reply: pageOf(User.pick({ id: true, displayName: true, suspendedAt: true, suspensionReason: true })),
  },
  suspendRider: {
    method: 'PUT',
    path: '/admin/riders/:userId/suspension',
    summary: 'Sign a rider out and keep them out. They are shown the reason, and keep their money',
    access: ADMINS,
    params: ByRider,
    body: edit(z.object({ reason: Reason })),
    reply: User,
  },
  liftSuspension: {
    method: 'DELETE',
    path: '/admin/riders/:userId/suspension',
    summary: 'Let a suspended rider sign in again',
    access: ADMINS,
    params: ByRider,
    reply: User,
  },
};

export const settingsRefusals = {
  account_suspended: 403,
  account_deleted: 409,
  operator_account: 409,
  code_needed: 403,
  claim_paid: 409,
  claim_changed: 409,
};
