import { z } from 'zod';
import { User } from '../account/schemas.js';
import { readLetterCode } from '../boarding/codes.js';
import { Id, Instant } from '../common.js';

export const CLAIM_CODE_LENGTH = 12;
export const MAX_PHONE_NAME_LENGTH = 60;

/** `ABCD-1234-EFGH`, however it was typed. */
export const ClaimCode = z
  .string('required')
  .max(40, 'claim_code')
  .transform((typed) => readLetterCode(typed, CLAIM_CODE_LENGTH))
  .pipe(z.string('claim_code'));

export const SignedInPhone = z.object({
  id: Id,
  name: z.string().nullable(),
  isCurrent: z.boolean(),
  signedInWith: z.enum(['code', 'password']),
  signedInAt: Instant,
  lastUsedAt: Instant.describe('To within 15 minutes'),
});

const OpenRefundsIdr = z
  .int()
  .describe('Refunds that have yet to end. The claim code collects any that are owed');

export const DeletionPreview = z.object({
  balanceIdr: z.int(),
  owedIdr: z.int().describe('For rides made offline'),
  returnedIdr: z.int().describe('Unused tickets that go back to the balance first'),
  claimIdr: z.int().describe('What staff will pay out'),
  claimCode: z.string().describe('Works once this sign-in has deleted the account. Keep it before you do.'),
  needsCode: z.boolean().describe('Money would be paid out, and no code was entered in the last 15 minutes'),
  pendingIdr: z.int().describe('Payments under way: closed, and refunded if their money still arrives'),
  openRefundsIdr: OpenRefundsIdr,
  points: z.int(),
  holdings: z.array(
    z.object({
      id: Id,
      kind: z.enum(['ticket', 'entry', 'booking', 'reward']),
      name: z.string(),
      refundIdr: z.int(),
      refundTo: z.enum(['claim', 'payment']),
    }),
  ),
});

export const DeletedUser = User.extend({
  refund: z.object({ claimCode: z.string(), amountIdr: z.int() }).nullable(),
  openRefundsIdr: OpenRefundsIdr,
});

export const ClaimStatus = z.object({
  amountIdr: z.int(),
  paidAt: Instant.nullable(),
  openRefundsIdr: OpenRefundsIdr,
});

export const RefundClaim = ClaimStatus.omit({ openRefundsIdr: true }).extend({
  id: Id,
  userId: Id,
  cause: z.enum(['deleted', 'suspended']),
  paidByName: z.string().nullable(),
  createdAt: Instant,
});
