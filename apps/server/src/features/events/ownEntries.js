import { refundOnCancelling, whyNotCancel, whyNotEdit } from '@bus-ticket-running/rules';
import { paginate } from '../../platform/database/index.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { normalisePhone } from '../account/index.js';
import {
  changeEntries,
  entries,
  findEntry,
  isOnRecord,
  lockEntries,
  presentRegistration,
  rankedEntries,
} from './entries.js';
import { withEvents } from './events.js';
import { cancelEntries } from './lifeCycle.js';
import { detailsToKeep, refuseDetails } from './register.js';

const REMEMBERED_ENTRIES = 10;

const ownEntries = ({ db, caller }) => rankedEntries(db).where('userId', '=', caller.id);

export async function listRegistrations(call, input) {
  const page = await paginate(ownEntries(call).where(isOnRecord), input);
  const items = await withEvents(call.db, page.items);
  return { ...page, items: items.map((entry) => presentRegistration(call, entry)) };
}

export const getRegistration = async (call, { id }) =>
  presentRegistration(call, await findEntry(call.db, ownEntries(call), id));

/** Each detail as it was last given, also if the latest event did not ask for it. */
export async function getRunnerDetails({ db, caller }) {
  const latest = entries(db).where('userId', '=', caller.id).orderBy('id', 'desc').limit(REMEMBERED_ENTRIES);
  const rows = await latest.execute();
  if (rows.length === 0) return { details: null };
  const lastGiven = (name) => rows.find((row) => row[name] !== null)?.[name] ?? null;
  return { details: Object.fromEntries(Object.keys(rows[0]).map((name) => [name, lastGiven(name)])) };
}

async function lockOwnEntry(work, id, whyNot) {
  const [entry] = await lockEntries(work, [await findEntry(work.db, ownEntries(work), id)]);
  const refusalCode = whyNot(entry.event, entry, work.now);
  if (refusalCode) throw new Refusal(refusalCode);
  return entry;
}

export async function updateRegistration(work, { id, ...changes }) {
  const entry = await lockOwnEntry(work, id, whyNotEdit);
  const details = { ...entry, ...changes };
  details.emergencyPhone = normalisePhone(details.emergencyPhone, 'emergencyPhone');
  const refusal = refuseDetails({ ...entry.event, waiverText: null }, details);
  if (refusal) throw refusal;
  await changeEntries(work, [entry], () => detailsToKeep(entry.event, details));
  return getRegistration(work, { id });
}

export async function cancelRegistration(work, { id, expectedRefundIdr }) {
  const entry = await lockOwnEntry(work, id, whyNotCancel);
  const refundIdr = refundOnCancelling(entry.event, entry, work.now);
  if ((expectedRefundIdr ?? refundIdr) !== refundIdr) {
    throw new Refusal('refund_changed', { details: { refundIdr } });
  }
  await cancelEntries(work, [entry], 'runner', () => refundIdr);
  return presentRegistration(work, entry);
}
