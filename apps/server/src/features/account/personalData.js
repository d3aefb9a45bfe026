import { toIso } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { insertMany, isAnyOf } from '../../platform/database/index.js';
import { listsOfUser } from '../../platform/database/userRows.js';
import { carryOver } from './carryOvers.js';
import { carryDebtOver } from './debts.js';
import { changeUser, getUser } from './users.js';

const PROFILE = ['id', 'displayName', 'phone', 'email', 'city', 'avatarUrl', 'points', 'xp', 'level'];
const SETTINGS = ['units', 'hideRunEnds', 'mutedKinds', 'hasPassword', 'createdAt'];

export async function exportAccount(call, userId) {
  const user = await getUser(call, userId);
  return {
    profile: Object.fromEntries([...PROFILE, ...SETTINGS].map((name) => [name, user[name]])),
    ...(await listsOfUser(call.db, userId, {
      phones: ['devices', 'id, name, signed_in_with, signed_in_at, refreshed_at, last_contact_at'],
      refundClaims: ['refundClaims', 'id, cause, amount_idr, paid_at, created_at'],
    })),
  };
}

/** An attempt's subject says what was tried, and ends with who tried it. */
const lastWord = sql`substring(subject from '\\S+$')`;

async function carryAttemptsOver(work, userId) {
  const own = await work.db.selectFrom('attempts').selectAll().where(lastWord, '=', userId).execute();
  const toItem = ({ subject, ...tally }) => ({
    ...tally,
    what: subject.slice(0, -userId.length),
    endsAt: tally.resetsAt,
  });
  await carryOver(work, userId, 'attempts', own.map(toItem));
}

export const inheritAttempts = ({ db }, userId, items) =>
  insertMany(
    db,
    'attempts',
    items.map(({ what, ...tally }) => ({ subject: what + userId, ...tally })),
    'on conflict do nothing',
  );

/** The last step of a deletion. The row stays, emptied, because the ledgers point at it. */
export async function emptyAccount(work, userId) {
  const { db } = work;
  const { phone, email } = await getUser(work, userId);
  const identifiers = [phone, email].filter(Boolean);
  await carryAttemptsOver(work, userId);
  await carryDebtOver(work, userId);
  await Promise.all([
    db.deleteFrom('devices').where('userId', '=', userId).execute(),
    db.deleteFrom('signInCodes').where(isAnyOf('identifier', identifiers)).execute(),
    db
      .deleteFrom('attempts')
      .where(lastWord, 'in', [userId, ...identifiers])
      .execute(),
    changeUser(work, userId, {
      phone: null,
      email: null,
      passwordHash: null,
      displayName: null,
      city: 'other',
      units: sql`default`,
      hideRunEnds: sql`default`,
      mutedKinds: sql`default`,
      disabled: true,
      deletedAt: toIso(work.now),
    }),
  ]);
}
