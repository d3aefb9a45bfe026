import { create } from 'zustand';
import { session } from '../services/server/session';
import { accountKey, readStored, writeStored } from '../services/storage/storage';
import { withAnswer } from '../utils/rides';

const NOTHING_KNOWN = { snapshot: null, latest: null, news: null };

/**
 * What boarding knows without a signal.
 *
 * - `snapshot`: the phone's copy of the pass
 * - `queued`: the one scan, `{ idempotencyKey, body, ride }`, whose rider boarded without an answer
 * - `latest`: the last answer, with its scan's `idempotencyKey`
 * - `news`: how a scan ended while the rider was not looking, `{ ending, ride, refusal? }`
 */
export const useRides = create(() => ({ userId: null, queued: null, ...NOTHING_KNOWN }));

// Not an account key: signing out must not erase a ride that is still to be paid.
const scanKey = (userId) => `unsettled-scan.${userId}`;
const knowledgeKey = (userId) => accountKey(userId, 'rides');

export const isSignedIn = (userId) =>
  session.read()?.userId === userId && useRides.getState().userId === userId;

/** The scan that has no answer yet. It has a `ride` if the copy of the pass covered it. */
export const readScan = (userId) => readStored(scanKey(userId));

/** Resolves to whether it was stored. */
export const storeScan = (userId, scan) =>
  writeStored(scanKey(userId), scan).then(
    () => true,
    () => false,
  );

/** Shows the changes at once, and stores them. With storage full they last until the app closes. */
export async function remember(changes) {
  useRides.setState(changes);
  const { userId, snapshot, latest, news } = useRides.getState();
  await writeStored(knowledgeKey(userId), { snapshot, latest, news }).catch(() => {});
}

/** Takes in the server's answer to a scan, or to added companions. */
export function rememberAnswer(answer, changes) {
  const { snapshot } = useRides.getState();
  return remember({ snapshot: snapshot && withAnswer(snapshot, answer), ...changes });
}

export const dismissNews = () => remember({ news: null });

export async function restoreRides(userId) {
  const [known, scan] = userId ? await Promise.all([readStored(knowledgeKey(userId)), readScan(userId)]) : [];
  useRides.setState({ userId, queued: scan?.ride ? scan : null, ...NOTHING_KNOWN, ...known });
}
