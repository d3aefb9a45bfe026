import { DAY_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import { countAttempt, forgetAttempts } from '../../platform/counting/attempts.js';
import { newToken } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { checkInvitation, invitationOf, newInvitation, NO_INVITATION } from './invitations.js';

const KEY_BYTES = 20;
// Three codes are good at any moment, so a thief of the password has one chance in 10,000 a day.
const TRIES = { burst: { limit: 5, windowMs: 15 * MINUTE_MS }, day: { limit: 30, windowMs: DAY_MS } };
const subjectOf = (span, userId) => `second factor ${span} ${userId}`;

export const needsSecondFactor = ({ settings }, role) => settings.requiresSecondFactor && role === 'admin';

function authenticatorOf({ tokens }, user, seed) {
  const key = Buffer.from(tokens.seal('second factor', user.id, seed), 'base64url').subarray(0, KEY_BYTES);
  const secret = Secret.fromHex(key.toString('hex'));
  return new TOTP({ issuer: 'Bus Ticket Running', label: user.email, secret });
}

/** An admin with no authenticator gets a new key each time, so that one shown earlier is worth nothing. */
async function askForCode(call, user) {
  const seed = newToken();
  const isNew = await call.db
    .insertInto('secondFactors')
    .values({ userId: user.id, seed })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ seed }).where('secondFactors.lastStep', 'is', null),
    )
    .returning('userId')
    .executeTakeFirst();
  if (!isNew) return new Refusal('second_factor_needed');
  const authenticator = authenticatorOf(call, user, seed);
  const details = { uri: authenticator.toString(), key: authenticator.secret.base32 };
  return new Refusal('second_factor_setup_needed', { details });
}

/** Accepts a code only if it is later than every one before it, even when two arrive at once. */
async function spendCode(call, user, { seed }, token) {
  const authenticator = authenticatorOf(call, user, seed);
  const drift = authenticator.validate({ token, timestamp: call.now, window: 1 });
  if (drift === null) return false;
  const step = authenticator.counter({ timestamp: call.now }) + drift;
  const { numUpdatedRows } = await call.db
    .updateTable('secondFactors')
    .set({ lastStep: step, ...NO_INVITATION })
    .where('userId', '=', user.id)
    .where('seed', '=', seed)
    .where(sql`coalesce(last_step, 0)`, '<', step)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

async function forgetTries(db, userId) {
  for (const span of Object.keys(TRIES)) await forgetAttempts(db, subjectOf(span, userId));
}

const findFactor = (db, userId) =>
  db.selectFrom('secondFactors').selectAll().where('userId', '=', userId).executeTakeFirst();

export const findInvitation = async (call, userId) => invitationOf(call, await findFactor(call.db, userId));

/** For an admin whose password was right. The first good code completes the set-up and spends the invitation. */
export async function checkSecondFactor(call, user, { totp, invitation }) {
  const factor = await findFactor(call.db, user.id);
  if (!factor?.lastStep) checkInvitation(call, factor, invitation);
  if (!totp) throw await askForCode(call, user);

  for (const [span, allowed] of Object.entries(TRIES))
    await countAttempt(call, subjectOf(span, user.id), allowed);
  if (!(await spendCode(call, user, factor, totp))) throw new Refusal('wrong_second_factor');
  await forgetTries(call.db, user.id);
}

/** Ends an operator's authenticator and invitation. Gives a new invitation if their role needs one. */
export async function resetSecondFactor(work, { id: userId, role }) {
  await work.db.deleteFrom('secondFactors').where('userId', '=', userId).execute();
  await forgetTries(work.db, userId);
  if (!needsSecondFactor(work, role)) return undefined;
  const factor = { userId, seed: newToken(), ...newInvitation(work) };
  await work.db.insertInto('secondFactors').values(factor).execute();
  return invitationOf(work, factor);
}
