import { sql } from 'kysely';
import { recordOperatorAction } from '../../platform/audit.js';
import { paginate } from '../../platform/database/index.js';
import { newToken } from '../../platform/ids.js';
import { orNotFound, Refusal } from '../../platform/refusal.js';
import { refuseStaleSave } from '../../platform/staleSaves.js';
import { StartupError } from '../../platform/startupError.js';
import { lockUsers } from '../../platform/work.js';
import { forgetPasswordTries, hashPassword, isRightPassword } from './passwords.js';
import { needsSecondFactor, resetSecondFactor } from './secondFactor.js';
import { signOutElsewhere, signOutEverywhere } from './sessions.js';
import { changeUser, createUser, findUser } from './users.js';

const operators = (db) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'role', 'disabled', 'createdAt'])
    .select(
      sql`exists (select from second_factors where user_id = id and last_step is not null)`.as(
        'hasSecondFactor',
      ),
    )
    .where('role', '<>', 'rider');

export const listOperators = ({ db }, page) => paginate(operators(db), page);

export const getOperator = async ({ db }, { id }) =>
  orNotFound(await operators(db).where('id', '=', id).executeTakeFirst());

export async function createOperator(call, { email, displayName, role, password }) {
  const passwordHash = await hashPassword(password);
  return call.transact(async (work) => {
    const user = await createUser(work, { email, displayName, role, passwordHash });
    if (!user) throw new Refusal('already_exists', { fields: { email: 'taken' } });
    return getOperator(work, user);
  });
}

export async function updateOperator(
  call,
  { id, displayName, role, disabled, password, resetSecondFactor: isReset },
) {
  if (id === call.caller.id && (disabled || isReset || (role ?? 'admin') !== 'admin'))
    throw new Refusal('own_account');
  const passwordHash = password && (await hashPassword(password));
  return call.transact(async (work) => {
    // Two admins demoting each other at once must not leave none.
    await lockUsers(work, [id, work.caller.id]);
    const actor = await getOperator(work, work.caller);
    if (actor.role !== 'admin' || actor.disabled) throw new Refusal('forbidden');
    const before = await getOperator(work, { id });
    await refuseStaleSave(work, () => before);
    await changeUser(work, id, { displayName, role, disabled, passwordHash });
    if (isReset) await resetSecondFactor(work, id);
    // A new admin's sign-in was made with a password alone.
    const lacksSecondFactor = role !== before.role && needsSecondFactor(work, role);
    if (password || disabled || isReset || lacksSecondFactor) await signOutElsewhere(work, id);
    return getOperator(work, { id });
  });
}

export const hasAdmin = async ({ db }) =>
  Boolean(await operators(db).where('role', '=', 'admin').limit(1).executeTakeFirst());

/**
 * The way in for whoever runs the server: makes an admin, or gives an operator's account back to its owner
 * as an admin with no sign-in and no authenticator. Gives the new password.
 */
export async function makeAdmin(call, { email, displayName }) {
  const password = newToken();
  const access = { role: 'admin', disabled: false, passwordHash: await hashPassword(password) };
  await call.transact(async (work) => {
    const user =
      (await createUser(work, { email, displayName: 'Admin', ...access })) ??
      (await findUser(work.db, { column: 'email', value: email }));
    if (user.role === 'rider') throw new StartupError(`${email} is a rider's account. Use another address.`);
    await changeUser(work, user.id, { displayName, ...access });
    await resetSecondFactor(work, user.id);
    await signOutEverywhere(work, user.id);
    await forgetPasswordTries(work.db, email);
    await recordOperatorAction({ ...work, caller: user }, 'makeAdminByCommand', {}, user);
  });
  return password;
}

/** Makes the admin of the settings if there is no admin. Says whether the settings' password signs in. */
export async function ensureFirstAdmin(call) {
  const { email, password } = call.settings.admin;
  if (!(await hasAdmin(call))) {
    const fields = { email, displayName: 'Admin', role: 'admin', passwordHash: await hashPassword(password) };
    await call.transact((work) => createUser(work, fields));
    if (!(await hasAdmin(call)))
      throw new StartupError(`ADMIN_EMAIL: ${email} already has another kind of account.`);
  }
  const admin = await findUser(call.db, { column: 'email', value: email });
  return isRightPassword(admin?.passwordHash, password);
}
