import { asFile, createRace, enterRace, gpxOf, raceInput, RUNNER_DETAILS } from '../../support/events.js';
import { byId, nextMonth, reason } from '../inputs.js';
import { ADMIN, ITS_ORGANISER, ORGANISERS, outcomes, OWNER, SIGNED_IN } from '../outcomes.js';

const categoryCode = '10K';
const course = {
  categoryCode,
  file: asFile(
    gpxOf([
      [0, 100],
      [5000, 110],
      [10_000, 100],
    ]),
  ),
};
const AT_THE_DESK = { ...ITS_ORGANISER, staff: 'ok', crew: 'ok' };

const aRace = ({ server, organiser }, fields) => createRace(server, { organiser, ...fields });
const aDraft = (scene) => aRace(scene, { published: false });
const aFullRace = (scene) => aRace(scene, { quota: 0 });
const anEntry = async (scene) => enterRace(scene.server, scene.owner, await aRace(scene));
const theEvent = ({ made }) => made.event;
const theEntry = ({ made }) => made.entry;

async function aRaceWithCourse(scene) {
  const race = await aRace(scene);
  await scene.organiser.uploadCourse({ id: race.id, ...course });
  return race;
}

const aCheckedInEntry = async (scene) =>
  scene.organiser.checkIn({ id: (await anEntry(scene)).id, point: 'pack' });

export const eventRows = {
  listEvents: [SIGNED_IN],
  getEvent: [SIGNED_IN, byId(theEvent)],
  'getEvent that is a draft': [outcomes('not_found'), byId(aDraft)],
  getCourse: [SIGNED_IN, byId(aRaceWithCourse, { categoryCode })],
  getNearbyStops: [SIGNED_IN, byId(theEvent)],
  listAnnouncements: [SIGNED_IN, byId(theEvent)],
  getLeaderboard: [SIGNED_IN, byId(({ made }) => made.openRace)],
  register: [SIGNED_IN, byId(aRace, { categoryCode, ...RUNNER_DETAILS })],
  'register for a draft': [outcomes('not_found'), byId(aDraft, { categoryCode, ...RUNNER_DETAILS })],
  getRunnerDetails: [SIGNED_IN],
  listRegistrations: [SIGNED_IN],
  getRegistration: [OWNER, byId(theEntry)],
  updateRegistration: [OWNER, byId(anEntry, { shirtSize: 'L' })],
  cancelRegistration: [OWNER, byId(anEntry)],
  joinWaitingList: [SIGNED_IN, byId(aFullRace, { categoryCode })],
  leaveWaitingList: [SIGNED_IN, byId(theEvent)],
  listWaiting: [SIGNED_IN],

  listOwnEvents: [ORGANISERS],
  getOwnEvent: [ITS_ORGANISER, byId(theEvent)],
  createEvent: [ORGANISERS, ({ server }) => raceInput(server)],
  updateEvent: [ITS_ORGANISER, byId(aRace, { name: 'Sample Renamed Race' })],
  approveEvent: [ADMIN, byId(aRace)],
  deleteEvent: [ITS_ORGANISER, byId(aDraft)],
  uploadCourse: [ITS_ORGANISER, byId(aRace, course)],
  removeCourse: [ITS_ORGANISER, byId(aRaceWithCourse, { categoryCode })],
  getEventFigures: [ITS_ORGANISER, byId(theEvent)],
  announce: [ITS_ORGANISER, byId(theEvent, { title: 'Sample news', message: reason })],
  postponeEvent: [
    ITS_ORGANISER,
    async (scene) => ({
      id: (await aRace(scene)).id,
      startsAt: `${nextMonth(scene.server)}T06:00`,
      message: reason,
    }),
  ],
  cancelEvent: [ITS_ORGANISER, byId(aRace, { message: reason })],
  listEntrants: [ITS_ORGANISER, byId(theEvent)],
  exportStartList: [ITS_ORGANISER, byId(theEvent)],
  getEntrant: [ITS_ORGANISER, byId(theEntry)],
  renameEntrant: [ITS_ORGANISER, byId(anEntry, { runnerName: 'Sample Runner' })],
  cancelEntrant: [ITS_ORGANISER, byId(anEntry, { reason })],
  checkIn: [AT_THE_DESK, byId(anEntry, { point: 'pack' })],
  undoCheckIn: [AT_THE_DESK, byId(aCheckedInEntry, { point: 'pack' })],
  importResults: [
    ITS_ORGANISER,
    byId(theEvent, { preview: true, file: asFile('bib,time\n10K-0001,45:00\n') }),
  ],
  setResult: [ITS_ORGANISER, byId(anEntry, { status: 'dns' })],
};
