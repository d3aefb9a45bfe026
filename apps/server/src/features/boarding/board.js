import { signScan } from '@bus-ticket-running/contract';
import { believedScanTime, decideBoarding, MINUTE_MS } from '@bus-ticket-running/rules';
import { isSameSecret } from '../../platform/ids.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { answerCallersInBatches, recordContact } from '../account/index.js';
import { openWallets, saveWallets } from '../ledger/index.js';
import { findValidators, loadNetworks } from '../networks/index.js';
import { TripWriter, scanResult } from './tripWriter.js';
import { loadPasses } from './snapshot.js';

// Nearly every scan is this fresh, so its pass can be read before its time has been judged.
const USUAL_AGE_MS = MINUTE_MS;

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

function answerScan(scan, { validator, networks, wallet, pass, writer }) {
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
      expectedFareIdr: queued ? undefined : scan.expectedFareIdr,
    },
  );
  const { status, ride, shortfall } = decision;
  if (status === 'fare_not_set') return new Refusal(status);
  if (status === 'ticket_on_other_phone')
    return new Refusal(status, { details: { ticketId: decision.ticket.id } });
  if (status === 'price_changed')
    return new Refusal(status, { details: { priceIdr: ride.fareIdr, networkCode } });

  // Any client can say that a scan was queued, so a rider is trusted with one unpaid ride at a time.
  const mayOwe = queued && wallet.owedIdr === 0;
  const hasRidden = status === 'ok' || (status === 'top_up_needed' && mayOwe);
  const ticket = pass.tickets.find((candidate) => candidate.id === ride?.ticketId);
  const recorded = hasRidden
    ? writer.record({ wallet, validator, ride, ticket, deviceId, at, isOwed: status !== 'ok' })
    : { trip: decision.trip };
  return scanResult(wallet, networkCode, { status, shortfall, ...recorded });
}

const riderOf = (request) => request.intent.userId;

async function loadRiders(work, requests) {
  const { db, now } = work;
  const userIds = requests.map(riderOf);
  const [validators, networks, passOf, wallets] = await Promise.all([
    findValidators(
      db,
      requests.map((request) => request.qr),
    ),
    loadNetworks(work),
    loadPasses(db, userIds, now - USUAL_AGE_MS),
    openWallets(work, userIds),
  ]);
  const validatorOf = new Map(requests.map((request, index) => [request.qr, validators[index]]));
  return { validatorOf, networks, passOf, wallets };
}

/** Decides and writes one scan each of several riders. With the lock and load, that is two round trips. */
async function boardRiders(work, requests, { validatorOf, networks, wallets, ...loaded }) {
  const { db, now } = work;
  const scans = requests.map((request) => ({ at: timeOf(request, now), ...request }));
  const earliest = Math.min(...scans.map((scan) => scan.at ?? now));
  const passOf =
    earliest < now - USUAL_AGE_MS ? await loadPasses(db, scans.map(riderOf), earliest) : loaded.passOf;

  const writer = new TripWriter();
  const answers = scans.map((scan) => {
    const [wallet, pass] = [wallets.get(riderOf(scan)), passOf(riderOf(scan))];
    return answerScan(scan, { validator: validatorOf.get(scan.qr), networks, wallet, pass, writer });
  });
  await writer.save(work);
  await saveWallets(work, wallets);
  await recordContact(
    work,
    scans.map((scan) => scan.device.id),
  );
  return answers;
}

/** An answer that took nothing, and left it to the rider whether to go on. */
const isQuestion = ({ status, trip, code }) =>
  (status === 'top_up_needed' && !trip) || code === 'price_changed' || code === 'ticket_on_other_phone';

/** Gives `board({intent, caller, …scan})`. */
export const createScanner = ({ transact }) =>
  answerCallersInBatches(transact, {
    load: loadRiders,
    handle: boardRiders,
    // Riders share no lock, so batches side by side use more of the database's cores.
    lanes: 4,
    // The question never reached the phone, which let its rider board: now there is a ride to account for.
    isReopened: (scan, first) => scan.queued && isQuestion(first),
  });
