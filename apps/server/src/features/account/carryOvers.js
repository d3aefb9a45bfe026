import { toIso } from '@bus-ticket-running/rules';
import { insertMany } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { groupBy } from '../../platform/lists.js';

// Limits and debts wait for the next account with a deleted one's phone number or e-mail, under a keyed hash of it.

const heirs = {};

/** By kind, each `(work, userId, items)` gives a new account what `carryOver` kept. */
export const addHeirs = (more) => Object.assign(heirs, more);

const hashesOf = ({ tokens }, { phone, email }) =>
  [phone, email].filter(Boolean).map((contact) => tokens.seal('carry-over', contact));

/** Keeps each item of an account that is being deleted until its `endsAt`. One without is its caller's to remove. */
export async function carryOver(work, userId, kind, items) {
  const { db, now } = work;
  const lasting = items.filter(({ endsAt }) => !endsAt || Date.parse(endsAt) > now);
  if (lasting.length === 0) return;
  const user = await db
    .selectFrom('users')
    .select(['phone', 'email'])
    .where('id', '=', userId)
    .executeTakeFirst();
  const rows = lasting.flatMap(({ endsAt = null, ...data }) => {
    const id = newId();
    return hashesOf(work, user).map((contactHash) => ({ id, contactHash, kind, data, endsAt }));
  });
  await insertMany(db, 'carryOvers', rows);
}

/** Hands a new account what waits under its phone number or e-mail, and forgets the hash. */
export async function inherit(work, user) {
  const { db } = work;
  for (const contactHash of hashesOf(work, user)) {
    const waiting = db.selectFrom('carryOvers').select('id').where('contactHash', '=', contactHash);
    const taken = await db.deleteFrom('carryOvers').where('id', 'in', waiting).returningAll().execute();
    const ofKind = groupBy(
      taken.filter((row) => row.contactHash === contactHash),
      (row) => row.kind,
    );
    for (const [kind, giveTo] of Object.entries(heirs)) {
      const items = ofKind(kind).map((row) => row.data);
      if (items.length > 0) await giveTo(work, user.id, items);
    }
  }
}

export async function forgetEndedLimits({ db, now }) {
  await db.deleteFrom('carryOvers').where('endsAt', '<=', toIso(now)).execute();
}
