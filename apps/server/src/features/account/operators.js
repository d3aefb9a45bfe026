import { sql } from 'kysely';
import { recordOperatorAction } from '../../platform/audit/audit.js';
import { paginate } from '../../platform/database/index.js';
import { newToken } from '../../platform/ids.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../platform/calls/staleSaves.js';
import { StartupError } from '../../platform/errors/startupError.js';
import { lockUsers } from '../../platform/calls/work.js';
import { forgetPasswordTries, hashPassword, isRightPassword } from './passwords.js';
import { findInvitation, needsSecondFactor, resetSecondFactor } from './secondFactor.js';
import { signOutElsewhere, signOutEverywhere } from './sessions.js';
import { changeUser, createUser, findUser } from './users.js';

const operators = (db) =>
  db
    .selectFrom('users')
    .select([
      'id',
      'email',
      'displayName',
      'role',
      'disabled',
      'createdAt',
      'gateAttractionId as attractionId',
    ])
    .select(sql`(select name from attractions where id = gate_attraction_id)`.as('attractionName'))
    .select(
      sql`exists (select from second_factors where user_id = id and last_step is not null)`.as(
        'hasSecondFactor',
      ),
    )
    .where('role', '<>', 'rider');

const present = (call, operator) => ({
  ...operator,
  needsInvitation: needsSecondFactor(call, operator.role) && !operator.hasSecondFactor,
});

export const listOperators = (call, page) =>
  paginate(operators(call.db), page, { present: (operator) => present(call, operator) });

export const getOperator = async (call, { id }) =>
  present(call, orNotFound(await operators(call.db).where('id', '=', id).executeTakeFirst()));

/** A gate must have an attraction, and no other role has one. */
async function gateAttractionOf({ db }, role, attractionId = null) {
  if (role !== 'gate') return null;
  const named = db.selectFrom('attractions').select('id').where('id', '=', attractionId);
  if (await named.forKeyShare().executeTakeFirst()) return attractionId;
  throw new Refusal('invalid_input', { fields: { attractionId: 'required' } });
}

export async function createOperator(call, { email, displayName, role, attractionId, password }) {
  const passwordHash = await hashPassword(password);
  return call.transact(async (work) => {
    const gateAttractionId = await gateAttractionOf(work, role, attractionId);
    const user = await createUser(work, { email, displayName, role, gateAttractionId, passwordHash });
    if (!user) throw new Refusal('already_exists', { fields: { email: 'taken' } });
    const operator = await getOperator(work, user);
    return { ...operator, invitation: await resetSecondFactor(work, operator) };
  });
}

export async function updateOperator(
  call,
  { id, displayName, role, attractionId, disabled, password, resetSecondFactor: isReset },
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
    const gateAttractionId =
      role || attractionId
        ? await gateAttractionOf(work, role ?? before.role, attractionId ?? before.attractionId)
        : undefined;
    await changeUser(work, id, { displayName, role, gateAttractionId, disabled, passwordHash });
    // A new admin's sign-in was made with a password alone.
    const isPromoted = role !== before.role && needsSecondFactor(work, role);
    if (password || disabled || isReset || isPromoted) await signOutElsewhere(work, id);
    const invitation =
      isReset || isPromoted ? await resetSecondFactor(work, { id, role: role ?? before.role }) : undefined;
    return { ...(await getOperator(work, { id })), invitation };
  });
}

export const hasAdmin = async ({ db }) =>
  Boolean(await operators(db).where('role', '=', 'admin').limit(1).executeTakeFirst());

/**
 * The way in for whoever runs the server: makes an admin, or gives an operator's account back to its owner
 * as an admin with no sign-in and no authenticator. Gives the new password, and any invitation.
 */
export async function makeAdmin(call, { email, displayName }) {
  const password = newToken();
  const access = { role: 'admin', disabled: false, passwordHash: await hashPassword(password) };
  return call.transact(async (work) => {
    const user =
      (await createUser(work, { email, displayName: 'Admin', ...access })) ??
      (await findUser(work.db, { column: 'email', value: email }));
    if (user.role === 'rider') throw new StartupError(`${email} is a rider's account. Use another address.`);
    await changeUser(work, user.id, { displayName, ...access });
    await signOutEverywhere(work, user.id);
    await forgetPasswordTries(work.db, email);
    await recordOperatorAction({ ...work, caller: user }, 'makeAdminByCommand', {}, user);
    return { password, invitation: await resetSecondFactor(work, { id: user.id, role: 'admin' }) };
  });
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

/** The invitation of the settings' admin while they need one, renewed if it has run out. */
export const inviteFirstAdmin = (call) =>
  call.transact(async (work) => {
    const own = operators(work.db).where('email', '=', work.settings.admin.email);
    const admin = await own.forNoKeyUpdate().executeTakeFirst();
    if (!admin || !present(work, admin).needsInvitation) return undefined;
    return (await findInvitation(work, admin.id)) ?? resetSecondFactor(work, admin);
  });
