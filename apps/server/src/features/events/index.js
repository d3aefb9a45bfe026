import { QR_KINDS, RACE_DESKS } from '@bus-ticket-running/contract';
import { transactional } from '../../platform/http/index.js';
import { eventInvariants } from './invariants.js';
import {
  getCourse,
  getEvent,
  getNearbyStops,
  crowdFiguresOfEvent,
  listAnnouncements,
  listEvents,
} from './discovery.js';
import { eventPayments } from './lifeCycle.js';
import { setCourse, uploadCourse } from './organiser/categories.js';
import { checkBib, checkIn, undoCheckIn } from './organiser/desk.js';
import { approveEvent, createEvent, deleteEvent, updateEvent } from './organiser/editing.js';
import { cancelEntrant, getEntrant, listEntrants, renameEntrant } from './organiser/entrants.js';
import { announce, cancelEvent, postponeEvent } from './organiser/news.js';
import { getEventFigures, getOwnEvent, listOwnEvents } from './organiser/overview.js';
import { exportStartList } from './organiser/startList.js';
import * as ownEntries from './ownEntries.js';
import { eraseEntries, exportEntries } from './personalData.js';
import { createRegistrar } from './register.js';
import { inheritEarnings } from './results/earnings.js';
import { importResults, setResult } from './results/import.js';
import { getLeaderboard } from './results/leaderboard.js';
import { waitingPointsSweep } from './results/points.js';
import { eventTaskQueue, startTasks } from './tasks.js';
import { joinWaitingList, lapsedOfferSweep, leaveWaitingList, listWaiting } from './waitingList.js';

export { announce, createEvent, setCourse, setResult };
export { findHeldEntries } from './personalData.js';
export { hasGoodBib, lockEntries } from './entries.js';
export { eventMessage } from './events.js';
export { enterRunners } from './register.js';
export { savePhoneResults } from './results/phone.js';
export { markRunsCounted, saveRunLinks, setRunEntered, setRunReview } from './results/runLinks.js';

export function eventsFeature(platform) {
  /** Starts the tasks that a command queued before answering, so that a small event is done at once. */
  const withTasks = (handler) => async (call, input) => {
    const reply = await handler(call, input);
    await startTasks({ ...call, transact: platform.transact }, reply.eventId ?? input.id);
    return reply;
  };

  return {
    routes: {
      listEvents,
      getEvent,
      getCourse,
      getNearbyStops,
      listAnnouncements,
      getLeaderboard,
      register: createRegistrar(platform),
      getRunnerDetails: ownEntries.getRunnerDetails,
      listRegistrations: ownEntries.listRegistrations,
      getRegistration: ownEntries.getRegistration,
      updateRegistration: transactional(ownEntries.updateRegistration),
      cancelRegistration: transactional(ownEntries.cancelRegistration),
      joinWaitingList,
      leaveWaitingList: transactional(leaveWaitingList),
      listWaiting,

      listOwnEvents,
      getOwnEvent,
      createEvent: transactional(createEvent),
      updateEvent: withTasks(transactional(updateEvent)),
      approveEvent: withTasks(transactional(approveEvent)),
      deleteEvent: transactional(deleteEvent),
      uploadCourse,
      removeCourse: transactional(setCourse),
      getEventFigures,
      announce: withTasks(transactional(announce)),
      postponeEvent: withTasks(transactional(postponeEvent)),
      cancelEvent: withTasks(transactional(cancelEvent)),
      listEntrants,
      exportStartList,
      getEntrant,
      renameEntrant: transactional(renameEntrant),
      cancelEntrant: transactional(cancelEntrant),
      checkIn: transactional(checkIn),
      undoCheckIn: transactional(undoCheckIn),
      importResults: withTasks(importResults),
      setResult: withTasks(transactional(setResult)),
    },
    paymentPurposes: { event: eventPayments },
    qrCheckers: { [QR_KINDS.bib]: { access: RACE_DESKS, check: checkBib } },
    crowdFigures: { events: crowdFiguresOfEvent },
    queues: [eventTaskQueue],
    sweeps: [waitingPointsSweep, lapsedOfferSweep],
    invariants: eventInvariants,
    heirs: { finishPoints: inheritEarnings },
    eraseUser: eraseEntries,
    exportUser: exportEntries,
  };
}
