import { CREW, QR_KINDS, RACE_DESKS } from '@bus-ticket-running/contract';
import { batched, transactional } from '../../platform/http/index.js';
import { createScanner } from './board.js';
import { boardingInvariants } from './invariants.js';
import { addCompanions } from './companions.js';
import { getTrip, listOwedRides, listTrips } from './history.js';
import { eraseRider, exportTrips, setEarlierFreeRides } from './personalData.js';
import { answerProblem, listProblems, reportProblem } from './problems.js';
import { checkProof } from './proofChecks.js';
import { refundTrip } from './refunds.js';
import { getRidership } from './ridership.js';
import { checkSign } from './signChecks.js';
import { getBoardingSnapshot } from './snapshot.js';
import { checkTicket, takeRideFromTicket } from './ticketChecks.js';

export function boardingFeature(platform) {
  const board = createScanner(platform);
  const proofChecker = { access: CREW, check: (call, qr) => checkProof(call, qr, board) };
  return {
    routes: {
      scan: batched(({ intent, caller }, scan) => board({ intent, caller, ...scan })),
      getBoardingSnapshot,
      addCompanions: transactional(addCompanions),
      listTrips: (call, input) => listTrips(call, { ...input, userId: call.caller.id }),
      getTrip,
      reportProblem: transactional(reportProblem),
      takeRideFromTicket: transactional(takeRideFromTicket),
      listRiderTrips: listTrips,
      refundTrip: transactional(refundTrip),
      listOwedRides,
      listProblems,
      answerProblem: transactional(answerProblem),
      getRidership,
    },
    qrCheckers: {
      [QR_KINDS.proof]: proofChecker,
      [QR_KINDS.pendingProof]: proofChecker,
      [QR_KINDS.ticket]: { access: CREW, check: checkTicket },
      [QR_KINDS.validator]: { access: RACE_DESKS, check: checkSign },
    },
    invariants: boardingInvariants,
    heirs: { freeRides: setEarlierFreeRides },
    eraseUser: eraseRider,
    exportUser: exportTrips,
  };
}
