import { MINUTE_MS } from '@bus-ticket-running/rules';
import { hash, verify } from '@node-rs/argon2';
import { forgetAttempts, tryGuess } from '../../platform/counting/attempts.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { hasJustUsedCode } from './codes.js';
import { readIdentifier } from './identifiers.js';
import { checkSecondFactor, needsSecondFactor } from './secondFactor.js';
import { signOutElsewhere, startSession } from './sessions.js';
import { refuseIfSuspended } from './suspension.js';
import { changeUser, findUser } from './users.js';

const PASSWORD_TRIES = { limit: 10, windowMs: 15 * MINUTE_MS };

// Keyboards differ in how they compose accents.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

/** Takes as long with no stored hash as with one, so that timing does not tell who has an account. */
export const isRightPassword = (passwordHash, password) =>
  passwordHash ? verify(passwordHash, password.normalize('NFKC')) : hashPassword(password).then(() => false);

const tryPassword = (call, subject, passwordHash, password) =>
  tryGuess(call, `password ${subject}`, PASSWORD_TRIES, () => isRightPassword(passwordHash, password));

export const forgetPasswordTries = (db, email) => forgetAttempts(db, `password ${email}`);

export async function signIn(call, { identifier, password, totp, invitation, installId }) {
  const who = readIdentifier(identifier);
  const user = await findUser(call.db, who);
  const isRight = await tryPassword(call, who.value, user?.passwordHash, password);
  if (isRight) await refuseIfSuspended(call, user);
  if (!isRight || user.disabled) throw new Refusal('wrong_password');
  if (needsSecondFactor(call, user.role)) await checkSecondFactor(call, user, { totp, invitation });
  return startSession(call, user.id, { installId, signedInWith: 'password' });
}

export async function setPassword(call, { password, currentPassword }) {
  const { passwordHash } = await call.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', call.caller.id)
    .executeTakeFirst();
  if (passwordHash && !(await hasJustUsedCode(call))) {
    const isRight =
      currentPassword && (await tryPassword(call, call.caller.id, passwordHash, currentPassword));
    if (!isRight) throw new Refusal('current_password_needed');
  }

  const changes = { passwordHash: await hashPassword(password) };
  await call.transact(async (work) => {
    await changeUser(work, work.caller.id, changes);
    await signOutElsewhere(work, work.caller.id);
  });
}
