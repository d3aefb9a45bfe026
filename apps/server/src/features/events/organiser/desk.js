import { BibCheck, CREW, Id } from '@bus-ticket-running/contract';
import { toIso, whyNotCheckIn } from '@bus-ticket-running/rules';
import { isSameSecret } from '../../../platform/ids.js';
import { Refusal } from '../../../platform/errors/refusal.js';
import { changeEntries } from '../entries.js';
import { mayManage, withEvents } from '../events.js';
import { entrants, lockEntrant, presentEntrant } from './entrants.js';

/** Crew serve any event's desks, but reach an entry only through its QR and see no private details. */
const mayServe = (caller, event) => CREW.includes(caller.role) || mayManage(caller, event);

const verdict = (reason, entry) =>
  BibCheck.parse({
    subject: 'bib',
    verdict: reason ? 'not_valid' : 'valid',
    reason,
    entry: entry && presentEntrant(entry),
  });

export async function checkBib({ db, caller }, { fields: [id, token = ''] }) {
  const row =
    Id.safeParse(id).success && (await entrants(db).where('registrations.id', '=', id).executeTakeFirst());
  if (!row || !isSameSecret(token, row.token)) return verdict('unknown_bib');
  const [entry] = await withEvents(db, [row]);
  if (!mayServe(caller, entry.event)) return verdict('other_event');
  if (entry.event.cancelledAt) return verdict('event_cancelled', entry);
  return verdict(entry.status === 'cancelled' ? 'entry_cancelled' : null, entry);
}

async function record(work, entry, point, { at = null, proxyName = null }) {
  const changes =
    point === 'pack' ? { packCollectedAt: at, packCollectedBy: proxyName } : { checkedInAt: at };
  await changeEntries(work, [entry], () => changes);
  return presentEntrant(entry);
}

export async function checkIn(work, { id, point, proxyName }) {
  const entry = await lockEntrant(work, id, mayServe);
  const whyNot = whyNotCheckIn(entry.event, entry, point);
  if (whyNot) throw new Refusal(whyNot);
  return record(work, entry, point, { at: toIso(work.now), proxyName });
}

export const undoCheckIn = async (work, { id, point }) =>
  record(work, await lockEntrant(work, id, mayServe), point, {});
