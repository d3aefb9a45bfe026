import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS, toIso } from '@bus-ticket-running/rules';
import { compiledOnce } from '../../platform/database/index.js';
import { newId, newToken } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';

const idleLimitMs = (role) => (role === 'rider' ? 180 * DAY_MS : 12 * HOUR_MS);

const signIns = (db) =>
  db.selectFrom('devices').innerJoin('users', 'users.id', 'userId').where('disabled', '=', false);

/** Signs a phone in, ending its earlier sign-in but keeping its scan key. */
export async function startSession({ db, now, tokens }, userId, { installId = newToken(), signedInWith }) {
  const signIn = {
    signInId: newId(),
    signedInWith,
    signedInAt: toIso(now),
    refreshCount: 0,
    refreshedAt: toIso(now),
  };
  const device = await db
    .insertInto('devices')
    .values({
      id: newId(),
      userId,
      installId,
      scanKey: randomBytes(32).toString('hex'),
      lastContactAt: toIso(now),
      ...signIn,
    })
    .onConflict((conflict) => conflict.columns(['userId', 'installId']).doUpdateSet(signIn))
    .returningAll()
    .executeTakeFirst();
  return { ...tokens.issue(device, now), userId, deviceId: device.id, scanKey: device.scanKey };
}

const endSignIns = (db) => db.updateTable('devices').set({ signInId: null });

export async function signOut({ db, tokens }, { refreshToken }) {
  const claim = tokens.readRefreshToken(refreshToken);
  if (claim) await endSignIns(db).where('signInId', '=', claim.signInId).execute();
}

export const signOutEverywhere = ({ db }, userId) => endSignIns(db).where('userId', '=', userId).execute();

export const signOutElsewhere = ({ db, caller }, userId) =>
  endSignIns(db).where('userId', '=', userId).where('id', '<>', caller.deviceId).execute();

/**
 * The newest refresh token gets a successor. The one before it gets that same successor again, since
 * its reply may have been lost. An older one was copied, and ends the sign-in for both holders.
 */
export async function refreshSession(call, { refreshToken }) {
  const { db, now, tokens } = call;
  const claim = tokens.readRefreshToken(refreshToken);
  const signIn =
    claim &&
    (await signIns(db)
      .select(['devices.id', 'userId', 'signInId', 'role', 'refreshCount', 'refreshedAt'])
      .where('signInId', '=', claim.signInId)
      .executeTakeFirst());
  if (!signIn) throw new Refusal('sign_in_needed');

  const isIdle = now - Date.parse(signIn.refreshedAt) > idleLimitMs(signIn.role);
  if (isIdle || claim.refreshCount < signIn.refreshCount - 1) {
    await signOut(call, { refreshToken });
    throw new Refusal('sign_in_needed');
  }
  const refreshCount = claim.refreshCount + 1;
  await db
    .updateTable('devices')
    .set({ refreshCount, refreshedAt: toIso(now) })
    .where('signInId', '=', claim.signInId)
    .where('refreshCount', '<=', refreshCount)
    .execute();
  return tokens.issue({ ...signIn, refreshCount }, now);
}

const selectRole = compiledOnce((db, signInId) =>
  signIns(db).select('role').where('signInId', '=', signInId),
);

/** Gives `authenticate(accessToken)`. It asks the database, so a sign-out or a new role holds at once. */
export const createAuthenticator =
  ({ database, clock, tokens }) =>
  async (accessToken) => {
    const claim = tokens.readAccessToken(accessToken, clock.now());
    const [signIn] = await selectRole(database.db, claim.signInId);
    if (!signIn) throw new Refusal('sign_in_needed');
    return { role: signIn.role, ...claim };
  };
