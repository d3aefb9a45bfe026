import { CITIES, ZONES } from '@bus-ticket-running/rules';
import { z } from 'zod';
import { Id, Instant, OPERATOR_ROLES, typedText } from '../common.js';

export const CODE_LENGTH = 6;

const looksLikePhone = (text) => /^[+(]*\d[\d\s().\-\p{Pd}\p{Cf}]{6,}$/u.test(text.replace(/^\p{Cf}+/u, ''));
const looksLikeEmail = (text) => z.email().safeParse(text).success;

export const Email = typedText(1, 254).toLowerCase().refine(looksLikeEmail, 'email');
export const Phone = typedText(1, 40).refine(looksLikePhone, 'phone');
/** A phone number or e-mail address as typed. The server brings it to one spelling. */
export const Identifier = typedText(1, 254).refine(
  (text) => looksLikePhone(text) || looksLikeEmail(text),
  'identifier',
);
export const SignInCode = z
  .string('required')
  .max(20, 'code')
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'code'));
export const NewPassword = z.string('required').min(8, 'password_short').max(200, 'too_long');
export const DisplayName = typedText(2, 40);
export const City = z.enum(CITIES, 'required');
export const TimeZone = z.enum(Object.keys(ZONES), 'required');

/** Made once by each install of the app, so that signing in again is still the same phone. */
export const InstallId = z.string().regex(/^[\w-]{16,64}$/);

export const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const Session = Tokens.extend({ userId: Id, deviceId: Id, scanKey: z.string() });

export const Progress = z.object({
  points: z.int(),
  xp: z.int(),
  level: z.int(),
  levelStartXp: z.int(),
  nextLevelXp: z.int(),
});

/** What a rider can mute. Each covers several kinds of notification. */
export const MUTABLE_KINDS = ['payments', 'rides', 'events', 'runs', 'bookings', 'rewards', 'community'];

export const Preferences = z.object({
  units: z.enum(['km', 'mi']).describe('For the screen only: the API is always in metres'),
  hideRunEnds: z.boolean().describe('Others do not get the first and last 200 m of your runs'),
  mutedKinds: z
    .array(z.enum(MUTABLE_KINDS))
    .max(MUTABLE_KINDS.length)
    .describe('These reach the inbox already read, with no alert'),
});

export const User = Progress.extend({
  ...Preferences.shape,
  id: Id,
  authId: z.string(),
  displayName: z.string().nullable().describe('Null until the first profile is saved'),
  avatarUrl: z.string().nullable(),
  city: City,
  phone: z.string().nullable(),
  email: z.string().nullable(),
  role: z.enum(['rider', ...OPERATOR_ROLES]),
  hasPassword: z.boolean(),
  suspendedAt: Instant.nullable(),
  suspensionReason: z.string().nullable(),
  deletedAt: Instant.nullable(),
  createdAt: Instant,
});

export const Operator = z.object({
  id: Id,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(OPERATOR_ROLES),
  attractionId: Id.nullable(),
  attractionName: z.string().nullable(),
  disabled: z.boolean(),
  hasSecondFactor: z.boolean(),
  needsInvitation: z.boolean().describe('An admin who must still set up an authenticator'),
  createdAt: Instant,
});

export const INVITATION_HOURS = 48;

/** The token is in the fragment, which reaches no server's or proxy's log. */
export const invitationLink = (origin, { token }) => `${origin}/console/#/login?invitation=${token}`;

export const SavedOperator = Operator.extend({
  invitation: z
    .object({ token: z.string(), expiresAt: Instant })
    .optional()
    .describe('For a new admin or a reset authenticator. It is given only here'),
});

export const PointsLine = z.object({
  id: z.int(),
  userId: Id,
  delta: z.int(),
  balanceAfter: z.int(),
  reason: z.enum(['trip', 'run', 'event', 'redeem', 'booking', 'refund']),
  refId: Id,
  createdAt: Instant,
});

/**
 * The app words each kind from its `data`:
 * `payment_paid`, `payment_failed`, `payment_refunded` `{paymentId, purpose, amountIdr, reason?}`;
 * `payment_returned`, `payment_paid_out`, `refund_owed`, `refund_transfer_failed` `{refundId, amountIdr}`;
 * `low_balance` `{networkCode, balanceIdr}`; `balance_adjusted` `{networkCode, amountIdr, reason}`;
 * `ticket_expiring` `{ticketId, name, networkCode, validUntil, ridesLeft}`;
 * `ride_owed`, `owed_ride_paid`, `trip_refunded` `{tripId, networkCode, routeCode, amountIdr, outcome?}`;
 * `ride_taken` `{tripId, networkCode, routeCode, name, basis}`;
 * `problem_answered` `{tripId, networkCode, routeCode, reply}`; `test` `{}`; and the events' own kinds.
 */
export const Notification = z.object({
  id: Id,
  kind: z.string(),
  data: z.record(z.string(), z.unknown()),
  readAt: Instant.nullable(),
  createdAt: Instant,
});
