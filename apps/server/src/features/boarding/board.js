import { signScan } from '@bus-ticket-running/contract';
import { believedScanTime, decideBoarding } from '@bus-ticket-running/rules';
import { answerInBatches } from '../../platform/idempotency.js';
import { isSameSecret } from '../../platform/ids.js';
import { Refusal } from '../../platform/refusal.js';
import { recordContact } from '../account/index.js';
import { withWallets } from '../ledger/index.js';
import { findValidators, loadNetworks } from '../networks/index.js';
import { RideBook, scanResult } from './rideBook.js';
import { loadPasses } from './snapshot.js';

/** When a scan counts as made, or null if its signature is not its phone's. */
function timeOf(scan, now) {
  if (!scan.signature) return now;
  if (!isSameSecret(scan.signature, signScan(scan.device.scanKey, scan.intent.key, scan))) return null;
  return believedScanTime({
    claimedAt: Date.parse(scan.scannedAt),
    lastContactAt: Date.parse(scan.device.lastContactAt),
    arrivedAt: now,
  });
}

/** A rider who boarded with no signal could not know that the route had been stopped. */
export function whyNotBoardable(validator, { at, queued }) {
  if (!validator) return 'unknown_validator';
  const wasRevoked = validator.revokedAt !== null && at >= Date.parse(validator.revokedAt);
  return wasRevoked || (!validator.inService && !queued) ? 'validator_revoked' : null;
}

function answerScan(scan, { validator, networks, wallet, pass, book }) {
  const whyNot = scan.at === null ? 'forged_scan' : whyNotBoardable(validator, scan);
  if (whyNot) return new Refusal(whyNot);

  const { at, companions, queued } = scan;
  const deviceId = scan.device.id;
  const { networkCode, routeCode } = validator;
  const decision = decideBoarding(
    { deviceId, accounts: wallet.accounts, ...pass },
    networks.get(networkCode),
    {
      validatorId: validator.id,
      routeCode,
      at,
      companions,
      // A queued rider is already on the bus and cannot be asked.
      payFare: scan.payFare || queued,
    },
  );
  const { status, ride, shortfall } = decision;
  if (status === 'fare_not_set') return new Refusal(status);
  if (status === 'ticket_on_other_phone')
    return new Refusal(status, { details: { ticketId: decision.ticket.id } });

  const hasRidden = status === 'ok' || (status === 'top_up_needed' && queued);
  const ticket = pass.tickets.find((candidate) => candidate.id === ride?.ticketId);
  const recorded = hasRidden
    ? book.record({ wallet, validator, ride, ticket, deviceId, at, isOwed: status !== 'ok' })
    : { trip: decision.trip };
  return scanResult(wallet, networkCode, { status, shortfall, ...recorded });
}

/** Lock, load, decide, write: one scan each of several riders, in the same three round trips. */
async function boardRiders(work, requests) {
  const { db, now } = work;
  const scans = requests.map((request) => ({ at: timeOf(request, now), ...request }));
  const userIds = scans.map((scan) => scan.intent.userId);
  const loading = Promise.all([
    findValidators(
      db,
      scans.map((scan) => scan.qr),
    ),
    loadNetworks(work),
    loadPasses(db, userIds, Math.min(...scans.map((scan) => scan.at ?? now))),
  ]);

  async function decideAndWrite(wallets) {
    const [validators, networks, passOf] = await loading;
    const book = new RideBook();
    const answers = scans.map((scan, index) => {
      const [wallet, pass] = [wallets.get(userIds[index]), passOf(userIds[index])];
      return answerScan(scan, { validator: validators[index], networks, wallet, pass, book });
    });
    await book.save(work);
    await recordContact(
      work,
      scans.map((scan) => scan.device.id),
    );
    return answers;
  }
  const [answers] = await Promise.all([withWallets(work, userIds, decideAndWrite), loading]);
  return answers;
}

/** Gives `board({intent, caller, …scan})`. */
export const createScanner = ({ transact }) =>
  answerInBatches(transact, {
    handle: boardRiders,
    // "Top up needed" never reached the phone, which let its rider board: now there is a ride to account for.
    isReopened: (scan, first) => scan.queued && first.status === 'top_up_needed' && !first.trip,
  });
