import { paginate } from '../../platform/database/index.js';
import { orNotFound, Refusal } from '../../platform/refusal.js';
import { StartupError } from '../../platform/startupError.js';
import { lockUsers } from '../../platform/work.js';
import { hashPassword, isRightPassword } from './passwords.js';
import { signOutElsewhere } from './sessions.js';
import { changeUser, createUser, findUser } from './users.js';

const operators = (db) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'role', 'disabled', 'createdAt'])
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

export async function updateOperator(call, { id, displayName, role, disabled, password }) {
  if (id === call.caller.id && (disabled || (role ?? 'admin') !== 'admin')) throw new Refusal('own_account');
  const passwordHash = password && (await hashPassword(password));
  return call.transact(async (work) => {
    // Two admins demoting each other at once must not leave none.
    await lockUsers(work, [id, work.caller.id]);
    const actor = await getOperator(work, work.caller);
    if (actor.role !== 'admin' || actor.disabled) throw new Refusal('forbidden');
    await getOperator(work, { id });
    await changeUser(work, id, { displayName, role, disabled, passwordHash });
    if (password || disabled) await signOutElsewhere(work, id);
    return getOperator(work, { id });
  });
}

/** Makes the admin of the settings if there is no admin. Says whether the settings' password signs in. */
export async function ensureFirstAdmin(call) {
  const { email, password } = call.settings.admin;
  const anyAdmin = () => operators(call.db).where('role', '=', 'admin').limit(1).executeTakeFirst();
  if (!(await anyAdmin())) {
    const fields = { email, displayName: 'Admin', role: 'admin', passwordHash: await hashPassword(password) };
    await call.transact((work) => createUser(work, fields));
    if (!(await anyAdmin()))
      throw new StartupError(`ADMIN_EMAIL: ${email} already has another kind of account.`);
  }
  const admin = await findUser(call.db, { column: 'email', value: email });
  return isRightPassword(admin?.passwordHash, password);
}
