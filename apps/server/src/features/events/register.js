import { EXTRA_DETAILS, Registration } from '@bus-ticket-running/contract';
import { findDetailProblems, holdsOffer, toIso, whyNotRegister } from '@bus-ticket-running/rules';
import { z } from 'zod';
import { insertMany } from '../../platform/database/index.js';
import { batched } from '../../platform/http/index.js';
import { addressOf } from '../../platform/http/rates.js';
import { newId, newToken } from '../../platform/ids.js';
import { invalidField, invalidInput, Refusal } from '../../platform/errors/refusal.js';
import { answerCallersInBatches, normalisePhone } from '../account/index.js';
import { startPayments, toCheckout } from '../payments/index.js';
import { cohortOf } from './cohorts.js';
import { presentRegistration } from './entries.js';
import { markStandingStale, lockEvents, placeIn } from './events.js';
import { confirmEntries } from './lifeCycle.js';
import { endWaiting, markWaiting, takePlaces } from './places.js';
import { findPeople, findStandings } from './standings.js';

/** What is kept of a runner's details: nothing that the organiser did not ask for. */
export const detailsToKeep = (event, details) => ({
  runnerName: details.runnerName,
  shirtSize: details.shirtSize,
  emergencyName: details.emergencyName,
  emergencyPhone: details.emergencyPhone,
  ...Object.fromEntries(
    EXTRA_DETAILS.map((name) => [name, event.asks.includes(name) ? details[name] : null]),
  ),
});

export function refuseDetails(event, details) {
  const problems = findDetailProblems(event, details);
  return Object.keys(problems).length > 0 ? invalidInput(problems) : null;
}

const newEntry = (request, event, category, now) => ({
  id: newId(),
  eventId: event.id,
  categoryId: category.id,
  userId: request.userId,
  cohort: request.cohort,
  status: 'pending_payment',
  feeIdr: category.feeIdr,
  refundedIdr: 0,
  paymentId: null,
  holdUntil: null,
  bibNumber: null,
  token: newToken(),
  waiverAcceptedAt: event.waiverText ? toIso(now) : null,
  rideDates: [],
  packCollectedAt: null,
  packCollectedBy: null,
  checkedInAt: null,
  resultSec: null,
  resultSource: null,
  phoneResult: null,
  isResultNew: false,
  pointsEarned: 0,
  createdAt: toIso(now),
  confirmedAt: null,
  cancelledAt: null,
  cancelReason: null,
  ...detailsToKeep(event, request),
});

/** A `Refusal`, or `{entry, waiting, usesOffer}` with the entry's place counted off its category. */
function decide(request, event, { standingOf, people }, now) {
  if (!event?.published) return new Refusal('not_found');
  const category = event.categories.find(({ code }) => code === request.categoryCode);
  if (!category) return invalidField('categoryCode', 'unknown_category');

  const standing = { ...standingOf(request.userId, event), hasAliasIn: people.hasAliasIn(request) };
  const whyNot = whyNotRegister(event, category, standing, now);
  if (whyNot)
    return new Refusal(whyNot, { details: standing.entry && { registrationId: standing.entry.id } });
  if ((request.expectedFeeIdr ?? category.feeIdr) !== category.feeIdr) {
    return new Refusal('price_changed', { details: { priceIdr: category.feeIdr } });
  }
  const refusal = refuseDetails(event, request);
  if (refusal) return refusal;

  const { waiting } = standing;
  const usesOffer = holdsOffer(waiting, category, now);
  if (!usesOffer) category.placesLeft -= 1;
  people.noteIn(request);
  return { entry: placeIn(event, newEntry(request, event, category, now)), waiting, usesOffer };
}

async function askForFees(work, decisions) {
  const orders = decisions.map(({ entry: { id, userId, event, category, feeIdr }, waiting, usesOffer }) => ({
    userId,
    purpose: 'event',
    description: `${event.name} · ${category.code}`,
    amountIdr: feeIdr,
    refId: id,
    terms: { eventId: event.id, categoryCode: category.code, usesOffer, wasWaiting: Boolean(waiting) },
  }));
  (await startPayments(work, orders)).forEach((payment, index) => {
    decisions[index].payment = payment;
    Object.assign(decisions[index].entry, { paymentId: payment.id, holdUntil: payment.expiresAt });
  });
}

const StoredRegistration = z.compile(Registration);

function toReply(call, { entry, payment }) {
  // Parsed, because the reply is stored under its idempotency key and should not carry the whole event.
  const registration = StoredRegistration.parse(presentRegistration(call, entry));
  return { registration, ...(payment && toCheckout(call, payment)) };
}

function lockAndLoad(work, requests) {
  const eventIds = requests.map((request) => request.eventId);
  return Promise.all([
    lockEvents(work, eventIds),
    findStandings(work.db, requests),
    findPeople(work.db, requests),
  ]);
}

/** Decides and writes one request each of several locked runners. With the lock and load, two round trips. */
async function enterLoaded(work, requests, [events, standingOf, people]) {
  function withRunner(request) {
    const { displayName, email } = people.runnerOf(request.userId);
    const cohort = cohortOf(work, { eventId: request.eventId, address: request.address, email });
    return { ...request, runnerName: request.runnerName ?? displayName, cohort };
  }
  const outcomes = requests.map((request) =>
    decide(withRunner(request), events.get(request.eventId), { standingOf, people }, work.now),
  );
  const accepted = outcomes.filter((outcome) => !(outcome instanceof Refusal));
  const entriesWhere = (isWanted) => accepted.filter(isWanted).map(({ entry }) => entry);

  await askForFees(
    work,
    accepted.filter(({ entry }) => entry.feeIdr > 0),
  );
  const rows = accepted.map(({ entry: { event, category, ...row } }) => row);
  await insertMany(work.db, 'registrations', rows);
  rows.forEach((row) => markStandingStale(work, row));
  await confirmEntries(
    work,
    entriesWhere(({ payment }) => !payment),
  );
  await takePlaces(
    work,
    entriesWhere(({ usesOffer }) => !usesOffer),
  );
  // An offer or a place in line is kept until the entry is confirmed.
  const waitingWhere = (isWanted) => accepted.filter(isWanted).flatMap(({ waiting }) => waiting ?? []);
  await markWaiting(
    work,
    waitingWhere(({ usesOffer }) => usesOffer),
    'paying',
  );
  await endWaiting(
    work,
    waitingWhere(({ payment }) => !payment),
  );

  return outcomes.map((outcome, index) =>
    outcome instanceof Refusal
      ? outcome
      : toReply({ now: work.now, origin: requests[index].origin }, outcome),
  );
}

export const enterRunners = async (work, requests) =>
  enterLoaded(work, requests, await lockAndLoad(work, requests));

export function createRegistrar({ transact }) {
  // An event's batches queue for its lock, so a second lane would only halve their size.
  const enter = answerCallersInBatches(transact, { load: lockAndLoad, handle: enterLoaded, lanes: 1 });
  return batched(({ caller, intent, origin, request }, { id, ...input }) =>
    enter({
      eventId: id,
      userId: caller.id,
      caller,
      intent,
      origin,
      address: addressOf(request),
      ...input,
      emergencyPhone: normalisePhone(input.emergencyPhone, 'emergencyPhone'),
    }),
  );
}
